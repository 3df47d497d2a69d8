import { LANGUAGES } from '@miradouro/domain/language';
import { z } from 'zod';
import type { StoredSpec } from '../storage/stored-value';

const settingsSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]),
  appearance: z.enum(['system', 'light', 'dark']),
  wifiOnly: z.boolean(),
  shareUsage: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const SETTINGS: StoredSpec<Settings> = {
  key: 'settings',
  version: 1,
  schema: settingsSchema,
  initial: { language: 'system', appearance: 'system', wifiOnly: false, shareUsage: true },
};
