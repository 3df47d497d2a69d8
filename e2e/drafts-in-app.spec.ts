import { readFile } from 'node:fs/promises';
import { SAMPLE_CASES } from '../dev/sample/cases';
import { confirmDialog, DESK_VIEWPORT, openDialog, signIn } from './support/desk';
import { publishNow, startDraft, valuesCsv } from './support/drafts';
import { expect, isolatedTest as test } from './support/fixtures';

test.use({ viewport: DESK_VIEWPORT });
test.beforeEach(({ page }) => signIn(page));

test('an app that saved an indicator is told of a withdrawn value and of its retirement', async ({
  page,
  context,
}) => {
  const id = SAMPLE_CASES.noReleaseAhead;
  const app = await context.newPage();
  await app.goto('/themes/territory');
  await app.getByRole('button', { name: 'Save theme offline' }).click();
  await expect(app.getByRole('button', { name: 'Theme saved' })).toBeVisible();
  await app.goto(`/indicator/${id}`);

  await page.goto(`/admin/drafts/values?correct=${id}`);
  await page.getByLabel('Status').selectOption('withdrawn');
  await page.getByRole('button', { name: 'Check the values' }).click();
  await publishNow(page, { pt: 'Levantamento anulado', en: 'The survey was annulled' });
  const newestRow = app.getByRole('table').getByRole('row').nth(1);
  await expect(newestRow.getByRole('cell').first()).not.toContainText(/\d/);
  await expect(newestRow).toHaveAccessibleName(/withdrawn/);
  await newestRow.getByRole('button').click();
  await expect(app.getByRole('dialog')).toContainText(/Until.*km².*The survey was annulled/);

  await app.goto('/saved');
  await expect(app.getByText('Land area')).toBeVisible();
  await page.goto(`/admin/indicators/${id}`);
  const dialog = await openDialog(page, 'Retire');
  await dialog.getByLabel('reason in Portuguese').fill('Passa para o cadastro');
  await dialog.getByLabel('reason in English').fill('The land registry takes over');
  await confirmDialog(page);
  await expect(app.getByText('Retired', { exact: true })).toBeVisible();
  await app.getByText('Land area').click();
  await expect(app.getByText('The land registry takes over').last()).toBeVisible();
});

test('markup and a formula in a title stay text on the desk, in downloads, in the feed and in the app', async ({
  page,
  context,
}) => {
  const title = '=1+1 <img src=x onerror=alert(1)>';
  await startDraft(page, {
    [`${title}.csv`]: valuesCsv('odd,2020,-5,final'),
    'themes.csv': `theme,theme_pt,subtheme,subtheme_pt\nodd,${title},odd,${title}`,
    'indicators.csv': `code,theme,subtheme,name_pt,unit_pt,periodicity,decimals\nodd,odd,odd,${title},€,annual,0`,
    'releases.csv': `id,title_pt,theme,scheduled_at\nodd,${title},odd,2098-07-15 11:00`,
  });
  await expect(page.getByRole('heading', { level: 1 })).toContainText(title);
  await page.getByRole('radio', { name: 'Other changes' }).check();
  await expect(page.getByRole('cell', { name: title })).toHaveCount(4);
  await expect(page.locator('img[src=x]')).toHaveCount(0);
  await publishNow(page);

  await expect
    .poll(async () => (await page.request.get('/api/calendar.ics?themes=odd')).text())
    .toContain(`SUMMARY:${title}`);
  const app = await context.newPage();
  for (const path of ['/indicator/odd', '/i/odd']) {
    await app.goto(path);
    await expect(app.getByRole('heading', { name: title })).toBeVisible();
    await expect(app.locator('img[src=x]')).toHaveCount(0);
  }

  await page.goto('/admin/drafts');
  const files = {};
  for (const table of ['themes', 'indicators', 'releases', 'publications', 'observations']) {
    await page.getByLabel('Table', { exact: true }).selectOption(table);
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.getByRole('button', { name: 'Current data' }).click(),
    ]);
    files[download.suggestedFilename()] = await readFile(await download.path(), 'utf8');
  }
  for (const table of ['themes', 'indicators', 'releases'])
    expect(files[`${table}.csv`]).toContain(`"'${title}"`);
  await startDraft(page, files);
  await expect(page.getByText('This draft changes nothing')).toBeVisible();
});
