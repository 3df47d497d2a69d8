import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import { startServer } from '../dev/testing/site';
import {
  clickWorkerNotification,
  followFrom,
  importIndicators,
  watchNotifications,
} from './support/alerts';
import { openBalancer } from './support/balancer';
import { expect, isolatedTest, test } from './support/fixtures';

const DEV_BUILD = join(import.meta.dirname, '../dev/dist/web');
const alertFor = (code: string) => `New indicator · Tourism: Series ${code}`;
const heading = (page, name: string) => page.getByRole('heading', { level: 1, name, exact: true });
const workerInControl = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

isolatedTest(
  'with the fake gateway, a new indicator alerts once and opens',
  async ({ page, context, site }) => {
    await context.route(
      ({ pathname }) => !pathname.startsWith('/api/'),
      (route, request) => {
        const { pathname } = new URL(request.url());
        const path = join(DEV_BUILD, extname(pathname) ? pathname : 'index.html');
        return route.fulfill(existsSync(path) ? { path } : { status: 404 });
      },
    );
    const shown = await watchNotifications(context);
    await followFrom(page, '/themes/tourism');
    await importIndicators(site, 'hostels');
    await expect.poll(() => shown).toEqual([alertFor('hostels')]);
    await page.evaluate(() => globalThis.lastNotification.dispatchEvent(new Event('click')));
    await expect(heading(page, 'Series hostels')).toBeVisible();

    const item = (itemId: string, themeId: string) => ({
      key: `indicator:${itemId}`,
      kind: 'indicator',
      catalogVersion: String(Date.now()),
      themeId,
      itemId,
      titleEn: `Series ${itemId}`,
    });
    const items = [item('hostels', 'tourism'), item('rents', 'prices'), item('camping', 'tourism')];
    await page.evaluate((pushed) => globalThis.pushGateway.emit(pushed), items);
    await expect.poll(() => shown).toEqual([alertFor('hostels'), alertFor('camping')]);
  },
);

isolatedTest(
  'an import alerts once across tabs and restarts, and a tap opens it',
  async ({ page, context, site }) => {
    const shown = await watchNotifications(context);
    await importIndicators(site, 'before');
    await followFrom(page, '/indicator/overnight-stays');
    await workerInControl(page);
    const second = await context.newPage();
    await second.goto('/settings');
    await expect(second.getByRole('link', { name: /Followed themes/ })).toContainText('Tourism');
    await importIndicators(site, 'hostels');
    await expect.poll(() => shown).toEqual([alertFor('hostels')]);

    // The second tab takes over, and its catalog is held back until after the tap.
    await page.close();
    const tapped = second.waitForURL('/indicator/camping', { timeout: 0 });
    await context.route('**/api/catalog*', (route) => tapped.then(() => route.continue()));
    await importIndicators(site, 'camping');
    await expect.poll(() => shown).toEqual([alertFor('hostels'), alertFor('camping')]);
    await clickWorkerNotification(context, 'indicator:camping');
    await expect(heading(second, 'Series camping')).toBeVisible();
    await expect(second.getByRole('table')).toContainText('4,321');

    await second.goto('about:blank');
    await importIndicators(site, 'a', 'b', 'c', 'd');
    await site.importFiles({
      'publications.csv': `id,title_pt,title_en,theme,published_at,url
guide,Guia,Guide,tourism,${new Date().toISOString()},${site.origin}/guide.pdf
rents,Rendas,Rents,prices,${new Date().toISOString()},${site.origin}/rents.pdf`,
    });
    await second.goto('/');
    await expect
      .poll(() => shown.slice(2))
      .toEqual([
        '4 updates · Tourism: Series a; Series b; Series c and 1 more',
        'New publication · Tourism: Guide',
      ]);
    expect(await clickWorkerNotification(context, 'publication')).toBe(`${site.origin}/guide.pdf`);

    await second.goto('/admin');
    await second.goto(await clickWorkerNotification(context, 'summary'));
    await expect(heading(second, 'Tourism')).toBeVisible();
  },
);

isolatedTest(
  'each item alerts once when the process that streams dies and another takes over',
  async ({ page, context, site }) => {
    const other = await startServer(site.databaseUrl);
    let streaming = other;
    const balancer = await openBalancer((path) => (path === '/api/changes' ? streaming : site));
    try {
      const shown = await watchNotifications(context);
      await followFrom(page, `${balancer.origin}/themes/tourism`);
      await workerInControl(page);
      await importIndicators(site, 'hostels');
      await expect.poll(() => shown).toEqual(['hostels'].map(alertFor));

      await other.stop('SIGKILL');
      await importIndicators(site, 'camping');
      streaming = site.server;
      await importIndicators(site, 'villas');
      await expect
        .poll(() => shown, { timeout: 90_000 })
        .toEqual(['hostels', 'camping', 'villas'].map(alertFor));

      await page.goto(`${balancer.origin}/calendar`);
      await page.getByRole('button', { name: 'Subscribe in my calendar' }).click();
      await clickWorkerNotification(context, 'indicator:camping');
      await expect(heading(page, 'Series camping')).toBeVisible();
      await expect(page.getByRole('dialog')).toHaveCount(0);
      expect(shown).toHaveLength(3);
    } finally {
      balancer.close();
      await other.stop();
    }
  },
);

test('a denial says how to undo it, and unfollowing deletes the record', async ({
  page,
  context,
  request,
}) => {
  await context.grantPermissions([]);
  await page.goto('/settings');
  await page.getByRole('link', { name: /Followed themes/ }).click();
  const tourism = page.getByRole('switch', { name: 'Tourism' });
  await tourism.click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Enable in system settings', exact: true }).click();
  await expect(page.getByRole('dialog')).toContainText('Set Notifications to Allow');

  const catchingUp = page.waitForResponse(/\/alerts\?/);
  await context.grantPermissions(['notifications']);
  await expect(page.getByText('Enable in system settings')).toHaveCount(0);
  const call = (await catchingUp).request();
  const status = async () => (await request.fetch(call)).status();
  expect(await status()).toBe(200);

  await context.setOffline(true);
  await tourism.click();
  await context.setOffline(false);
  await expect.poll(status).toBe(401);
});
