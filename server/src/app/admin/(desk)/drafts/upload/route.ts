import { logFault } from '../../../../../lib/desk/form-action';
import { InputError, refuseAny } from '../../../../../lib/problems';
import { refuseUnreadable } from '../../../../../lib/publishing/check-content';
import { readImportFilesInBackground } from '../../../../../lib/readers/background/read';
import { LIMITS, MEGABYTE } from '../../../../../lib/readers/limits';
import { staffRoute } from '../../../../../lib/staff/guard';
import { intoDraft } from '../into-draft';
import type { UploadReply } from './send-files';

// The form around the files adds a little.
const LARGEST_BODY = LIMITS.fileBytes + MEGABYTE;

function reply(body: UploadReply, status = 200): Response {
  return Response.json(body, { status });
}

export const POST = staffRoute('editor', async (desk, { request, query }) => {
  if (Number(request.headers.get('content-length') ?? Infinity) > LARGEST_BODY)
    return reply({ mishap: 'tooLarge' }, 413);
  const sent = (await request.formData()).getAll('files').filter((file) => file instanceof File);
  const files = await Promise.all(
    sent.map(async (file) => ({
      name: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    })),
  );
  try {
    const { content, problems, foreign } = await readImportFilesInBackground(files);
    if (foreign) return reply({ foreign });
    // Held against the catalog alone, the codes that a draft adds would be listed as unknown.
    if (query.draft) refuseAny(problems);
    else await refuseUnreadable(content, problems);
    const title = files.map(({ name }) => name).join(', ');
    return reply(await intoDraft(content, { id: query.draft, title }, desk));
  } catch (error) {
    if (error instanceof InputError) return reply({ problems: error.problems }, 422);
    logFault(error);
    return reply({ mishap: 'unreachable' }, 500);
  }
});
