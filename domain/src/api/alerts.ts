import { z } from 'zod';
import { LANGUAGES } from '../language';
import { catalogVersionSchema, codeSchema, periodSchema, webAddressSchema } from './fields';

/** A new indicator, a new publication, or new figures in an existing indicator. */
export const ALERT_KINDS = ['indicator', 'publication', 'figures'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

const announcementSchema = z.object({
  /** `kind:itemId`, with `:period` for figures. Each key is announced once. */
  key: z.string(),
  kind: z.enum(ALERT_KINDS),
  /** Items published together share a version. */
  catalogVersion: catalogVersionSchema,
  themeId: codeSchema,
  itemId: codeSchema,
  titlePt: z.string(),
  titleEn: z.string(),
  period: periodSchema.nullable(),
  url: webAddressSchema.nullable(),
});
export type Announcement = z.infer<typeof announcementSchema>;

/** An event of `GET /changes`, and the reply of `GET /devices/{id}/alerts`. */
export const changeSchema = z.object({
  /** Also the cursor for the next `alerts?after=`. */
  catalogVersion: catalogVersionSchema,
  items: z.array(announcementSchema),
});
export type CatalogChange = z.infer<typeof changeSchema>;

export const deviceSchema = z.object({
  pushToken: z
    .string()
    .regex(/^[\x21-\x7e]{1,200}$/)
    .nullable(),
  language: z.enum(LANGUAGES),
  themeIds: z.array(codeSchema).max(500),
  kinds: z.array(z.enum(ALERT_KINDS)).max(ALERT_KINDS.length).default(['indicator', 'publication']),
});
export type Device = z.infer<typeof deviceSchema>;

/** The reply of `PUT /devices/{id}`. Newly followed themes alert for what comes after it. */
export const registrationSchema = z.object({ catalogVersion: catalogVersionSchema });
