import { expect, type Page } from '@playwright/test';
import type { Site } from '../../dev/testing/site';
import { expectNoViolations } from './accessibility';

export function addFerries(site: Site) {
  return site.importFiles({
    'themes.csv': 'theme,theme_pt,subtheme,subtheme_pt\nferries,Ferries,lines,Linhas\n',
    'indicators.csv':
      'code,theme,subtheme,name_pt,unit_pt,periodicity,decimals\nferry-trips,ferries,lines,Ferry trips,trips,monthly,0\n',
    'observations.csv': 'code,period,value\nferry-trips,2020-01,4000\nferry-trips,2020-02,4100\n',
  });
}

/** The same figures as a port authority would publish them, and any later rows. */
export function ferryTable(...rows: string[]) {
  return ['Mês;Passageiros;Veículos', '2020-01;4000;300', '2020-02;4100;310', ...rows, ''].join(
    '\n',
  );
}

export async function matchToFerries(page: Page, series: string) {
  await page.getByRole('button', { name: `Choose: ${series}` }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('ferry trips');
  await page.getByRole('button', { name: /· ferry-trips/ }).click();
}

export async function expectAccessibleInBothThemes(page: Page) {
  // A toast that is fading has no settled contrast.
  await page.locator('[data-sonner-toast]').last().waitFor({ state: 'detached' });
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toContainClass(colorScheme);
    await expectNoViolations(page);
  }
}

export async function dropFile(page: Page, name: string, text: string) {
  await page.goto('/admin/drafts');
  const input = page.locator('input[type=file]');
  await expect(page.getByRole('button', { name: /^Choose/ })).toBeEnabled();
  await input.setInputFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
  await page.waitForURL('**/drafts/file');
}
