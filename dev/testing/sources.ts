import type { JobRun } from '@miradouro/server/lib/db/job-runs';
import { pool } from '@miradouro/server/lib/db/pool';
import { checkSource } from '@miradouro/server/lib/sources/check';
import { saveSource, type SourceInput } from '@miradouro/server/lib/sources/edit-sources';
import { previewSource } from '@miradouro/server/lib/sources/source-preview';
import { afterAll, beforeEach, vi } from 'vitest';
import { select, STAFF, withSmallCatalog } from './publishing';
import { openUpstream, type Upstream } from './upstream';

export const PUBLISHER = { actor: STAFF, canPublish: true };

/** A table of nights and guests by month. It starts as the small catalog has it, unless February is given. */
export function tourismTable(...rows: string[]): string {
  const february = rows[0]?.startsWith('2020-02') ? [] : ['2020-02;110;20'];
  return ['Mês;Dormidas;Hóspedes', '2020-01;100;', ...february, ...rows, ''].join('\n');
}

/** Each value that an unpublished draft would change, as "open nights 2020-03 120". */
export async function drafted(): Promise<unknown[]> {
  const rows = await select(`concat_ws(' ', state, indicator_id, period, value) from drafts
    left join draft_observations on draft_id = id and alters where state <> 'published' order by 1`);
  return rows.flat();
}

interface SourceRig {
  upstream: Upstream;
  /** Links the served table's two series to `nights` and `guests`. */
  follow: (fields?: Partial<SourceInput>, editor?: typeof PUBLISHER) => Promise<number>;
  /** Serves a reply, and checks the last source that was followed. */
  check: (reply?: Parameters<Upstream['serve']>[0]) => Promise<JobRun | undefined>;
}

export async function withSource(): Promise<SourceRig> {
  const upstream = await openUpstream();
  const skipSpacing = (): Promise<unknown> =>
    pool().query(`delete from source_hosts where next_call_at < now() + interval '3 seconds'`);
  let id = 0;
  withSmallCatalog();
  afterAll(upstream.close);
  beforeEach(async () => {
    vi.stubEnv('SOURCE_ALLOWED_HOSTS', '127.0.0.1');
    await pool().query('delete from sources; delete from source_hosts');
    upstream.serve(tourismTable());
  });
  return {
    upstream,
    follow: async (fields = {}, editor = PUBLISHER) => {
      const query = fields.query ?? {
        kind: 'file',
        address: `${upstream.origin}/a.csv`,
        filter: '',
      };
      await skipSpacing();
      const { series, choices } = await previewSource(query, { id: fields.id });
      const matches = series.map(({ key }, index) => ({
        key,
        indicatorId: index ? 'guests' : 'nights',
        power: 0,
      }));
      const selection = { choices, matches, newIndicators: [], ...fields.selection };
      await skipSpacing();
      ({ id } = await saveSource(
        { name: 'Turismo', automatic: true, query, ...fields, selection },
        editor,
      ));
      await skipSpacing();
      await checkSource(id, 'if due');
      upstream.calls.length = 0;
      return id;
    },
    check: async (reply) => {
      if (reply !== undefined) upstream.serve(reply);
      await skipSpacing();
      return checkSource(id, 'now');
    },
  };
}
