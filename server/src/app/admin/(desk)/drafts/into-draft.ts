import type { Success } from '../../../../lib/desk/form-action';
import type { DraftContent } from '../../../../lib/publishing/content';
import { fitTitle } from '../../../../lib/publishing/draft-store';
import { addToDraft, createDraft } from '../../../../lib/publishing/drafts';
import type { Desk } from '../../../../lib/staff/visitor';
import { draftWords } from './words';

/** Adds to the draft with that ID or, with none, makes one with that title. */
export async function intoDraft(
  content: DraftContent,
  { id, title }: { id?: string; title: string },
  { actor, language }: Desk,
): Promise<Required<Success>> {
  if (id) await addToDraft(Number(id), content, actor);
  const draftId = id || (await createDraft({ title: fitTitle(title), content }, actor));
  return { message: draftWords[language][id ? 'added' : 'made'], goTo: `/admin/drafts/${draftId}` };
}
