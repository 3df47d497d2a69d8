import type { Locator, Page } from '@playwright/test';
import { SAMPLE_CASES } from '../dev/sample/cases';
import { expectNoViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { chartOf } from './support/indicator';

const { longMonthly, headline, estimates, percent, allNull } = SAMPLE_CASES;

/** Each screen, a text that shows once it is whole, and the buttons that open its sheets. */
const SCREENS: [string, string, ...RegExp[]][] = [
  ['/', 'Coming up'],
  ['/search', 'Search'],
  ['/themes', 'Tourism'],
  ['/themes/tourism', 'Subthemes'],
  ['/themes/tourism/accommodation', 'Overnight stays'],
  [
    `/indicator/${longMonthly}`,
    'In words',
    /^Export/,
    /^Share or cite/,
    /^View:/,
    /revised/,
    /^Follow theme/,
  ],
  [`/indicator/${longMonthly}?view=index&chart=bar`, 'In words', /^Base period/],
  [`/indicator/${percent}?view=years`, 'In words'],
  [`/indicator/${allNull}`, 'In words'],
  ['/indicator/unknown', 'no such indicator'],
  [`/compare?ids=${headline},${estimates}`, 'Export', /^Add an indicator/],
  [`/compare?ids=${headline},${percent}`, 'cannot be compared'],
  ['/calendar', 'Postponed', /All months/, /All themes/, /^Subscribe/, /Tourism, /],
  ['/saved', 'Nothing saved yet'],
  ['/settings', 'Storage used', /^Clear offline data/],
  ['/settings/language', 'Português'],
  ['/settings/appearance', 'Dark'],
  ['/settings/followed', 'Tourism'],
  ['/settings/request', 'Send request', /^Theme/],
  ['/settings/requests', 'No requests yet'],
  ['/settings/about', 'Antília Statistics'],
  ['/nowhere', 'Home'],
];

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).first();

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    test('every screen and sheet meets WCAG 2.2 AA, and sheets give focus back', async ({
      page,
    }) => {
      test.slow();
      for (const [path, text, ...sheets] of SCREENS) {
        await page.goto(path);
        await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
        await expectNoViolations(page);
        for (const name of sheets) {
          await button(page, name).press('Enter');
          await expect(page.getByRole('dialog')).toBeVisible();
          await expectNoViolations(page);
          await page.keyboard.press('Escape');
          await expect(button(page, name)).toBeFocused();
        }
      }
    });

    test('so do search, errors, queued requests and saved indicators offline', async ({
      page,
      context,
    }) => {
      await page.goto(`/indicator/${headline}`);
      await button(page, 'Save offline').click();
      await expect(button(page, /^Saved/)).toBeVisible();
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      await context.setOffline(true);

      const check = async (text: string) => {
        await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
        await expectNoViolations(page);
      };
      await page.goto('/search');
      await page.getByRole('searchbox').fill('tourism');
      await check('Releases');
      await page.getByRole('searchbox').fill('zzzzzz');
      await check('Request');
      await page.goto('/saved');
      await check('Resident population');
      await page.goto(`/indicator/${percent}`);
      await check('Not available offline');
      await page.goto('/settings/request');
      await button(page, 'Send request').click();
      await check('Write a title');
      await page.getByRole('textbox', { name: /^Title/ }).fill('Bicycles by parish');
      await button(page, 'Send request').click();
      await check('Request queued');
      await page.goto('/settings/requests');
      await check('Bicycles by parish');
    });
  });
}

async function tabTo(page: Page, target: Locator) {
  await expect(target).toBeVisible();
  for (let presses = 0; presses < 60; presses++) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

async function activate(page: Page, target: Locator, key = 'Enter') {
  await tabTo(page, target);
  await page.keyboard.press(key);
}

test('by keyboard alone: find an indicator, step through its chart, save and export it', async ({
  page,
}) => {
  await page.goto('/');
  await activate(page, page.getByRole('link', { name: /^Search/ }));
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('overnight stays');
  await activate(page, page.locator(`a[href="/indicator/${longMonthly}"]:visible`).first());

  await tabTo(page, chartOf(page));
  const latest = await chartOf(page).getAttribute('aria-valuetext');
  await page.keyboard.press('ArrowLeft');
  await expect(chartOf(page)).not.toHaveAttribute('aria-valuetext', latest);
  await expect(chartOf(page)).toHaveAttribute('aria-valuetext', /nights, revised/);

  await activate(page, button(page, 'Save offline'), 'Space');
  await expect(button(page, /^Saved/)).toBeFocused();
  await activate(page, button(page, /^Export/));
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    activate(page, button(page, /^CSV/)),
  ]);
  expect(file.suggestedFilename()).toContain(longMonthly);
});

test('by keyboard alone: filter the calendar, and request an indicator', async ({ page }) => {
  await page.goto('/calendar');
  await activate(page, button(page, /All themes/));
  await activate(page, page.getByRole('checkbox', { name: /^Tourism/ }), 'Space');
  await page.keyboard.press('Escape');
  await expect(page.getByText(/^Consumer prices/)).toHaveCount(0);

  await activate(page, page.getByRole('tab', { name: 'Settings' }));
  await activate(page, page.getByRole('link', { name: /^Request an indicator/ }));
  await tabTo(page, page.getByRole('textbox', { name: /^Title/ }));
  await page.keyboard.type('Ferry delays by route');
  await activate(page, button(page, 'Send request'));
  await expect(page.getByText(/R-\d{4}-\d+/).first()).toBeVisible();
});
