import { draftContent, type DraftContent } from '@miradouro/server/lib/publishing/content';
import { publishContent } from '@miradouro/server/lib/publishing/publish-content';
import { router } from '@miradouro/server/runtime/router';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { beforeAll, vi } from 'vitest';
import { TESTER } from './small-region';

type Params = Record<string, string>;
type Route = (request: Request, context: { params: Promise<Params> }) => Promise<Response>;

interface RouteInput {
  params?: Params;
  query?: string;
  headers?: Params;
  body?: unknown;
}

/** Calls a route file's handler directly. A body that is not text is sent as JSON. */
export function callRoute(
  route: Route,
  { params = {}, query = '', headers, body }: RouteInput = {},
): Promise<Response> {
  const request = new Request(`http://localhost/?${query}`, {
    method: body === undefined ? 'GET' : 'POST',
    headers,
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  return route(request, { params: Promise.resolve(params) });
}

/** Serves the public reads for the length of a test file, and gives a `fetch` for paths in `/api`. */
export function withPublicReads(): (path: string, headers?: Params) => Promise<Response> {
  const unused = vi.fn();
  const server = createServer(
    router({ next: unused, webApp: unused, changes: unused, wellKnown: unused }, []),
  );
  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return () => server.close().closeAllConnections();
  });
  return (path, headers) =>
    fetch(`http://127.0.0.1:${(server.address() as AddressInfo).port}/api${path}`, { headers });
}

/** Publishes into this process's database, and gives the new catalog version. */
export async function publishHere(content: Partial<DraftContent>): Promise<string | null> {
  const options = { actor: TESTER, title: 'Test', reason: { pt: 'Erro', en: 'Error' }, now: true };
  return (await publishContent(draftContent(content), options)).version;
}
