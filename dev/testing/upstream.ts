import { hash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface Upstream {
  origin: string;
  calls: (Pick<IncomingMessage, 'method' | 'url' | 'headers'> & { body: string })[];
  /** A text is served with an ETag. */
  serve: (reply: string | RequestListener) => void;
  close: () => void;
}

/** A stand-in for a statistical service, on loopback. */
export async function openUpstream(): Promise<Upstream> {
  const calls: Upstream['calls'] = [];
  let reply: string | RequestListener = '';
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    calls.push({ method, url, headers, body: await text(request) });
    if (typeof reply !== 'string') return reply(request, response);
    const etag = `"${hash('sha1', reply)}"`;
    if (headers['if-none-match'] === etag) response.writeHead(304).end();
    else response.writeHead(200, { etag }).end(reply);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    calls,
    serve: (next) => {
      reply = next;
    },
    close: () => server.close().closeAllConnections(),
  };
}
