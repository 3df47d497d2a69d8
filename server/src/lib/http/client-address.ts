import ipaddr from 'ipaddr.js';

/** Set by the server on every request, whatever the client sent. */
export const CLIENT_ADDRESS_HEADER = 'x-client-address';

/** What a rate limit counts by: an IPv4 address, or the /64 that one IPv6 subscriber holds. */
export function clientNetwork(headers: Pick<Headers, 'get'>): string {
  const address = headers.get(CLIENT_ADDRESS_HEADER) ?? '';
  if (!ipaddr.IPv6.isValid(address)) return address;
  return ipaddr.IPv6.parse(address).parts.slice(0, 4).join(':');
}
