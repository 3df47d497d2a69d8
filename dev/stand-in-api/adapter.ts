import type { Clock } from '@miradouro/mobile/lib/clock';
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { Call, Reply } from './routes';

function callOf({ method, url, params, headers, data }: InternalAxiosRequestConfig): Call {
  const lowerCased = Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]);
  return {
    method: method?.toUpperCase() ?? 'GET',
    path: url ?? '',
    query: { ...params },
    headers: Object.fromEntries(lowerCased),
    body: data ?? '',
  };
}

/** Carries axios calls with no socket, and times them out by the clock that it is given. */
export function adapterFor(
  answer: (call: Call) => Promise<Reply | null>,
  clock: Clock,
): AxiosAdapter {
  return async (config) => {
    const reply = await new Promise<Reply | null>((resolve) => {
      const cancelTimeout = clock.after(config.timeout || Infinity, () => resolve(null));
      void answer(callOf(config)).then(resolve).then(cancelTimeout);
    });
    if (!reply) throw new AxiosError('No reply', AxiosError.ERR_NETWORK, config);
    const { status, headers, body } = reply;
    const response = { status, statusText: '', headers, data: body, config };
    if (config.validateStatus?.(status)) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
}
