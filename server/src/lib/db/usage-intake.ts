import type { Usage } from '@miradouro/domain/api/usage';
import { pool } from './pool';

/** Adds to the counts of the authority's present day. Unknown indicators are left out. */
export async function addUsage({ counts }: Usage): Promise<void> {
  // Rows are locked in one order, so that two calls cannot deadlock.
  await pool().query(
    `insert into usage_counts (day, indicator_id, action, count)
     select (select now() at time zone time_zone from authority)::date, i.id, c.action, sum(c.count)
     from json_to_recordset($1) as c ("indicatorId" text, action text, count integer)
       join indicators i on i.id = c."indicatorId"
     group by i.id, c.action order by i.id, c.action
     on conflict (day, indicator_id, action)
       do update set count = usage_counts.count + excluded.count`,
    [JSON.stringify(counts)],
  );
}
