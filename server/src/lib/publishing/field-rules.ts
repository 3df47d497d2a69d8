import { CODE_PATTERN, webAddressSchema } from '@miradouro/domain/api/fields';
import type { Translated } from '@miradouro/domain/language';
import type { Origin, Problem } from '../problems';

/** Gives the cause when a value is not acceptable. */
export type Rule<Value> = (value: Value) => Translated | undefined;
export type Rules<Input> = { [Field in keyof Input]?: Rule<NonNullable<Input[Field]>> };

const LONGEST_ADDRESS = 2000;
const LONGEST_REASON = 1000;
// Control characters, line ends and tabs aside, and halves of a surrogate pair.
const UNPRINTABLE = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

export function checkFields<Input extends object>(
  input: Input & { origin?: Origin },
  rules: Rules<Input>,
): Problem[] {
  return (Object.keys(rules) as (keyof Input & string)[]).flatMap((field) => {
    const value: Input[typeof field] = input[field];
    const message = value === undefined || value === null ? undefined : rules[field]?.(value);
    return message ? [{ origin: input.origin, field, message }] : [];
  });
}

/** Enough of a text to recognise it in a message. */
export function excerpt(text: string): string {
  return text.length > 90 ? `${text.slice(0, 80)}…` : text;
}

export function optionalText(label: Translated, longest: number): Rule<string> {
  return (text) => {
    if (text.length > longest) {
      return {
        en: `The ${label.en} has ${text.length} characters, and the limit is ${longest}.`,
        pt: `O campo «${label.pt}» tem ${text.length} carateres e o limite é ${longest}.`,
      };
    }
    if (!UNPRINTABLE.test(text)) return undefined;
    return {
      en: `The ${label.en} has a character that cannot be shown. Type it again.`,
      pt: `O campo «${label.pt}» tem um caráter que não pode ser mostrado. Escreva-o de novo.`,
    };
  };
}

export function requiredText(label: Translated, longest: number): Rule<string> {
  return (text) =>
    text.trim() === ''
      ? { en: `The ${label.en} is missing.`, pt: `Falta preencher o campo «${label.pt}».` }
      : optionalText(label, longest)(text);
}

export const code: Rule<string> = (text) =>
  CODE_PATTERN.test(text)
    ? undefined
    : {
        en: `"${excerpt(text)}" cannot be a code. Use up to 80 unaccented letters, digits, "-" and "_", starting with a letter or a digit.`,
        pt: `«${excerpt(text)}» não pode ser um código. Use até 80 letras sem acento, algarismos, «-» e «_», a começar por letra ou algarismo.`,
      };

export const webAddress: Rule<string> = (text) =>
  webAddressSchema.safeParse(text).success && URL.canParse(text)
    ? optionalText({ en: 'address', pt: 'endereço' }, LONGEST_ADDRESS)(text)
    : {
        en: `"${excerpt(text)}" is not a web address. It must start with http:// or https:// and have no spaces.`,
        pt: `«${excerpt(text)}» não é um endereço web. Tem de começar por http:// ou https:// e não ter espaços.`,
      };

export function wholeNumber(label: Translated, least: number, most: number): Rule<number> {
  return (count) =>
    Number.isInteger(count) && count >= least && count <= most
      ? undefined
      : {
          en: `The ${label.en} must be a whole number from ${least} to ${most}.`,
          pt: `O campo «${label.pt}» tem de ser um número inteiro de ${least} a ${most}.`,
        };
}

export function oneOf(label: Translated, choices: readonly string[]): Rule<string> {
  return (text) =>
    choices.includes(text)
      ? undefined
      : {
          en: `The ${label.en} cannot be "${excerpt(text)}". Choose among: ${choices.join(', ')}.`,
          pt: `O campo «${label.pt}» não pode ser «${excerpt(text)}». Escolha entre: ${choices.join(', ')}.`,
        };
}

/** English falls back to Portuguese but not the other way round, so English never comes alone. */
export function checkReason({ pt, en }: Translated, need: 'required' | 'optional'): Problem[] {
  const portuguese = need === 'optional' && en === '' ? optionalText : requiredText;
  return checkFields(
    { reasonPt: pt, reasonEn: en },
    {
      reasonPt: portuguese({ en: 'Portuguese reason', pt: 'motivo em português' }, LONGEST_REASON),
      reasonEn: optionalText({ en: 'English reason', pt: 'motivo em inglês' }, LONGEST_REASON),
    },
  );
}
