import { describe, expect, test } from 'vitest';
import { sourceOf } from '../../testing/figures';
import { reportOf } from '../../testing/reports';
import { chartCard } from './chart-card';
import { citationOf } from './citation';
import { printedReport } from './printed-report';

describe('the printed report', () => {
  const values = Array.from({ length: 99 }, (_, index) => 1000 + index);
  const html = printedReport(
    reportOf(sourceOf('2015-01', [...values, { value: 7, status: 'provisional' }]), {
      range: 'all',
    }),
  );

  test('gives each page a header, the legend and the source, and loses no row', () => {
    const pages = html.split('<section>').slice(1);
    expect(pages.map((page) => page.match(/scope="row"/g).length)).toEqual([20, 41, 39]);
    expect(pages[2]).toContain('<h2>Resident population · persons</h2>');
    for (const page of pages) {
      expect(page).toContain('<thead>');
      expect(page).toContain('p\u00a0provisional');
      expect(page).toContain('Source: Census · Island Statistics · CC BY 4.0');
    }
  });

  test('puts fewer rows under a long title, and none when the definition fills the page', () => {
    const rowsByPage = (facts) =>
      printedReport(reportOf(sourceOf('2015-01', values, facts)))
        .split('<section>')
        .slice(1)
        .map((page) => page.split('scope="row"').length - 1);
    expect(rowsByPage({ nameEn: 'Young people not in work or study '.repeat(4) })).toEqual([
      19, 40, 1,
    ]);
    expect(rowsByPage({ definitionEn: 'People who live here. '.repeat(150) })).toEqual([0, 41, 19]);
  });

  test('holds its chart, and loads nothing', () => {
    expect(html).toContain('<svg');
    expect(html).not.toMatch(/\b(src|href)=|url\(|@import/);
  });
});

describe('the chart image', () => {
  test('has the title, unit, last point and source, in the proportions of a link preview', () => {
    const card = chartCard(
      reportOf(sourceOf('2024', [10, { value: 1200, status: 'provisional' }])),
    );
    for (const text of ['Resident population', 'persons', '2025: 1,200 persons, provisional']) {
      expect(card.svg).toContain(`>${text}<`);
    }
    expect(card.svg).toContain('Source: Census');
    expect(card).toMatchObject({ width: 800, height: 420 });
  });

  test('explains its break, its dashes and its confidential gap', () => {
    const entries = [1, { value: 5, break: true }, 'c', 4, { value: 6, status: 'estimate' }];
    expect(chartCard(reportOf(sourceOf('2020', entries))).svg).toContain(
      '>Vertical line: break in series (2021). Dashed or fainter: estimate. Confidential values left out.<',
    );
  });

  test('says so when there is nothing to draw', () => {
    const card = chartCard(reportOf(sourceOf('2020', [1, null, 2]), { view: 'year-change' }));
    expect(card.svg).toContain('No figures to draw in this range');
  });

  test('grows for a long title', () => {
    const card = chartCard(
      reportOf(sourceOf('2024', [1], { nameEn: 'A very long name '.repeat(14) })),
    );
    expect(card.height).toBeGreaterThan(420);
  });
});

test('markup in any text stays text', () => {
  const text = '"><script>alert(1)</script>';
  const report = reportOf(
    sourceOf('2024', [1], { nameEn: text, unitEn: text, definitionEn: text, source: text }),
  );
  for (const output of [printedReport(report), chartCard(report).svg]) {
    expect(output).not.toContain('<script');
    expect(output).toContain('&quot;&gt;&lt;script&gt;');
  }
});

test('a citation names the authority, title, source, dates and link', () => {
  const source = sourceOf('2024', [1], { source: 'INE, I.P.' });
  expect(
    citationOf(reportOf(source), source.indicator, 'https://statistics.example/i/population'),
  ).toBe(
    'Island Statistics. Resident population [Data set]. Source: INE, I.P. Last update: 15 Jun 2026. ' +
      'Accessed: 7 Jan 2027. https://statistics.example/i/population',
  );
});
