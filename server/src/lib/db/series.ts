import type { Series } from '@miradouro/domain/api/observations';
import type { Queryable } from './pool';
import { isoInstant, onlyRow } from './sql';

// One statement, so that the values, their revisions and the time of update agree.
const SERIES = `
  select i.id as "indicatorId", ${isoInstant('i.last_updated')} as "lastUpdated",
    (select coalesce(json_agg(
        case when series_break
          then json_build_object('period', period, 'value', value, 'status', status, 'break', true)
          else json_build_object('period', period, 'value', value, 'status', status)
        end order by period), '[]')
      from observations where indicator_id = i.id) as observations,
    (select coalesce(json_agg(json_build_object(
        'period', period, 'previousValue', previous_value, 'previousStatus', previous_status,
        'revisedAt', ${isoInstant('revised_at')}, 'reasonPt', reason_pt, 'reasonEn', reason_en
      ) order by revised_at, period), '[]')
      from revisions where indicator_id = i.id) as revisions
  from indicators i where i.id = $1`;

/** The whole series of an indicator that exists. */
export async function readSeries(db: Queryable, indicatorId: string): Promise<Series> {
  return onlyRow(await db.query<Series>(SERIES, [indicatorId]));
}
