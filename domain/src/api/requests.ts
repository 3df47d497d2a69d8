import { z } from 'zod';
import { codeSchema, instantSchema } from './fields';

export const REQUEST_LIMITS = { titleMin: 3, titleMax: 120, descriptionMax: 1000, emailMax: 254 };

// PostgreSQL cannot hold a NUL in text.
const storableText = z
  .string()
  .trim()
  .refine((text) => !text.includes('\0'));

export const indicatorRequestSchema = z.object({
  localId: z.guid(),
  title: storableText.min(REQUEST_LIMITS.titleMin).max(REQUEST_LIMITS.titleMax),
  description: storableText.max(REQUEST_LIMITS.descriptionMax).default(''),
  themeId: codeSchema.nullable().default(null),
  email: z.email().max(REQUEST_LIMITS.emailMax).nullable().default(null),
});
export type IndicatorRequest = z.infer<typeof indicatorRequestSchema>;

export const receiptSchema = z.object({ reference: z.string() });

export const REQUEST_STATUSES = ['new', 'planned', 'published', 'declined'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const requestProgressSchema = z.object({
  localId: z.guid(),
  reference: z.string(),
  status: z.enum(REQUEST_STATUSES),
  reply: z.string(),
  updatedAt: instantSchema,
});
export type RequestProgress = z.infer<typeof requestProgressSchema>;

export const requestProgressListSchema = z.object({ requests: z.array(requestProgressSchema) });
