import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { fetch } from 'expo/fetch';
import { AppState } from 'react-native';
import { watchForeground } from '../platform/foreground';
import { watchNetwork } from '../platform/network';
import { openDeviceData } from './device-data';

jest.mock('expo/fetch', () => ({ fetch: jest.fn(async () => ({ body: null })) }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

it('opens once with no React, keeps its device ID in AsyncStorage and streams with it', async () => {
  const data = await openDeviceData('https://statistics.example/api');
  expect(await openDeviceData('https://statistics.example/api')).toBe(data);
  const stored = JSON.parse(await AsyncStorage.getItem('value/device-id'));
  expect(stored).toEqual({ version: 1, data: expect.stringMatching(/^[\da-f-]{36}$/) });

  data.changes.subscribe({ onChange: jest.fn() })();
  const [url, { headers, signal }] = fetch.mock.calls[0];
  expect(url).toBe('https://statistics.example/api/changes');
  expect([headers['X-Device-Id'], signal.aborted]).toEqual([stored.data, true]);
});

it('reports changes of the radio, not of its signal, and lets NetInfo call nobody', async () => {
  NetInfo.fetch.mockResolvedValue({ type: 'unknown', isConnected: null });
  const network = await watchNetwork();
  const states = [network.getState()];
  network.subscribe((state) => states.push(state));
  const [emit] = NetInfo.addEventListener.mock.calls.at(-1);
  emit({ type: 'cellular', isConnected: true, details: { cellularGeneration: '4g' } });
  emit({ type: 'cellular', isConnected: true, details: { cellularGeneration: '3g' } });
  emit({ type: 'none', isConnected: false });
  expect(states).toEqual([
    { connected: true, cellular: false },
    { connected: true, cellular: true },
    { connected: false, cellular: false },
  ]);
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

it('counts the app as in front until it is in the background', () => {
  const listen = jest.spyOn(AppState, 'addEventListener');
  const states = [];
  watchForeground().subscribe((state) => states.push(state));
  ['inactive', 'active', 'background', 'active'].forEach(listen.mock.calls.at(-1)[1]);
  expect(states).toEqual([false, true]);
});
