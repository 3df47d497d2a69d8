import type { Page } from '@playwright/test';
import { expectNoViolations } from './support/accessibility';
import { DESK_VIEWPORT, openDialog, sendRequest, signIn } from './support/desk';
import { expect, test } from './support/fixtures';

test.use({ viewport: DESK_VIEWPORT });

/** Opens each section of the sidebar, and the first item that it lists. */
async function visitEveryPage(page: Page, check: (page: Page) => Promise<void>) {
  await sendRequest(page, { title: 'Rents by parish', email: 'ana@example.org' });
  const paths = (selector: string) =>
    page.locator(selector).evaluateAll((links) => links.map((link) => link.pathname));
  for (const section of [...(await paths('header nav a')), '/admin/account', '/admin/nowhere']) {
    await page.goto(section);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await check(page);
    const [item] = await paths(`main a[href^="${section}/"]`);
    if (!item || section === '/admin') continue;
    await page.goto(item);
    await check(page);
  }
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every page of the desk meets WCAG 2.2 AA in the ${colorScheme} theme`, async ({ page }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await page.goto('/admin');
    await expect(page.locator('html')).toContainClass(colorScheme);
    await expectNoViolations(page);
    await signIn(page);
    await visitEveryPage(page, expectNoViolations);

    await page.goto('/admin/calendar');
    const dialog = await openDialog(page, 'Add a release');
    await dialog.getByLabel('Indicators that it updates').fill('tourism');
    await dialog.getByRole('button', { name: /^Choose these/ }).click();
    await dialog.getByRole('button', { name: 'Add', exact: true }).click();
    await expect(dialog.getByRole('alert')).toBeVisible();
    await expectNoViolations(page);
  });
}

test('no page scrolls sideways on a small phone with double-size text', async ({
  page,
  context,
}) => {
  await signIn(page);
  await page.getByRole('button', { name: 'Português' }).click();
  await page.setViewportSize({ width: 320, height: 640 });
  await (
    await context.newCDPSession(page)
  ).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await visitEveryPage(page, async () => {
    expect.soft(await page.evaluate('document.documentElement.scrollWidth'), page.url()).toBe(320);
  });
  await page.getByRole('button', { name: 'Menu' }).click();
  await page.getByRole('link', { name: 'Pedidos' }).click();
  await expect(page.getByRole('heading', { name: 'Pedidos' })).toBeInViewport();
});

test('the keyboard skips to the content, opens a dialog and comes back', async ({ page }) => {
  await signIn(page);
  await page.goto('/admin/calendar');
  const add = page.getByRole('button', { name: 'Add a release' });
  await expect(add).toBeEnabled();
  for (const key of ['Tab', 'Enter', 'Tab', 'Enter']) await page.keyboard.press(key);
  await expect(page.getByLabel('Title in Portuguese')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(add).toBeFocused();
});
