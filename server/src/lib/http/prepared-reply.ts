import Negotiator from 'negotiator';
import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

type Bytes = Buffer<ArrayBuffer>;

// Higher Brotli qualities save a few per cent, and hold up the first reader of a new version.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };
const COMPRESSORS = {
  br: (bytes: Bytes): Promise<Bytes> => promisify(brotliCompress)(bytes, BROTLI),
  gzip: (bytes: Bytes): Promise<Bytes> => promisify(gzip)(bytes),
};
type Encoding = keyof typeof COMPRESSORS;
const ENCODINGS = Object.keys(COMPRESSORS) as Encoding[];

/** A public body that is serialised once, and compressed once for each encoding asked for. */
export interface PreparedReply {
  type: string;
  tag: string;
  bytes: Bytes;
  compressed: Partial<Record<Encoding, Promise<Bytes>>>;
}

export function prepareText(text: string, type: string): PreparedReply {
  const bytes = Buffer.from(text);
  const tag = `"${hash('sha256', bytes, 'base64url').slice(0, 16)}"`;
  return { type, tag, bytes, compressed: {} };
}

export function prepareJson(body: unknown): PreparedReply {
  return prepareText(JSON.stringify(body), 'application/json');
}

/** Lets a proxy keep a reply for a second. Browsers and phones always ask again. */
export function publicCacheHeaders(): Record<string, string> {
  return {
    'Cache-Control': 'public, max-age=0, s-maxage=1',
    // nginx counts in whole seconds and would keep it for up to two. This ends with the present one.
    'X-Accel-Expires': `@${Math.floor(Date.now() / 1000)}`,
    Vary: 'Accept-Encoding',
  };
}

export function notModified(): Response {
  return new Response(null, { status: 304, headers: publicCacheHeaders() });
}

export async function sendPrepared(request: Request, reply: PreparedReply): Promise<Response> {
  const headers = publicCacheHeaders();
  headers.ETag = `W/${reply.tag}`;
  if (request.headers.get('If-None-Match')?.includes(reply.tag)) {
    return new Response(null, { status: 304, headers });
  }
  const accepted = new Negotiator({
    headers: { 'accept-encoding': request.headers.get('Accept-Encoding') ?? '' },
  }).encodings(ENCODINGS);
  const encoding = ENCODINGS.find((name) => accepted.includes(name));
  let { bytes } = reply;
  if (encoding) {
    bytes = await (reply.compressed[encoding] ??= COMPRESSORS[encoding](bytes));
    headers['Content-Encoding'] = encoding;
  }
  headers['Content-Type'] = reply.type;
  headers['Content-Length'] = String(bytes.length);
  return new Response(bytes, { headers });
}
