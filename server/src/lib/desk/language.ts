import { LANGUAGES, type Language } from '@miradouro/domain/language';

export const LANGUAGE_COOKIE = 'miradouro.language';

/** What staff chose, else the first of the browser's languages that we speak, else Portuguese. */
export function chooseLanguage(
  chosen: string | undefined,
  acceptLanguage: string | null,
): Language {
  const wanted = [chosen ?? '', ...(acceptLanguage ?? '').split(',')];
  const spoken = wanted.flatMap((tag) =>
    LANGUAGES.filter((code) => code === tag.trim().split(/[-;]/)[0]),
  );
  return spoken[0] ?? 'pt';
}
