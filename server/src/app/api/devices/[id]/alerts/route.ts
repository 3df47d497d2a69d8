import { alertsQuery, devicePath } from '@miradouro/domain/api/parameters';
import { readAlerts } from '../../../../../lib/db/devices';
import { promptly } from '../../../../../lib/db/promptly';
import { apiRoute, uncachedJson } from '../../../../../lib/http/api-route';
import { bearerToken, checked, readQuery } from '../../../../../lib/http/input';
import { HttpProblem } from '../../../../../lib/http/problem';

export const GET = apiRoute(async (request, params) => {
  const { id } = checked(devicePath, params);
  const { after } = readQuery(request, alertsQuery);
  const token = bearerToken(request);
  const missed = token === null ? null : await promptly(() => readAlerts(id, token, after));
  if (missed) return uncachedJson(missed);
  // An unknown device gets the same answer, so that nobody can tell which IDs are registered.
  throw new HttpProblem(401, "Send a registered device's push token as the bearer token.", {
    headers: { 'WWW-Authenticate': 'Bearer' },
  });
});
