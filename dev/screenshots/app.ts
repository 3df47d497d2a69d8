import type { Browser } from '@playwright/test';
import { join } from 'node:path';
import { SAMPLE_CASES } from '../sample/cases';

const SHOTS = [
  { name: 'home', path: '/', text: 'Coming up', colorScheme: 'dark', locale: 'en-GB' },
  {
    name: 'indicator',
    path: `/indicator/${SAMPLE_CASES.longMonthly}`,
    text: 'In words',
    colorScheme: 'light',
    locale: 'en-GB',
  },
  { name: 'themes', path: '/themes', text: 'Turismo', colorScheme: 'dark', locale: 'pt-PT' },
  { name: 'calendar', path: '/calendar', text: '11:00', colorScheme: 'light', locale: 'pt-PT' },
] as const;

/** Writes the README's pictures. */
export async function photographApp(
  browser: Browser,
  origin: string,
  folder: string,
): Promise<void> {
  for (const { name, path, text, ...options } of SHOTS) {
    const page = await browser.newPage({
      ...options,
      viewport: { width: 390, height: 844 },
      timezoneId: 'Europe/Lisbon',
    });
    await page.goto(origin + path);
    await page.getByText(text).first().waitFor();
    await page.screenshot({ path: join(folder, `app-${name}.png`) });
    await page.close();
  }
}
