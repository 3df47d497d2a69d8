import { refuse } from '../problems';
import { csvSheet } from './grid/csv';
import { cellText, isFilled } from './grid/sheet';
import type { ReadOptions, SeriesReading } from './reading';
import { SeriesCollector } from './series/collector';
import { splitFigure } from './series/figure';
import { flagReader } from './signs/read-flag';
import { say } from './words';

/** The header's corner, as in `freq,unit,geo\TIME_PERIOD`, and the delimiter that follows it. */
const CORNER = /^"?[\w,]+\\time(?:_period)? *"?([\t;,])/im;

/** Null when the text is not in this format. */
export function readEurostatTsv(
  file: string,
  text: string,
  options: ReadOptions,
): SeriesReading | null {
  const delimiter = CORNER.exec(text.slice(0, 4096))?.[1];
  if (!delimiter) return null;
  const collector = new SeriesCollector(file);
  const readFlag = flagReader('eurostat', undefined, options.signs);
  let periods: string[] = [];
  let keyWidth = 0;

  csvSheet(file, text, delimiter).eachRow((cells, row) => {
    if (keyWidth === 0) {
      keyWidth = cells.findIndex((cell) => /\\time/i.test(cellText(cell))) + 1;
      periods = cells.slice(keyWidth, cells.findLastIndex(isFilled) + 1).map(cellText);
      return;
    }
    const key = cells.slice(0, keyWidth).join(',');
    const figures = cells.slice(keyWidth);
    if (!figures.some(isFilled) && !/^\S*\w\S*$/.test(key)) return;
    const origin = { file, row };
    if (figures.length < periods.length)
      refuse(
        say((w) => w.cutOffRow),
        origin,
      );
    if (figures.slice(periods.length).some(isFilled))
      refuse(
        say((w) => w.extraCells),
        origin,
      );
    const labels = key.split(',');
    const series = collector.open(labels, () => ({ title: '', labels, readFlag }));
    periods.forEach((period, position) => {
      // The colon stands in for the value, and is not one of its flags.
      collector.add(
        series,
        period,
        splitFigure(cellText(figures[position]).replace(/^: */, '')),
        origin,
      );
    });
  });
  return collector.finish(true);
}
