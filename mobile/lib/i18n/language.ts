import type { Language, Translated } from '@miradouro/domain/language';
import { createContext, use } from 'react';

export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return use(LanguageContext);
}

export function useWords<Words>(words: Translated<Words>): Words {
  return words[useLanguage()];
}
