import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { openSettings } from 'expo-linking';
import { router } from 'expo-router';
import { defineTask } from 'expo-task-manager';
import { AppState, Linking, Platform } from 'react-native';
import { SimulatedDevice } from '../../../dev/testing/simulated-device';
import { SETTINGS } from '../../lib/settings/settings';
import { openApp } from '../../testing/open-app';
import { renderInApp } from '../../testing/render';
import { FollowButton } from './follow-button';
import { FOLLOWED_THEMES, switchTheme } from './followed-themes';
import { NotificationsSection } from './notifications-section';
import { requestAccess } from './preferences';
import { createServerGateway } from './server-gateway';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const [inForeground] = notifee.onForegroundEvent.mock.lastCall;
const [inBackground] = notifee.onBackgroundEvent.mock.lastCall;
const pressOf = (notification) => ({ type: EventType.PRESS, detail: { notification } });
const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));
const recordsOf = (device) => [...device.server.records.devices.values()];

function setPermission(authorizationStatus) {
  notifee.requestPermission.mockResolvedValue({ authorizationStatus });
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermission(AuthorizationStatus.AUTHORIZED);
});

async function followTourism() {
  const app = await renderInApp(
    <>
      <FollowButton themeId="tourism" />
      <NotificationsSection />
    </>,
  );
  await press('Follow theme');
  await press('Continue');
  await act(() => app.device.clock.advance());
  return app;
}

test('the system asks only after the explanation, which comes with the first follow', async () => {
  const { device } = await openApp('/settings/followed');
  await press(/Tourism/, 'switch');
  await press('Not now');
  expect(screen.getByRole('switch', { name: /Tourism/ })).not.toBeChecked();
  expect(notifee.requestPermission).not.toHaveBeenCalled();

  await press(/Tourism/, 'switch');
  await press('Continue');
  await press(/Population/, 'switch');
  await waitFor(() =>
    expect(recordsOf(device)).toMatchObject([{ themeIds: ['population', 'tourism'] }]),
  );
});

test('the toggles and the language reach the server, with new figures off at first', async () => {
  const { device, data } = await followTourism();
  expect(screen.getByRole('switch', { name: /New figures/ })).not.toBeChecked();
  await press(/New figures/, 'switch');
  await press(/New publications/, 'switch');
  await act(() => data.stored(SETTINGS).update((old) => ({ ...old, language: 'pt' })));
  await waitFor(() =>
    expect(recordsOf(device)).toMatchObject([{ kinds: ['indicator', 'figures'], language: 'pt' }]),
  );
});

test('a denial leads to the system settings, and is over on coming back with permission', async () => {
  setPermission(AuthorizationStatus.DENIED);
  const { device } = await followTourism();
  expect(screen.queryByRole('switch')).toBeNull();
  expect(recordsOf(device)).toEqual([]);
  await userEvent.press(screen.getAllByText('Enable in system settings').at(-1));
  expect(
    Platform.OS === 'ios' ? openSettings : notifee.openNotificationSettings,
  ).toHaveBeenCalled();

  setPermission(AuthorizationStatus.AUTHORIZED);
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, tell]) => tell('active')));
  expect(await screen.findByRole('switch', { name: /New indicators/ })).toBeChecked();
  await waitFor(() => expect(recordsOf(device)).toHaveLength(1));
});

test('a pushed item is displayed once, as plain text, and its tap opens it', async () => {
  const { device, pushGateway, address } = await followTourism();
  const items = device.server.announce({ itemId: 'guests', titleEn: 'Guests <15 years' });
  await pushGateway.emit(items);
  await pushGateway.emit(items);
  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  const [shown] = notifee.displayNotification.mock.lastCall;
  expect(shown).toMatchObject({
    title: 'New indicator · Tourism',
    body: Platform.OS === 'ios' ? 'Guests <15 years' : 'Guests &lt;15 years',
    android: {
      channelId: notifee.createChannel.mock.lastCall[0].id,
      pressAction: { id: 'default' },
    },
  });
  await act(() => inForeground({ ...pressOf(shown), type: EventType.DISMISSED }));
  expect(address()).toBe('/');
  await act(() => inForeground(pressOf(shown)));
  expect(address()).toBe('/indicator/guests');
});

test('an open sheet steps aside for a tapped alert, and is there on the way back', async () => {
  // A modal covers the app even from a screen that is hidden.
  const prompt = () => screen.queryByText('Not now', { includeHiddenElements: true });
  const { address } = await renderInApp(<FollowButton themeId="tourism" />);
  await press('Follow theme');
  await act(() => inForeground(pressOf({ id: 'summary', data: { address: '/themes/tourism' } })));
  expect(address()).toBe('/themes/tourism');
  expect(prompt()).not.toBeOnTheScreen();
  await act(() => router.back());
  expect(prompt()).toBeOnTheScreen();
});

async function tapWhileClosed(address) {
  const notification = { id: address, data: { address } };
  if (Platform.OS === 'ios') return inForeground(pressOf(notification));
  notifee.getInitialNotification.mockResolvedValueOnce({ notification });
  return inBackground(pressOf(notification));
}

test('a tap that starts the app opens its item, with a way back', async () => {
  await tapWhileClosed('/indicator/nights');
  const { address } = await openApp('/');
  await waitFor(() => expect(address()).toBe('/indicator/nights'));
  await press('Back');
  expect(address()).toBe('/');
});

test.each([
  ['https://antilia.example/yearbook', 1],
  ['tel:123', 0],
])('a tap that leads to %s leaves the app %i times', async (address, times) => {
  await tapWhileClosed(address);
  await renderInApp(null);
  expect(Linking.openURL).toHaveBeenCalledTimes(times);
});

test('with no screen, the background task registers, collects and shows each item once', async () => {
  const device = new SimulatedDevice();
  const opening = device.open();
  const gateway = createServerGateway(opening);
  const [name, runTask] = defineTask.mock.lastCall;
  const data = await opening;
  const follow = (on) =>
    data.stored(FOLLOWED_THEMES).update(switchTheme('tourism', 'pushEnabled', on));
  gateway.onReceive(async () => undefined);
  await data.stored(SETTINGS).update((old) => ({ ...old, language: 'pt' }));
  await requestAccess(data, gateway);
  await follow(true);

  await device.setNetwork({ connected: false });
  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  await device.setNetwork({ connected: true });
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(recordsOf(device)).toMatchObject([{ pushToken: await gateway.register() }]);

  device.server.announce({ itemId: 'beds' });
  await Promise.all([runTask(), runTask()]);
  expect(notifee.displayNotification.mock.calls).toMatchObject([[{ title: 'Novo indicador' }]]);

  unregisterTaskAsync.mockClear();
  await follow(false);
  await runTask();
  expect(unregisterTaskAsync).toHaveBeenCalledWith(name);
  setPermission(AuthorizationStatus.DENIED);
  expect(await gateway.register()).toBeNull();
});
