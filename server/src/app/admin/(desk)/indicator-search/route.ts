import { suggestIndicators } from '../../../../lib/desk/catalogue';
import { staffRoute } from '../../../../lib/staff/guard';

export const GET = staffRoute('editor', async (_desk, { query }) =>
  Response.json(await suggestIndicators(query.q)),
);
