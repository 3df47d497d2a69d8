import { usageSchema } from '@miradouro/domain/api/usage';
import { promptly } from '../../../lib/db/promptly';
import { addUsage } from '../../../lib/db/usage-intake';
import { apiRoute, NO_STORE } from '../../../lib/http/api-route';
import { readBody } from '../../../lib/http/input';
import { limitByNetwork, LIMITS } from '../../../lib/http/limits';

export const POST = apiRoute(async (request) => {
  const usage = await readBody(request, usageSchema);
  await limitByNetwork(request, LIMITS.usage);
  await promptly(() => addUsage(usage));
  return new Response(null, { status: 204, headers: NO_STORE });
});
