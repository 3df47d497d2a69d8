import type { z } from 'zod';
import { failure, runForm, type Success } from '../../../../lib/desk/form-action';
import { LIMITS, MEGABYTE } from '../../../../lib/readers/limits';
import { say } from '../../../../lib/readers/words';
import { staffRoute } from '../../../../lib/staff/guard';

/** Makes the route that `askPreview` calls. */
export function previewRoute<Schema extends z.ZodType>(
  schema: Schema,
  makePreview: (input: z.output<Schema>) => Promise<object>,
): ReturnType<typeof staffRoute<object>> {
  const work = async (input: z.output<Schema>): Promise<Success & { preview: object }> => ({
    preview: await makePreview(input),
  });
  return staffRoute('editor', async ({ language }, { request }) => {
    const size = Number(request.headers.get('content-length') ?? Infinity);
    if (size > LIMITS.fileBytes + MEGABYTE)
      return Response.json(failure('input', [say((w) => w.tooLarge)[language]]), { status: 413 });
    const form = await request.formData().catch(() => new FormData());
    return Response.json(await runForm(form, schema, language, work));
  });
}
