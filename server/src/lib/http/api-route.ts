import { asProblem } from './problem';

type RouteHandler<Params> = (
  request: Request,
  context: { params: Promise<Params> },
) => Promise<Response>;

/** Makes a Next.js route handler whose failures are problem details. */
export function apiRoute<Params>(
  answer: (request: Request, params: Params) => Promise<Response>,
): RouteHandler<Params> {
  return async (request, { params }) => {
    try {
      return await answer(request, await params);
    } catch (error) {
      const { body, status, headers } = asProblem(error);
      return new Response(body, { status, headers });
    }
  };
}

export const NO_STORE = { 'Cache-Control': 'no-store' };

export function uncachedJson(body: unknown): Response {
  return Response.json(body, { headers: NO_STORE });
}
