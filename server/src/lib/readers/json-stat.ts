import { keywordOf } from './grid/sheet';
import { isRecord } from './json-shape';
import { parseCube, type Category, type Cube, type Dimension } from './json-stat-cube';
import { namesWholeYear, parsePeriod, parseYearPart } from './periods';
import type { ReadOptions, SeriesReading } from './reading';
import { SeriesCollector } from './series/collector';
import { joinFlags, splitFigure, type Figure } from './series/figure';
import { timelessTitle } from './series/titles';
import { meaningsInWords, plainSign, type Legend } from './signs/legend';
import { flagReader, type FlagReader } from './signs/read-flag';
import { PERIODICITY_WORDS } from './tables/vocabulary';
import { say } from './words';

const TIME_NAME =
  /\b(?:time|tid|period[oe]?|year|ano|quarter|trimestre|month|mes|date|data|vuosi|ar)\b/;

/** The datasets in a reply: itself, those of a version 1 bundle, or those of a collection. */
export function jsonStatDatasets(json: unknown): Record<string, unknown>[] {
  if (!isRecord(json)) return [];
  const items: unknown[] =
    isRecord(json.link) && Array.isArray(json.link.item) ? json.link.item : [];
  const candidates = 'dimension' in json ? [json] : [...Object.values(json), ...items];
  return candidates.filter(isRecord).filter((candidate) => 'dimension' in candidate);
}

/** Some offices number their periods in the codes, and name them only in the labels. */
function writtenPeriod({ code, label }: Category): string {
  return parsePeriod(label) || !parsePeriod(code) ? label.replace(/\*$/, '') : code;
}

function findTime({ dimensions, role }: Cube): Dimension | undefined {
  const dated = dimensions.filter(({ categories }) =>
    categories.some((category) => parsePeriod(writtenPeriod(category))),
  );
  return (
    [...dated, ...dimensions].find(({ id }) => role.time.includes(id)) ??
    // "Year" before "Year of birth" or "Base year".
    dated.find(({ id, label }) =>
      [id, label].map(keywordOf).some((name) => TIME_NAME.exec(name)?.[0] === name),
    ) ??
    dated.findLast(({ id, label }) => TIME_NAME.test(keywordOf(`${id} ${label}`))) ??
    dated.findLast(({ categories }) =>
      categories.every((category) => parsePeriod(writtenPeriod(category))),
    )
  );
}

function writtenPart({ code, label }: Category): string {
  if (namesWholeYear(label)) return '';
  return parseYearPart(label) || !parseYearPart(code) ? label : code;
}

/** Months or quarters that have a dimension of their own, beside the years. */
function findYearParts({ dimensions, role }: Cube, time: Dimension): Dimension | undefined {
  if (!time.categories.every((category) => parsePeriod(writtenPeriod(category))?.length === 4))
    return undefined;
  return dimensions.find(
    ({ id, label, categories }) =>
      (role.time.includes(id) || TIME_NAME.test(keywordOf(`${id} ${label}`))) &&
      categories.some((category) => parseYearPart(writtenPart(category))),
  );
}

function flagReaderOf({ source, extension }: Cube, options: ReadOptions): FlagReader {
  const legend: Legend = new Map();
  for (const [sign, description] of Object.entries(extension.status?.label ?? {})) {
    legend.set(plainSign(sign), meaningsInWords(description));
  }
  if (!/^estat$|eurostat/i.test(source))
    return flagReader(options.source ?? 'pxweb', legend, options.signs);
  // Eurostat's legend also comes in languages that we do not read, where its table still holds.
  return flagReader(
    'eurostat',
    new Map([...legend].filter(([, meanings]) => meanings.length > 0)),
    options.signs,
  );
}

function figureAt({ value, status }: Cube, position: number): Figure {
  const cell = value[position] ?? '';
  const { number, flag } = splitFigure(typeof cell === 'number' ? cell : String(cell).trim());
  const coversAll = Array.isArray(status) && status.length === 1;
  const sign = isRecord(status) ? status[coversAll ? 0 : position] : status;
  return { number, flag: joinFlags(String(sign ?? '').trim(), flag) };
}

function readCube(
  file: string,
  cube: Cube,
  collector: SeriesCollector,
  options: ReadOptions,
): void {
  const time = findTime(cube);
  if (!time) return collector.notify(say((w) => w.noTimeDimension(cube.label)));
  const parts = findYearParts(cube, time);
  const periods = time.categories.flatMap((category, index) => {
    const [period, offset] = [writtenPeriod(category), index * time.stride];
    const sign = category.label.endsWith('*') ? '*' : '';
    return (
      parts?.categories.map((part, step) => ({
        period: `${period} ${writtenPart(part)}`.trim(),
        offset: offset + step * parts.stride,
        sign,
      })) ?? [{ period, offset, sign }]
    );
  });
  const others = cube.dimensions.filter((dimension) => dimension !== time && dimension !== parts);
  const { id, px } = cube.extension;
  const table = id || px?.tableid || px?.matrix || timelessTitle(cube.label);
  const readFlag = flagReaderOf(cube, options);
  const origin = { file };

  for (let start = 0; start < cube.cellCount; start++) {
    const indexIn = ({ stride, categories }: Dimension): number =>
      Math.floor(start / stride) % categories.length;
    if (indexIn(time) > 0 || (parts && indexIn(parts) > 0)) continue;
    const chosen = others.flatMap((dimension) => {
      const category = dimension.categories[indexIn(dimension)];
      return category ? [{ ...category, dimension }] : [];
    });
    const labelOf = (name: RegExp): string | undefined =>
      chosen.find(({ dimension }) => name.test(dimension.id) || name.test(dimension.label))?.label;
    const codes = chosen.map(({ dimension, code }) => `${dimension.id}=${code}`).sort();
    const series = collector.open([table, ...codes], () => ({
      title: cube.label,
      labels: chosen.flatMap(({ code, label }) => (code === label ? [code] : [code, label])),
      unit: chosen.find(({ unit }) => unit)?.unit ?? labelOf(/^uni(?:t|dade)\b/i),
      periodicity: PERIODICITY_WORDS.find(labelOf(/^(?:freq|periodici)/i) ?? ''),
      readFlag,
    }));
    for (const { period, offset, sign } of periods) {
      const { number, flag } = figureAt(cube, start + offset);
      collector.add(series, period, { number, flag: joinFlags(flag, sign) }, origin);
    }
  }
}

export function readJsonStat(
  file: string,
  datasets: Record<string, unknown>[],
  options: ReadOptions,
): SeriesReading {
  const collector = new SeriesCollector(file);
  for (const dataset of datasets) readCube(file, parseCube(file, dataset), collector, options);
  return collector.finish(true);
}
