import { z } from 'zod';
import { codeSchema } from './fields';

export const USAGE_ACTIONS = ['open', 'export'] as const;
export type UsageAction = (typeof USAGE_ACTIONS)[number];

export const USAGE_LIMITS = { entries: 200, count: 100 };

export const usageSchema = z.object({
  counts: z
    .array(
      z.object({
        indicatorId: codeSchema,
        action: z.enum(USAGE_ACTIONS),
        count: z.int().min(1).max(USAGE_LIMITS.count),
      }),
    )
    .max(USAGE_LIMITS.entries),
});
export type Usage = z.infer<typeof usageSchema>;
