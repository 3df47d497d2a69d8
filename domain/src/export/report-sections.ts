import type { ChartFrame } from '../chart/geometry';
import { chartBlock, svgPicture, type ChartColours } from '../chart/static-svg';
import { formatDate } from '../dates';
import { formatLegend } from '../figures/cells';
import type { Presentation, Row } from '../figures/presentation';
import { authorityText, textOf } from '../language';
import { markup, type Markup } from '../markup';
import { indicatorFacts, sourceLine, viewLine, type Report } from './report';
import { exportWords } from './words';

// The parts that the PDF and the public page share.

const PAGE_COLOURS: ChartColours = {
  text: 'var(--text)',
  muted: 'var(--muted)',
  hairline: 'var(--hairline)',
  series: ['var(--series-0)', 'var(--series-1)', 'var(--series-2)', 'var(--series-3)'],
};

export function headingSection({ presentation, authority }: Report): Markup {
  const names = (['name', 'notice'] as const).map((field) =>
    authorityText(authority, field, presentation.language),
  );
  return markup`
    <p class="authority">${names.filter(Boolean).join(' · ')}</p>
    <h1>${presentation.title}</h1>`;
}

export function chartSection(presentation: Presentation, frame: ChartFrame): Markup {
  const label = `${exportWords[presentation.language].chart}: ${viewLine(presentation)}`;
  return svgPicture(chartBlock(presentation, frame, PAGE_COLOURS), frame.width, label);
}

export function factsSection(report: Report): Markup {
  const { indicators, language } = report.presentation;
  const lists = indicators.map((indicator) => {
    const facts = indicatorFacts(report, indicator, (day) => formatDate(day, language))
      .filter(({ text }) => text !== '')
      .map(({ label, text }) => markup`<div><dt>${label}</dt><dd>${text}</dd></div>`);
    const name = indicators.length > 1 && markup`<h2>${textOf(indicator, 'name', language)}</h2>`;
    return markup`${name}<dl>${facts}</dl>`;
  });
  return markup`${lists}`;
}

export function tableSection({ rowHeading, columns }: Presentation, rows: readonly Row[]): Markup {
  const headings = columns.map(({ heading }) => markup`<th scope="col">${heading}</th>`);
  const body = rows.map(({ label, cells }) => {
    const figures = cells.map(({ text, marker }, index) => {
      const figure = columns[index]?.plotted ? markup`<b>${text}</b>` : text;
      return markup`<td>${figure}${marker && markup`<sup> ${marker}</sup>`}</td>`;
    });
    return markup`<tr><th scope="row">${label}</th>${figures}</tr>`;
  });
  return markup`<table>
    <thead><tr><th scope="col">${rowHeading}</th>${headings}</tr></thead>
    <tbody>${body}</tbody>
  </table>`;
}

export function notesSection(report: Report): Markup {
  const notes = [formatLegend(report.presentation.legend), sourceLine(report)].filter(Boolean);
  return markup`${notes.map((note) => markup`<p class="note">${note}</p>`)}`;
}
