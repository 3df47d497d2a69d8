import type { ServerResponse } from 'node:http';
import { DEVICE_HEADER } from '@miradouro/domain/api/fields';
import { OPERATIONS } from '../lib/http/operations';
import { HttpProblem } from '../lib/http/problem';

const ROUTES = OPERATIONS.map(({ id, method, path }) => ({
  operation: id,
  methods: method === 'GET' ? ['GET', 'HEAD'] : [method],
  pattern: new RegExp(`^/api${path.replaceAll('.', '\\.').replace(/\{\w+\}/g, '([^/]+)')}$`),
}));

// The public API uses no cookies, so any site may call it.
const OPEN_TO_ALL = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Expose-Headers', 'ETag, Retry-After'],
]);

const REQUEST_HEADERS = [
  'Authorization',
  'Cache-Control',
  'Content-Type',
  'If-None-Match',
  'Last-Event-ID',
  'X-Requested-With',
  DEVICE_HEADER,
].join(', ');

/** Names the operation called and the ID in its path. Gives null after answering a preflight. */
export function admitApiCall(
  method: string,
  path: string,
  response: ServerResponse,
): { operation: string; id: string } | null {
  response.setHeaders(OPEN_TO_ALL);
  const routes = ROUTES.filter(({ pattern }) => pattern.test(path));
  const called = routes.find(({ methods }) => methods.includes(method));
  if (called) {
    const id = decodeURIComponent(called.pattern.exec(path)?.[1] ?? '');
    return { operation: called.operation, id };
  }
  const methods = routes.flatMap((route) => route.methods);
  const allow = [...methods, 'OPTIONS'].join(', ');
  if (method === 'OPTIONS') {
    response.writeHead(204, {
      'Access-Control-Allow-Methods': allow,
      'Access-Control-Allow-Headers': REQUEST_HEADERS,
      'Access-Control-Max-Age': '86400',
    });
    response.end();
    return null;
  }
  throw methods.length === 0
    ? new HttpProblem(404, 'The API has no such route. /api/openapi.json lists them.')
    : new HttpProblem(405, `This route takes ${allow}.`, { headers: { Allow: allow } });
}
