import { uncachedJson } from '../../../../lib/http/api-route';

/** For a supervisor: a restart would not help a process whose database is away. */
export function GET(): Response {
  return uncachedJson({ status: 'ok' });
}
