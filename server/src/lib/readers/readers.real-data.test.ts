import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { realDataPath } from '../../../../dev/testing/real-data';
import { readImportFiles } from './import-tables';
import { readStatisticalFile } from './statistical-file';

const load = (...parts) => ({ name: parts.at(-1), bytes: readFileSync(realDataPath(...parts)) });

function checkCalendar({ releases }, expected) {
  const chosen = releases.filter(({ title }) => title.startsWith(expected.select.titleStartsWith));
  expect(releases).toHaveLength(expected.events);
  expect(chosen).toHaveLength(expected.periods);
  expect([chosen[0].scheduledAt, chosen.at(-1).scheduledAt]).toEqual([
    expected.first,
    expected.last,
  ]);
  for (const { period, value, flag } of expected.spots) {
    expect(chosen).toContainEqual(
      expect.objectContaining({ scheduledAt: period, title: value, flag }),
    );
  }
}

function selectSeries(series, { select, periodicity }) {
  const wanted = Object.entries(select).flatMap(([name, labels]) =>
    name === 'sheets' ? [] : labels,
  );
  const matches = series.filter(
    (one) =>
      wanted.every((label) => one.labels.includes(label)) &&
      one.periodicity === (periodicity ?? one.periodicity),
  );
  // A name that two columns share is told by its column's heading.
  return matches.length > 1
    ? matches.filter(({ labels }) => Object.keys(select).every((name) => labels.includes(name)))
    : matches;
}

function checkSeries({ series, metadata, unclearSheets }, expected) {
  const matches = selectSeries(series, expected);
  expect(matches).toHaveLength(1);
  const [{ observations }] = matches;
  expect(observations).toHaveLength(expected.periods);
  expect(observations.filter(({ value }) => value !== null)).toHaveLength(expected.withValue);
  expect([observations[0].period, observations.at(-1).period]).toEqual([
    expected.first,
    expected.last,
  ]);
  const figures = observations.map(({ period, value, flag }) => ({
    period,
    value: value && Number(value),
    flag,
  }));
  for (const spot of expected.spots)
    expect(figures.find(({ period }) => period === spot.period)).toEqual(spot);
  expect(unclearSheets).toEqual([]);
  expect(new Set(series.map(({ key }) => key)).size).toBe(series.length);
  expect(metadata && Object.values(metadata).map(String)).toEqual(
    expected.metadata && Object.values(expected.metadata),
  );
}

const folders = readdirSync(realDataPath('formats'), { withFileTypes: true }).filter((entry) =>
  entry.isDirectory(),
);

describe.each(folders.map(({ name }) => name))('%s', (folder) => {
  test.each(JSON.parse(load('formats', folder, 'expected.json').bytes))('$file', (expected) => {
    const read = () => readStatisticalFile(load('formats', folder, expected.file));
    if (expected.error)
      return expect(read).toThrow(`${expected.error.message} (${expected.error.code})`);
    const reading = read();
    expect(reading.notices).toEqual([]);
    (expected.events ? checkCalendar : checkSeries)(reading, expected);
  });
});

test("Madeira's tables are read digit for digit", () => {
  const files = ['observations', 'indicators', 'themes'].map((table) =>
    load('madeira', `${table}.csv`),
  );
  const { content, problems } = readImportFiles(files);
  expect(problems).toEqual([]);
  expect([content.themes.length, content.indicators.length]).toEqual([23, 323]);
  const rows = content.observations.map(({ indicatorId, period, value, status }) =>
    [indicatorId, period, value, status].join(),
  );
  expect(rows).toEqual(files[0].bytes.toString().trim().split(/\r?\n/).slice(1));
});
