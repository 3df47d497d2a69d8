import { draftContent, type DraftContent } from '@miradouro/server/lib/publishing/content';
import { publishContent } from '@miradouro/server/lib/publishing/publish-content';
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

/** Publishes into this process's database, and gives the new catalog version. */
export async function publishHere(content: Partial<DraftContent>): Promise<string | null> {
  const options = { actor: TESTER, title: 'Test', reason: { pt: 'Erro', en: 'Error' }, now: true };
  return (await publishContent(draftContent(content), options)).version;
}
