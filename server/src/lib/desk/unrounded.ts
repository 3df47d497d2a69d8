import type { Observation } from '@miradouro/domain/api/observations';
import { formatNumber } from '@miradouro/domain/figures/format';
import { statusWords } from '@miradouro/domain/figures/status';
import { figureWords } from '@miradouro/domain/figures/words';
import type { Language } from '@miradouro/domain/language';
import Big from 'big.js';

/** With every digit, since staff approve what is stored and exported, and not only what is shown. */
export function formatUnrounded(value: number, decimals: number, language: Language): string {
  const given = new Big(value).toFixed().split('.')[1]?.length ?? 0;
  return formatNumber(value, Math.max(decimals, given), language);
}

/** "1,234.5 (provisional, break in series)". */
export function spellFigure(figure: Observation, decimals: number, language: Language): string {
  const { value, status } = figure;
  const [words, statusName] = [figureWords[language], statusWords[language][status]];
  const absence = status === 'confidential' ? statusName : words.noValue;
  const text = value === null ? absence : formatUnrounded(value, decimals, language);
  const notes = [value !== null && statusName, figure.break && words.break].filter(Boolean);
  return notes.length > 0 ? `${text} (${notes.join(', ')})` : text;
}
