import type { Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { SAMPLE_CASES } from '../dev/sample/cases';
import { expectNoViolations } from './support/accessibility';
import { confirmDialog, DESK_VIEWPORT, openDialog, signIn } from './support/desk';
import { chooseFiles, publishNow, startDraft, valuesCsv } from './support/drafts';
import { expect, isolatedTest as test } from './support/fixtures';

test.use({ viewport: DESK_VIEWPORT });
test.beforeEach(({ page }) => signIn(page));

const AREA = SAMPLE_CASES.noReleaseAhead;

async function expectAccessible(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toContainClass(colorScheme);
    await expectNoViolations(page);
  }
}

async function published(page: Page, id: string, period: string) {
  const { observations } = await (
    await page.request.get(`/api/indicators/${id}/observations?range=all`)
  ).json();
  return observations.find((row) => row.period === period);
}

test('problems are listed by file and row, and a slip is pointed out and taken out', async ({
  page,
  context,
}, testInfo) => {
  await page.goto('/admin/drafts');
  await chooseFiles(page, {
    'area.csv': valuesCsv(`${AREA},2020,many,final`, 'nowhere,2020,1,final'),
  });
  await expect(page.locator('tbody tr')).toHaveText([
    /^area\.csv2"many" is not a number/,
    /^area\.csv3Unknown indicator/,
  ]);
  await expectAccessible(page);

  await writeFile(testInfo.outputPath('huge.csv'), Buffer.alloc(51 * 1024 * 1024));
  await context.setOffline(true);
  await page.locator('[type=file]').setInputFiles(testInfo.outputPath('huge.csv'));
  await expect(page.getByText('more than the limit of 50 MB')).toBeVisible();
  await context.setOffline(false);

  const { value } = await published(page, AREA, '2020');
  await chooseFiles(page, {
    'area.csv': valuesCsv(`${AREA},2020,${value * 1000},final`, `${AREA},2021,${value},final`),
  });
  await expect(page.getByText(/^2020: .* factor of about 1,000/)).toBeVisible();
  await expect(page.locator('.recharts-line')).toHaveCount(2);
  await expectAccessible(page);
  await (
    await openDialog(page, 'Take out of the draft')
  )
    .getByLabel('What to take out')
    .selectOption('2020');
  await confirmDialog(page);
  await expect(page.getByText('This draft changes nothing')).toBeVisible();
  await expect(page.getByText('1 Unchanged values')).toBeVisible();
  await openDialog(page, 'Discard the draft');
  await confirmDialog(page);
  await expect(page.getByText('No drafts yet')).toBeVisible();
});

test('typed values outlive a refusal, and a conflict is settled by staff', async ({
  page,
  site,
}) => {
  await page.goto('/admin/drafts');
  await page.getByRole('link', { name: 'Type values' }).click();
  await page.getByRole('searchbox').fill(AREA);
  await page.getByRole('checkbox', { name: new RegExp(`· ${AREA}$`) }).check();
  const [period, value] = ['Period', 'Value'].map((label) =>
    page.getByLabel(label, { exact: true }),
  );
  await period.fill('May 2020');
  await value.fill('1,234');
  await page.getByLabel('Break in series').check();
  await page.getByRole('button', { name: 'Check the values' }).click();
  await expect(period).toHaveAccessibleDescription(/is monthly, but/);
  await expect(value).toHaveAccessibleDescription(/Thousands or decimals/);
  const question = page
    .waitForEvent('dialog')
    .then((asked) => asked.dismiss().then(() => asked.message()));
  await page.evaluate(() => history.back());
  expect(await question).toBe('Discard what you typed?');
  await expect(value).toHaveValue('1,234');
  await expectAccessible(page);
  await period.fill('2020');
  await value.fill('1 234,5');
  await value.press('Enter');
  await expect(page.getByRole('cell', { name: '1,234.5 (final, break in series)' })).toBeVisible();

  await site.importFiles({ 'area.csv': valuesCsv(`${AREA},2020,900,final`) });
  await page.reload();
  await expect(page.getByRole('row', { name: /^2020 Left out/ })).toContainText('900.0');
  await openDialog(page, 'Use the draft’s instead');
  await confirmDialog(page);
  await expect(page.getByRole('row', { name: /^2020 Corrected/ })).toBeVisible();
  await publishNow(page, { pt: 'Novo método', en: 'A new method' });
  await expect
    .poll(() => published(page, AREA, '2020'))
    .toMatchObject({ value: 1234.5, break: true });
});

test('a draft for two releases waits for each, and only what the publisher saw is approved', async ({
  page,
  context,
  site,
}) => {
  await site.importFiles({
    'themes.csv': 'theme,theme_pt,subtheme,subtheme_pt\nbees,Abelhas,hives,Colmeias',
    'indicators.csv':
      'code,theme,subtheme,name_pt,unit_pt,periodicity,decimals\nmel,bees,hives,Mel,t,annual,0\ncera,bees,hives,Cera,t,annual,0',
    'releases.csv':
      'id,title_pt,theme,scheduled_at,indicators\nmel,Mel,bees,2098-03-02 11:00,mel\ncera,Cera,bees,2098-04-02 11:00,cera',
  });
  await startDraft(page, { 'bees.csv': valuesCsv('mel,2020,5,final', 'cera,2020,2,final') });
  const dialog = await openDialog(page, 'Publish now');
  await dialog.getByRole('button', { name: 'Publish now' }).click();
  await expect(dialog.getByLabel('Let them out before their release')).toHaveAccessibleDescription(
    /"Mel".*"Cera"/s,
  );
  await expectAccessible(page);
  await dialog.getByRole('button', { name: 'Cancel' }).click();

  await openDialog(page, 'Schedule');
  await expect(
    dialog.getByRole('radio', { name: 'Each figure with its own release' }),
  ).toBeChecked();
  await expectAccessible(page);
  const colleague = await context.newPage();
  await colleague.goto(page.url());
  await chooseFiles(colleague, { 'more.csv': valuesCsv('mel,2019,4,final') });
  await expect(colleague.getByText('3 New values')).toBeVisible();
  await dialog.getByRole('button', { name: 'Put under embargo' }).click();
  await expect(dialog).toContainText('Someone changed this draft');
  await dialog.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByText('3 New values')).toBeVisible();

  await openDialog(page, 'Schedule');
  await confirmDialog(page);
  const waiting = page.getByRole('region', { name: 'Under embargo' }).getByRole('listitem');
  await expect(waiting).toHaveText([/^Mel.*2 Mar 2098, 11:00/, /2 Apr 2098, 11:00/]);
  await waiting.first().getByRole('link').click();
  await openDialog(page, 'Change the time');
  await dialog.getByRole('radio', { name: 'At a set time' }).check();
  await dialog.getByLabel('Day and time').fill('2098-03-02T15:30');
  await confirmDialog(page);
  await expect(page.getByText('15:30', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await openDialog(page, 'Take back');
  await confirmDialog(page);
  await (
    await openDialog(page, 'Title and reason')
  )
    .getByLabel('Title', { exact: true })
    .fill('Honey');
  await confirmDialog(page);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Honey');
  expect(await published(page, 'mel', '2020')).toBeUndefined();
});
