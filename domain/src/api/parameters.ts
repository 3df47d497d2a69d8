import { z } from 'zod';
import { RANGES } from '../figures/series';
import { LANGUAGES } from '../language';
import { catalogVersionSchema, DEVICE_HEADER } from './fields';

export const versionQuery = z.object({
  v: catalogVersionSchema
    .optional()
    .describe('A catalog version that you have heard of. The reply is at least that new.'),
});

export const catalogQuery = versionQuery.extend({
  since: catalogVersionSchema
    .optional()
    .describe('The catalog version that you hold. The reply is 304 while it is current.'),
});

export const observationsQuery = versionQuery.extend({
  range: z.enum(RANGES).default('all').describe("Counts back from the series' last period."),
});

export const BATCH_LIMIT = 50;

export const batchQuery = versionQuery.extend({
  ids: z
    .string()
    .refine((ids) => ids.split(',').length <= BATCH_LIMIT, `Give up to ${BATCH_LIMIT} codes.`)
    .describe(
      `Up to ${BATCH_LIMIT} indicator codes, separated by commas. Unknown and retired ones are left out.`,
    ),
});

export const feedQuery = z.object({
  themes: z.string().describe('Theme codes, separated by commas. Unknown ones are left out.'),
  lang: z.enum(LANGUAGES).default('pt'),
});

export const alertsQuery = z.object({
  after: catalogVersionSchema.default('0').describe('The `catalogVersion` of the last reply.'),
});

export const indicatorPath = z.object({ id: z.string().describe("The indicator's code.") });

const deviceId = z.guid().describe('The random ID of an installation.');

export const devicePath = z.object({ id: deviceId });

export const deviceHeaders = z.object({ [DEVICE_HEADER]: deviceId });
