import type { Language } from '@miradouro/domain/language';
import { getLocales } from 'expo-localization';
import type { Data } from '../../lib/data';
import { chooseLanguage } from '../../lib/i18n/choose-language';
import { SETTINGS } from '../../lib/settings/settings';

/** The app's language, for work that runs with no screen. */
export function deviceLanguage(data: Data): Language {
  return chooseLanguage(data.stored(SETTINGS).store.getState().language, getLocales());
}
