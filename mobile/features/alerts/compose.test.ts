import { expect, test } from 'vitest';
import { FIXTURE_THEMES } from '../../../dev/stand-in-api/fixtures';
import { StandIn } from '../../../dev/stand-in-api/stand-in';
import { systemClock } from '../../lib/clock';
import { composeAlerts } from './compose';

const server = new StandIn(systemClock);
const several = (ids, themeId = 'tourism') => [...ids].map((itemId) => ({ itemId, themeId }));

test('an alert names its kind, theme and item in the language of the device', () => {
  const items = server.announce({
    itemId: 'nights',
    kind: 'figures',
    period: '2026-11',
    titlePt: 'Dormidas',
    titleEn: '',
  });
  expect(composeAlerts(items, FIXTURE_THEMES, 'pt')).toMatchObject([
    {
      title: 'Novos valores · Turismo',
      body: 'Dormidas · nov. 2026',
      address: '/indicator/nights',
    },
  ]);
  expect(composeAlerts(items, FIXTURE_THEMES, 'en')).toMatchObject([
    { title: 'New figures · Tourism', body: 'Dormidas · Nov 2026' },
  ]);
});

test('only more than three items, published together in one theme, make a summary', () => {
  const items = [
    ...server.announce(...several('abcd'), ...several('efg', 'population')),
    ...server.announce(...several('h', 'population')),
  ];
  const [summary, ...others] = composeAlerts(items, FIXTURE_THEMES, 'en');
  expect(summary).toMatchObject({
    title: '4 updates · Tourism',
    body: 'Title a; Title b; Title c and 1 more',
    address: '/themes/tourism',
  });
  expect(others.map(({ address }) => address)).toEqual([...'efgh'].map((id) => `/indicator/${id}`));
});

test.each([
  ['https://antilia.example/yearbook.pdf', 'https://antilia.example/yearbook.pdf'],
  ['javascript:alert(1)', '/themes/tourism'],
  ['tel:123', '/themes/tourism'],
])('a publication at %s opens %s', (url, address) => {
  const items = server.announce({ itemId: 'yearbook', kind: 'publication', url });
  expect(composeAlerts(items, [], 'en')).toMatchObject([{ title: 'New publication', address }]);
});
