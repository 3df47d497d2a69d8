import { STATUSES } from '@miradouro/domain/figures/status';
import type { Language, Translated } from '@miradouro/domain/language';
import type { ObservationInput } from '../publishing/content';
import { parseNumber } from '../readers/numbers';
import { parsePeriod } from '../readers/periods';
import { say } from '../readers/words';

export const TYPED_STATUSES = [...STATUSES, 'withdrawn'] as const;

/** One row of the form, as it was typed. */
export interface TypedValue {
  indicatorId: string;
  period: string;
  value: string;
  status: ObservationInput['status'];
  break: boolean;
}

const DECIMAL_MARKS: Translated = { pt: ',', en: '.' };

export function hasNumber(status: TypedValue['status']): boolean {
  return status !== 'confidential' && status !== 'withdrawn';
}

function readNumber(text: string, decimals: number, language: Language): string | Translated {
  if (text === '') {
    return {
      en: 'Type the value, or remove this row.',
      pt: 'Escreva o valor ou remova esta linha.',
    };
  }
  const number = parseNumber(text);
  if (!number) return say((words) => words.notNumber(text));
  // "1,234" is safe to read as decimals only for a series that has three.
  const isClear =
    !number.ambiguous || (decimals >= 3 && number.ambiguous === DECIMAL_MARKS[language]);
  if (isClear) return number.value;
  const whole = number.value.replace('.', '');
  return {
    en: `Thousands or decimals? Type ${whole} for thousands, or ${text}0 for decimals.`,
    pt: `Milhares ou decimais? Escreva ${whole} se forem milhares, ou ${text}0 se forem decimais.`,
  };
}

/** A period that cannot be read is passed on as typed, for publishing's checks to refuse. */
export function readTypedValue(
  typed: TypedValue,
  decimals: number,
  language: Language,
): { observation: ObservationInput; valueFault?: Translated } {
  const observation = { ...typed, period: parsePeriod(typed.period) ?? typed.period, value: null };
  if (!hasNumber(typed.status)) return { observation };
  const value = readNumber(typed.value, decimals, language);
  return typeof value === 'string'
    ? { observation: { ...observation, value } }
    : { observation, valueFault: value };
}
