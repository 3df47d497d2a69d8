import type { Translated } from '@miradouro/domain/language';
import { getStreamAsBuffer, MaxBufferError } from 'get-stream';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { Agent, request as send, type Dispatcher } from 'undici';
import { InputError, refuse } from '../problems';
import { LIMITS, MEGABYTE } from '../readers/limits';
import { settings } from '../settings';
import { connectToPublicAddress, isListed } from './address-rule';
import { isWebAddress, type SourceRequest } from './fetcher';
import { sayOfFetch } from './words';

// INE can take a minute to answer.
const FETCH_LIMITS = { seconds: 90, bytes: LIMITS.fileBytes, redirects: 5 };
const WAIT_SECONDS = { unstated: 300, longest: 86_400 };
const REDIRECTS = [301, 302, 303, 307, 308];

export interface Validators {
  etag?: string;
  lastModified?: string;
}

export interface Download extends Validators {
  bytes: Buffer;
}

/** The service asked us to come back later. */
export class Throttled extends InputError {
  constructor(
    host: string,
    readonly seconds: number,
  ) {
    super([{ message: sayOfFetch((w) => w.throttled(host, Math.ceil(seconds / 60))) }]);
  }
}

type Reply = Dispatcher.ResponseData;

const header = ({ headers }: Reply, name: string): string | undefined => [headers[name]].flat()[0];

function secondsToWait(retryAfter = ''): number {
  const seconds = /^\d+$/.test(retryAfter)
    ? Number(retryAfter)
    : (Date.parse(retryAfter) - Date.now()) / 1000;
  if (Number.isNaN(seconds)) return WAIT_SECONDS.unstated;
  return Math.min(Math.max(seconds, 1), WAIT_SECONDS.longest);
}

async function bodyOf(reply: Reply, limit: number): Promise<Buffer> {
  const bytes = await getStreamAsBuffer(reply.body, { maxBuffer: limit });
  // Not `fetch`, which takes a compressed reply that is cut off for a whole one.
  const isCompressed = /gzip/i.test(header(reply, 'content-encoding') ?? '');
  return isCompressed ? promisify(gunzip)(bytes, { maxOutputLength: limit }) : bytes;
}

/** A file may change again within the second that it is dated, and keep that date. */
function settledDate(reply: Reply): string | undefined {
  const [modified, sent] = [header(reply, 'last-modified'), header(reply, 'date')];
  return modified === sent ? undefined : modified;
}

async function accept(reply: Reply, host: string, limit: number): Promise<Download> {
  const [status, retryAfter] = [reply.statusCode, header(reply, 'retry-after')];
  // Eurostat's way of saying that it is still preparing a large reply.
  const isPreparing =
    status === 413 && (await bodyOf(reply, limit)).includes('ASYNCHRONOUS_RESPONSE');
  if (status === 429 || isPreparing || (status !== 200 && retryAfter))
    throw new Throttled(host, secondsToWait(retryAfter));
  if (status !== 200)
    refuse(sayOfFetch((w) => `${w.status(host, status)} ${w.advice[status] ?? w.tryLater}`));
  const bytes = await bodyOf(reply, limit);
  return { bytes, etag: header(reply, 'etag'), lastModified: settledDate(reply) };
}

function redirected({ url, body }: SourceRequest, reply: Reply): SourceRequest {
  const next = URL.parse(header(reply, 'location') ?? '', url.href);
  if (!next || !isWebAddress(next) || (url.protocol === 'https:' && next.protocol === 'http:'))
    return refuse(sayOfFetch((w) => w.unsafeRedirect(url.host)));
  return { url: next, body: reply.statusCode === 303 ? undefined : body };
}

function describeFault(error: unknown, host: string, limits: typeof FETCH_LIMITS): Translated {
  const { name, code } = error as NodeJS.ErrnoException;
  return sayOfFetch((w) => {
    if (name === 'TimeoutError') return w.tooSlow(host, limits.seconds);
    if (error instanceof MaxBufferError || code === 'ERR_BUFFER_TOO_LARGE')
      return w.tooLarge(limits.bytes / MEGABYTE);
    if (/^Z_|CONTENT_LENGTH|UND_ERR_SOCKET|ECONNRESET/.test(String(code))) return w.cutOff(host);
    return w.unreachable(host, code ?? name);
  });
}

/** Fetches within the limits, or throws an `InputError` that says why not. Null is "not modified". */
export async function download(
  first: SourceRequest,
  { etag, lastModified }: Validators = {},
  limits = FETCH_LIMITS,
): Promise<Download | null> {
  const allowedHosts = settings().SOURCE_ALLOWED_HOSTS;
  const [trusting, wary] = [new Agent(), new Agent({ connect: connectToPublicAddress })];
  const signal = AbortSignal.timeout(limits.seconds * 1000);
  let request = first;
  try {
    for (let hop = 0; hop <= limits.redirects; hop++) {
      const { url, body } = request;
      const reply = await send(url, {
        dispatcher: isListed(url, allowedHosts) ? trusting : wary,
        method: body ? 'POST' : 'GET',
        body,
        signal,
        headers: {
          'user-agent': 'Miradouro',
          'accept-encoding': 'gzip',
          // On a POST, a condition that fails is an error and not "not modified".
          ...(body
            ? { 'content-type': 'application/json' }
            : { 'if-none-match': etag, 'if-modified-since': lastModified }),
        },
      });
      // A body that is left unread fails when its connection closes.
      reply.body.on('error', () => undefined);
      if (reply.statusCode === 304 && (etag ?? lastModified)) return null;
      if (!REDIRECTS.includes(reply.statusCode)) return await accept(reply, url.host, limits.bytes);
      request = redirected(request, reply);
    }
    return refuse(sayOfFetch((w) => w.tooManyRedirects(first.url.host)));
  } catch (error) {
    if (error instanceof InputError) throw error;
    return refuse(describeFault(error, request.url.host, limits));
  } finally {
    await Promise.all([trusting.destroy(), wary.destroy()]);
  }
}
