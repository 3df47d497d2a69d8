import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import type { Clock } from '../clock';
import { backoffDelay, createPauses } from './backoff';

const TIMEOUT = 15_000;

declare module 'axios' {
  interface AxiosRequestConfig {
    /** What a good reply holds. The body of a 204 or 304 counts as null. */
    schema?: z.ZodType;
    /** How many times to try. Without it, a call is retried until it is answered. */
    attempts?: number;
    failures?: number;
  }
}

export interface Attempt {
  url: string | undefined;
  /** True for a good reply or a refusal. Anything else may be retried. */
  answered: boolean;
}

export interface HttpOptions {
  apiUrl: string;
  clock: Clock;
  /** Without it, axios picks the platform's own. */
  adapter?: AxiosAdapter;
  onAttempt: (attempt: Attempt) => void;
}

export interface Http {
  send: <T>(schema: z.ZodType<T>, config: AxiosRequestConfig) => Promise<AxiosResponse<T>>;
  /** Retries every call that is waiting for its turn. */
  retryNow: () => void;
}

/** The status of a 4xx reply, or null for any other error. */
export function refusalStatus(error: unknown): number | null {
  const status = axios.isAxiosError(error) ? (error.response?.status ?? 0) : 0;
  return status >= 400 && status < 500 ? status : null;
}

/** A captive portal answers 200 with a page of its own, which is no answer from our server. */
function checkBody(response: AxiosResponse): AxiosResponse {
  const { config, status } = response;
  const body = config.schema?.safeParse(status === 204 || status === 304 ? null : response.data);
  if (body?.success) return { ...response, data: body.data };
  throw new axios.AxiosError('The reply is not from this API.', 'ERR_BAD_RESPONSE', config);
}

/** The only layer of the app that retries a call. */
export function createHttp({ apiUrl, clock, adapter, onAttempt }: HttpOptions): Http {
  const pauses = createPauses(clock);
  const client = axios.create({
    baseURL: apiUrl,
    timeout: TIMEOUT,
    adapter,
    validateStatus: (status) => (status >= 200 && status < 300) || status === 304,
  });

  function reportSuccess(response: AxiosResponse): AxiosResponse {
    onAttempt({ url: response.config.url, answered: true });
    return response;
  }

  async function retry(error: unknown): Promise<AxiosResponse> {
    const config = axios.isAxiosError(error) ? error.config : undefined;
    if (!config || axios.isCancel(error)) throw error;
    const answered = refusalStatus(error) !== null;
    const failures = (config.failures ?? 0) + 1;
    onAttempt({ url: config.url, answered });
    if (answered || failures === config.attempts) throw error;
    await pauses.wait(backoffDelay(failures));
    return client.request({ ...config, failures });
  }

  client.interceptors.response.use(checkBody);
  client.interceptors.response.use(reportSuccess, retry);

  return {
    send: (schema, config) => client.request({ ...config, schema }),
    retryNow: pauses.endAll,
  };
}
