import type { Observation } from '@miradouro/domain/api/observations';
import { headlineOf } from '@miradouro/domain/figures/headline';
import type { Change } from './gate';

// More than a sparkline or the change on a year before can reach.
const RECENT_PERIODS = 30;

/** SQL for the API's `Observation`, from a row's period and the columns that are named. */
export function observationJson(value: string, status: string, seriesBreak: string): string {
  const fields = `'period', period, 'value', ${value}, 'status', ${status}`;
  return `case when ${seriesBreak} then json_build_object(${fields}, 'break', true)
    else json_build_object(${fields}) end`;
}

const RECENT = `
  select i.id, i.headline ->> 'latestPeriod' as "latestBefore", (
    select coalesce(json_agg(${observationJson('value', 'status', 'series_break')} order by period), '[]')
    from (
      select * from observations where indicator_id = i.id and period <= (
        select max(period) from observations
        where indicator_id = i.id and (value is not null or status = 'confidential'))
      order by period desc limit ${RECENT_PERIODS}) tail
  ) as recent
  from indicators i where i.id = any($1)`;

const STORE = `
  update indicators i set headline = given.headline, last_updated = $2
  from json_to_recordset($1) as given (id text, headline jsonb) where given.id = i.id`;

/** Stamps indicators whose figures changed, and gives those that now reach a later period. */
export async function refreshHeadlines({ db, at }: Change, ids: string[]): Promise<string[]> {
  const { rows } = await db.query<{ id: string; latestBefore: string; recent: Observation[] }>(
    RECENT,
    [ids],
  );
  const refreshed = rows.map(({ recent, ...row }) => ({ ...row, headline: headlineOf(recent) }));
  await db.query(STORE, [JSON.stringify(refreshed), at]);
  return refreshed
    .filter(({ headline, latestBefore }) => headline.latestPeriod > latestBefore)
    .map(({ id }) => id);
}
