import type { Indicator } from '../api/catalog';
import { unitOf, type Language } from '../language';
import { formatPeriod } from './period';
import { STATUS_MARKERS, statusWords } from './status';

/** What is set beside the latest value: its marker, unit and period. A "%" stays next to its number. */
export function headlineFacts(indicator: Indicator, language: Language): string[] {
  const { latestStatus: status, latestPeriod: period } = indicator;
  const marker = (status === 'confidential' ? statusWords[language] : STATUS_MARKERS)[status];
  const unit = unitOf(indicator, language);
  const facts = unit.startsWith('%') ? [unit, marker] : [marker, unit];
  return [...facts, formatPeriod(period, language)].filter(Boolean);
}
