import type { Page } from '@playwright/test';
import {
  announcement,
  confirmDialog,
  DESK_VIEWPORT,
  openDialog,
  sendRequest,
  signIn,
} from './support/desk';
import { expect, isolatedTest as test } from './support/fixtures';

// The browser is far from the authority, whose zone alone must count.
test.use({ viewport: DESK_VIEWPORT, timezoneId: 'Asia/Tokyo' });
test.beforeEach(({ page }) => signIn(page));

const MARKUP = '=1+1 <img src=x onerror=alert(1)> &amp; "q"';

function published(page: Page, route: string, part: string) {
  return expect.poll(async () => (await (await page.request.get(`/api/${route}`)).json())[part]);
}
const including = (fields) => expect.objectContaining(fields);

async function openSection(page: Page, name: string) {
  await page.getByRole('navigation', { name: 'Menu' }).getByRole('link', { name }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
}

test('a release is added, repeated, postponed and removed in the authority’s time', async ({
  page,
  context,
}) => {
  await openSection(page, 'Authority');
  await page.getByLabel('Time zone').selectOption('Atlantic/Azores');
  await page.getByLabel('Headline indicator').fill('unemployment-rate');
  await page.getByRole('checkbox', { name: /· unemployment-rate$/ }).check();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(announcement(page, 'Saved.')).toBeVisible();
  await published(page, 'catalog', 'authority').toMatchObject({
    headlineIndicatorId: 'unemployment-rate',
  });

  await openSection(page, 'Calendar');
  const dialog = await openDialog(page, 'Add a release');
  await dialog.getByLabel('Title in Portuguese').fill(MARKUP);
  await dialog.getByLabel('Theme').selectOption('tourism');
  await dialog.getByLabel('Day and time (Atlantic/Azores)').fill('2099-03-02T11:00');
  await dialog.getByLabel('Indicators that it updates').fill('land-area');
  await dialog.getByRole('checkbox', { name: /· land-area$/ }).check();
  await confirmDialog(page);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(MARKUP);
  const release = (fields) =>
    including({ titlePt: MARKUP, indicatorIds: ['land-area'], ...fields });
  const releases = () => published(page, 'releases', 'releases');
  await releases().toContainEqual(release({ scheduledAt: '2099-03-02T12:00:00.000Z' }));

  await openDialog(page, 'Repeat');
  await dialog.getByLabel('How often').selectOption('Every quarter');
  await dialog.getByLabel('Number of copies').fill('1');
  await confirmDialog(page);
  await releases().toContainEqual(release({ scheduledAt: '2099-06-02T11:00:00.000Z' }));

  const leftOpen = await context.newPage();
  await leftOpen.goto(page.url());
  await openDialog(page, 'Postpone');
  await dialog.getByLabel('New day and time').fill('2099-03-04T09:30');
  await confirmDialog(page);
  await leftOpen.getByLabel('Title in English').fill('Land');
  await leftOpen.getByRole('button', { name: 'Save' }).click();
  const postponed = release({
    titleEn: 'Land',
    state: 'postponed',
    scheduledAt: '2099-03-04T10:30:00.000Z',
  });
  await releases().toContainEqual(postponed);

  await openDialog(page, 'Remove the release');
  await confirmDialog(page);
  await expect(page).toHaveURL('/admin/calendar');
  await releases().not.toContainEqual(postponed);
});

test('a theme gets a subtheme, an indicator and a publication', async ({ page }) => {
  await openSection(page, 'Themes');
  const dialog = await openDialog(page, 'Add a theme');
  await dialog.getByLabel('Name in Portuguese').fill('Apicultura');
  await dialog.getByLabel('Code').fill('tourism');
  await dialog.getByRole('button', { name: 'Add' }).click();
  await expect(dialog.getByLabel('Code')).toHaveAttribute('aria-invalid', 'true');
  await dialog.getByLabel('Code').fill('bees');
  await confirmDialog(page);
  await page.getByLabel('Place in the list').selectOption('1');
  await page.getByRole('radio', { name: 'Leaf' }).check();
  await page.getByRole('button', { name: 'Save' }).click();
  await published(page, 'catalog', 'themes').toHaveProperty(
    '0',
    including({ id: 'bees', icon: 'leaf' }),
  );
  await openDialog(page, 'Add a subtheme');
  await dialog.getByLabel('Name in Portuguese').fill('Colmeias');
  await dialog.getByLabel('Code').fill('hives');
  await confirmDialog(page);

  await openSection(page, 'Indicators');
  await openDialog(page, 'Add an indicator');
  await dialog.getByLabel('Name in Portuguese').fill('Cortiços ativos');
  await dialog.getByLabel('Unit in Portuguese').fill('n.º');
  await dialog.getByLabel('Theme and subtheme').selectOption('Colmeias');
  await dialog.getByLabel('Periodicity').selectOption('Annual');
  await dialog.getByLabel('Decimal places').fill('0');
  await dialog.getByLabel('Code').fill('active-hives');
  await confirmDialog(page);
  await openDialog(page, 'Retire');
  await dialog.getByLabel('reason in Portuguese').fill('Inquérito suspenso');
  await dialog.getByLabel('reason in English').fill('Survey suspended');
  await confirmDialog(page);
  await published(page, 'catalog', 'retired').toContainEqual(
    including({ reasonEn: 'Survey suspended' }),
  );
  await openSection(page, 'Indicators');
  await page.getByRole('searchbox').pressSequentially('ativos CORTICOS');
  await expect(page.getByText('1–1 of 1')).toBeVisible();
  await page.getByRole('link', { name: 'Cortiços ativos' }).click();
  await openDialog(page, 'Restore');
  await confirmDialog(page);
  await published(page, 'catalog', 'indicators').toContainEqual(
    including({ subthemeId: 'bees:hives' }),
  );

  await openSection(page, 'Publications');
  await openDialog(page, 'Add a publication');
  await dialog.getByLabel('Title in Portuguese').fill(MARKUP);
  await dialog.getByLabel('Theme').selectOption('bees');
  await dialog.getByLabel('Web address').fill('javascript:alert(1)');
  await dialog.getByRole('button', { name: 'Add' }).click();
  await expect(dialog.getByLabel('Web address')).toHaveAccessibleDescription(/not a web address/);
  await dialog.getByLabel('Web address').fill('https://antilia.example/mel.pdf');
  await confirmDialog(page);
  await published(page, 'catalog', 'publications').toContainEqual(including({ titlePt: MARKUP }));
  await page.getByRole('link', { name: MARKUP }).click();
  await openDialog(page, 'Remove the publication');
  await confirmDialog(page);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Publications');
  await expect(page.getByRole('link', { name: MARKUP })).toBeHidden();
});

test('a request stays text, and its answer outlives a lost connection and reaches the requester', async ({
  page,
  context,
}) => {
  const { reference, progress } = await sendRequest(page, {
    title: MARKUP,
    description: MARKUP,
    email: 'ana@example.org',
  });
  await page.reload();
  await page.getByRole('link', { name: MARKUP }).click();
  await expect(page.getByRole('region', { name: 'Request', exact: true })).toContainText(MARKUP);
  await expect(page.locator('main img')).toHaveCount(0);

  const reply = `In March.\n${MARKUP}`;
  await page.getByLabel('Status').selectOption('Planned');
  await page.getByLabel('Reply').fill(reply);
  const question = page
    .waitForEvent('dialog')
    .then((asked) => asked.dismiss().then(() => asked.message()));
  await page.getByRole('link', { name: 'Overview' }).click();
  expect(await question).toBe('Discard what you typed?');
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Save the answer' }).click();
  await expect(page.getByText('The server did not answer.')).toBeVisible();
  await context.setOffline(false);
  await page.getByRole('button', { name: 'Save the answer' }).click();
  await expect(announcement(page, 'Saved.')).toBeVisible();
  expect(await progress()).toMatchObject({ reference, status: 'planned', reply });

  const mail = page.getByRole('link', { name: 'Send by e-mail' });
  await expect
    .poll(async () => Object.fromEntries(new URL(await mail.getAttribute('href')).searchParams))
    .toEqual({ subject: `${reference}: ${MARKUP}`, body: reply.replace('\n', '\r\n') });
  await openDialog(page, 'Erase the address');
  await confirmDialog(page);
  await expect(mail).toBeHidden();

  await openSection(page, 'Audit log');
  await page.getByRole('searchbox').fill(reference);
  await expect(page.locator('tbody tr')).toHaveText([
    /Marta Freitas.*Erased/,
    /Answered.*Status: Planned/,
  ]);
});
