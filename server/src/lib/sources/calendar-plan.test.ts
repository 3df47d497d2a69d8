import { expect, test, vi } from 'vitest';
import { linesFile } from '../../../../dev/testing/files';
import {
  draft,
  problemsOf,
  publish,
  select,
  STAFF,
  withSmallCatalog,
} from '../../../../dev/testing/publishing';
import { publishDraft } from '../publishing/publish-draft';
import { draftReleases, previewFile } from './dropped-file';

vi.mock('../readers/background/read', () => import('../../../../dev/testing/read-in-process'));
withSmallCatalog();

function calendar(...events) {
  const lines = events.flatMap(([title, start, uid = crypto.randomUUID()]) => [
    'BEGIN:VEVENT',
    `UID:${uid}`,
    `SUMMARY:${title}`,
    `DTSTART:2090${start}`,
    'END:VEVENT',
  ]);
  return linesFile('BEGIN:VCALENDAR', ...lines, 'END:VCALENDAR');
}

async function takeAll(file, time = '') {
  const themes = Object.fromEntries(
    (await previewFile(file)).events.map(({ id }) => [id, 'tourism']),
  );
  await publishDraft(await draftReleases(file, { themes, time }, draft), { actor: STAFF });
}

const outcomes = async (file) => (await previewFile(file)).events.map(({ outcome }) => outcome);
const releases = async () =>
  (
    await select(
      `title_pt || to_char(scheduled_at at time zone 'UTC', ' MM-DD HH24:MI') from releases order by scheduled_at`,
    )
  ).flat();

test('an all-day event needs a time, which its next editions keep', async () => {
  const file = calendar(['Preços', '0110']);
  expect(await problemsOf(takeAll(file))).toMatchObject([{ field: 'time' }]);
  await takeAll(file, '11:00');
  await takeAll(calendar(['Preços', '0110'], ['Preços', '0710']));
  expect(await releases()).toEqual(['Preços 01-10 11:00', 'Preços 07-10 10:00']);
});

test('a calendar dropped again moves what moved, even when its UIDs are new', async () => {
  const first = [
    ['Preços', '0110T110000Z'],
    ['Preços', '0210T110000Z'],
    ['PIB 2089', '0215T090000Z'],
  ];
  await takeAll(calendar(...first));
  expect(await outcomes(calendar(...first))).toEqual(['unchanged', 'unchanged', 'unchanged']);
  const next = calendar(
    ['Preços', '0213T110000Z'],
    ['Preços', '0310T110000Z'],
    ['PIB 2089', '0320T090000Z'],
  );
  expect(await outcomes(next)).toEqual(['moved', 'new', 'moved']);
  await takeAll(next);
  expect(await releases()).toEqual([
    'Preços 01-10 11:00',
    'Preços 02-13 11:00',
    'Preços 03-10 11:00',
    'PIB 2089 03-20 09:00',
  ]);
  expect(await outcomes(calendar(...first))).toEqual(['unchanged', 'unchanged', 'unchanged']);
});

test('staff’s title and indicators survive a move, and the next edition gets those indicators', async () => {
  await takeAll(calendar(['Tourism', '0110T110000Z', 'a']));
  const edited = {
    id: 'tourism-2090-01-10',
    titlePt: 'Turismo',
    themeId: 'tourism',
    scheduledAt: '2090-01-10T11:00Z',
    indicatorIds: ['nights'],
  };
  await publish({ releases: [edited] });
  await takeAll(calendar(['Tourism', '0205T110000Z', 'a'], ['Tourism', '0310T110000Z', 'b']));
  expect(await releases()).toEqual(['Turismo 02-05 11:00', 'Tourism 03-10 11:00']);
  expect(await select('indicator_id from release_indicators')).toEqual([['nights'], ['nights']]);
});

test('long titles that start alike get codes of their own', async () => {
  const title = 'Estatísticas '.repeat(6);
  await takeAll(calendar([`${title}A`, '0110T110000Z'], [`${title}B`, '0110T110000Z']));
  expect(await releases()).toHaveLength(2);
});
