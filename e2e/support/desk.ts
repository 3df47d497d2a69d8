import { expect, type Page } from '@playwright/test';
import { DEV_LOGINS } from '../../dev/logins';

export const DESK_VIEWPORT = { width: 1280, height: 900 };

/** Fills in and sends the sign-in form of an English page, whatever comes of it. */
export async function tryToSignIn(page: Page, login: { email: string; password: string }) {
  await page.goto('/admin/sign-in');
  await page.getByLabel('E-mail').fill(login.email);
  await page.getByLabel('Password').fill(login.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function signIn(page: Page, role: keyof typeof DEV_LOGINS = 'publisher') {
  await tryToSignIn(page, DEV_LOGINS[role]);
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible({ timeout: 60_000 });
}

/** Presses the button that opens a dialog, and gives the dialog. */
export async function openDialog(page: Page, button: string) {
  await page.getByRole('button', { name: button, exact: true }).click();
  return page.getByRole('dialog');
}

/** Sends the open dialog's form, and waits until it is accepted. */
export async function confirmDialog(page: Page) {
  await page.getByRole('dialog').locator('[type=submit]').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export function announcement(page: Page, text: string) {
  return page
    .getByRole('region', { name: /^Notifications/ })
    .getByText(text)
    .first();
}

/** Asks for an indicator as the app does. `progress` reads what the requester would see of it. */
export async function sendRequest(page: Page, fields: object) {
  const headers = { 'X-Device-Id': crypto.randomUUID() };
  const data = { localId: crypto.randomUUID(), ...fields };
  const { reference } = await (await page.request.post('/api/requests', { headers, data })).json();
  const progress = async () =>
    (await (await page.request.get('/api/requests', { headers })).json()).requests[0];
  return { reference, progress };
}
