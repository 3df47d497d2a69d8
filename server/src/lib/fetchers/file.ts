import { parseAddress, type Fetcher } from './fetcher';

export const file: Fetcher = {
  secondsBetweenCalls: 0.25,
  request: ({ address }) => ({ url: parseAddress(address) }),
};
