import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

export const shownText = (page: Page, text: string | RegExp) =>
  page.getByRole('main').getByText(text, { exact: true }).filter({ visible: true });

export const offlineBanner = (page: Page) => shownText(page, /^Offline – showing data from /);

/** Opens an address, and waits until the service worker holds the app's files. */
export async function install(page: Page, address: string) {
  await page.goto(address);
  await expect.poll(() => page.evaluate(() => !!navigator.serviceWorker.controller)).toBe(true);
}
