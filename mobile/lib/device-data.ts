import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetch } from 'expo/fetch';
import { watchForeground } from '../platform/foreground';
import { watchNetwork } from '../platform/network';
import { randomId } from '../platform/random-id';
import { watchStorage } from '../platform/shared-storage';
import { systemClock } from './clock';
import { openData, type Data } from './data';

let opened: Promise<Data> | undefined;

/** The data layer on this device's storage and radio. Screens and background tasks share it. */
export function openDeviceData(apiUrl: string): Promise<Data> {
  return (opened ??= watchNetwork().then((network) =>
    openData({
      apiUrl,
      storage: AsyncStorage,
      watchStorage,
      network,
      foreground: watchForeground(),
      clock: systemClock,
      randomId,
      fetch,
    }),
  ));
}
