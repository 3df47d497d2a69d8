export const LANGUAGES = ['pt', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The same thing in each language. */
export type Translated<T = string> = Record<Language, T>;

/** Declares a dictionary. A key that either language lacks fails the type check. */
export function defineWords<T>(words: { en: T; pt: NoInfer<T> }): Translated<T> {
  return words;
}

type BilingualField<Field extends string> = Record<`${Field}Pt` | `${Field}En`, string>;

function withFallback(portuguese: string, english: string, language: Language): string {
  return language === 'en' && english !== '' ? english : portuguese;
}

/** Reads a `namePt`/`nameEn` pair, in Portuguese when the English text is missing. */
export function textOf<Field extends string>(
  item: BilingualField<NoInfer<Field>>,
  field: Field,
  language: Language,
): string {
  return withFallback(item[`${field}Pt`], item[`${field}En`], language);
}

export function unitOf(indicator: { unit: string; unitEn: string }, language: Language): string {
  return withFallback(indicator.unit, indicator.unitEn, language);
}

type AuthorityField = 'name' | 'region' | 'notice';

export function authorityText(
  authority: Record<AuthorityField | `${AuthorityField}En`, string>,
  field: AuthorityField,
  language: Language,
): string {
  return withFallback(authority[field], authority[`${field}En`], language);
}
