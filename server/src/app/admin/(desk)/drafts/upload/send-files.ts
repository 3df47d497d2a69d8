import type { Success } from '../../../../../lib/desk/form-action';
import type { Problem } from '../../../../../lib/problems';
import { LIMITS } from '../../../../../lib/readers/limits';

export type UploadReply =
  | Required<Success>
  | { problems: Problem[] }
  /** The files are not in our own layout, so staff have to pick their series. */
  | { foreign: true }
  | { mishap: 'tooLarge' | 'oneAtATime' | 'signedOut' | 'unreachable' };

export async function sendFiles(files: File[], draftId?: number): Promise<UploadReply> {
  if (files.reduce((bytes, { size }) => bytes + size, 0) > LIMITS.fileBytes)
    return { mishap: 'tooLarge' };
  const body = new FormData();
  for (const file of files) body.append('files', file);
  try {
    const response = await fetch(`/admin/drafts/upload?draft=${draftId ?? ''}`, {
      method: 'POST',
      body,
    });
    if (response.status === 401) return { mishap: 'signedOut' };
    if (!response.ok && response.status !== 422) return { mishap: 'unreachable' };
    const reply: UploadReply = await response.json();
    return 'foreign' in reply && files.length > 1 ? { mishap: 'oneAtATime' } : reply;
  } catch {
    return { mishap: 'unreachable' };
  }
}
