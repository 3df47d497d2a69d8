import { parseAddress, withFilter, type Fetcher } from './fetcher';

const API = 'https://ec.europa.eu/eurostat/api/dissemination/statistics/1.0/data/';
const CODE_OR_PAGE = /^\w+$|(?<=\/databrowser\/view\/)\w+/;

export const eurostat: Fetcher = {
  signs: 'eurostat',
  secondsBetweenCalls: 1,
  request({ address, filter }) {
    const code = CODE_OR_PAGE.exec(address)?.[0]
      .replace(/__custom.*/, '')
      .toLowerCase();
    const url = parseAddress(code ? API + code : address);
    const isSdmx = url.pathname.includes('/sdmx/');
    return {
      url: withFilter(url, filter, isSdmx ? { format: 'TSV' } : { format: 'JSON', lang: 'EN' }),
    };
  },
};
