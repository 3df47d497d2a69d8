import { z } from 'zod';
import { STATUSES } from '../figures/status';
import { codeSchema, instantSchema, periodSchema } from './fields';

const observationSchema = z.object({
  period: periodSchema,
  value: z.number().nullable(),
  status: z.enum(STATUSES),
  /** Present when this period is not comparable with those before it. */
  break: z.literal(true).optional(),
});
export type Observation = z.infer<typeof observationSchema>;

const revisionSchema = z.object({
  period: periodSchema,
  previousValue: z.number(),
  previousStatus: z.enum(STATUSES),
  revisedAt: instantSchema,
  reasonPt: z.string(),
  reasonEn: z.string(),
});
export type Revision = z.infer<typeof revisionSchema>;

export const seriesSchema = z.object({
  indicatorId: codeSchema,
  /** Lets a device tell a cached reply from the one that its catalog announces. */
  lastUpdated: instantSchema,
  /** Oldest first. */
  observations: z.array(observationSchema),
  /** Oldest first. */
  revisions: z.array(revisionSchema),
});
export type Series = z.infer<typeof seriesSchema>;

const taggedSeriesSchema = z.object({
  /** The ETag that this series has at its own address. */
  etag: z.string(),
  series: seriesSchema,
});
export type TaggedSeries = z.infer<typeof taggedSeriesSchema>;

export const seriesBatchSchema = z.object({ items: z.array(taggedSeriesSchema) });
