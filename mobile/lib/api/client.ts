import {
  changeSchema,
  registrationSchema,
  type CatalogChange,
  type Device,
} from '@miradouro/domain/api/alerts';
import { catalogSchema, type Catalog } from '@miradouro/domain/api/catalog';
import { DEVICE_HEADER } from '@miradouro/domain/api/fields';
import {
  seriesBatchSchema,
  seriesSchema,
  type TaggedSeries,
} from '@miradouro/domain/api/observations';
import { releaseListSchema, type ReleaseList } from '@miradouro/domain/api/releases';
import {
  receiptSchema,
  requestProgressListSchema,
  type IndicatorRequest,
  type RequestProgress,
} from '@miradouro/domain/api/requests';
import type { Usage } from '@miradouro/domain/api/usage';
import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import type { Http } from './http';

export const CATALOG_URL = '/catalog';
export const HEALTH_URL = '/health/live';

/** With no `attempts`, a call waits through any outage. A 4xx always rejects at once. */
export type CallOptions = Pick<AxiosRequestConfig, 'attempts' | 'signal'>;

/** `v` is a catalog version that the reply must have reached. Null results stand for a 304. */
export interface Api {
  catalog: (
    query: { since?: string; v?: string },
    options?: CallOptions,
  ) => Promise<Catalog | null>;
  series: (
    query: { id: string; v: string; etag?: string },
    options?: CallOptions,
  ) => Promise<TaggedSeries | null>;
  seriesBatch: (ids: string[], v: string, options?: CallOptions) => Promise<TaggedSeries[]>;
  releases: (v: string, options?: CallOptions) => Promise<ReleaseList>;
  /** Gives the request's reference. */
  sendRequest: (request: IndicatorRequest) => Promise<string>;
  requestProgress: (options?: CallOptions) => Promise<RequestProgress[]>;
  /** `token` proves that the record is ours. Gives the version after which alerts begin. */
  putDevice: (device: Device, token: string, options?: CallOptions) => Promise<string>;
  alerts: (after: string, token: string, options?: CallOptions) => Promise<CatalogChange>;
  sendUsage: (usage: Usage, options?: CallOptions) => Promise<unknown>;
  health: () => Promise<unknown>;
}

const healthSchema = z.object({ status: z.literal('ok') });

function bearer(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

export function createApi(http: Http, deviceId: () => string): Api {
  const send: Http['send'] = (schema, config) =>
    http.send(schema, { ...config, headers: { ...config.headers, [DEVICE_HEADER]: deviceId() } });

  async function call<T>(schema: z.ZodType<T>, config: AxiosRequestConfig): Promise<T> {
    return (await send(schema, config)).data;
  }

  return {
    catalog: (params, options) =>
      call(catalogSchema.nullable(), { url: CATALOG_URL, params, ...options }),
    series: async ({ id, v, etag }, options) => {
      const { data, headers } = await send(seriesSchema.nullable(), {
        url: `/indicators/${encodeURIComponent(id)}/observations`,
        params: { range: 'all', v },
        headers: etag ? { 'If-None-Match': etag } : {},
        ...options,
      });
      return data && { series: data, etag: String(headers.etag ?? '') };
    },
    seriesBatch: async (ids, v, options) => {
      const config = { url: '/observations', params: { ids: ids.join(), v }, ...options };
      return (await call(seriesBatchSchema, config)).items;
    },
    releases: (v, options) =>
      call(releaseListSchema, { url: '/releases', params: { v }, ...options }),
    sendRequest: async (data) =>
      (await call(receiptSchema, { method: 'POST', url: '/requests', data })).reference,
    requestProgress: async (options) =>
      (await call(requestProgressListSchema, { url: '/requests', ...options })).requests,
    putDevice: async (data, token, options) => {
      const config = { url: `/devices/${deviceId()}`, data, headers: bearer(token), ...options };
      return (await call(registrationSchema, { method: 'PUT', ...config })).catalogVersion;
    },
    alerts: (after, token, options) =>
      call(changeSchema, {
        url: `/devices/${deviceId()}/alerts`,
        params: { after },
        headers: bearer(token),
        ...options,
      }),
    // The one call that must not say which device it comes from.
    sendUsage: (data, options) =>
      http.send(z.null(), { method: 'POST', url: '/usage', data, ...options }),
    health: () => call(healthSchema, { url: HEALTH_URL }),
  };
}
