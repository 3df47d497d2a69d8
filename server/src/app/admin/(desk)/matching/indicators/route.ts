import { suggestIndicators } from '../../../../../lib/desk/catalogue';
import { matchTargets } from '../../../../../lib/sources/match-targets';
import { staffRoute } from '../../../../../lib/staff/guard';

export const GET = staffRoute('editor', async (_desk, { query }) => {
  const found = await suggestIndicators(query.q);
  return Response.json(await matchTargets(found.map(({ id }) => id)));
});
