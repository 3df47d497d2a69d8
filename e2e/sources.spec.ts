import pg from 'pg';
import PgBoss from 'pg-boss';
import { openUpstream } from '../dev/testing/upstream';
import { PLANNING_QUEUE } from '../server/src/lib/sources/schedule';
import { confirmDialog, DESK_VIEWPORT, openDialog, signIn } from './support/desk';
import { expect, isolatedTest as test } from './support/fixtures';
import {
  addFerries,
  expectAccessibleInBothThemes,
  ferryTable,
  matchToFerries,
} from './support/matching';

test.use({ viewport: DESK_VIEWPORT, serverEnv: { SOURCE_ALLOWED_HOSTS: '127.0.0.1' } });

/** Ages the last check, and starts the planning that would otherwise start on the minute. */
async function letAnHourPass(connectionString: string) {
  const database = new pg.Pool({ connectionString });
  await database.query(`update sources set checked_at = checked_at - interval '1 hour'`);
  const boss = new PgBoss({ db: { executeSql: (text, values) => database.query(text, values) } });
  await boss.send(PLANNING_QUEUE, {});
  await database.end();
}

test('a figure that changes at a source reaches an open app by itself', async ({ page, site }) => {
  test.slow();
  const upstream = await openUpstream();
  upstream.serve(ferryTable());
  await addFerries(site);
  await signIn(page);

  await test.step('a publisher links an indicator', async () => {
    await page.getByRole('link', { name: 'Sources' }).click();
    await page.getByRole('link', { name: 'Add a source' }).click();
    await page.getByLabel('File on a website').check();
    const address = page.getByLabel('Address of the file');
    await address.fill(upstream.origin.replace('127.0.0.1', 'localhost'));
    await address.press('Enter');
    await expect(page.getByText('localhost is on a private network')).toBeVisible();
    await address.fill(`${upstream.origin}/ferries.csv`);
    await address.press('Enter');
    await matchToFerries(page, 'Passageiros');
    await page.getByLabel('Name of the source').fill('Port authority');
    await page.getByLabel('Publishes by itself').check();
    await expectAccessibleInBothThemes(page);
    await page.getByRole('button', { name: 'Save the source' }).click();
    await page.waitForURL(/sources\/\d+$/);
    await expect(page.getByText('Up to date')).toBeVisible();
  });

  await test.step('nobody touches the desk', async () => {
    await page.goto('/indicator/ferry-trips');
    await expect(page.getByText('4,100').first()).toBeVisible();
    upstream.serve(ferryTable('2020-03;4321;330'));
    await letAnHourPass(site.databaseUrl);
    await expect(page.getByText('4,321').first()).toBeVisible({ timeout: 90_000 });
  });

  await test.step('a failure shows on the overview until the source is paused', async () => {
    upstream.serve('<html>Maintenance</html>');
    await page.goto('/admin/sources');
    await page.getByRole('link', { name: 'Port authority' }).click();
    await page.getByRole('button', { name: 'Check now' }).click();
    await page.getByRole('alert').getByText('This is a web page').waitFor();
    await expectAccessibleInBothThemes(page);
    await page.getByRole('link', { name: 'Overview' }).click();
    await expect(page.getByText('Source check: Port authority')).toBeVisible();
    await page.goBack();
    await page.getByRole('button', { name: 'Pause' }).click();
    await expect(page.getByRole('button', { name: 'Resume' })).toBeVisible();
    expect(await (await page.request.get('/admin')).text()).not.toContain('Port authority');
  });

  await openDialog(page, 'Remove');
  await confirmDialog(page);
  await expect(page.getByText('No sources yet')).toBeVisible();
  upstream.close();
});
