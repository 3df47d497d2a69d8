import { expectNoViolations } from './support/accessibility';
import { listsEveryTheme, switchesToEnglishAtOnce } from './support/browsing';
import { expect, test } from './support/fixtures';

test('a new installation lists 23 themes with over 300 indicators', listsEveryTheme);

test.describe('in Portuguese', () => {
  test.use({ locale: 'pt-PT' });
  test('names, dates and numbers change to English at once', switchesToEnglishAtOnce);

  test('search forgives accents and typos, and remembers what was opened', async ({ page }) => {
    await page.goto('/search');
    await page.getByRole('searchbox').fill('populacao');
    await expect(page.getByRole('link', { name: /^População residente, / })).toBeVisible();
    await page.getByRole('searchbox').fill('desemprgo');
    await page.getByRole('link', { name: /^Taxa de desemprego, / }).press('Enter');
    await expect(page).toHaveURL(/\/indicator\/unemployment-rate/);

    await page.goto('/search');
    await expect(page.getByRole('button', { name: 'desemprgo' })).toBeVisible();
  });
});

test('Back leads into the app from a link opened cold', async ({ page }) => {
  await page.goto('/indicator/unemployment-rate');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`browsing meets WCAG 2.2 AA when ${colorScheme}`, async ({ page }) => {
    async function audit(heading: string | RegExp) {
      await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
      await expectNoViolations(page);
    }
    await page.emulateMedia({ colorScheme });
    await page.goto('/');
    await audit(/newest/i);
    await page.getByRole('link', { name: /^Search/ }).click();
    await page.getByRole('searchbox').fill('tourism');
    await audit(/^indicators/i);
    await page.getByRole('tab', { name: 'Themes' }).click();
    await audit('Themes');
    await page.getByRole('link', { name: /^Tourism, / }).click();
    await audit('Tourism');
    await page.getByRole('link', { name: /^Accommodation \d/ }).click();
    await audit('Accommodation');
    await page.getByRole('tab', { name: 'Settings' }).click();
    await audit('Settings');
    await page.getByRole('link', { name: /^Appearance/ }).click();
    await audit('Appearance');
  });
}
