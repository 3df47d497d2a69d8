import { foldText } from '@miradouro/domain/text';
import { cellText } from '../grid/sheet';
import { remember } from '../remember';
import type { OpenSeries, SeriesCollector } from '../series/collector';
import { joinFlags, splitFigure } from '../series/figure';
import { plainSign, type Legend } from '../signs/legend';
import type { FlagReader } from '../signs/read-flag';
import { say } from '../words';
import { hasTime, type Heading } from './axis';
import type { Table } from './table';

interface Context {
  file: string;
  /** What tells this table from the others in its file. */
  labels: string[];
  legend: Legend;
  readFlag: FlagReader;
}

const fold = remember(foldText);

/** The signs of a heading apply to its figures. A footnote that gives no status is not a sign. */
function headingFlag({ signs }: Heading, legend: Legend): string {
  return signs
    .filter((sign) => {
      const meanings = legend.get(plainSign(sign));
      return meanings
        ? meanings.length > 0 || !sign.startsWith('(')
        : !/^\(\d+\)$|\p{No}/u.test(sign);
    })
    .reduce(joinFlags, '');
}

export function collectTable(
  table: Table,
  collector: SeriesCollector,
  { file, labels: shared, legend, readFlag }: Context,
): void {
  const { title } = table;
  const isAcross = table.columns.some(({ heading }) => hasTime(heading));
  const columns = table.columns.map((column) => ({
    ...column,
    name: column.heading.labels.join(' · '),
    flag: headingFlag(column.heading, legend),
  }));
  const opened = new Map<string, Map<string, OpenSeries>>();

  for (const { line, heading } of table.rows) {
    const origin = { file, row: line.row };
    const rowFlag = headingFlag(heading, legend);
    const rowName = heading.labels.join('\0');
    const byColumn = opened.get(rowName) ?? new Map<string, OpenSeries>();
    opened.set(rowName, byColumn);
    for (const column of columns) {
      const figure = splitFigure(line.cells[column.position]);
      const period = table.periodAt(heading, column.heading);
      if (!period) {
        if (figure.number === '') continue;
        if (isAcross && !hasTime(column.heading))
          collector.notify(
            say((w) => w.skippedColumn(column.name)),
            { file },
          );
        else
          collector.notify(
            say((w) => w.skippedRow),
            origin,
          );
        continue;
      }
      for (const position of column.signs)
        figure.flag = joinFlags(figure.flag, cellText(line.cells[position]));
      if (figure.number !== '')
        figure.flag = joinFlags(joinFlags(figure.flag, rowFlag), column.flag);
      let series = byColumn.get(column.name);
      if (!series) {
        const labels = [...shared, ...heading.labels, ...column.heading.labels];
        series = collector.open([title, ...labels].map(fold), () => ({ title, labels, readFlag }));
        byColumn.set(column.name, series);
      }
      collector.add(series, period, figure, origin);
    }
  }
}
