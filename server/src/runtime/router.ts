import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import { asProblem, HttpProblem } from '../lib/http/problem';
import { admitApiCall } from './api-gate';
import { checkedForm } from './checked-form';
import { forwardingFilter } from './forwarding';
import { PUBLIC_READS } from './public-reads';
import { allowOwnScripts, protectData, protectPage } from './security-headers';
import { writePrepared } from './write-prepared';

type Handler = (request: IncomingMessage, response: ServerResponse) => void | Promise<void>;

interface Destinations {
  next: Handler;
  webApp: Handler;
  changes: Handler;
  wellKnown: Handler;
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

function sendProblem(response: ServerResponse, error: unknown): void {
  const { status, headers, body } = asProblem(error);
  if (response.headersSent) response.destroy();
  else response.writeHead(status, headers).end(body);
}

/** Hands each request to the API, a page that Next.js renders, or the app's web build. */
export function router(
  { next, webApp, changes, wellKnown }: Destinations,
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
    if (path.startsWith('/.well-known/')) return wellKnown(request, response);
    if (!RENDERED_BY_NEXT.test(path) || !KNOWN_METHODS.includes(method)) {
      return webApp(request, response);
    }
    allowOwnScripts(request, response);
    return next(method === 'POST' ? await checkedForm(request) : request, response);
  }

  return (request, response) => {
    route(request, response).catch((error: unknown) => sendProblem(response, error));
  };
}
