import { parse } from 'csv-parse/sync';
import sharp from 'sharp';
import { SAMPLE_CASES } from '../dev/sample/cases';
import { expectNoViolations } from './support/accessibility';
import { expect, isolatedTest, test } from './support/fixtures';
import { chooseRange, chooseView, readWholeTable } from './support/indicator';

const ID = SAMPLE_CASES.longMonthly;
const unspaced = (rows: string[][]) => rows.map((row) => row.join('|').replace(/\s/g, ''));

test('a citation links to the same view, in a new browser with no JavaScript', async ({
  page,
  context,
  browser,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto(`/indicator/${ID}`);
  await chooseRange(page, '10y');
  await chooseView(page, 'Change on a year before');
  const table = await readWholeTable(page);
  const title = await page.getByRole('heading', { level: 1 }).innerText();
  await page.getByRole('button', { name: 'Share or cite' }).click();
  await page.getByRole('button', { name: /^Copy citation/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  const citation = await page.evaluate(() => navigator.clipboard.readText());
  expect(citation).toMatch(
    new RegExp(`^Antília Statistics\\. ${title} .*Source: .+Last update: .+Accessed: .+ http`),
  );

  const stranger = await browser.newPage({ javaScriptEnabled: false, locale: 'pt-PT' });
  await stranger.goto(citation.split(' ').at(-1));
  await expect(stranger.getByRole('heading', { level: 1 })).toHaveText(title);
  await expect(stranger.getByRole('img', { name: /Change on a year before/ })).toBeVisible();
  const shown = await stranger.locator('tbody tr').allInnerTexts();
  expect(unspaced(shown.map((row) => row.split('\t')))).toEqual(unspaced(table));
  await expect(stranger.getByRole('link', { name: 'Open in the app' })).toHaveAttribute(
    'href',
    `/indicator/${ID}?range=10y&view=year-change`,
  );
  await stranger.close();
});

test('the chart is shared as a picture', async ({ page }) => {
  await page.goto(`/indicator/${ID}`);
  await page.getByRole('button', { name: 'Share or cite' }).click();
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: /^Share chart image/ }).click(),
  ]);
  const picture = sharp(await file.path());
  expect(await picture.metadata()).toMatchObject({ format: 'png', width: 1600 });
  expect((await picture.stats()).entropy).toBeGreaterThan(0.2);
});

test('the page offers a preview, dataset facts and downloads, and is in the sitemap', async ({
  page,
  request,
  site,
}) => {
  await page.goto(`/i/${ID}`);
  const preview = await request.get(
    await page.locator('[property="og:image"]').getAttribute('content'),
  );
  expect(await sharp(await preview.body()).metadata()).toMatchObject({ width: 1200, height: 630 });

  const dataset = JSON.parse(await page.locator('[type="application/ld+json"]').textContent());
  expect(dataset).toMatchObject({
    '@type': 'Dataset',
    identifier: ID,
    url: `${site.origin}/i/${ID}?lang=en`,
  });
  const [csv, json] = await Promise.all(
    dataset.distribution.map(({ contentUrl }) => request.get(contentUrl)),
  );
  const { observations } = await (await request.get(`/api/indicators/${ID}/observations`)).json();
  expect((await json.json()).observations).toMatchObject(observations);
  expect(parse(await csv.body(), { bom: true, columns: true })).toHaveLength(observations.length);
  expect(csv.headers()['content-disposition']).toMatch(new RegExp(`"${ID}_all_\\d{8}\\.csv"`));

  expect(await (await request.get('/robots.txt')).text()).toContain(`${site.origin}/sitemap.xml`);
  expect(await (await request.get('/sitemap.xml')).text()).toContain(`<loc>${dataset.url}</loc>`);
});

test('every awkward series opens in every view, and so does a mangled address', async ({
  request,
}) => {
  const queries = [
    '',
    'view=year-change&chart=bar',
    'view=index&base=1800',
    'view=years',
    'range=x&view=%00&lang=fr',
  ];
  for (const id of Object.values(SAMPLE_CASES)) {
    for (const path of [
      ...queries.map((query) => `?${query}`),
      '/preview.png',
      '/data.csv',
      '/data.json',
    ]) {
      await expect(await request.get(`/i/${id}${path}`)).toBeOK();
    }
  }
  for (const path of ['/i/unknown', '/i/%00', `/i/${ID}/other.txt`])
    expect((await request.get(path)).status()).toBe(404);
});

isolatedTest('markup in a title stays text on the page', async ({ page, site }) => {
  const name = '</script><img src=x> & <b>Co</b>';
  const {
    subthemes: [{ themeId, code }],
  } = await (await page.request.get('/api/catalog')).json();
  await site.importFiles({
    'indicators.csv': `code,theme,subtheme,name_pt,unit_pt,periodicity,decimals\nodd,${themeId},${code},${name},${name},annual,0`,
    'observations.csv': 'code,period,value\nodd,2020,1',
  });
  await expect.poll(async () => (await page.goto('/i/odd')).status()).toBe(200);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
  await expect(page.locator('img')).toHaveCount(0);
  expect(JSON.parse(await page.locator('script').textContent()).name).toBe(name);
  await expect(await page.request.get('/i/odd/preview.png')).toBeOK();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the page meets WCAG 2.2 AA in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 320, height: 640 });
    for (const path of [SAMPLE_CASES.veryLarge, `${ID}?view=years&lang=pt`, 'unknown']) {
      await page.goto(`/i/${path}`);
      await expectNoViolations(page);
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
    }
  });
}
