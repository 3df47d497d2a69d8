'use server';

import { z } from 'zod';
import { commonWords } from '../../../../components/words';
import { requiredText, wholeNumberField } from '../../../../lib/desk/fields';
import { sourceQuerySchema } from '../../../../lib/fetchers/fetchers';
import { checkSource } from '../../../../lib/sources/check';
import { jsonField, selectionSchema } from '../../../../lib/sources/choices';
import { removeSource, saveSource, setSourcePaused } from '../../../../lib/sources/edit-sources';
import { staffAction } from '../../../../lib/staff/guard';
import { sourceWords } from './words';

// Editors may use these. edit-sources.ts keeps them from any source that publishes by itself.

const known = z.object({ id: wholeNumberField });
const source = known.partial().extend({
  name: requiredText(120),
  automatic: z.stringbool(),
  query: jsonField(sourceQuerySchema),
  selection: jsonField(selectionSchema),
});

export const save = staffAction('editor', source, async (input, desk) => {
  const { id, draftId } = await saveSource(input, desk);
  await checkSource(id, 'if due');
  return draftId === undefined
    ? { message: commonWords[desk.language].saved, goTo: `/admin/sources/${id}` }
    : { message: sourceWords[desk.language].savedWithDraft, goTo: `/admin/drafts/${draftId}` };
});

export const checkNow = staffAction('editor', known, async ({ id }, { language }) => {
  const run = await checkSource(id, 'now');
  if (run?.outcome === 'failed') return {};
  return { message: run?.message[language] ?? sourceWords[language].alreadyChecking };
});

export const setPaused = staffAction(
  'editor',
  known.extend({ paused: z.stringbool() }),
  async ({ id, paused }, desk) => {
    await setSourcePaused(id, paused, desk);
    return { message: sourceWords[desk.language][paused ? 'wasPaused' : 'wasResumed'] };
  },
);

export const remove = staffAction('editor', known, async ({ id }, desk) => {
  await removeSource(id, desk);
  return { message: sourceWords[desk.language].removed, goTo: '/admin/sources' };
});
