import type { Authority, Indicator } from '../api/catalog';
import { dayIn } from '../day';
import { periodicityWords } from '../figures/period';
import type { Presentation } from '../figures/presentation';
import type { Range } from '../figures/series';
import { figureWords } from '../figures/words';
import { authorityText, textOf, unitOf } from '../language';
import { exportWords } from './words';

/** What a file, a picture, a citation or the public page is made from. */
export interface Report {
  presentation: Presentation;
  authority: Authority;
  /** The reader's day, as `2027-01-07`. */
  today: string;
}

export interface Fact {
  label: string;
  text: string;
}

/** How a day (`2027-01-07`) is written: left as it is for programs, or spelled for people. */
type WriteDay = (day: string) => string;

/** `<code>_<range>_<yyyymmdd>`, to go before an extension. A comparison joins its codes with "+". */
export function exportName(indicators: readonly Indicator[], range: Range, today: string): string {
  // File systems stop at 255 bytes.
  const codes = indicators
    .map(({ code }) => code)
    .join('+')
    .slice(0, 200);
  return `${codes}_${range}_${today.replaceAll('-', '')}`;
}

export function reportName({ presentation, today }: Report): string {
  return exportName(presentation.indicators, presentation.selection.range, today);
}

export function indicatorFacts(
  { presentation: { language }, authority }: Report,
  indicator: Indicator,
  writeDay: WriteDay = String,
): Fact[] {
  const words = exportWords[language];
  return [
    { label: words.definition, text: textOf(indicator, 'definition', language) },
    { label: words.unit, text: unitOf(indicator, language) },
    { label: words.periodicity, text: periodicityWords[language][indicator.periodicity] },
    { label: words.source, text: indicator.source },
    { label: words.lastUpdated, text: writeDay(dayIn(indicator.lastUpdated, authority.timeZone)) },
    {
      label: words.nextRelease,
      text: indicator.nextRelease ? writeDay(indicator.nextRelease) : '',
    },
    { label: words.code, text: indicator.code },
  ];
}

/** All the metadata, for a spreadsheet. In a comparison, each label says whose fact it is. */
export function reportFacts(report: Report): Fact[] {
  const { language, indicators, viewName } = report.presentation;
  const words = exportWords[language];
  const factsOf = (indicator: Indicator): Fact[] =>
    [
      { label: words.indicator, text: textOf(indicator, 'name', language) },
      ...indicatorFacts(report, indicator),
    ].map(({ label, text }) => ({
      label: indicators.length > 1 ? `${label} (${indicator.code})` : label,
      text,
    }));
  return [
    { label: words.view, text: viewName },
    ...indicators.flatMap(factsOf),
    { label: words.publisher, text: authorityText(report.authority, 'name', language) },
    { label: words.licence, text: report.authority.licence },
  ];
}

/** "Values · 2021 – 2025". */
export function viewLine({ viewName, rows, columns, selection, language }: Presentation): string {
  const labels =
    selection.view === 'years'
      ? columns.map(({ heading }) => heading).reverse()
      : rows.map(({ label }) => label);
  const span = [...new Set([labels[0], labels.at(-1)])].join(' – ');
  return `${viewName} · ${span || figureWords[language].noValue}`;
}

function sourcesOf({ indicators }: Presentation): string[] {
  return [...new Set(indicators.map(({ source }) => source))].filter(Boolean);
}

/** "Source: Labour Force Survey · Regional statistics · CC BY 4.0". */
export function sourceLine({ presentation, authority }: Report): string {
  const { language } = presentation;
  const credits = [
    sourcesOf(presentation).join('; '),
    authorityText(authority, 'name', language),
    authority.licence,
  ];
  return `${exportWords[language].source}: ${credits.filter(Boolean).join(' · ')}`;
}
