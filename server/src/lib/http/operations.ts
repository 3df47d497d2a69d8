import { changeSchema, deviceSchema, registrationSchema } from '@miradouro/domain/api/alerts';
import { catalogSchema } from '@miradouro/domain/api/catalog';
import { catalogVersionSchema } from '@miradouro/domain/api/fields';
import { seriesBatchSchema, seriesSchema } from '@miradouro/domain/api/observations';
import * as parameters from '@miradouro/domain/api/parameters';
import { releaseListSchema } from '@miradouro/domain/api/releases';
import {
  indicatorRequestSchema,
  receiptSchema,
  requestProgressListSchema,
} from '@miradouro/domain/api/requests';
import { usageSchema } from '@miradouro/domain/api/usage';
import { z } from 'zod';

export interface Operation {
  id: string;
  method: 'GET' | 'POST' | 'PUT';
  /** Under `/api`, with parameters in braces. */
  path: string;
  summary: string;
  parameters?: Partial<Record<'path' | 'query' | 'header', z.ZodObject>>;
  bearer?: 'required' | 'optional';
  body?: z.ZodType;
  /** Left out when success is a 204. */
  reply?: z.ZodType;
  /** Left out for JSON. */
  replyType?: string;
  otherStatuses: number[];
}

const liveSchema = z.object({ status: z.literal('ok') });

/** The public API. The server lets nothing else through, and the OpenAPI document is made from it. */
export const OPERATIONS: Operation[] = [
  {
    id: 'getCatalog',
    method: 'GET',
    path: '/catalog',
    summary: 'The authority, its themes, its indicators and its newest publications',
    parameters: { query: parameters.catalogQuery },
    reply: catalogSchema,
    otherStatuses: [304, 400, 503],
  },
  {
    id: 'getObservations',
    method: 'GET',
    path: '/indicators/{id}/observations',
    summary: "An indicator's series, oldest first, with its breaks and revisions",
    parameters: { path: parameters.indicatorPath, query: parameters.observationsQuery },
    reply: seriesSchema,
    otherStatuses: [304, 400, 404, 410, 503],
  },
  {
    id: 'getObservationsBatch',
    method: 'GET',
    path: '/observations',
    summary: 'The whole series of several indicators',
    parameters: { query: parameters.batchQuery },
    reply: seriesBatchSchema,
    otherStatuses: [304, 400, 503],
  },
  {
    id: 'getReleases',
    method: 'GET',
    path: '/releases',
    summary: 'Upcoming releases, soonest first',
    parameters: { query: parameters.versionQuery },
    reply: releaseListSchema,
    otherStatuses: [304, 400, 503],
  },
  {
    id: 'getCalendarFeed',
    method: 'GET',
    path: '/calendar.ics',
    summary: "An iCalendar feed of some themes' releases",
    parameters: { query: parameters.feedQuery },
    reply: z.string(),
    replyType: 'text/calendar',
    otherStatuses: [304, 400],
  },
  {
    id: 'streamChanges',
    method: 'GET',
    path: '/changes',
    summary: 'Server-sent events: the present version, then each change with what it announces',
    reply: changeSchema,
    replyType: 'text/event-stream',
    otherStatuses: [503],
  },
  {
    id: 'sendRequest',
    method: 'POST',
    path: '/requests',
    summary: 'Ask for an indicator. The same localId always gets the same reference',
    parameters: { header: parameters.deviceHeaders },
    body: indicatorRequestSchema,
    reply: receiptSchema,
    otherStatuses: [400, 413, 429, 503],
  },
  {
    id: 'getRequests',
    method: 'GET',
    path: '/requests',
    summary: "The statuses and replies of a device's requests",
    parameters: { header: parameters.deviceHeaders },
    reply: requestProgressListSchema,
    otherStatuses: [400, 503],
  },
  {
    id: 'saveDevice',
    method: 'PUT',
    path: '/devices/{id}',
    summary: 'Store the themes that a device follows. With none, its record is deleted',
    parameters: { path: parameters.devicePath },
    bearer: 'optional',
    body: deviceSchema,
    reply: registrationSchema,
    otherStatuses: [400, 403, 413, 429, 503],
  },
  {
    id: 'getAlerts',
    method: 'GET',
    path: '/devices/{id}/alerts',
    summary: 'The alerts that a device missed',
    parameters: { path: parameters.devicePath, query: parameters.alertsQuery },
    bearer: 'required',
    reply: changeSchema,
    otherStatuses: [400, 401, 503],
  },
  {
    id: 'sendUsage',
    method: 'POST',
    path: '/usage',
    summary: 'Add anonymous counts of indicators opened and exported',
    body: usageSchema,
    otherStatuses: [400, 413, 429, 503],
  },
  {
    id: 'getHealth',
    method: 'GET',
    path: '/health',
    summary: 'Whether this process reaches its database and holds the latest catalog',
    reply: liveSchema.extend({ catalogVersion: catalogVersionSchema }),
    otherStatuses: [503],
  },
  {
    id: 'getLiveness',
    method: 'GET',
    path: '/health/live',
    summary: 'Whether this process answers at all',
    reply: liveSchema,
    otherStatuses: [],
  },
  {
    id: 'getOpenApi',
    method: 'GET',
    path: '/openapi.json',
    summary: 'This document',
    reply: z.looseObject({ openapi: z.string() }),
    otherStatuses: [304],
  },
];
