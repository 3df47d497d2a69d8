import { sort } from 'd3-array';
import type { Indicator } from '../api/catalog';
import type { Cell, Presentation } from '../figures/presentation';
import { authorityText, textOf, unitOf } from '../language';
import type { Report } from './report';

export const JSON_TYPE = 'application/json';

function describeIndicator({ presentation, authority }: Report, indicator: Indicator): object {
  const { language, selection, viewName } = presentation;
  const { id, code, themeId, periodicity, decimals, source, lastUpdated, nextRelease } = indicator;
  return {
    id,
    code,
    name: textOf(indicator, 'name', language),
    definition: textOf(indicator, 'definition', language),
    unit: unitOf(indicator, language),
    themeId,
    periodicity,
    decimals,
    source,
    lastUpdated,
    nextRelease,
    publisher: authorityText(authority, 'name', language),
    licence: authority.licence,
    range: selection.range,
    view: selection.view,
    viewName,
  };
}

function describeCell({ period, value, status, isBreak }: Cell, field = 'value'): object {
  return { period, [field]: value, status, break: isBreak || undefined };
}

function observationsOf({ rows, columns, selection, indicators }: Presentation): object[] {
  if (indicators.length > 1) {
    const field = selection.view === 'index' ? 'index' : 'value';
    return rows.flatMap(({ cells }) =>
      cells.map((cell, index) => ({
        indicatorId: columns[index]?.key,
        ...describeCell(cell, field),
      })),
    );
  }
  if (selection.view === 'years') {
    const latest = indicators[0]?.latestPeriod ?? '';
    const cells = rows.flatMap((row) => row.cells).filter(({ period }) => period <= latest);
    return sort(cells, ({ period }) => period).map((cell) => describeCell(cell));
  }
  const fields = columns.map(({ key }) => (key === 'percent' ? 'percentChange' : key));
  return rows.map(({ cells }) => ({
    ...(cells[0] && describeCell(cells[0])),
    ...Object.fromEntries(fields.map((field, index) => [field, cells[index]?.value])),
  }));
}

/** `{indicator, observations}`, or `{indicators, observations}` for a comparison. */
export function reportJson(report: Report): string {
  const indicators = report.presentation.indicators.map((each) => describeIndicator(report, each));
  const metadata = indicators.length > 1 ? { indicators } : { indicator: indicators[0] };
  return JSON.stringify(
    { ...metadata, observations: observationsOf(report.presentation) },
    null,
    2,
  );
}
