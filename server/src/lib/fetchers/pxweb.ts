import { refuseField } from '../desk/form-action';
import { isRecord } from '../readers/json-shape';
import { parseAddress, withFilter, type Fetcher, type SourceRequest } from './fetcher';
import { sayOfFetch } from './words';

const FORMAT = 'json-stat2';
const VERSION_2_TABLE = /(\/tables\/[^/]+)(?:\/(?:data|metadata))?\/?$/;

/** One list of the JSON that a PxWeb site shows under "API query for this table". */
function listIn(filter: string, name: 'query' | 'selection'): unknown[] {
  const refuse = (): never =>
    refuseField(
      'filter',
      sayOfFetch((w) => w.badQuery),
    );
  let pasted: unknown;
  try {
    pasted = JSON.parse(filter);
  } catch {
    return refuse();
  }
  const query = (isRecord(pasted) && pasted.queryObj) || pasted;
  const list = isRecord(query) && query[name];
  return Array.isArray(list) ? list : refuse();
}

function version1(url: URL, filter: string): SourceRequest {
  const query = filter ? listIn(filter, 'query') : [];
  return { url, body: JSON.stringify({ query, response: { format: FORMAT } }) };
}

function version2(url: URL, filter: string): SourceRequest {
  url.pathname = url.pathname.replace(VERSION_2_TABLE, '$1/data');
  url.searchParams.set('outputFormat', FORMAT);
  if (!filter.startsWith('{')) return { url: withFilter(url, filter, {}) };
  return { url, body: JSON.stringify({ selection: listIn(filter, 'selection') }) };
}

export const pxweb: Fetcher = {
  signs: 'pxweb',
  secondsBetweenCalls: 2,
  request({ address, filter }) {
    const url = parseAddress(address);
    return (VERSION_2_TABLE.test(url.pathname) ? version2 : version1)(url, filter);
  },
};
