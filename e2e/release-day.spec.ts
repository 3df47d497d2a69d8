import type { APIRequestContext } from '@playwright/test';
import pg from 'pg';
import { announcement, confirmDialog, DESK_VIEWPORT, openDialog, signIn } from './support/desk';
import { dropFile, publishNow, valuesCsv } from './support/drafts';
import { expect, isolatedTest as test } from './support/fixtures';

test.use({ viewport: DESK_VIEWPORT });

const PARISHES = Array.from({ length: 40 }, (_, index) => index + 1);
const CODES = PARISHES.map((n) => `parish-${n}`);

const indicatorsCsv = (numbers: number[]) =>
  [
    'code,theme,subtheme,name_pt,name_en,unit_pt,periodicity,decimals',
    ...numbers.map(
      (n) => `parish-${n},tourism,parishes,Receita ${n},Takings in parish ${n},€,monthly,1`,
    ),
  ].join('\n');

const BEFORE_THE_DAY = {
  'themes.csv': 'theme,theme_pt,subtheme,subtheme_pt\ntourism,Turismo,parishes,Freguesias',
  'indicators.csv': indicatorsCsv(PARISHES),
  'values.csv': valuesCsv(
    ...CODES.flatMap((code) =>
      [1, 2, 3, 4].map((month) => `${code},2020-0${month},${7000 + month * 100},final`),
    ),
  ),
  'releases.csv': `id,title_pt,title_en,theme,scheduled_at,indicators
may,Freguesias em maio,Parishes in May,tourism,2098-07-15 11:00,${CODES.join(' ')}
june,Freguesias em junho,Parishes in June,tourism,2098-08-14 11:00,${CODES.join(' ')}`,
};

// As Excel saves it in Portugal, with an indicator that nobody has heard of yet.
const MAY = [
  'Código;Período;Valor',
  ...[...PARISHES, 41].map((n) => `parish-${n};mai/2020;7 ${500 + n},5`),
].join('\r\n');

const PUBLIC_PATHS = [
  '/api/catalog',
  '/api/releases',
  '/api/calendar.ics?themes=tourism',
  '/sitemap.xml',
  ...[...CODES, 'parish-41'].map((code) => `/api/indicators/${code}/observations?range=all`),
  ...['parish-7', 'parish-41'].flatMap((code) =>
    ['', '/data.csv', '/data.json', '/preview.png'].map((file) => `/i/${code}${file}`),
  ),
];

async function publicFace(request: APIRequestContext) {
  const face = {};
  for (const path of PUBLIC_PATHS) {
    const reply = await request.get(path);
    face[path] = { status: reply.status(), etag: reply.headers().etag, body: await reply.text() };
  }
  return face;
}

/** The database's clock cannot be moved, so the release comes to it. Gives the new time. */
async function letReleaseDrawNear(databaseUrl: string, id: string) {
  const database = new pg.Pool({ connectionString: databaseUrl });
  const { rows } = await database
    .query(
      `update releases set scheduled_at = date_trunc('second', now()) + '3 s' where id = $1 returning scheduled_at`,
      [id],
    )
    .finally(() => database.end());
  return rows[0].scheduled_at.getTime();
}

test('a release day, from the desk to an open app', async ({ page, browser, site, request }) => {
  test.slow();
  await site.importFiles(BEFORE_THE_DAY);
  const app = await browser.newPage({ viewport: { width: 390, height: 844 } });
  await app.goto('/indicator/parish-7');
  const newestRow = app.getByRole('table').getByRole('row').nth(1);
  await expect(newestRow).toContainText('Apr 2020');
  const before = await publicFace(request);
  const editor = await browser.newPage();

  await test.step('an editor prepares the draft', async () => {
    await signIn(editor, 'editor');
    await editor.getByRole('link', { name: 'Drafts' }).click();
    await dropFile(editor, 'freguesias.csv', indicatorsCsv([41]));
    await expect(editor.getByRole('heading', { level: 1 })).toHaveText('freguesias.csv');
    await dropFile(editor, 'maio.csv', MAY);
    await expect(editor.getByText('41 New values')).toBeVisible();
    await expect(editor.getByRole('button', { name: /^Takings in parish 7 / })).toContainText(
      '7,507.5',
    );
    await expect(editor.getByRole('button', { name: /Publish now|Schedule/ })).toHaveCount(0);
  });

  await test.step('a publisher ties it to its release, and nothing shows', async () => {
    await signIn(page);
    await page.goto(editor.url());
    const dialog = await openDialog(page, 'Schedule');
    await expect(dialog.getByRole('radio', { name: 'With its release' })).toBeChecked();
    await expect(dialog).toContainText('Parishes in May · 15 Jul 2098, 11:00 · 40 indicators');
    await confirmDialog(page);
    await expect(page.getByRole('heading', { name: 'Under embargo until' })).toBeVisible();

    await dropFile(editor, 'late.csv', valuesCsv('parish-7,2020-05,1,final'));
    await expect(editor.getByText('This draft is under embargo.')).toBeVisible();
    await editor.close();
    expect(await publicFace(request)).toEqual(before);
    await expect(newestRow).toContainText('Apr 2020');
  });

  await test.step('all the series go out together at their time', async () => {
    const due = await letReleaseDrawNear(site.databaseUrl, 'may');
    await expect(newestRow).toContainText(/May 2020.*7,507\.5/);
    await expect(page.getByRole('heading', { name: 'Under embargo until' })).toBeHidden();

    const { indicators } = await (await request.get('/api/catalog')).json();
    const parishes = indicators.filter(({ id }) => id.startsWith('parish-'));
    expect(parishes.map(({ latestValue }) => latestValue)).toEqual(
      [...PARISHES, 41].map((n) => 7500.5 + n),
    );
    const [publishedAt, ...otherTimes] = new Set(
      parishes.map(({ lastUpdated }) => Date.parse(lastUpdated)),
    );
    expect(otherTimes).toEqual([]);
    expect(publishedAt).toBeGreaterThanOrEqual(due);
    const after = await publicFace(request);
    expect(after['/i/parish-7'].body).toMatch(/7.507.5/);
    expect(after['/sitemap.xml'].body).toContain('parish-41');
    expect([before, after].map((face) => face['/i/parish-41'].status)).toEqual([404, 200]);
  });

  await test.step('a wrong figure is corrected, with its reason', async () => {
    await page.goto('/admin/indicators/parish-7');
    await page.getByRole('link', { name: 'Correct a figure' }).click();
    await expect(page.getByText('May 2020 · Published: 7,507.5 (final)')).toBeVisible();
    await page.getByLabel('Value', { exact: true }).fill('7 570,5');
    await page.getByRole('button', { name: 'Check the values' }).click();
    await publishNow(page, { pt: 'Algarismos trocados', en: 'Two digits were swapped' });
    await expect(newestRow).toContainText('7,570.5');
    await newestRow.getByRole('button').click();
    await expect(app.getByRole('dialog')).toContainText(/7,507\.5.*Two digits were swapped/);
  });

  await test.step('a release is postponed', async () => {
    await app.goto('/calendar?release=june');
    await expect(app.getByRole('dialog')).toContainText('14 Aug');
    await page.goto('/admin/calendar/june');
    await (
      await openDialog(page, 'Postpone')
    )
      .getByLabel('New day and time')
      .fill('2098-08-21T11:00');
    await confirmDialog(page);
    await expect(app.getByRole('dialog')).toContainText('21 Aug');
    await expect(app.getByRole('dialog')).toContainText('Postponed');
  });

  await test.step('a request is answered, and its markup stays text', async () => {
    const [title, reply] = ['=1+1 <img src=x> by street', '@SUM(A1) <b>Next year</b>'];
    await app.goto('/settings/request');
    await app.getByRole('textbox', { name: 'Title' }).fill(title);
    await app.getByRole('button', { name: 'Send request' }).click();
    await expect(app.getByText('Request sent').first()).toBeVisible();
    await page.getByRole('link', { name: 'Requests', exact: true }).click();
    await page.getByRole('link', { name: title }).click();
    await page.getByRole('combobox', { name: 'Status' }).selectOption('Planned');
    await page.getByRole('textbox', { name: 'Reply' }).fill(reply);
    await page.getByRole('button', { name: 'Save the answer' }).click();
    await expect(announcement(page, 'Saved.')).toBeVisible();
    await app
      .getByRole('link', { name: 'My requests' })
      .or(app.getByRole('button', { name: 'My requests' }))
      .click();
    for (const text of [title, 'Planned', reply])
      await expect(app.getByText(text).last()).toBeVisible();
  });
  await app.close();
});
