import { formatPeriod } from '../figures/period';
import { plottedCells, type Presentation } from '../figures/presentation';
import { statusWords } from '../figures/status';
import { defineWords } from '../language';

export const chartWords = defineWords({
  en: {
    nothingToDraw: 'No figures to draw in this range',
    breaks: (periods: string) => `Vertical line: break in series (${periods}).`,
    dashed: 'Dashed',
    faint: 'Fainter',
    confidential: 'Confidential values are not drawn.',
  },
  pt: {
    nothingToDraw: 'Sem valores para representar neste intervalo',
    breaks: (periods) => `Linha vertical: quebra de série (${periods}).`,
    dashed: 'A tracejado',
    faint: 'Em tom esbatido',
    confidential: 'Os valores confidenciais não estão representados.',
  },
});

/** Explains the marks on a chart that has no tooltip: a picture, a page or a print. */
export function chartNotes(presentation: Presentation): string {
  const { rows, columns, selection, language } = presentation;
  const words = chartWords[language];
  const cells = rows.flatMap((row) => plottedCells(presentation, row).map(({ cell }) => cell));
  const breaks = [...new Set(cells.filter(({ isBreak }) => isBreak).map(({ period }) => period))]
    .sort()
    .map((period) => formatPeriod(period, language));
  const tentative = (['provisional', 'estimate'] as const)
    .filter((each) => cells.some(({ status, value }) => status === each && value !== null))
    .map((each) => statusWords[language][each]);
  const isDashed =
    selection.chart === 'line' && columns.filter(({ plotted }) => plotted).length === 1;
  return [
    breaks.length > 0 && words.breaks(breaks.join(', ')),
    tentative.length > 0 && `${isDashed ? words.dashed : words.faint}: ${tentative.join(', ')}.`,
    cells.some(({ status }) => status === 'confidential') && words.confidential,
  ]
    .filter(Boolean)
    .join(' ');
}
