import type { UsageAction } from '@miradouro/domain/api/usage';
import { pool } from '../db/pool';

const RANKING_LENGTH = 10;
const TODAY = '(select (now() at time zone time_zone)::date from authority)';

export type DailyUsage = { day: string } & Record<UsageAction, number>;

export interface RankedIndicator {
  id: string;
  namePt: string;
  nameEn: string;
  count: number;
}

/** Each of the last `days` days, with zeros where nothing was counted. */
export async function dailyUsage(days: number): Promise<DailyUsage[]> {
  const { rows } = await pool().query<DailyUsage>(
    `select day::text, coalesce(open, 0)::float8 as open, coalesce(export, 0)::float8 as export
     from (select ${TODAY} - back as day from generate_series(0, $1::int - 1) back) days
     left join (
       select day, sum(count) filter (where action = 'open') as open,
         sum(count) filter (where action = 'export') as export
       from usage_counts where day > ${TODAY} - $1::int group by day) counted using (day)
     order by day`,
    [days],
  );
  return rows;
}

export async function mostUsed(action: UsageAction, days: number): Promise<RankedIndicator[]> {
  const { rows } = await pool().query<RankedIndicator>(
    `select id, name_pt as "namePt", name_en as "nameEn", count
     from (select indicator_id as id, sum(count)::float8 as count from usage_counts
           where action = $1 and day > ${TODAY} - $2::int group by 1) totals
     join indicators using (id) order by count desc, id limit ${RANKING_LENGTH}`,
    [action, days],
  );
  return rows;
}
