import { deviceSchema } from '@miradouro/domain/api/alerts';
import { devicePath } from '@miradouro/domain/api/parameters';
import { saveDevice } from '../../../../lib/db/devices';
import { promptly } from '../../../../lib/db/promptly';
import { apiRoute, uncachedJson } from '../../../../lib/http/api-route';
import { bearerToken, checked, readBody } from '../../../../lib/http/input';
import { limitByNetwork, LIMITS } from '../../../../lib/http/limits';
import { HttpProblem } from '../../../../lib/http/problem';

export const PUT = apiRoute(async (request, params) => {
  const { id } = checked(devicePath, params);
  const device = await readBody(request, deviceSchema);
  await limitByNetwork(request, LIMITS.devices);
  const catalogVersion = await promptly(() => saveDevice(id, device, bearerToken(request)));
  if (catalogVersion === null) {
    throw new HttpProblem(403, 'This device has another push token. Send it as the bearer token.');
  }
  return uncachedJson({ catalogVersion });
});
