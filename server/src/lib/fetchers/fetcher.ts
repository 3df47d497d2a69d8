import { refuseField } from '../desk/form-action';
import type { SignSource } from '../readers/signs/tables';
import { sayOfFetch } from './words';

/** What staff type to name a table at a service. */
interface TableQuery {
  /** An address, or the table's code at a service that we know. */
  address: string;
  /** The part of the table that is wanted, in the service's own terms. */
  filter: string;
}

export interface SourceRequest {
  url: URL;
  /** JSON, which makes the call a POST. */
  body?: string;
}

export interface Fetcher {
  request: (query: TableQuery) => SourceRequest;
  /** Where the unit is, for a service that leaves it out of its data. */
  metadataRequest?: (data: SourceRequest) => SourceRequest;
  signs?: SignSource;
  secondsBetweenCalls: number;
}

export function isWebAddress({ protocol, username, password }: URL): boolean {
  return /^https?:$/.test(protocol) && !username && !password;
}

export function parseAddress(address: string): URL {
  const url = URL.parse(address);
  if (!url || !isWebAddress(url))
    return refuseField(
      'address',
      sayOfFetch((w) => w.notAnAddress),
    );
  url.hash = '';
  return url;
}

/** Adds a filter such as `geo=PT30&sex=T`. The parameters are sorted, so equal calls look equal. */
export function withFilter(url: URL, filter: string, defaults: Record<string, string>): URL {
  const terms = filter
    .split(/[&\n]/)
    .map((term) => term.trim().replace(/\s*=\s*/, '='))
    .filter(Boolean);
  if (terms.some((term) => !/^[^=\s]+=[^=]+$/.test(term)))
    refuseField(
      'filter',
      sayOfFetch((w) => w.badFilter),
    );
  const given = new URLSearchParams(terms.join('&'));
  for (const name of given.keys()) url.searchParams.delete(name);
  for (const [name, value] of given) url.searchParams.append(name, value);
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, value);
  }
  url.searchParams.sort();
  return url;
}
