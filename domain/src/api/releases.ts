import { z } from 'zod';
import { catalogVersionSchema, codeSchema, instantSchema } from './fields';

export const RELEASE_STATES = ['scheduled', 'published', 'postponed'] as const;
export type ReleaseState = (typeof RELEASE_STATES)[number];

const releaseSchema = z.object({
  id: codeSchema,
  titlePt: z.string(),
  titleEn: z.string(),
  themeId: codeSchema,
  scheduledAt: instantSchema,
  state: z.enum(RELEASE_STATES),
  /** When a postponed release was due before. */
  previousScheduledAt: instantSchema.nullable(),
  indicatorIds: z.array(codeSchema),
});
export type Release = z.infer<typeof releaseSchema>;

export const releaseListSchema = z.object({
  catalogVersion: catalogVersionSchema,
  releases: z.array(releaseSchema),
});
export type ReleaseList = z.infer<typeof releaseListSchema>;
