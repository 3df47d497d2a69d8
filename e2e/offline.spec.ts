import { SAMPLE_CASES } from '../dev/sample/cases';
import { expect, isolatedTest, test } from './support/fixtures';
import { button, install, offlineBanner, shownText } from './support/offline';

const ID = SAMPLE_CASES.headline;
const ADDRESS = `/indicator/${ID}`;

/** Gives the text of the table that was saved. */
async function saveIndicator(page) {
  await install(page, ADDRESS);
  await button(page, 'Save offline').click();
  await expect(button(page, 'Saved')).toBeVisible();
  return page.getByRole('table').textContent();
}

isolatedTest(
  'a saved indicator opens days later with no network',
  async ({ page, context, site }) => {
    await page.clock.setSystemTime('2030-03-04T10:00:00Z');
    const table = await saveIndicator(page);
    await context.setOffline(true);
    await site.server.stop();
    await page.clock.setSystemTime('2030-03-09T10:00:00Z');
    await page.reload();
    await expect(page.getByRole('table')).toHaveText(table);
    await expect(offlineBanner(page)).toHaveText('Offline – showing data from 4 Mar 2030');
  },
);

test('an unsaved indicator is not available offline, until the network returns', async ({
  page,
  context,
}) => {
  await install(page, ADDRESS);
  await expect(page.getByRole('table')).toBeVisible();
  await context.setOffline(true);
  await expect(offlineBanner(page)).toBeVisible();
  await expect(page.getByRole('table')).toBeVisible();

  await page.goto('/search');
  await page.getByRole('searchbox').fill('resident population');
  await page.locator(`a[href="${ADDRESS}"]:visible`).last().click();
  await expect(shownText(page, 'Not available offline')).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByRole('table')).toBeVisible();
  await expect(offlineBanner(page)).toBeHidden();
});

test('everything fits in 2 MB, and is removed by a swipe or a button', async ({
  page,
  context,
}) => {
  await install(page, '/saved');
  await button(page, 'Save everything').click();
  const allAvailable = shownText(page, /^(\d{3}) of \1 available offline$/);
  await expect(allAvailable).toBeVisible({ timeout: 120_000 });
  expect(await page.evaluate(() => new Blob([JSON.stringify(localStorage)]).size)).toBeLessThan(
    2e6,
  );

  await context.setOffline(true);
  await page.reload();
  const name = shownText(page, 'Resident population');
  const { y } = await name.boundingBox();
  await page.mouse.move(260, y);
  await page.mouse.down();
  await page.mouse.move(100, y, { steps: 10 });
  await page.mouse.up();
  await button(page, 'Remove: Resident population').click();
  await expect(name).toBeHidden();
  await button(page, 'Undo').click();
  await expect(allAvailable).toBeVisible();

  await button(page, 'Edit').press('Enter');
  await button(page, 'Remove: Resident population').press('Enter');
  await expect(name).toBeHidden();
});

isolatedTest(
  'a value made confidential leaves an open screen and the disk',
  async ({ page, site, request }) => {
    const reply = await request.get(`/api/indicators/${ID}/observations`);
    const { period, value } = (await reply.json()).observations.at(-1);
    expect(await saveIndicator(page)).toContain(value.toLocaleString('en'));
    await site.importFiles({
      'observations.csv': `code,period,value,status\n${ID},${period},,confidential\n`,
    });
    await expect(page.getByRole('main')).not.toContainText(value.toLocaleString('en'));
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
      .not.toMatch(new RegExp(`\\b${value}\\b`));
  },
);

test('damaged entries are never shown, and are fetched again', async ({ page, context }) => {
  const table = await saveIndicator(page);
  await context.setOffline(true);
  await expect(offlineBanner(page)).toBeVisible();
  await page.evaluate(() => {
    for (const [key, text] of Object.entries(localStorage)) {
      localStorage.setItem(key, text.slice(0, text.length / 2));
    }
  });
  await page.goto('/saved');
  await expect(shownText(page, 'No statistics on this device yet')).toBeVisible();
  await context.setOffline(false);
  await expect(shownText(page, 'Synced')).toBeVisible();
  await context.setOffline(true);
  await page.goto(ADDRESS);
  await expect(page.getByRole('table')).toHaveText(table);
});

test('on a full disk the app works, and says that it could not save', async ({ page }) => {
  await page.addInitScript(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(size));
      } catch {
        // Half as much may still fit.
      }
    }
  });
  await page.goto(ADDRESS);
  await expect(page.getByRole('table')).toBeVisible();
  await button(page, 'Save offline').click();
  await expect(page.getByText(/Free some space/).first()).toBeVisible();
  await page.evaluate(() => localStorage.removeItem('filler'));
  await button(page, 'Could not save · Retry').click();
  await expect(button(page, 'Saved')).toBeVisible();
});

test('a captive portal counts as offline, and its page replaces nothing', async ({
  page,
  context,
}) => {
  const table = await saveIndicator(page);
  await context.route('**/api/**', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Sign in to this network</h1>' }),
  );
  await page.goto('/saved');
  await button(page, 'Sync now').click();
  await expect(page.getByText(/^You are offline/).first()).toBeVisible();
  await page.goto(ADDRESS);
  await expect(offlineBanner(page)).toBeVisible();
  await expect(page.getByRole('table')).toHaveText(table);
  await context.unrouteAll();
  await expect(offlineBanner(page)).toBeHidden({ timeout: 70_000 });
});
