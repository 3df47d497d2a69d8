import type { Authority, Indicator } from '@miradouro/domain/api/catalog';
import { dayIn } from '@miradouro/domain/day';
import type { Report } from '@miradouro/domain/export/report';
import { headlineOf } from '@miradouro/domain/figures/headline';
import { presentIndicator } from '@miradouro/domain/figures/present-indicator';
import type { Selection } from '@miradouro/domain/figures/selection';
import { summarise } from '@miradouro/domain/figures/summary';
import type { Language } from '@miradouro/domain/language';
import { pool } from '../db/pool';
import { promptly } from '../db/promptly';
import { readSeries } from '../db/series';

/** What an address asks for. */
export interface Wish {
  origin: string;
  selection: Selection;
  language: Language;
}

/** What a public page is about. */
export interface Subject extends Report {
  origin: string;
  indicator: Indicator;
  summary: string;
}

export async function loadSubject(
  listed: Indicator,
  authority: Authority,
  { origin, selection, language }: Wish,
): Promise<Subject> {
  const series = await promptly(() => readSeries(pool(), listed.id));
  // The series may be a publication ahead of the catalog, and the page must agree with itself.
  const indicator = {
    ...listed,
    ...headlineOf(series.observations),
    lastUpdated: series.lastUpdated,
  };
  return {
    origin,
    indicator,
    authority,
    today: dayIn(new Date(), authority.timeZone),
    presentation: presentIndicator({ indicator, series }, selection, language),
    summary: summarise({ indicator, series }, language),
  };
}
