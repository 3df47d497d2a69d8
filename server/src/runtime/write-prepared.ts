import Negotiator from 'negotiator';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { publicCacheHeaders, replyHead, type PreparedReply } from '../lib/http/prepared-reply';

// Higher Brotli qualities save a few per cent, and hold up the first reader of a new version.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };
const COMPRESSORS = {
  br: (bytes: Buffer): Promise<Buffer> => promisify(brotliCompress)(bytes, BROTLI),
  gzip: (bytes: Buffer): Promise<Buffer> => promisify(gzip)(bytes),
};
const ENCODINGS = ['br', 'gzip'] as const;

/** Sends a reply in the best encoding that the caller takes, or a 304 for null. */
export async function writePrepared(
  request: IncomingMessage,
  response: ServerResponse,
  reply: PreparedReply | null,
): Promise<void> {
  const { status, headers } = reply
    ? replyHead(reply, request.headers['if-none-match'])
    : { status: 304, headers: publicCacheHeaders() };
  if (!reply || status === 304) {
    response.writeHead(status, headers).end();
    return;
  }
  const accepted = new Negotiator(request).encodings([...ENCODINGS]);
  const encoding = ENCODINGS.find((name) => accepted.includes(name));
  let body: Buffer = reply.bytes;
  if (encoding) {
    body = await (reply.compressed[encoding] ??= COMPRESSORS[encoding](body));
    headers['Content-Encoding'] = encoding;
  }
  headers['Content-Length'] = String(body.length);
  response.writeHead(status, headers).end(body);
}
