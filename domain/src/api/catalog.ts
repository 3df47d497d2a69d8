import { z } from 'zod';
import { PERIODICITIES } from '../figures/period';
import { STATUSES } from '../figures/status';
import {
  catalogVersionSchema,
  codeSchema,
  instantSchema,
  periodSchema,
  webAddressSchema,
} from './fields';

// A text that was not given is an empty string. English ones fall back to Portuguese.

const authoritySchema = z.object({
  name: z.string(),
  nameEn: z.string(),
  region: z.string(),
  regionEn: z.string(),
  /** A short label shown beside the name, such as "Sample data". */
  notice: z.string(),
  noticeEn: z.string(),
  contact: z.string(),
  website: z.string(),
  licence: z.string(),
  timeZone: z.string(),
  headlineIndicatorId: codeSchema.nullable(),
});
export type Authority = z.infer<typeof authoritySchema>;

const themeSchema = z.object({
  id: codeSchema,
  code: codeSchema,
  namePt: z.string(),
  nameEn: z.string(),
  icon: z.string(),
  order: z.int(),
  indicatorCount: z.int(),
});
export type Theme = z.infer<typeof themeSchema>;

const subthemeSchema = z.object({
  /** `theme:code`, since two themes may each have a subtheme with the same code. */
  id: z.string(),
  code: codeSchema,
  themeId: codeSchema,
  namePt: z.string(),
  nameEn: z.string(),
  order: z.int(),
});
export type Subtheme = z.infer<typeof subthemeSchema>;

export const indicatorSchema = z.object({
  id: codeSchema,
  code: codeSchema,
  themeId: codeSchema,
  subthemeId: z.string(),
  namePt: z.string(),
  nameEn: z.string(),
  definitionPt: z.string(),
  definitionEn: z.string(),
  unit: z.string(),
  unitEn: z.string(),
  source: z.string(),
  periodicity: z.enum(PERIODICITIES),
  decimals: z.int(),
  firstPublished: instantSchema,
  lastUpdated: instantSchema,
  /** A day in the authority's time zone. */
  nextRelease: z.iso.date().nullable(),
  latestValue: z.number().nullable(),
  /** Empty while the series has no value. */
  latestPeriod: z.string(),
  latestStatus: z.enum(STATUSES),
  /** The change on `period`, a year before the latest. Null across a gap or a break. */
  yearChange: z
    .object({ period: periodSchema, absolute: z.number(), percent: z.number().nullable() })
    .nullable(),
  sparkline: z.array(z.number().nullable()),
});
export type Indicator = z.infer<typeof indicatorSchema>;

const retiredIndicatorSchema = z.object({
  id: codeSchema,
  namePt: z.string(),
  nameEn: z.string(),
  retiredAt: instantSchema,
  reasonPt: z.string(),
  reasonEn: z.string(),
});
export type RetiredIndicator = z.infer<typeof retiredIndicatorSchema>;

const publicationSchema = z.object({
  id: codeSchema,
  titlePt: z.string(),
  titleEn: z.string(),
  themeId: codeSchema,
  publishedAt: instantSchema,
  url: webAddressSchema,
});
export type Publication = z.infer<typeof publicationSchema>;

export const catalogSchema = z.object({
  catalogVersion: catalogVersionSchema,
  authority: authoritySchema,
  themes: z.array(themeSchema),
  subthemes: z.array(subthemeSchema),
  indicators: z.array(indicatorSchema),
  retired: z.array(retiredIndicatorSchema),
  publications: z.array(publicationSchema),
});
export type Catalog = z.infer<typeof catalogSchema>;
