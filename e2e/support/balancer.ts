import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';

/** One address in front of several servers. `choose` names the one that answers a path. */
export async function openBalancer(choose: (path: string) => { origin: string }) {
  const server = createServer((incoming, outgoing) => {
    const { url = '/', method, headers } = incoming;
    const call = request(choose(url).origin + url, { method, headers, agent: false }, (reply) => {
      outgoing.writeHead(reply.statusCode ?? 502, reply.headers);
      pipeline(reply, outgoing, () => undefined);
    });
    incoming.pipe(call).on('error', () => outgoing.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
