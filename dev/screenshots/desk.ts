import type { Series } from '@miradouro/domain/api/observations';
import type { Release } from '@miradouro/domain/api/releases';
import { shiftPeriod, yearBefore } from '@miradouro/domain/figures/period';
import type { Browser, Page } from '@playwright/test';
import { join } from 'node:path';
import { confirmDialog, openDialog, signIn } from '../../e2e/support/desk';
import { startDraft, valuesCsv } from '../../e2e/support/drafts';
import { SAMPLE_CASES } from '../sample/cases';

/** The next tourism release: last year's figures again, with one in the wrong unit. */
async function tourismFile(page: Page): Promise<string> {
  const read = async <Body>(path: string): Promise<Body> =>
    (await page.request.get(`/api/${path}`)).json();
  const { releases } = await read<{ releases: Release[] }>('releases');
  const release = releases.find(({ indicatorIds }) =>
    indicatorIds.includes(SAMPLE_CASES.longMonthly),
  );
  const rows = (release?.indicatorIds ?? []).map(async (id) => {
    const { observations } = await read<Series>(`indicators/${id}/observations?range=5y`);
    const period = shiftPeriod(observations.at(-1)?.period ?? '', 1);
    const value = observations.find((row) => row.period === yearBefore(period))?.value ?? 0;
    return `${id},${period},${id === SAMPLE_CASES.longMonthly ? Math.round(value / 1000) : value},provisional`;
  });
  return valuesCsv(...(await Promise.all(rows)));
}

/** Writes the staff guide's pictures. The site has the sample, and is left with an embargoed draft. */
export async function photographDesk(
  browser: Browser,
  origin: string,
  folder: string,
): Promise<void> {
  const page = await browser.newPage({
    baseURL: origin,
    viewport: { width: 1280, height: 860 },
    locale: 'en-GB',
    colorScheme: 'light',
  });
  const photograph = (name: string): Promise<Buffer> =>
    page.screenshot({
      path: join(folder, `desk-${name}.png`),
      style: '[data-sonner-toaster] { display: none }',
    });

  await signIn(page);
  await startDraft(page, { 'tourism.csv': await tourismFile(page) });
  await page.locator('.recharts-line').first().waitFor();
  await photograph('preview');

  const dialog = await openDialog(page, 'Schedule');
  await dialog.screenshot({ path: join(folder, 'desk-schedule.png') });
  await confirmDialog(page);

  await page.goto('/admin/drafts');
  await page.getByRole('button', { name: 'Choose files', disabled: false }).waitFor();
  await photograph('drafts');

  await page.goto(`/admin/drafts/values?correct=${SAMPLE_CASES.percent}`);
  await page.getByLabel('Value', { exact: true }).fill('5,9');
  await photograph('correction');
  await page.close();
}
