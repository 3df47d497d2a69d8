import { DEV_LOGINS } from '../dev/logins';
import { startServer } from '../dev/testing/site';
import {
  announcement,
  confirmDialog,
  DESK_VIEWPORT,
  openDialog,
  signIn,
  tryToSignIn,
} from './support/desk';
import { expect, isolatedTest as test } from './support/fixtures';

test.use({ viewport: DESK_VIEWPORT, serverEnv: { PUBLIC_URL: '' } });

test('a publisher adds an editor, who reads, changes their password and is disabled', async ({
  page,
  browser,
}) => {
  const ana = { email: 'ana@antilia.example', password: 'first given password' };
  await signIn(page);
  await page.getByRole('link', { name: 'Staff' }).click();
  const dialog = await openDialog(page, 'Add a person');
  await dialog.getByLabel('Name').fill('Ana Câmara');
  await dialog.getByLabel('E-mail').fill(ana.email);
  await dialog.getByLabel('Password').fill('short');
  await dialog.getByRole('button', { name: 'Add' }).click();
  await expect(dialog.getByLabel('Password')).toHaveAccessibleDescription(/^Use at least 12/);
  await expect(dialog.getByLabel('Password')).toBeFocused();
  await dialog.getByLabel('Password').fill(ana.password);
  await confirmDialog(page);

  const editor = await browser.newPage();
  await tryToSignIn(editor, ana);
  await editor.getByRole('link', { name: 'Authority' }).click();
  await expect(editor.getByText('Only a publisher can change what the public sees.')).toBeVisible();
  await expect(editor.getByLabel('Name in Portuguese')).toBeDisabled();
  await editor.goto('/admin/staff');
  await expect(editor.getByText('That page is for publishers.')).toBeVisible();

  await editor.getByLabel('Current password').fill(ana.password);
  await editor.getByLabel('New password', { exact: true }).fill('one that only I know');
  await editor.getByLabel('Repeat the new password').fill('one that only I know');
  await editor.getByRole('button', { name: 'Change password' }).click();
  await expect(announcement(editor, 'Password changed.')).toBeVisible();
  await expect(editor.getByLabel('Current password')).toBeEmpty();

  const row = (name: string) => page.getByRole('listitem').filter({ hasText: name });
  await row(ana.email).getByRole('button', { name: 'Disable' }).click();
  await confirmDialog(page);
  await editor.getByLabel('Current password').fill('still here');
  await editor.getByRole('button', { name: 'Change password' }).click();
  await expect(editor.getByText('You are not signed in.')).toBeVisible();
  await expect(editor.getByLabel('Current password')).toHaveValue('still here');
  await editor.getByRole('link', { name: 'Calendar' }).click();
  await expect(editor).toHaveURL('/admin/sign-in');

  await row(DEV_LOGINS.publisher.email).getByRole('button', { name: 'Disable' }).click();
  await dialog.getByRole('button', { name: 'Disable' }).click();
  await expect(dialog.getByRole('alert')).toContainText('This is the only publisher.');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/admin/sign-in');
  expect((await page.request.get('/admin', { maxRedirects: 0 })).status()).toBe(307);
});

test('guesses are limited across processes, whatever address they claim', async ({
  browser,
  site,
}) => {
  const second = await startServer(site.databaseUrl);
  async function guess(attempt: number, password: string, answer: string) {
    const claimed = `192.0.2.${attempt}`;
    const page = await browser.newPage({
      baseURL: attempt % 2 ? second.origin : site.origin,
      extraHTTPHeaders: { 'X-Forwarded-For': claimed, 'X-Client-Address': claimed },
    });
    await tryToSignIn(page, { ...DEV_LOGINS.publisher, password });
    await expect(page.getByRole('main').getByRole('alert')).toContainText(answer);
    await page.close();
  }
  try {
    for (const attempt of [1, 2, 3, 4, 5]) await guess(attempt, 'a guess', 'is wrong');
    await guess(6, DEV_LOGINS.publisher.password, 'Too many attempts.');
  } finally {
    await second.stop();
  }
});

test.describe('with no secret', () => {
  test.use({ serverEnv: { AUTH_SECRET: '' }, locale: 'de-DE' });

  test('the desk is closed and says why, in Portuguese or English, and the API runs', async ({
    page,
  }) => {
    await page.goto('/admin/calendar');
    await expect(page.getByRole('heading')).toHaveText('A mesa de publicação está fechada');
    await expect(page.getByText('AUTH_SECRET')).toBeVisible();
    await page.getByRole('button', { name: 'English' }).click();
    await expect(page.getByRole('heading')).toHaveText('The desk is closed');
    await expect(page.locator('html')).toHaveAttribute('lang', 'en');
    await expect(await page.request.get('/api/catalog')).toBeOK();
  });
});
