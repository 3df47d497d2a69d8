import { expect, type Page } from '@playwright/test';

export const chartOf = (page: Page) => page.getByRole('slider');
export const pointsOf = (page: Page) =>
  page.getByRole('group', { name: 'Chart points' }).getByRole('img');

const tableCaughtUp = (page: Page) =>
  expect(page.locator('[aria-busy=true] [role=table]')).toHaveCount(0);

export async function chooseRange(page: Page, range: '5y' | '10y' | 'All') {
  const option = page.getByRole('radio', { name: new RegExp(`^${range},`) });
  await option.click();
  await expect(option).toBeChecked();
  await tableCaughtUp(page);
}

export async function chooseView(page: Page, view: string) {
  await page.getByRole('button', { name: /^View:/ }).click();
  await page.getByRole('radio', { name: new RegExp(`^${view}`) }).click();
  await expect(page.getByRole('button', { name: `View: ${view}` })).toBeVisible();
  await tableCaughtUp(page);
}

/** Unfolds the table, and gives the text of each cell, row by row under the headings. */
export async function readWholeTable(page: Page): Promise<string[][]> {
  await expect(page.getByRole('table')).toBeVisible();
  await tableCaughtUp(page);
  const rows = page.getByRole('table').locator('[role=row]:has([role=cell])');
  const showAll = page.getByRole('button', { name: /^Show all \d+ periods$/ });
  if (await showAll.isVisible()) {
    const count = Number((await showAll.innerText()).match(/\d+/));
    await showAll.click();
    await expect(rows).toHaveCount(count);
  }
  return rows.evaluateAll((all) =>
    all.map((row) => [...row.children].map((cell) => cell.textContent ?? '')),
  );
}

const fontSizeOf = (page: Page, selector: string) =>
  page
    .locator(selector)
    .first()
    .evaluate((element) => parseFloat(getComputedStyle(element).fontSize));

/** The texts that wrap, or that reach outside the element which holds them. */
const cutTexts = (page: Page, selector: string) =>
  page.locator(selector).evaluateAll((holders) =>
    holders.flatMap((holder) => {
      const box = holder.getBoundingClientRect();
      const walker = document.createTreeWalker(holder, NodeFilter.SHOW_TEXT);
      const cut = [];
      while (walker.nextNode()) {
        const range = document.createRange();
        range.selectNode(walker.currentNode);
        const { left, right } = range.getBoundingClientRect();
        const lines = new Set([...range.getClientRects()].map(({ top }) => top)).size;
        if (lines !== 1 || left < box.left - 0.5 || right > box.right + 0.5)
          cut.push(walker.currentNode.textContent);
      }
      return cut;
    }),
  );

/** On the narrowest phone with text at 200%, five years of months are all there, and none is cut. */
export async function expectFiveYearsInLargeText(page: Page, id: string, unit: string) {
  const lettering = ['[role=rowheader]', '[role=cell]:last-child', '[role=slider] text'];
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto(`/indicator/${id}?range=all`);
  const usualSizes = await Promise.all(lettering.map((selector) => fontSizeOf(page, selector)));

  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32, fixed: 26 } });
  await page.reload();
  await chooseRange(page, '5y');
  const sizes = await Promise.all(lettering.map((selector) => fontSizeOf(page, selector)));
  expect(sizes).toEqual(usualSizes.map((size) => size * 2));

  await expect(pointsOf(page)).toHaveCount(60);
  const paths = await chartOf(page)
    .locator('path')
    .evaluateAll((all) => all.map((path) => path.getAttribute('d')));
  expect(new Set(paths.join('').match(/[^ML]+/g)).size).toBe(60);
  await expect(page.getByTestId('axis-unit')).toHaveText(unit);

  expect(await readWholeTable(page)).toHaveLength(60);
  await page.evaluate(() => document.fonts.ready);
  expect(await cutTexts(page, '[role=cell], [role=slider] svg')).toEqual([]);
  const lastCell = page.getByRole('cell').last();
  await lastCell.scrollIntoViewIfNeeded();
  await expect(lastCell).toBeInViewport({ ratio: 0.99 });
}

export async function expectNoPercentAfterZero(page: Page, id: string) {
  await page.goto(`/indicator/${id}?range=all`);
  const rows = new Map((await readWholeTable(page)).map(([period, ...cells]) => [period, cells]));
  expect(rows.get('2021')?.[0]).toMatch(/^0(\.0+)?$/);
  const [value, change, percent] = rows.get('2022') ?? [];
  expect([change, percent]).toEqual([`+${value}`, '–']);
}
