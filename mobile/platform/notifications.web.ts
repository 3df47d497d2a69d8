import { createTapRelay, type Notifier, type Tap } from './notifier';

// Both need HTTPS, and an iPhone offers notifications only to an app on its Home Screen.
const supported = 'Notification' in window && 'serviceWorker' in navigator;
const taps = createTapRelay();

if (supported) {
  navigator.serviceWorker.addEventListener('message', ({ data }: MessageEvent<{ tap?: Tap }>) => {
    if (data.tap) taps.report(data.tap);
  });
}

export const notifier: Notifier = {
  askPermission: async () => supported && (await Notification.requestPermission()) === 'granted',
  watchPermission: (listener) => {
    const watching = new AbortController();
    const { signal } = watching;
    const check = (): void => listener(supported && Notification.permission === 'granted');
    addEventListener('focus', check, { signal });
    if (supported) {
      void navigator.permissions
        .query({ name: 'notifications' })
        .then((status) => status.addEventListener('change', check, { signal }));
    }
    check();
    return () => watching.abort();
  },
  show: async ({ id, title, body, address }) => {
    const tap: Tap = { id, address };
    const options = { body, tag: id, icon: '/icon-192.png', data: tap };
    // Chrome on Android shows only a worker's notifications, and only those outlive the page.
    const registration = await navigator.serviceWorker.getRegistration();
    if (registration?.active) return registration.showNotification(title, options);
    const notification = new Notification(title, options);
    notification.addEventListener('click', () => {
      notification.close();
      focus();
      taps.report(tap);
    });
  },
  onTap: taps.onTap,
};
