import type { Tap } from '../platform/notifier';

// The worker's types cannot be loaded beside the page's, so these name the parts in use.
interface Tab {
  url: string;
  focus: () => Promise<unknown>;
  postMessage: (message: { tap: Tap }) => void;
}

interface NotificationClick {
  notification: { data: Tap; close: () => void };
  waitUntil: (work: Promise<unknown>) => void;
}

declare const self: {
  clients: { matchAll: () => Promise<Tab[]>; openWindow: (address: string) => Promise<unknown> };
  addEventListener: (
    type: 'notificationclick',
    listener: (click: NotificationClick) => void,
  ) => void;
};

/** Hands a click to the app's most recent tab, or opens a tab. `serverPaths` are not the app. */
export function followNotificationClicks(serverPaths: RegExp): void {
  async function open(tap: Tap): Promise<unknown> {
    const tabs = tap.address.startsWith('/') ? await self.clients.matchAll() : [];
    const app = tabs.find(({ url }) => !serverPaths.test(new URL(url).pathname));
    if (!app) return self.clients.openWindow(tap.address);
    app.postMessage({ tap });
    return app.focus();
  }

  self.addEventListener('notificationclick', (click) => {
    click.notification.close();
    click.waitUntil(open(click.notification.data));
  });
}
