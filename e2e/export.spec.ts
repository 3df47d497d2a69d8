import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import readWorkbook from 'read-excel-file/node';
import { extractText } from 'unpdf';
import { SAMPLE_CASES } from '../dev/sample/cases';
import { expect, test } from './support/fixtures';
import { readWholeTable } from './support/indicator';

const ID = SAMPLE_CASES.longMonthly;

const formatButton = (page: Page, format: string) =>
  page.getByRole('dialog').getByRole('button', { name: new RegExp(`^${format}`) });

async function download(page: Page, format: string) {
  await page.getByRole('button', { name: 'Export', exact: true }).click();
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    formatButton(page, format).click(),
  ]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

const numberIn = (text: string) =>
  /\d/.test(text) ? parseFloat(text.replace('−', '-').replaceAll(',', '')) : null;

test('CSV, JSON and Excel hold the rows and numbers of the table', async ({ page }) => {
  await page.goto(`/indicator/${ID}?range=10y`);
  const table = (await readWholeTable(page)).map((row) => row.slice(1).map(numberIn)).reverse();
  expect(table).toHaveLength(120);

  const csv = await download(page, 'CSV');
  expect(csv.name).toMatch(new RegExp(`^${ID}_10y_\\d{8}\\.csv$`));
  const rows = parse(csv.bytes, { bom: true, columns: true });
  expect(rows.map((row) => [row.Value, row.Change, row['% change']].map(numberIn))).toEqual(table);
  expect(rows[0].Source).toContain('Sample data');

  const { indicator, observations } = JSON.parse(String((await download(page, 'JSON')).bytes));
  expect(indicator.code).toBe(ID);
  expect(observations.map((each) => [each.value, each.change, each.percentChange])).toEqual(table);

  const [figures, facts] = await readWorkbook((await download(page, 'Excel')).bytes);
  expect(figures.data.slice(1).map((row) => [row[1], row[4], row[5]])).toEqual(table);
  expect(facts.data).toContainEqual(['Code', ID]);
});

test('a comparison exports a column for each indicator, and names its view', async ({ page }) => {
  await page.goto(`/compare?ids=${SAMPLE_CASES.headline},${SAMPLE_CASES.estimates}`);
  const table = await readWholeTable(page);
  const rows = parse((await download(page, 'CSV')).bytes, { bom: true, columns: true });
  expect(rows).toHaveLength(table.length);
  expect(rows[0]).toMatchObject({
    'Resident population': '100',
    View: `Index (${rows[0].Period} = 100)`,
  });
});

test('offline, Excel is disabled with a note and the PDF still prints', async ({
  page,
  context,
}) => {
  await page.addInitScript(() => {
    window.print = () => (top.printed = `<!doctype html>${document.documentElement.outerHTML}`);
  });
  await page.goto(`/indicator/${ID}`);
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect(page.getByRole('button', { name: /^Saved/ })).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await page.reload();
  const table = await readWholeTable(page);

  await page.getByRole('button', { name: 'Export', exact: true }).click();
  await expect(formatButton(page, 'Excel')).toBeDisabled();
  await expect(page.getByText('Excel needs a connection')).toBeVisible();
  await formatButton(page, 'PDF').click();
  const html = await (await page.waitForFunction(() => window.printed)).jsonValue();

  const paper = await context.newPage();
  await paper.setContent(html);
  const { text: pages } = await extractText(
    new Uint8Array(await paper.pdf({ preferCSSPageSize: true })),
  );
  expect(pages).toHaveLength(2);
  expect(pages[0]).toContain(await page.getByRole('heading', { level: 1 }).innerText());
  for (const text of pages) expect(text).toMatch(/Period Value Change %[^]+Source: /);
  for (const [period, value] of table)
    expect(pages.join()).toContain(`${period} ${value.match(/[\d,]+/)}`);
});
