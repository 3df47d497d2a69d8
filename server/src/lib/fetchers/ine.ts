import { parseAddress, withFilter, type Fetcher } from './fetcher';

const API = 'https://www.ine.pt/ine/json_indicador/pindica.jsp';
const CODE_OR_PAGE = /^(?:.*[?&]indOcorrCod=)?(\d{1,7})(?:&|$)/;

export const ine: Fetcher = {
  signs: 'ine',
  secondsBetweenCalls: 2,
  request({ address, filter }) {
    const code = CODE_OR_PAGE.exec(address)?.[1]?.padStart(7, '0');
    const url = parseAddress(code ? `${API}?varcd=${code}` : address);
    // Without Dim1, only the latest period comes, and revisions would be missed.
    return { url: withFilter(url, filter, { op: '2', Dim1: 'T', lang: 'PT' }) };
  },
  metadataRequest({ url }) {
    const query = new URLSearchParams({ varcd: url.searchParams.get('varcd') ?? '', lang: 'PT' });
    return { url: new URL(`pindicaMeta.jsp?${query}`, url) };
  },
};
