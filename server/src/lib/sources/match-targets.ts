import type { Indicator } from '@miradouro/domain/api/catalog';
import { pool } from '../db/pool';

/** What staff need to know of an indicator to see that a series is the right one for it. */
export interface MatchTarget extends Pick<
  Indicator,
  'id' | 'namePt' | 'nameEn' | 'unit' | 'unitEn' | 'periodicity' | 'decimals'
> {
  headline: Pick<Indicator, 'latestValue' | 'latestStatus' | 'latestPeriod'>;
}

/** Those of the indicators that are published and not retired, in the order given. */
export async function matchTargets(ids: string[]): Promise<MatchTarget[]> {
  const { rows } = await pool().query<MatchTarget>(
    `select id, name_pt as "namePt", name_en as "nameEn", unit_pt as unit, unit_en as "unitEn",
       periodicity, decimals, headline
     from unnest($1::text[]) with ordinality as given (id, place) join indicators using (id)
     where retired_at is null order by place`,
    [ids],
  );
  return rows;
}
