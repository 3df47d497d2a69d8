import { SAMPLE_CASES } from '../dev/sample/cases';
import { expect, test } from './support/fixtures';
import {
  chartOf,
  chooseRange,
  chooseView,
  expectFiveYearsInLargeText,
  expectNoPercentAfterZero,
  pointsOf,
  readWholeTable,
} from './support/indicator';

const numberIn = (text) => parseFloat(text.replaceAll(',', '').replace('−', '-'));

async function valuesOf(request, id) {
  const { observations } = await (
    await request.get(`/api/indicators/${id}/observations?range=all`)
  ).json();
  return new Map(observations.map(({ period, value }) => [period, value]));
}

test('five years of months fit a narrow phone with text at 200%', ({ page }) =>
  expectFiveYearsInLargeText(page, SAMPLE_CASES.longMonthly, 'nights'));

test('there is no % change after a zero', ({ page }) =>
  expectNoPercentAfterZero(page, SAMPLE_CASES.zeroIn2021));

test('chart and table follow the view, which the address keeps', async ({ page, request }) => {
  const values = await valuesOf(request, SAMPLE_CASES.longMonthly);
  const [latest, yearBefore] = [-1, -13].map((index) => [...values.values()].at(index));
  await page.goto(`/indicator/${SAMPLE_CASES.longMonthly}`);

  await chooseView(page, 'Change on a year before');
  const [[, , change, percent]] = await readWholeTable(page);
  expect(numberIn(change)).toBe(latest - yearBefore);
  expect(numberIn(percent)).toBeCloseTo((latest / yearBefore - 1) * 100, 1);
  await expect(page.getByTestId('axis-unit')).toHaveText('%');

  const year = String([...values.keys()].at(-1).slice(0, 4) - 2);
  await chooseView(page, 'Index');
  await page.getByRole('button', { name: /^Base period/ }).click();
  for (const name of [year, 'Aug', `Set Aug ${year} to 100`])
    await page.getByRole('button', { name, exact: true }).click();
  await chooseRange(page, '10y');
  await expect
    .poll(() => Object.fromEntries(new URL(page.url()).searchParams))
    .toEqual({ range: '10y', view: 'index', base: `${year}-08` });
  await page.reload();
  await expect(page.getByTestId('axis-unit')).toHaveText(`index (Aug ${year} = 100)`);
  const indexed = await readWholeTable(page);
  expect(indexed).toHaveLength(120);
  expect(numberIn(indexed[0][2])).toBeCloseTo((latest / values.get(`${year}-08`)) * 100, 1);

  await chooseView(page, 'Years overlaid');
  await expect(page.getByRole('columnheader').nth(3)).toHaveText(year);
  expect(numberIn((await readWholeTable(page))[7][3])).toBe(values.get(`${year}-08`));
});

test('the cursor follows the keys and the mouse', async ({ page }) => {
  await page.goto(`/indicator/${SAMPLE_CASES.headline}`);
  const rows = await readWholeTable(page);
  const expectCursorOn = async ([period, value]) => {
    await expect(chartOf(page)).toHaveAttribute('aria-valuetext', `${period}: ${value} persons`);
    await expect(page.getByTestId('tooltip')).toHaveText(`${period}${value} persons`);
  };
  await expect(chartOf(page)).toHaveAccessibleName(/^The value was [\d,]+ persons/);

  await chartOf(page).press('Home');
  await expectCursorOn(rows[4]);
  await chartOf(page).press('ArrowRight');
  await expectCursorOn(rows[3]);
  await pointsOf(page).nth(2).hover({ force: true });
  await expectCursorOn(rows[2]);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('the tooltip follows a tap and a drag', async ({ page }) => {
    await page.goto(`/indicator/${SAMPLE_CASES.headline}`);
    const periods = (await readWholeTable(page)).map(([period]) => period).reverse();
    const devtools = await page.context().newCDPSession(page);
    for (const [point, type] of ['touchStart', 'touchMove', 'touchMove'].entries()) {
      const { x, y, width } = await pointsOf(page).nth(point).boundingBox();
      await devtools.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [{ x: x + width / 2, y: y + 60 }],
      });
      await expect(page.getByTestId('tooltip')).toContainText(periods[point]);
    }
  });
});

test('a revised value tells what it was, when and why', async ({ page, request }) => {
  const { revisions } = await (
    await request.get(`/api/indicators/${SAMPLE_CASES.revised}/observations`)
  ).json();
  const revision = revisions.at(-1);
  await page.goto(`/indicator/${SAMPLE_CASES.revised}?range=10y`);
  const value = page
    .getByRole('row')
    .filter({ has: page.getByRole('rowheader', { name: revision.period }) })
    .getByRole('button', { name: /revised/ });
  await value.press('Enter');
  await expect(page.getByRole('dialog')).toContainText(revision.previousValue.toLocaleString('en'));
  await expect(page.getByRole('dialog')).toContainText(revision.reasonEn);
  await page.keyboard.press('Escape');
  await expect(value).toBeFocused();
});

test('indicators of different units are compared as an index', async ({ page, request }) => {
  const { indicators } = await (await request.get('/api/catalog')).json();
  const add = async (id) => {
    const { nameEn } = indicators.find((indicator) => indicator.id === id);
    await page.getByRole('button', { name: 'Add an indicator' }).click();
    await page.getByRole('dialog').getByLabel('Search indicators').fill(nameEn);
    await page.getByRole('dialog').getByText(nameEn, { exact: true }).click();
    return nameEn;
  };
  await page.goto(`/indicator/${SAMPLE_CASES.headline}`);
  await page.getByRole('link', { name: 'Compare' }).click();
  await add(SAMPLE_CASES.estimates);

  const rows = await readWholeTable(page);
  const [base, ...atBase] = rows.at(-1);
  const [next, , indexed] = rows.at(-2);
  const values = await valuesOf(request, SAMPLE_CASES.estimates);
  expect(atBase).toEqual(['100.0', '100.0']);
  expect(numberIn(indexed)).toBeCloseTo((values.get(next) / values.get(base)) * 100, 1);

  const monthly = await add(SAMPLE_CASES.longestMonthly);
  await expect(page.getByRole('main').getByText(/is annual and .* is monthly/)).toBeVisible();
  await page.reload();
  await page.getByRole('button', { name: `Remove ${monthly}` }).click();
  expect(await readWholeTable(page)).toEqual(rows);
});
