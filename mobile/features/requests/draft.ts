import { indicatorRequestSchema } from '@miradouro/domain/api/requests';
import { z } from 'zod';
import type { StoredSpec } from '../../lib/storage/stored-value';

const draftSchema = z.object({
  title: z.string(),
  description: z.string(),
  themeId: z.string().nullable(),
  email: z.string(),
});
export type Draft = z.infer<typeof draftSchema>;

/** What was typed, checked by the rules that the server applies. */
export const formSchema = draftSchema
  .transform((draft): unknown => ({ ...draft, email: draft.email.trim() || null }))
  .pipe(indicatorRequestSchema.omit({ localId: true }));

export const EMPTY_DRAFT: Draft = { title: '', description: '', themeId: null, email: '' };

export const NEW_REQUEST = 'new';

/** Under `NEW_REQUEST`, or the ID of the failed request that is being edited. */
type Drafts = Record<string, Draft | undefined>;

export const DRAFTS: StoredSpec<Drafts> = {
  key: 'request-drafts',
  version: 1,
  schema: z.record(z.string(), draftSchema),
  initial: {},
};

/** A draft with no text is dropped. */
export function withDraft(key: string, draft: Draft): (drafts: Drafts) => Drafts {
  const hasText = (draft.title + draft.description + draft.email).trim() !== '';
  return (drafts) => ({ ...drafts, [key]: hasText ? { ...draft } : undefined });
}
