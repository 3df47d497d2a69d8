import { max, range, sum } from 'd3-array';
import { chartNotes } from '../chart/notes';
import { wrapText } from '../chart/wrap-text';
import { rowsForReading, type Presentation, type Row } from '../figures/presentation';
import { textOf } from '../language';
import { sourceLine, type Report } from './report';

// iOS does not repeat a table's header on later pages, so each page gets a table of its own.
// Sizes are in CSS pixels. They are estimated on the safe side, since printing runs no script.

export const PRINTED_CHART = { width: 672, height: 230, fontSize: 11 };

const PAGE_HEIGHT = 965;
const ROW_HEIGHT = 21.4;
const HEADER_WITHOUT_TITLE = 60;
const FACTS_WITHOUT_DEFINITION = 72;
const TABLE_WITHOUT_TEXT = 40;
const PERIOD_COLUMN = 70;
const FEWEST_ROWS = 5;

function textHeight(text: string, size: number, width = PRINTED_CHART.width): number {
  return wrapText(text, width, size).length * size * 1.45;
}

/** Names a table that is not on the page of the title. A comparison's columns name themselves. */
export function runningTitle({ title, unit, indicators }: Presentation): string {
  return [indicators.length === 1 && title, unit].filter(Boolean).join(' · ');
}

function openingHeight(presentation: Presentation): number {
  const { title, unit, indicators, columns, language } = presentation;
  const facts = sum(indicators, (indicator) => {
    const name = indicators.length > 1 ? textOf(indicator, 'name', language) : '';
    const definition = textOf(indicator, 'definition', language);
    return FACTS_WITHOUT_DEFINITION + textHeight(name, 12) + textHeight(definition, 12);
  });
  const keys = columns.filter(({ plotted }) => plotted).map(({ heading }) => heading);
  const captions = [unit, ...(keys.length > 1 ? keys : []), chartNotes(presentation)].filter(
    Boolean,
  );
  const chart = PRINTED_CHART.height + sum(captions, (text) => textHeight(text, 11) + 4);
  return HEADER_WITHOUT_TITLE + textHeight(title, 20) + facts + chart;
}

/** The rows of each page. The first has none when the metadata and the chart fill it. */
export function paginate(report: Report): Row[][] {
  const { presentation } = report;
  const { columns } = presentation;
  const columnWidth = (PRINTED_CHART.width - PERIOD_COLUMN) / columns.length;
  const headings = max(columns, ({ heading }) => textHeight(heading, 10, columnWidth)) ?? 0;
  const room = PAGE_HEIGHT - TABLE_WITHOUT_TEXT - headings - textHeight(sourceLine(report), 10);
  const rowsUnder = (height: number): number => Math.floor((room - height) / ROW_HEIGHT);

  const underChart = rowsUnder(openingHeight(presentation));
  const first = underChart < FEWEST_ROWS ? 0 : underChart;
  const later = Math.max(FEWEST_ROWS, rowsUnder(textHeight(runningTitle(presentation), 12)));
  const rows = rowsForReading(presentation);
  return [
    rows.slice(0, first),
    ...range(first, rows.length, later).map((start) => rows.slice(start, start + later)),
  ];
}
