import ipaddr from 'ipaddr.js';
import { lookup } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';
import { buildConnector } from 'undici';
import { InputError } from '../problems';
import { sayOfFetch } from './words';

const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

export function isPublicAddress(text: string): boolean {
  const address = ipaddr.process(text);
  return address.range() === 'unicast' && (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6));
}

/** An entry is a host, or a host and the one port that is allowed on it. */
export function isListed({ hostname, port, protocol }: URL, allowedHosts: string[]): boolean {
  const names = [hostname, `${hostname}:${port || (protocol === 'https:' ? 443 : 80)}`];
  return allowedHosts.some((entry) => names.includes(entry.toLowerCase()));
}

function refusal(host: string): InputError {
  return new InputError([{ message: sayOfFetch((w) => w.privateAddress(host)) }]);
}

// The socket connects to the very addresses that were checked, so a name cannot change in between.
const lookUpPublic: LookupFunction = (hostname, options, callback) => {
  lookup(hostname, { ...options, all: true }, (error, found) => {
    if (error) return callback(error, []);
    callback(
      found.every(({ address }) => isPublicAddress(address)) ? null : refusal(hostname),
      found,
    );
  });
};

const connectByName = buildConnector({ lookup: lookUpPublic, autoSelectFamily: true });

export const connectToPublicAddress: buildConnector.connector = (options, callback) => {
  const { hostname } = options;
  if (isIP(hostname) && !isPublicAddress(hostname)) return callback(refusal(hostname), null);
  return connectByName(options, callback);
};
