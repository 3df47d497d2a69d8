import type { Language } from '../language';
import { formatNumber } from './format';
import { periodPhrase, spellPeriod } from './period';
import { plottedCells, type Cell, type Presentation, type Row } from './presentation';
import { statusWords, type Status } from './status';
import { withUnit } from './unit';
import { referencePeriod } from './views';
import { figureWords } from './words';

/** A value inside a sentence: "812,440 nights (provisional)". */
export function figureInWords(
  { value, status }: { value: number; status: Status },
  { unit, decimals }: { unit: string; decimals: number },
  language: Language,
): string {
  const figure = withUnit(formatNumber(value, decimals, language), unit);
  if (status === 'final') return figure;
  return `${figure} (${statusWords[language][status]})`.replace(') (', '; ');
}

/** "812,440 nights", "confidential", "withdrawn" or "no value". */
export function cellInWords(cell: Cell, unit: string, language: Language): string {
  if (cell.value !== null) return withUnit(cell.text, unit);
  if (cell.status === 'confidential') return statusWords[language].confidential;
  return figureWords[language][cell.revisions.length > 0 ? 'withdrawn' : 'noValue'];
}

/** A cell's markers in words: "provisional", "revised". */
export function markersInWords(cell: Cell, language: Language): string[] {
  const words = figureWords[language];
  return [
    cell.value !== null && cell.status !== 'final' && statusWords[language][cell.status],
    cell.revisions.length > 0 && words.revised,
    cell.isBreak ? words.break : cell.crossesBreak && words.acrossBreak,
  ].filter((word) => word !== false);
}

/** "812,440 nights, provisional". */
export function speakCell(cell: Cell, unit: string, language: Language): string {
  return [cellInWords(cell, unit, language), ...markersInWords(cell, language)].join(', ');
}

/** A point of the chart: "2022: 254,300 persons, provisional". Several lines are each named. */
export function speakPoint(presentation: Presentation, row: Row): string {
  const { language, selection, indicators } = presentation;
  const isOverlay = selection.view === 'years';
  const figures = plottedCells(presentation, row).map(({ cell, column }) => {
    const figure = speakCell(cell, column.unit, language);
    if (isOverlay) return `${spellPeriod(cell.period, language)}: ${figure}`;
    return indicators.length > 1 ? `${column.heading}, ${figure}` : figure;
  });
  return (isOverlay ? '' : `${spellPeriod(row.key, language)}: `) + figures.join('; ');
}

/** A row of the table, whole: "2022: 254,300 persons. Change on 2021: +1,500 persons, +0.6%." */
export function speakRow(presentation: Presentation, row: Row): string {
  const { language, selection, indicators, columns } = presentation;
  const { view } = selection;
  if (view === 'years' || indicators.length > 1) return `${speakPoint(presentation, row)}.`;

  const [value, ...derived] = row.cells.flatMap((cell, index) => {
    const column = columns[index];
    return column && (index === 0 || cell.value !== null)
      ? speakCell(cell, column.unit, language)
      : [];
  });
  const opening = `${spellPeriod(row.key, language)}: ${value}.`;
  if (derived.length === 0) return opening;
  if (view === 'index') return `${opening} ${derived.join()}.`;
  const reference = periodPhrase('on', referencePeriod(view, row.key), language);
  return `${opening} ${figureWords[language].change} ${reference}: ${derived.join(', ')}.`;
}
