import type { BrowserContext, Page } from '@playwright/test';
import type { Site } from '../../dev/testing/site';

/** Allows notifications, and lists those that any tab hands to the browser as "title: body". */
export async function watchNotifications(context: BrowserContext) {
  const shown: string[] = [];
  await context.grantPermissions(['notifications']);
  await context.exposeFunction('noteShown', (title, { body }) => shown.push(`${title}: ${body}`));
  await context.addInitScript(() => {
    if (!isSecureContext) return;
    const { showNotification } = ServiceWorkerRegistration.prototype;
    ServiceWorkerRegistration.prototype.showNotification = async function (...args) {
      await showNotification.apply(this, args);
      await globalThis.noteShown(...args);
    };
    globalThis.Notification = new Proxy(Notification, {
      construct: (target, args) => {
        globalThis.noteShown(...args);
        return (globalThis.lastNotification = Reflect.construct(target, args));
      },
    });
  });
  return shown;
}

/** Follows for the first time, from an indicator's or a theme's screen. */
export async function followFrom(page: Page, address: string) {
  await page.goto(address);
  await page.getByRole('button', { name: 'Follow theme' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.waitForFunction(() =>
    localStorage['value/alert-registration']?.includes(':indicator'),
  );
}

export function importIndicators(site: Site, ...codes: string[]) {
  const table = (header: string, row: (code: string) => string) =>
    [header, ...codes.map(row)].join('\n');
  return site.importFiles({
    'indicators.csv': table(
      'code,theme,subtheme,name_pt,name_en,unit_pt,periodicity,decimals',
      (code) => `${code},tourism,accommodation,Série ${code},Series ${code},n.º,annual,0`,
    ),
    'observations.csv': table('code,period,value,status', (code) => `${code},2020,4321,final`),
  });
}

/**
 * Clicks the worker's notification whose tag starts so. Gives the address of the window that it
 * asks for, if any, since a browser opens one only for a real click.
 */
export function clickWorkerNotification(context: BrowserContext, tag: string) {
  return context.serviceWorkers()[0].evaluate(async (start) => {
    const notifications = await globalThis.registration.getNotifications();
    const notification = notifications.find(({ tag }) => tag.startsWith(start));
    const click = new globalThis.NotificationEvent('notificationclick', { notification });
    let opened, work;
    globalThis.clients.openWindow = async (address) => (opened = address);
    click.waitUntil = (promise) => (work = promise);
    dispatchEvent(click);
    await Promise.allSettled([work]);
    return opened;
  }, tag);
}
