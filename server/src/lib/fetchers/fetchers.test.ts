import { expect, test } from 'vitest';
import { isListed, isPublicAddress } from './address-rule';
import { requestFor } from './fetchers';

// Nothing here opens a connection.

const INE =
  'https://www.ine.pt/ine/json_indicador/pindica.jsp?Dim1=T&Dim2=3&lang=PT&op=2&varcd=0012136';
const EUROSTAT =
  'https://ec.europa.eu/eurostat/api/dissemination/statistics/1.0/data/demo_gind?format=JSON&geo=PT30&geo=PT20&lang=EN';
const PX = 'https://px.example/api';

test.each([
  ['ine', '12136', 'Dim2 = 3', INE],
  [
    'ine',
    'https://www.ine.pt/xportal/xmain?xpid=INE&indOcorrCod=0012136&selTab=tab0',
    'Dim2=3',
    INE,
  ],
  ['ine', 'https://www.ine.pt/ine/json_indicador/pindica.jsp?op=2&varcd=0012136&Dim2=3', '', INE],
  ['eurostat', 'DEMO_GIND', 'geo=PT30\ngeo=PT20', EUROSTAT],
  [
    'eurostat',
    'https://ec.europa.eu/eurostat/databrowser/view/demo_gind__custom_1/default',
    'geo=PT30&geo=PT20',
    EUROSTAT,
  ],
  [
    'pxweb',
    `${PX}/v2/tables/07221`,
    'valueCodes[Tid]=*',
    `${PX}/v2/tables/07221/data?outputFormat=json-stat2&valueCodes%5BTid%5D=*`,
  ],
  ['file', 'https://stats.example/a.xlsx?z=1&a=2#top', '', 'https://stats.example/a.xlsx?z=1&a=2'],
])('%s %s', (kind, address, filter, href) => {
  expect(requestFor({ kind, address, filter })).toEqual({ url: new URL(href) });
});

test('a pasted PxWeb query is posted, asking for JSON-stat', () => {
  const query = [{ code: 'Tid', selection: { filter: 'all', values: ['*'] } }];
  const body = (path, pasted) =>
    JSON.parse(
      requestFor({ kind: 'pxweb', address: PX + path, filter: JSON.stringify(pasted) }).body,
    );
  expect(body('/v1/en/db/t.px', { queryObj: { query, response: { format: 'px' } } })).toEqual({
    query,
    response: { format: 'json-stat2' },
  });
  expect(body('/v2/tables/1', { selection: query })).toEqual({ selection: query });
});

test.each([
  ['file', 'ftp://stats.example/a.csv', '', 'address'],
  ['file', 'https://ana:secret@stats.example/', '', 'address'],
  ['ine', 'dormidas', '', 'address'],
  ['eurostat', 'demo_gind', 'Madeira', 'filter'],
  ['pxweb', `${PX}/v1/t.px`, '{"query":', 'filter'],
])('%s %s %s is refused', (kind, address, filter, field) => {
  expect(() => requestFor({ kind, address, filter })).toThrow(
    expect.objectContaining({ problems: [expect.objectContaining({ field })] }),
  );
});

test('only public addresses pass the rule', () => {
  const refused = `0.0.0.0 127.0.0.1 10.1.2.3 172.16.0.1 192.168.1.1 169.254.1.1 100.64.0.1 224.0.0.1
    255.255.255.255 :: ::1 fe80::1 fd00::1 fec0::1 ::ffff:10.0.0.1 ::a00:1 64:ff9b::a00:1 2002:a00:1::`;
  expect(refused.split(/\s+/).filter(isPublicAddress)).toEqual([]);
  expect(['172.32.0.1', '::ffff:172.32.0.1', '2a01::1'].every(isPublicAddress)).toBe(true);
});

test('a listed host is matched whole, with its port if one is listed', () => {
  const listed = (address) => isListed(new URL(address), ['Files.Intranet', 'px.intranet:443']);
  expect(['http://files.intranet:81/', 'https://px.intranet/'].map(listed)).toEqual([true, true]);
  expect(['http://px.intranet/', 'http://a.files.intranet/'].map(listed)).toEqual([false, false]);
});
