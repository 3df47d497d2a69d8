import type { IncomingMessage } from 'node:http';
import proxyaddr from 'proxy-addr';
import { CLIENT_ADDRESS_HEADER } from '../lib/http/client-address';

/** Makes a function that leaves on a request only the forwarding headers that can be believed. */
export function forwardingFilter(trustedProxies: string[]): (request: IncomingMessage) => void {
  const isTrusted = proxyaddr.compile(trustedProxies);
  return (request) => {
    const { headers, socket } = request;
    const peer = socket.remoteAddress ?? '';
    const proxied = isTrusted(peer, 0);
    if (!proxied) {
      delete headers['x-forwarded-host'];
      delete headers['x-forwarded-port'];
      delete headers['x-forwarded-proto'];
    }
    const address = proxied ? proxyaddr(request, isTrusted) : peer;
    // A socket that listens on IPv6 too reports an IPv4 client as ::ffff:192.0.2.1.
    const plain = address.replace(/^::ffff:(?=\d+\.)/i, '');
    headers[CLIENT_ADDRESS_HEADER] = plain;
    headers['x-forwarded-for'] = plain;
  };
}
