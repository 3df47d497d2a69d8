import { formatDate } from '../dates';
import { markup } from '../markup';
import { paginate, PRINTED_CHART, runningTitle } from './page-breaks';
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

/** The HTML that becomes the PDF. */
export function printedReport(report: Report): string {
  const { presentation, today } = report;
  const { language } = presentation;
  const pages = paginate(report).map((rows, page) => {
    const title = page > 0 && markup`<h2>${runningTitle(presentation)}</h2>`;
    const table = rows.length > 0 && tableSection(presentation, rows);
    return markup`<section>${title}${table}${notesSection(report)}</section>`;
  });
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
      ${chartSection(presentation, PRINTED_CHART)}
      ${pages}`,
  });
}
