import { formatPeriod } from '../figures/period';
import { plottedCells, type Cell, type Presentation } from '../figures/presentation';
import { statusWords } from '../figures/status';
import { defineWords } from '../language';

export const chartWords = defineWords({
  en: {
    nothingToDraw: 'No figures to draw in this range',
    breaks: (periods: string) => `Vertical line: break in series (${periods}).`,
    dashed: 'Dashed or fainter',
    faint: 'Fainter',
    confidential: 'Confidential values left out.',
  },
  pt: {
    nothingToDraw: 'Sem valores para representar neste intervalo',
    breaks: (periods) => `Linha vertical: quebra de série (${periods}).`,
    dashed: 'A tracejado ou esbatido',
    faint: 'Esbatido',
    confidential: 'Valores confidenciais omitidos.',
  },
});

function drawnCells(presentation: Presentation): Cell[] {
  return presentation.rows.flatMap((row) =>
    plottedCells(presentation, row).map(({ cell }) => cell),
  );
}

/** "Q3 2022, Q1 2024". Where years are overlaid, a rule alone does not say which one it cuts. */
export function breakPeriods(presentation: Presentation): string {
  const periods = drawnCells(presentation).flatMap(({ isBreak, period }) =>
    isBreak ? period : [],
  );
  return [...new Set(periods)]
    .sort()
    .map((period) => formatPeriod(period, presentation.language))
    .join(', ');
}

/** Explains the marks on a chart that has no tooltip: a picture, a page or a print. */
export function chartNotes(presentation: Presentation): string {
  const { columns, selection, language } = presentation;
  const words = chartWords[language];
  const cells = drawnCells(presentation);
  const breaks = breakPeriods(presentation);
  const tentative = (['provisional', 'estimate'] as const)
    .filter((each) => cells.some(({ status, value }) => status === each && value !== null))
    .map((each) => statusWords[language][each]);
  const isDashed =
    selection.chart === 'line' && columns.filter(({ plotted }) => plotted).length === 1;
  return [
    breaks && words.breaks(breaks),
    tentative.length > 0 && `${isDashed ? words.dashed : words.faint}: ${tentative.join(', ')}.`,
    cells.some(({ status }) => status === 'confidential') && words.confidential,
  ]
    .filter(Boolean)
    .join(' ');
}
