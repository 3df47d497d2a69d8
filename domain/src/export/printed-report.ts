import { range } from 'd3-array';
import { formatDate } from '../dates';
import { rowsForReading, type Row } from '../figures/presentation';
import { markup } from '../markup';
import { reportName, viewLine, type Report } from './report';
import { reportDocument } from './report-document';
import {
  chartSection,
  factsSection,
  headingSection,
  notesSection,
  tableSection,
} from './report-sections';
import { exportWords } from './words';

/** A4, in points. */
export const PAPER = { width: 595, height: 842, margin: 45 };

const ROWS_UNDER_CHART = 20;
const ROWS_PER_PAGE = 40;

const STYLE = markup`<style>
  @page { size: A4; margin: ${PAPER.margin}pt;
    @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif } }
  html { font-size: 12px }
  header, dl { margin-bottom: 1.4em }
  section { break-inside: avoid; padding-top: 1em }
  section + section { break-before: page }
  th, td { padding: 1.5px 6px }
  thead th { border-bottom-color: var(--muted) }
</style>`;

// iOS does not repeat a table's header on later pages, so each page gets a table of its own.
function paginate(rows: readonly Row[]): Row[][] {
  const starts = range(ROWS_UNDER_CHART, rows.length, ROWS_PER_PAGE);
  return [
    rows.slice(0, ROWS_UNDER_CHART),
    ...starts.map((start) => rows.slice(start, start + ROWS_PER_PAGE)),
  ];
}

/** The HTML that becomes the PDF. */
export function printedReport(report: Report): string {
  const { presentation, today } = report;
  const { language } = presentation;
  const pages = paginate(rowsForReading(presentation)).map(
    (rows) => markup`<section>${tableSection(presentation, rows)}${notesSection(report)}</section>`,
  );
  return reportDocument({
    language,
    // A browser offers the title as the name of the saved file.
    title: reportName(report),
    head: STYLE,
    body: markup`
      <header>
        ${headingSection(report)}
        <p>${viewLine(presentation)} · ${exportWords[language].accessed}: ${formatDate(today, language)}</p>
      </header>
      ${factsSection(report)}
      ${chartSection(presentation, { width: 672, height: 230, fontSize: 11 })}
      ${pages}`,
  });
}
