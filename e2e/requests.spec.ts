import pg from 'pg';
import { expect, test } from './support/fixtures';
import { button, install, shownText } from './support/offline';

async function query({ databaseUrl }, text, values) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return (await client.query(text, values).finally(() => client.end())).rows;
}

async function queueRequest(page, title) {
  await page.goto('/settings/request');
  await page.getByLabel('Title', { exact: true }).fill(title);
  await button(page, 'Send request').click();
  await expect(page.getByRole('heading', { name: 'Request queued' })).toBeVisible();
}

test('a request made offline is queued, then sent, then answered', async ({
  page,
  context,
  site,
}) => {
  const title = `<b>Levada</b> walkers ${'x'.repeat(90)}`;
  await install(page, '/');
  await context.setOffline(true);
  await queueRequest(page, title);
  await page.goto('/settings/requests');
  await expect(shownText(page, 'Queued')).toBeVisible();

  await context.setOffline(false);
  await expect(shownText(page, 'Sent')).toBeVisible();
  const stored = await query(
    site,
    `update requests set status = 'planned', reply = '<i>From March</i>'
     where title = $1 returning reference`,
    [title],
  );
  expect(stored).toHaveLength(1);
  await expect(shownText(page, /^R-/)).toContainText(stored[0].reference);

  await page.reload();
  for (const text of [title, 'Planned', '<i>From March</i>']) {
    await expect(shownText(page, text)).toBeInViewport({ ratio: 0.99 });
  }
});

test('two tabs each queue a request, and both arrive once', async ({ page, context, site }) => {
  await install(page, '/');
  await context.setOffline(true);
  const otherTab = await context.newPage();
  await Promise.all([queueRequest(page, 'Tab one'), queueRequest(otherTab, 'Tab two')]);
  await otherTab.close();
  await context.setOffline(false);
  await expect(shownText(page, /^R-\d+-\d+$/)).toBeVisible();
  await expect
    .poll(() => query(site, 'select title from requests where title like $1 order by 1', ['Tab %']))
    .toEqual([{ title: 'Tab one' }, { title: 'Tab two' }]);
});
