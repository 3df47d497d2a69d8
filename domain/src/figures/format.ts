import Big from 'big.js';
import type { Language, Translated } from '../language';
import { STATUS_MARKERS, type Status } from './status';

export const NO_VALUE = '–';
const MINUS = '−';

// Intl leaves four-digit Portuguese numbers ungrouped, and Hermes cannot be told otherwise.
const BETWEEN_THOUSANDS = /\B(?=(\d{3})+$)/g;
const SEPARATORS: Translated<{ group: string; decimal: string }> = {
  en: { group: ',', decimal: '.' },
  pt: { group: '\u00a0', decimal: ',' },
};

/** The value as it is shown: rounded in decimal, half away from zero. */
export function roundTo(value: number, decimals: number): number {
  return new Big(value).round(decimals, Big.roundHalfUp).toNumber() + 0;
}

function formatWithSign(value: number, decimals: number, language: Language, plus: string): string {
  const digits = new Big(Math.abs(value)).toFixed(decimals, Big.roundHalfUp);
  const [whole = '', fraction] = digits.split('.');
  const { group, decimal } = SEPARATORS[language];
  const sign = value < 0 ? MINUS : plus;
  return (
    (Number(digits) === 0 ? '' : sign) +
    whole.replace(BETWEEN_THOUSANDS, group) +
    (fraction === undefined ? '' : decimal + fraction)
  );
}

/** "1 234,5" or "1,234.5", rounded half away from zero. */
export function formatNumber(value: number | null, decimals: number, language: Language): string {
  return value === null ? NO_VALUE : formatWithSign(value, decimals, language, '');
}

/** A change with its sign. One that rounds to zero has none. */
export function formatChange(value: number | null, decimals: number, language: Language): string {
  return value === null ? NO_VALUE : formatWithSign(value, decimals, language, '+');
}

export interface ShownValue {
  /** The number, "–" when missing or "c" when confidential. */
  text: string;
  /** "p", "e" or nothing, to set beside the text. */
  marker: string;
}

export function formatValue(
  { value, status }: { value: number | null; status: Status },
  decimals: number,
  language: Language,
): ShownValue {
  if (status === 'confidential') return { text: STATUS_MARKERS.confidential, marker: '' };
  return {
    text: formatNumber(value, decimals, language),
    marker: value === null ? '' : STATUS_MARKERS[status],
  };
}
