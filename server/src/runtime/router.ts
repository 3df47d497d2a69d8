import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import { asProblem, HttpProblem } from '../lib/http/problem';
import { admitApiCall } from './api-gate';
import { forwardingFilter } from './forwarding';
import { PUBLIC_READS } from './public-reads';
import { allowOwnScripts, protectData, protectPage } from './security-headers';
import { writePrepared } from './write-prepared';

type Handler = (request: IncomingMessage, response: ServerResponse) => void | Promise<void>;

interface Destinations {
  next: Handler;
  webApp: Handler;
  changes: Handler;
}

const API = /^\/api(\/|$)/;
const RENDERED_BY_NEXT = /^\/((admin|i|_next)(\/|$)|__nextjs|sitemap\.xml$|robots\.txt$)/;
// Next.js would resolve these, to another address than the one that is routed here.
const ROUNDABOUT = /\\|\/(\.|%2e){1,2}(\/|$)/i;
const KNOWN_METHODS = ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE', 'OPTIONS'];

function checkPath(path: string): void {
  if (ROUNDABOUT.test(path))
    throw new HttpProblem(400, 'The address has a backslash or a dot segment.');
  try {
    decodeURIComponent(path);
  } catch {
    throw new HttpProblem(400, 'The address has a broken percent escape.');
  }
}

// Next.js makes the same check for its actions, but answers with a 500.
function checkOrigin({ headers }: IncomingMessage): void {
  const host = headers['x-forwarded-host'] ?? headers.host;
  if (headers.origin !== undefined && headers.origin.replace(/^https?:\/\//, '') !== host) {
    throw new HttpProblem(403, 'This form was sent from another site.');
  }
}

function sendProblem(response: ServerResponse, error: unknown): void {
  const { status, headers, body } = asProblem(error);
  if (response.headersSent) response.destroy();
  else response.writeHead(status, headers).end(body);
}

/** Hands each request to the API, a page that Next.js renders, or the app's web build. */
export function router(
  { next, webApp, changes }: Destinations,
  trustedProxies: string[],
): RequestListener {
  const filterForwarding = forwardingFilter(trustedProxies);

  async function route(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { method = '', url = '' } = request;
    const [path = ''] = url.split(/[?#]/, 1);
    filterForwarding(request);
    checkPath(path);
    if (API.test(path)) {
      protectData(response);
      const call = admitApiCall(method, path, response);
      if (!call) return;
      const read = PUBLIC_READS[call.operation];
      if (read) return writePrepared(request, response, await read({ url, id: call.id }));
      return (call.operation === 'streamChanges' ? changes : next)(request, response);
    }
    protectPage(response);
    if (!RENDERED_BY_NEXT.test(path) || !KNOWN_METHODS.includes(method)) {
      return webApp(request, response);
    }
    if (method === 'POST') checkOrigin(request);
    allowOwnScripts(request, response);
    return next(request, response);
  }

  return (request, response) => {
    route(request, response).catch((error: unknown) => sendProblem(response, error));
  };
}
