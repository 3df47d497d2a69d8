import { pool } from '../../../../../../lib/db/pool';
import { readSeries } from '../../../../../../lib/db/series';
import { findRecord } from '../../../../../../lib/publishing/structure';
import { staffRoute } from '../../../../../../lib/staff/guard';
import type { PublishedSeries } from '../value-row';

export const GET = staffRoute('editor', async (_desk, { query }) => {
  const indicator = await findRecord('indicators', query.indicator ?? '');
  if (!indicator) return new Response(null, { status: 404 });
  const { observations } = await readSeries(pool(), indicator.id);
  return Response.json({ indicator, observations } satisfies PublishedSeries);
});
