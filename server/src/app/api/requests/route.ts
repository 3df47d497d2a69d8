import { DEVICE_HEADER } from '@miradouro/domain/api/fields';
import { deviceHeaders } from '@miradouro/domain/api/parameters';
import { indicatorRequestSchema } from '@miradouro/domain/api/requests';
import { promptly } from '../../../lib/db/promptly';
import { readRequestProgress, receiveRequest } from '../../../lib/db/request-intake';
import { apiRoute, uncachedJson } from '../../../lib/http/api-route';
import { clientNetwork } from '../../../lib/http/client-address';
import { readBody, readHeaders } from '../../../lib/http/input';
import { tooManyRequests } from '../../../lib/http/problem';

export const POST = apiRoute(async (request) => {
  const sender = {
    deviceId: readHeaders(request, deviceHeaders)[DEVICE_HEADER],
    network: clientNetwork(request.headers),
  };
  const body = await readBody(request, indicatorRequestSchema);
  const outcome = await promptly(() => receiveRequest(body, sender));
  if ('waitSeconds' in outcome) throw tooManyRequests(outcome.waitSeconds);
  return uncachedJson(outcome);
});

export const GET = apiRoute(async (request) => {
  const deviceId = readHeaders(request, deviceHeaders)[DEVICE_HEADER];
  return uncachedJson({ requests: await promptly(() => readRequestProgress(deviceId)) });
});
