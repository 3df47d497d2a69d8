import { expect, type Page } from '@playwright/test';

export async function listsEveryTheme({ page }: { page: Page }) {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Themes' }).click();
  const themes = page.getByRole('link', { name: /, \d+ indicators?$/ });
  await expect(themes).toHaveCount(23);
  const counts = await themes.getByText(/^\d+ indicators?$/).allTextContents();
  expect(counts.reduce((sum, count) => sum + parseInt(count), 0)).toBeGreaterThanOrEqual(300);
}

/** For a browser set to Portuguese. */
export async function switchesToEnglishAtOnce({ page }: { page: Page }) {
  const visible = (text: RegExp) => page.getByText(text).filter({ visible: true }).first();
  const openTab = (name: string) => page.getByRole('tab', { name }).click();
  async function expectFormats(number: RegExp, date: RegExp, back: string) {
    await visible(number).click();
    await expect(page).toHaveURL(/\/indicator\//);
    await expect(visible(date)).toBeVisible();
    await page.getByRole('button', { name: back }).click();
  }

  await page.goto('/');
  await expectFormats(/^\d{3}\s\d{3}$/, /\d [a-z]{3}\. \d{4}/, 'Voltar');
  await openTab('Temas');
  await expect(page.getByRole('link', { name: /^Turismo, / })).toBeVisible();

  await openTab('Definições');
  await page.getByRole('link', { name: /Idioma/ }).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'en-GB');
  await openTab('Themes');
  await expect(page.getByRole('link', { name: /^Tourism, / })).toBeVisible();
  await openTab('Home');
  await expectFormats(/^\d{3},\d{3}$/, /\d [A-Z][a-z]{2} \d{4}/, 'Back');
}
