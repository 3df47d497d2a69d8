import type { Indicator } from '@miradouro/domain/api/catalog';
import { formatValue, type ShownValue } from '@miradouro/domain/figures/format';
import { formatPeriod, spellPeriod } from '@miradouro/domain/figures/period';
import { statusWords } from '@miradouro/domain/figures/status';
import { withUnit } from '@miradouro/domain/figures/unit';
import { textOf, unitOf, type Language } from '@miradouro/domain/language';
import { words } from './words';

interface LatestFigure extends ShownValue {
  name: string;
  unit: string;
  period: string;
  /** "Overnight stays, November 2026: 812,440 nights, provisional". */
  spoken: string;
}

/** An indicator's latest value as lists and Home show and speak it. */
export function latestFigure(indicator: Indicator, language: Language): LatestFigure {
  const { latestValue: value, latestStatus: status, latestPeriod, decimals } = indicator;
  const shown = formatValue({ value, status }, decimals, language);
  const [name, unit] = [textOf(indicator, 'name', language), unitOf(indicator, language)];
  if (latestPeriod === '') {
    const { noFigures } = words[language];
    return { ...shown, name, unit: '', period: noFigures, spoken: `${name}: ${noFigures}` };
  }
  const said = [
    value !== null && withUnit(shown.text, unit),
    status !== 'final' && statusWords[language][status],
  ].filter(Boolean);
  return {
    ...shown,
    name,
    unit,
    period: formatPeriod(latestPeriod, language),
    spoken: `${name}, ${spellPeriod(latestPeriod, language)}: ${said.join(', ')}`,
  };
}
