import { refuse } from '../problems';
import { cellText, isFilled, opensNote, type Cell, type Sheet } from './grid/sheet';
import type { ReadOptions, SeriesReading } from './reading';
import { codeIn, parseSdmxHeader, type Component, type SdmxHeader } from './sdmx-header';
import { SeriesCollector, type OpenSeries } from './series/collector';
import { joinFlags, splitFigure, type Figure } from './series/figure';
import type { Legend } from './signs/legend';
import { flagReader, type FlagReader } from './signs/read-flag';
import { PERIODICITY_WORDS } from './tables/vocabulary';
import { say } from './words';

const LAST_HEADER_ROW = 50;

/** Confidentiality codes share letters with statuses, so all but C follow a bar, as at Eurostat. */
const RESTRICTIONS: Legend = new Map(
  [...'NDSAOTGME'].map((code) => [`|${code}`, ['confidential']]),
);

function textAt(cells: Cell[], component: Component | undefined): string {
  return component ? cellText(cells[component.position]) : '';
}

function nameAt(cells: Cell[], component: Component | undefined): string {
  const text = textAt(cells, component);
  return cellText(cells[component?.namePosition ?? -1]) || text.slice(text.indexOf(':') + 1).trim();
}

function figureIn(cells: Cell[], header: SdmxHeader): Figure {
  const cell = cells[header.value.position];
  const { number, flag } = splitFigure(/^(?:NaN|#N\/A|:)$/i.test(cellText(cell)) ? '' : cell);
  const restriction = codeIn(textAt(cells, header.confidentiality));
  if (RESTRICTIONS.has(`|${restriction}`)) return { number: '', flag: `|${restriction}` };
  const signs = header.statuses.map((status) => codeIn(textAt(cells, status)));
  if (!/^F(?:ree\b|$)/.test(restriction)) signs.push(restriction);
  return { number, flag: signs.reduce(joinFlags, flag) };
}

function unitIn(cells: Cell[], header: SdmxHeader): string | undefined {
  const power = Number(codeIn(textAt(cells, header.multiplier)));
  return `${nameAt(cells, header.unit)}${power ? ` × 10^${power}` : ''}`.trim() || undefined;
}

function openSeries(
  collector: SeriesCollector,
  cells: Cell[],
  header: SdmxHeader,
  readFlag: FlagReader,
): OpenSeries {
  // The dataflow's version changes over time, and its series stay the same.
  const [dataflow = ''] = textAt(cells, header.structure).split('(', 1);
  return collector.open(
    [dataflow, ...header.dimensions.map((dimension) => textAt(cells, dimension))],
    () => ({
      title: textAt(cells, header.title) || dataflow,
      labels: header.dimensions
        .flatMap((dimension) => [
          ...new Set([codeIn(textAt(cells, dimension)), nameAt(cells, dimension)]),
        ])
        .filter(Boolean),
      periodicity: PERIODICITY_WORDS.find(codeIn(textAt(cells, header.frequency))),
      readFlag,
    }),
  );
}

/** Reads SDMX-CSV 1 and 2. Null when the sheet has no such header. */
export function readSdmxCsv(sheet: Sheet, options: ReadOptions): SeriesReading | null {
  const collector = new SeriesCollector(sheet.file);
  const standardFlags = flagReader('sdmx', RESTRICTIONS, options.signs);
  const eurostatFlags = flagReader('eurostat', RESTRICTIONS, options.signs);
  let header: SdmxHeader | undefined;

  sheet.eachRow((cells, row, unfinished) => {
    if (!header && row > LAST_HEADER_ROW) return;
    if (!header || /^TIME.PERIOD/i.test(textAt(cells, header.period))) {
      header = parseSdmxHeader(cells.map(cellText));
      return;
    }
    const filled = cells.findLastIndex(isFilled) + 1;
    if (filled === 0 || (filled === 1 && (!unfinished || opensNote(cells[0])))) return;
    const origin = { file: sheet.file, row };
    if (sheet.delimiter && cells.length < header.width)
      refuse(
        say((w) => w.cutOffRow),
        origin,
      );
    if (filled > header.width)
      refuse(
        say((w) => w.extraCells),
        origin,
      );
    const isEurostat = header.statuses[0]?.id === 'OBS_FLAG';
    const series = openSeries(collector, cells, header, isEurostat ? eurostatFlags : standardFlags);
    const period = textAt(cells, header.period).replace(/^([\w-]{4,8}):.*/, '$1');
    if (textAt(cells, header.action) === 'D') {
      series.observations = series.observations.filter(
        (earlier) => period !== '' && earlier.period !== period,
      );
      collector.notify(
        say((w) => w.deleted),
        origin,
      );
      return;
    }
    const figure = figureIn(cells, header);
    // Each row states its own unit, and one with no figure may leave it blank.
    const unit = unitIn(cells, header);
    if (figure.number !== '' || !series.unit) series.unit = unit;
    if (figure.number !== '') (series.unitsOfFigures ??= new Set()).add(unit);
    collector.add(series, period, figure, origin);
  });
  return header ? collector.finish(sheet.delimiter === ',') : null;
}
