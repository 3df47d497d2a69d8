import { textOf, type Language } from '@miradouro/domain/language';
import type { Named } from '../../lib/desk/catalogue';
import { commonWords } from '../words';

export interface Option {
  value: string;
  label: string;
}

export interface Choice {
  name: string;
  label: string;
  options: Option[];
}

/** Options from a dictionary of values and their labels. */
export function optionsOf(labels: Record<string, string>): Option[] {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

export function themeChoice(themes: Named[], language: Language): Choice {
  const options = themes.map((theme) => ({
    value: theme.id,
    label: textOf(theme, 'name', language),
  }));
  return { name: 'themeId', label: commonWords[language].theme, options };
}

export function themeFilter(themes: Named[], language: Language): Choice {
  const choice = themeChoice(themes, language);
  return {
    ...choice,
    options: [{ value: '', label: commonWords[language].allThemes }, ...choice.options],
  };
}
