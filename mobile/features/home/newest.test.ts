import { expect, test } from 'vitest';
import { newestItems } from './newest';

const indicator = (id, themeId, day, latestPeriod = '2026') => ({
  id,
  themeId,
  latestPeriod,
  lastUpdated: `2027-01-0${day}T11:00:00Z`,
});

test('the latest come first, spread over themes, and the headline and empty series stay out', () => {
  const indicators = [
    indicator('residents', 'population', 6),
    indicator('births', 'population', 1),
    indicator('nights', 'tourism', 5),
    indicator('guests', 'tourism', 5),
    indicator('jobs', 'labour', 5),
    indicator('waves', 'energy', 6, ''),
  ];
  const publications = [
    {
      id: 'yearbook',
      themeId: 'tourism',
      url: 'https://a.example',
      publishedAt: '2027-01-03T11:00:00Z',
    },
  ];
  const authority = { headlineIndicatorId: 'residents' };
  const ids = newestItems({ authority, indicators, publications }, 5).map(({ id }) => id);
  expect(ids).toEqual(['nights', 'jobs', 'yearbook', 'births', 'guests']);
});
