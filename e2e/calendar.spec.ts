import ICAL from 'ical.js';
import { expectNoViolations } from './support/accessibility';
import { expect, isolatedTest, test } from './support/fixtures';

const LISBON = { timeZone: 'Europe/Lisbon' };
const monthOf = (when) =>
  new Date(when).toLocaleDateString('en-GB', { ...LISBON, month: 'long', year: 'numeric' });
const rowsOf = (page) => page.getByRole('button', { name: /, \d\d:\d\d/ });
const press = (page, name, role = 'button') => page.getByRole(role, { name }).click();
const releasesOf = async (request) => (await (await request.get('/api/releases')).json()).releases;

test('next month and Tourism show only their releases, and an impossible filter clears', async ({
  page,
  context,
  request,
}) => {
  const thisMonth = new Date(`15 ${monthOf(Date.now())}`);
  const month = monthOf(thisMonth.setMonth(thisMonth.getMonth() + 1));
  const releases = await releasesOf(request);
  const expected = releases.filter(
    ({ themeId, scheduledAt }) => themeId === 'tourism' && monthOf(scheduledAt) === month,
  );
  expect(expected).not.toEqual([]);

  await page.goto('/calendar');
  await press(page, 'All months');
  await context.setOffline(true);
  await press(page, month, 'radio');
  await press(page, 'All themes');
  await press(page, `Tourism ${expected.length}`, 'checkbox');
  await press(page, /^Show \d+ release/);
  await expect(rowsOf(page)).toHaveCount(expected.length);
  await expect(rowsOf(page)).toContainText(expected.map(({ titleEn }) => titleEn));
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([month]);

  await page.getByLabel('Search releases').fill('volcanoes');
  await expect(page.getByText('No releases match these filters')).toBeVisible();
  await press(page, /^Clear$/);
  await expect(page.getByLabel('Search releases')).toHaveValue('');
  await expect(rowsOf(page)).toContainText(releases.slice(3, 10).map(({ titleEn }) => titleEn));
});

test.describe('in another time zone', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('a postponed release shows its local time and leads to its indicators', async ({
    page,
    request,
  }) => {
    const release = (await releasesOf(request)).find(({ state }) => state === 'postponed');
    const local = (when, options) =>
      new Date(when).toLocaleString('en-GB', { timeZone: 'Asia/Tokyo', ...options });
    await page.goto(`/calendar?release=${release.id}`);
    const sheet = page.getByRole('dialog', { name: release.titleEn });
    await expect(sheet).toContainText(
      `${local(release.scheduledAt, { timeStyle: 'short' })} · was ${local(release.previousScheduledAt, { day: 'numeric' })} `,
    );
    await expect(sheet).toContainText(/Postponed.*your time zone \(Asia\/Tokyo\)/);
    const indicators = sheet.locator('a[href^="/indicator/"]');
    await expect(indicators).toHaveCount(release.indicatorIds.length);
    await indicators.first().click();
    await expect(page.getByRole('table')).toBeVisible();
    await expect(sheet).toBeHidden();
    await press(page, 'Back');
    await press(page, 'Close');
    await expect(page).toHaveURL('/calendar');
    await expectNoViolations(page);
  });
});

test('a release leaves the calendar when its time comes', async ({ page, request }) => {
  const { id, titleEn, scheduledAt } = (await releasesOf(request))[3];
  await page.clock.install();
  await page.goto(`/calendar?release=${id}`);
  await expect(page.getByRole('dialog', { name: titleEn })).toBeVisible();
  await page.clock.setSystemTime(scheduledAt);
  await page.clock.fastForward(5000);
  await expect(page.getByRole('dialog', { name: 'No longer in the calendar' })).toBeVisible();
  await expect(page.getByText(titleEn, { exact: true })).toHaveCount(0);
});

isolatedTest(
  'a subscription to two themes holds just their releases, and follows a postponement',
  async ({ page, context, request, site }) => {
    const year = new Date().getFullYear() + 2;
    const longTitle =
      'Estatísticas da hotelaria, restauração e animação turística; ocupação, preços médios e proveitos por município — edição de verão';
    const importReleases = (winter: string) =>
      site.importFiles({
        'releases.csv': `id,title_pt,title_en,theme,scheduled_at,state,indicators
winter,Inverno,Winter,prices,${winter},
summer,"${longTitle}",,tourism,${year}-04-02T11:00,scheduled,`,
      });
    await importReleases(`${year}-03-20T11:00,scheduled`);

    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await page.goto('/calendar');
    await press(page, 'Subscribe in my calendar');
    await expect(page.getByRole('button', { name: 'Open in my calendar app' })).toBeDisabled();
    await press(page, /^Tourism/, 'checkbox');
    await press(page, /^Prices/, 'checkbox');
    await press(page, 'Copy or share the address');
    await press(page, 'Copy address');
    await expect(page.getByRole('button', { name: 'Address copied' })).toBeVisible();
    const address = await page.evaluate(() => navigator.clipboard.readText());

    await page.reload();
    await press(page, 'Subscribe in my calendar');
    const handOver = page.waitForRequest(/^webcal:/);
    await press(page, 'Open in my calendar app');
    expect((await handOver).url()).toBe(address.replace('http:', 'webcal:'));

    const readFeed = async () =>
      ICAL.Component.fromString(await (await request.get(address)).text())
        .getAllSubcomponents('vevent')
        .map((component) => new ICAL.Event(component))
        .map(({ uid, sequence, summary, description, startDate }) => ({
          uid,
          sequence,
          summary,
          theme: /Theme: (.*)/.exec(description)[1],
          start: startDate.toJSDate().toISOString(),
        }));
    const events = await readFeed();
    const due = (await releasesOf(request)).filter(({ themeId }) =>
      /^(tourism|prices)$/.test(themeId),
    );
    expect(new Set(events.map(({ theme }) => theme))).toEqual(new Set(['Tourism', 'Prices']));
    expect(
      events
        .map(({ start }) => start)
        .sort()
        .slice(-due.length),
    ).toEqual(due.map(({ scheduledAt }) => scheduledAt));
    // Lisbon's clocks go forward between the two, and both are at 11:00 there.
    const winter = events.find(({ summary }) => summary === 'Winter');
    expect(winter.start).toBe(`${year}-03-20T11:00:00.000Z`);
    expect(events.find(({ summary }) => summary === longTitle).start).toBe(
      `${year}-04-02T10:00:00.000Z`,
    );

    await importReleases(`${year}-04-09T11:00,postponed`);
    await expect
      .poll(async () => (await readFeed()).filter(({ summary }) => summary.startsWith('Winter')))
      .toEqual([
        {
          ...winter,
          sequence: winter.sequence + 1,
          summary: 'Winter (postponed)',
          start: `${year}-04-09T10:00:00.000Z`,
        },
      ]);
  },
);
