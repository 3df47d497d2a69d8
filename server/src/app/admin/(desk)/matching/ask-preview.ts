import type { Language } from '@miradouro/domain/language';
import { commonWords } from '../../../../components/words';
import type { Failure } from '../../../../lib/desk/form-action';

export type PreviewResult<Preview> = Failure | { ok: true; preview: Preview };

export function formOf(
  fields: Record<string, string | Blob | undefined>,
  form = new FormData(),
): FormData {
  for (const [name, value] of Object.entries(fields))
    if (value !== undefined) form.set(name, value);
  return form;
}

function refusal(cause: Failure['cause'], message: string): Failure {
  return { ok: false, cause, messages: [message], fields: {} };
}

/** Previews come from a route, since an action is slow to carry thousands of series. */
export async function askPreview<Preview>(
  path: string,
  body: FormData,
  language: Language,
): Promise<PreviewResult<Preview>> {
  try {
    const reply = await fetch(path, { method: 'POST', body });
    return reply.status === 401 ? refusal('stranger', await reply.text()) : await reply.json();
  } catch {
    return refusal('fault', commonWords[language].unreachable);
  }
}
