import type { Indicator } from '../api/catalog';
import { defineWords, unitOf, type Language } from '../language';
import { formatNumber, roundTo } from './format';
import { formatPeriod, periodPhrase } from './period';
import { isPerCent, percentagePoints, withUnit } from './unit';

export interface HeadlineChange {
  /** "▲ 4.2%", "▼ 0.3 pp" or "Unchanged". */
  amount: string;
  /** "on Nov 2025". */
  reference: string;
  /** "up 4.2% on November 2025". */
  spoken: string;
}

const words = defineWords({
  en: { up: 'up', down: 'down', same: 'Unchanged', nearlySame: 'Virtually unchanged' },
  pt: { up: 'mais', down: 'menos', same: 'Sem variação', nearlySame: 'Quase sem variação' },
});

/**
 * The latest change on a year before: in percentage points for a series in per cent, in the
 * series' own unit after a zero or when either value is negative, and otherwise in per cent.
 */
export function formatHeadlineChange(
  indicator: Pick<Indicator, 'latestValue' | 'yearChange' | 'unit' | 'unitEn' | 'decimals'>,
  language: Language,
): HeadlineChange | null {
  if (!indicator.yearChange) return null;
  const { period, absolute } = indicator.yearChange;
  const { up, down, same, nearlySame } = words[language];
  const points = isPerCent(indicator) ? percentagePoints[language] : null;
  const latest = indicator.latestValue ?? 0;
  // "Up 25%" would be read as a larger deficit when it has shrunk.
  const hasNegative = Math.min(latest, latest - absolute) < 0;
  const percent = points || hasNegative ? null : indicator.yearChange.percent;
  const [size, decimals, unit] =
    percent === null
      ? [Math.abs(absolute), indicator.decimals, unitOf(indicator, language)]
      : [Math.abs(percent), 1, '%'];

  const reference = periodPhrase('on', period, language, formatPeriod);
  const spokenReference = periodPhrase('on', period, language);
  if (roundTo(size, decimals) === 0) {
    const amount = absolute === 0 ? same : nearlySame;
    return { amount, reference, spoken: `${amount.toLowerCase()} ${spokenReference}` };
  }
  const number = formatNumber(size, decimals, language);
  const [arrow, direction] = absolute > 0 ? ['▲', up] : ['▼', down];
  return {
    amount: `${arrow} ${withUnit(number, points?.short ?? unit)}`,
    reference,
    spoken: `${direction} ${withUnit(number, points?.spelled ?? unit)} ${spokenReference}`,
  };
}
