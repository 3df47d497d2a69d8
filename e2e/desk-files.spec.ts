import type { Page } from '@playwright/test';
import { DESK_VIEWPORT, signIn } from './support/desk';
import { expect, isolatedTest as test } from './support/fixtures';
import {
  addFerries,
  dropFile,
  expectAccessibleInBothThemes,
  matchToFerries,
} from './support/matching';

test.use({ viewport: DESK_VIEWPORT });
test.slow();

async function createDraft(page: Page) {
  await page.getByRole('button', { name: 'Create the draft' }).click();
  await page.waitForURL(/drafts\/\d+$/);
}

test('a published file is matched once, and its next edition takes one drop and one click', async ({
  page,
  site,
}) => {
  const edition = (month: string, passengers: number) =>
    `Tráfego marítimo, ${month} de 2020;;\nPorto;Passageiros;Veículos\nNorte;${passengers} w;330\nSul;900;70\n`;
  await addFerries(site);
  await signIn(page, 'editor');

  await dropFile(page, 'trafego-2020-03.csv', edition('março', 4321));
  await page.getByLabel('Row 2').check();
  await expectAccessibleInBothThemes(page);
  await page.getByRole('button', { name: 'Use these rows' }).click();
  await page.getByLabel('Search by place').fill('norte');
  await expect(page.getByRole('button', { name: /^Choose: / })).toHaveCount(2);
  await matchToFerries(page, 'Norte · Passageiros');

  await page.getByRole('button', { name: 'Choose: Norte · Veículos' }).click();
  await page.getByLabel('New indicator').check();
  await page.getByLabel('Name in Portuguese').fill('Veículos embarcados');
  await page.getByLabel('Unit in Portuguese').fill('n.º');
  await page.getByLabel('Theme and subtheme').selectOption('ferries:lines');
  await expectAccessibleInBothThemes(page);
  await page.getByRole('button', { name: 'Use this new indicator' }).click();

  await page.getByRole('button', { name: 'Create the draft' }).click();
  await page.getByText('Say what the unknown signs mean').waitFor();
  await expectAccessibleInBothThemes(page);
  await page.getByLabel('The sign “w” means').selectOption('Provisional');
  await createDraft(page);
  await expect(page.getByRole('main')).toContainText('4,321');
  await expect(page.getByRole('main')).toContainText('Veículos embarcados');

  await dropFile(page, 'trafego-2020-04.csv', edition('abril', 4456));
  await page.getByText('remembered from “trafego-2020-03.csv”').waitFor();
  await expect(page.getByRole('region', { name: 'Chosen series' })).toContainText(
    /4,456 p.*Ferry trips/,
  );
  await createDraft(page);
  await expect(page.getByRole('main')).toContainText('4,456');
});

test('a calendar’s releases get a theme and a time', async ({ page }) => {
  const event = (title: string, day: string) =>
    `BEGIN:VEVENT\nUID:${day}\nSUMMARY:${title}\nDTSTART;VALUE=DATE:${day}\nEND:VEVENT\n`;
  await signIn(page, 'editor');
  await dropFile(
    page,
    'releases.ics',
    `BEGIN:VCALENDAR\n${event('Ferry traffic', '20900110')}${event('Lighthouses', '20900112')}END:VCALENDAR\n`,
  );
  await page.getByLabel('Ferry traffic', { exact: true }).check();
  await page.getByLabel('Theme: Ferry traffic').selectOption('tourism');
  await page.getByLabel('Time of day').fill('11:30');
  await expectAccessibleInBothThemes(page);
  await createDraft(page);
  await expect(page.getByRole('main')).toContainText(/Ferry traffic.*10 Jan 2090, 11:30/);
  await expect(page.getByRole('main')).not.toContainText('Lighthouses');
});
