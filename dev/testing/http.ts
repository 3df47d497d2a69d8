import http, { type IncomingHttpHeaders, type IncomingMessage } from 'node:http';
import https, { type RequestOptions } from 'node:https';
import { buffer } from 'node:stream/consumers';

/** A server of ours, with the certificate to trust when it speaks HTTPS. */
export interface Endpoint {
  origin: string;
  ca?: Buffer;
}

export type CallOptions = RequestOptions & { body?: string | Uint8Array };

export interface Reply {
  status: number;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

/** Unlike `fetch`, this sends the path and the headers exactly as given, and decodes nothing. */
export function openCall(
  { origin, ca }: Endpoint,
  path: string,
  { body, ...options }: CallOptions = {},
): Promise<IncomingMessage> {
  return new Promise((resolve, reject) => {
    (ca ? https : http)
      .request(origin, { path, ca, ...options }, resolve)
      .on('error', reject)
      .end(body);
  });
}

export async function call(
  endpoint: Endpoint,
  path: string,
  options?: CallOptions,
): Promise<Reply> {
  const reply = await openCall(endpoint, path, options);
  return { status: reply.statusCode ?? 0, headers: reply.headers, body: await buffer(reply) };
}
