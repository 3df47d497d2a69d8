import { readRealSeries } from '../../dev/testing/real-series';
import { expect, test } from '../support/fixtures';
import {
  expectFiveYearsInLargeText,
  expectNoPercentAfterZero,
  pointsOf,
  readWholeTable,
} from '../support/indicator';

const MARKERS = { final: '', provisional: ' p', estimate: ' e' };
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

function labelOf(period) {
  const [year, part] = period.split('-');
  return part ? `${MONTHS[part - 1] ?? part} ${year}` : year;
}

/** Intl rounds the file's text exactly, so this shares nothing with the app's own rounding. */
function textOf({ value, status }, decimals) {
  if (value === '') return status === 'confidential' ? 'c' : '–';
  const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
  const format = new Intl.NumberFormat('en-GB', { ...digits, signDisplay: 'negative' });
  return format.format(value).replace('-', '−') + MARKERS[status];
}

test('five years of months fit a narrow phone with text at 200%', ({ page }) =>
  expectFiveYearsInLargeText(page, 'airport-madeira', 'passengers'));

test('there is no % change after a zero', ({ page }) =>
  expectNoPercentAfterZero(page, 'mortality-bladder-cancer-under-65'));

test('every indicator opens with no error, and shows the values of its file', async ({ page }) => {
  test.slow();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  const all = readRealSeries();
  expect(all).toHaveLength(323);
  await page.goto(`/indicator/${all.at(-1).code}`);
  await expect(page.getByRole('table')).toBeVisible();

  for (const { code, name_en, decimals, observations } of all) {
    // As the browser's Forward button would, which spares 323 starts of the app.
    await page.evaluate((address) => {
      history.replaceState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
    }, `/indicator/${code}?range=all`);
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(name_en);

    const expected = observations
      .map((each) => [labelOf(each.period), textOf(each, Number(decimals))])
      .reverse();
    const rows = await readWholeTable(page);
    const published = (table) =>
      table.filter(([, text]) => text !== '–').map((row) => row.slice(0, 2));
    expect(published(rows), code).toEqual(published(expected));

    const [period, text] = published(expected)[0];
    const [figure, facts] = (await page.getByTestId('headline').innerText()).split('\n');
    expect([figure, facts.split(' · ').at(-1)], code).toEqual([text.split(' ')[0], period]);
    await expect(pointsOf(page), code).toHaveCount(rows.length);
  }
  expect(errors).toEqual([]);
});
