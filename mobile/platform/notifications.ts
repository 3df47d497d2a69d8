import { palettes } from '@miradouro/domain/design/tokens';
import notifee, {
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { openSettings } from 'expo-linking';
import { escape } from 'html-escaper';
import { AppState, Platform } from 'react-native';
import { createTapRelay, type Notifier } from './notifier';

const CHANNEL_ID = 'followed-themes';
/** The drawable that plugins/notification-icon.js adds. */
const SMALL_ICON = 'notification_icon';

const taps = createTapRelay();

function reportTap({ id, data }: Notification = {}): void {
  if (id && typeof data?.address === 'string') taps.report({ id, address: data.address });
}

async function onEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) reportTap(detail.notification);
}

// Outside React, since the system may start the app for an event without showing it.
notifee.onBackgroundEvent(onEvent);
notifee.onForegroundEvent(onEvent);

async function allows({ authorizationStatus }: NotificationSettings): Promise<boolean> {
  const granted = [AuthorizationStatus.AUTHORIZED, AuthorizationStatus.PROVISIONAL];
  return granted.includes(authorizationStatus) && !(await notifee.isChannelBlocked(CHANNEL_ID));
}

export const notifier: Notifier = {
  askPermission: () => notifee.requestPermission().then(allows),
  watchPermission: (listener) => {
    const check = (): void => void notifee.getNotificationSettings().then(allows).then(listener);
    const returns = AppState.addEventListener('change', (state) => state === 'active' && check());
    check();
    return () => returns.remove();
  },
  openSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : openSettings(),
  show: async ({ id, title, body, address }, channelName) => {
    // Android reads these texts as HTML.
    const plain = Platform.OS === 'android' ? escape : String;
    await notifee.createChannel({ id: CHANNEL_ID, name: channelName });
    await notifee.displayNotification({
      id,
      title: plain(title),
      body: plain(body),
      data: { address },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: SMALL_ICON,
        color: palettes.light.accent,
        style: { type: AndroidStyle.BIGTEXT, text: plain(body) },
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    });
  },
  onTap: (listener) => {
    // iOS reports the tap that started the app as a foreground event.
    if (Platform.OS === 'android') {
      void notifee.getInitialNotification().then((initial) => reportTap(initial?.notification));
    }
    return taps.onTap(listener);
  },
};
