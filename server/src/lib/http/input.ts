import getStream, { MaxBufferError } from 'get-stream';
import type { z } from 'zod';
import { HttpProblem } from './problem';

const MAX_BODY_BYTES = 64 * 1024;
const MAX_LISTED_ERRORS = 20;

/** Gives what the schema reads, or refuses with a 400 that names each wrong field. */
export function checked<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const errors = result.error.issues
    .slice(0, MAX_LISTED_ERRORS)
    .map(({ path, message }) => ({ field: path.join('.') || 'body', detail: message }));
  const fields = new Set(errors.map(({ field }) => field));
  throw new HttpProblem(400, `Missing or not valid: ${[...fields].join(', ')}.`, { errors });
}

export function readQuery<Schema extends z.ZodObject>(
  { url }: { url: string },
  schema: Schema,
): z.output<Schema> {
  // An empty parameter counts as absent, and a repeated one as a list with commas.
  const given = new Map<string, string>();
  for (const [name, value] of new URL(url, 'http://localhost').searchParams) {
    if (value !== '') given.set(name, given.has(name) ? `${given.get(name)},${value}` : value);
  }
  return checked(schema, Object.fromEntries(given));
}

export function readHeaders<Schema extends z.ZodObject>(
  request: Request,
  schema: Schema,
): z.output<Schema> {
  const given = Object.keys(schema.shape).map((name) => [name, request.headers.get(name)]);
  return checked(schema, Object.fromEntries(given));
}

async function readJson({ body, headers }: Request): Promise<unknown> {
  try {
    if (Number(headers.get('Content-Length')) > MAX_BODY_BYTES) throw new MaxBufferError();
    return JSON.parse(body ? await getStream(body, { maxBuffer: MAX_BODY_BYTES }) : '');
  } catch (error) {
    throw error instanceof MaxBufferError
      ? new HttpProblem(413, `The body is larger than ${MAX_BODY_BYTES} bytes.`)
      : new HttpProblem(400, 'The body is not JSON.');
  }
}

export async function readBody<Schema extends z.ZodType>(
  request: Request,
  schema: Schema,
): Promise<z.output<Schema>> {
  return checked(schema, await readJson(request));
}

export function bearerToken(request: Request): string | null {
  return /^Bearer +(\S+)$/i.exec(request.headers.get('Authorization') ?? '')?.[1] ?? null;
}
