import { defineWords, type Language } from '@miradouro/domain/language';
import { z } from 'zod';

// For what is published, forms check only the shape: the rules and limits are publishing's.
const LONGEST_TEXT = 10_000;

const fieldWords = defineWords({
  en: {
    required: 'Fill this in.',
    choose: 'Choose one.',
    tooShort: (limit: unknown): string => `Use at least ${limit} characters.`,
    tooLong: (limit: unknown): string => `Use at most ${limit} characters.`,
    wholeNumber: 'Type a whole number.',
    email: 'Type an e-mail address, such as name@example.org.',
    time: 'Give both a day and a time.',
    invalid: 'This is not valid.',
  },
  pt: {
    required: 'Preencha este campo.',
    choose: 'Escolha uma opção.',
    tooShort: (limit) => `Use pelo menos ${limit} carateres.`,
    tooLong: (limit) => `Use no máximo ${limit} carateres.`,
    wholeNumber: 'Escreva um número inteiro.',
    email: 'Escreva um endereço de e-mail, como nome@example.org.',
    time: 'Indique o dia e a hora.',
    invalid: 'Este valor não é válido.',
  },
});

/** Says in plain words what is wrong with a field. A `refine` gives its own words in `params`. */
export function describeIssue(issue: z.core.$ZodRawIssue, language: Language): string {
  const words = fieldWords[language];
  if (issue.code === 'invalid_value') return words.choose;
  // Browsers send nothing at all for a day without its time.
  if (issue.format === 'datetime') return words.time;
  if (issue.input === '' || issue.input === undefined) return words.required;
  switch (issue.code) {
    case 'too_small':
      return issue.origin === 'string' ? words.tooShort(issue.minimum) : words.invalid;
    case 'too_big':
      return issue.origin === 'string' ? words.tooLong(issue.maximum) : words.invalid;
    case 'invalid_type':
      return ['int', 'number'].includes(issue.expected) ? words.wholeNumber : words.invalid;
    case 'invalid_format':
      return issue.format === 'email' ? words.email : words.invalid;
    case 'custom':
      return issue.params?.[language] ?? words.invalid;
    default:
      return words.invalid;
  }
}

/** Trimmed text that may be empty. Browsers send CRLF, and PostgreSQL cannot hold a NUL. */
export function optionalText(max = LONGEST_TEXT): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(/[\r\0]/g, ''))
    .trim()
    .max(max);
}

export function requiredText(max = LONGEST_TEXT): z.ZodString {
  return optionalText(max).min(1);
}

export const wholeNumberField = requiredText().transform(Number).pipe(z.int());

/** A name that a form sends any number of times, as checkboxes and file inputs do. */
export function listOf<Item extends z.ZodType>(item: Item): z.ZodType<z.output<Item>[]> {
  return z.preprocess((sent) => [sent].flat(), z.array(item)).default([]);
}

/** What a `datetime-local` input sends. It is a time in the authority's zone. */
export const localTimeField = z.iso.datetime({ local: true, precision: -1 });

export const nameFields = { namePt: requiredText(), nameEn: optionalText() };
export const titleFields = { titlePt: requiredText(), titleEn: optionalText() };
/** The `editionOf` the item that an edit form shows. */
export const editionField = { edition: requiredText() };
export const identified = z.object({ id: requiredText() });
