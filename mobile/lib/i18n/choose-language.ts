import { LANGUAGES, type Language } from '@miradouro/domain/language';
import type { Settings } from '../settings/settings';

/** The language set in Settings, or the first of the system's that the app speaks, or English. */
export function chooseLanguage(
  setting: Settings['language'],
  locales: readonly { languageCode: string | null }[],
): Language {
  if (setting !== 'system') return setting;
  const spoken = locales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return spoken[0] ?? 'en';
}
