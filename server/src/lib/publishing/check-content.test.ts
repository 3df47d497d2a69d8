import { expect, it } from 'vitest';
import {
  figures,
  indicator,
  problemsOf,
  publicState,
  publish,
  release,
  select,
  values,
  withSmallCatalog,
} from '../../../../dev/testing/publishing';
import { describeProblem } from '../problems';

withSmallCatalog();

const report = {
  id: 'report',
  titlePt: 'Boletim',
  themeId: 'tourism',
  publishedAt: '2020-05-01',
  url: 'https://example.org/b',
};
const at = (scheduledAt) => ({ releases: [{ ...release('march', 1), scheduledAt }] });

it('lists every problem with its file, row and cause, and stores nothing', async () => {
  const before = await publicState();
  const observations = values(
    'nights 2020-03 120',
    'night 2020-03 1',
    'nights 2020-13 1',
    'nights 2020-Q2 1',
    'nights 2020-03 121',
    'nights 2020-04 many',
  );
  const problems = await problemsOf(publish({ indicators: [indicator('beds')], observations }));

  expect(problems.map((problem) => describeProblem(problem, 'en'))).toEqual([
    'observations.csv, row 3: Unknown indicator code "night".',
    'observations.csv, row 4: "2020-13" is not a possible period. Write it as 2023, 2023-Q2 or 2023-05.',
    'observations.csv, row 5: The period 2020-Q2 is quarterly, but the periodicity of "nights" is monthly.',
    'observations.csv, row 6: nights 2020-03 is given twice, with different values (observations.csv, row 2).',
    'observations.csv, row 7: "many" is not a number.',
  ]);
  expect(describeProblem(problems[0], 'pt')).toBe(
    'observations.csv, linha 3: Não existe um indicador com o código «night».',
  );
  expect(await publicState()).toEqual(before);
});

it.each([
  ['id', 'cannot be a code', { indicators: [indicator('a/b')] }],
  ['themeId', 'Unknown theme', { indicators: [indicator('beds', { themeId: 'sea' })] }],
  ['subthemeCode', 'Unknown subtheme', { indicators: [indicator('beds', { subthemeCode: 'x' })] }],
  [
    'periodicity',
    'cannot change',
    { indicators: [indicator('nights', { periodicity: 'annual' })] },
  ],
  ['decimals', 'from 0 to 10', { indicators: [indicator('beds', { decimals: -1 })] }],
  ['namePt', 'the limit is 300', { indicators: [indicator('beds', { namePt: 'a'.repeat(301) })] }],
  ['namePt', 'is missing', { themes: [{ id: 'sea', namePt: ' ' }] }],
  ['namePt', 'cannot be shown', { themes: [{ id: 'sea', namePt: 'Mar\0' }] }],
  ['icon', 'Choose among', { themes: [{ id: 'sea', namePt: 'Mar', icon: 'no-such' }] }],
  ['url', 'not a web address', { publications: [{ ...report, url: 'javascript:void(0)' }] }],
  ['scheduledAt', 'not a date and time', at('2031-02-30T11:00')],
  ['scheduledAt', 'clocks change', at('2031-03-30T01:30')],
  ['scheduledAt', 'clocks change', at('2031-10-26T01:30')],
  ['indicatorIds', 'Unknown indicator', { releases: [release('march', 1, ['beds'])] }],
  ['value', 'more digits', { observations: values('nights 2020-03 9007199254740993') }],
])('refuses a bad %s: %s', async (field, cause, content) => {
  expect(await problemsOf(publish(content))).toMatchObject([
    { field, message: { en: expect.stringContaining(cause) } },
  ]);
});

it('accepts a period twice with one value', async () => {
  await publish({ observations: values('nights 2020-03 120', 'nights 2020-03 120.0') });
  expect((await figures('nights'))['2020-03']).toBe(120);
});

it('keeps every digit given, but refuses to show more than a JSON number carries', async () => {
  await publish({ observations: values('nights 2020-03 123456789012.123456789') });
  expect(await select(`value from observations where period = '2020-03'`)).toEqual([
    ['123456789012.123456789'],
  ]);
  await expect(publish({ indicators: [indicator('nights', { decimals: 8 })] })).rejects.toThrow(
    'more digits',
  );
});

it.each([
  ['2031-07-15 11:00', '2031-07-15T10:00:00Z'],
  ['2031-01-15T11:00', '2031-01-15T11:00:00Z'],
  ['2031-07-15T11:00:00+02:00', '2031-07-15T09:00:00Z'],
])("reads %s in the authority's zone unless it has an offset", async (given, instant) => {
  await publish(at(given));
  expect(await select('scheduled_at from releases')).toEqual([[new Date(instant)]]);
});
