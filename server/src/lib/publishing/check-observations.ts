import {
  PERIOD_PATTERN,
  PERIODICITIES,
  periodicityOf,
  type Periodicity,
} from '@miradouro/domain/figures/period';
import type { Translated } from '@miradouro/domain/language';
import Big from 'big.js';
import type { Problem } from '../problems';
import type { IndicatorInput, ObservationInput } from './content';
import { excerpt } from './field-rules';
import { givenTwice, unknownCode } from './words';

/** A JSON number carries any figure of up to this many digits exactly. */
export const SAFE_DIGITS = 15;
const LONGEST_NUMBER = 60;
const MOST_PROBLEMS = 10_000;
const DECIMAL = /^-?\d+(\.\d+)?$/;

const PORTUGUESE_PERIODICITY: Record<Periodicity, string> = {
  annual: 'anual',
  quarterly: 'trimestral',
  monthly: 'mensal',
};

/** The number that an observation publishes. One marked confidential or withdrawn has none. */
export function figureOf({ value, status }: ObservationInput): string | null {
  return status === 'confidential' || status === 'withdrawn' ? null : value;
}

function periodFault(period: string, indicator?: IndicatorInput): Translated | undefined {
  if (!PERIOD_PATTERN.test(period)) {
    return {
      en: `"${excerpt(period)}" is not a possible period. Write it as 2023, 2023-Q2 or 2023-05.`,
      pt: `«${excerpt(period)}» não é um período possível. Escreva-o como 2023, 2023-Q2 ou 2023-05.`,
    };
  }
  const found = periodicityOf(period);
  if (!indicator || found === indicator.periodicity) return undefined;
  if (!PERIODICITIES.includes(indicator.periodicity)) return undefined;
  return {
    en: `The period ${period} is ${found}, but the periodicity of "${indicator.id}" is ${indicator.periodicity}.`,
    pt: `O período ${period} é ${PORTUGUESE_PERIODICITY[found]}, mas a periodicidade de «${indicator.id}» é ${PORTUGUESE_PERIODICITY[indicator.periodicity]}.`,
  };
}

function showsUnchanged(value: string, decimals: number): boolean {
  if (value.length <= SAFE_DIGITS) return true;
  if (value.length > LONGEST_NUMBER) return false;
  const shown = (number: Big.BigSource): Big => new Big(number).round(decimals, Big.roundHalfUp);
  return shown(value).eq(shown(Number(value)));
}

function valueFault(observation: ObservationInput, decimals: number): Translated | undefined {
  const value = figureOf(observation);
  if (value === null) return undefined;
  if (!DECIMAL.test(value)) {
    return {
      en: `"${excerpt(value)}" is not a number.`,
      pt: `«${excerpt(value)}» não é um número.`,
    };
  }
  if (showsUnchanged(value, decimals)) return undefined;
  const { indicatorId, period } = observation;
  return {
    en: `The value of "${indicatorId}" for ${period} has more digits than can be shown exactly. Keep to ${SAFE_DIGITS}, with a larger unit or fewer decimals.`,
    pt: `O valor de «${indicatorId}» em ${period} tem mais algarismos do que é possível mostrar com exatidão. Use até ${SAFE_DIGITS}, com uma unidade maior ou menos casas decimais.`,
  };
}

function agree(first: ObservationInput, second: ObservationInput): boolean {
  const [a, b] = [figureOf(first), figureOf(second)];
  return (
    (a === null || b === null ? a === b : new Big(a).eq(b)) &&
    first.status === second.status &&
    Boolean(first.break) === Boolean(second.break)
  );
}

export interface CheckedObservations {
  /** Each period once. */
  distinct: ObservationInput[];
  problems: Problem[];
}

export function checkObservations(
  observations: ObservationInput[],
  indicators: Map<string, IndicatorInput>,
): CheckedObservations {
  const checked: CheckedObservations = { distinct: [], problems: [] };
  const seen = new Map<string, Map<string, ObservationInput>>();
  const report = ({ origin }: ObservationInput, field: string, message?: Translated): void => {
    if (message) checked.problems.push({ origin, field, message });
  };

  for (const observation of observations) {
    if (checked.problems.length >= MOST_PROBLEMS) {
      report(observation, 'indicatorId', {
        en: 'There are too many problems to go on. This row and those after it were not checked.',
        pt: 'Há demasiados problemas para continuar. Esta linha e as seguintes não foram verificadas.',
      });
      break;
    }
    const { indicatorId, period } = observation;
    const indicator = indicators.get(indicatorId);
    const problemsBefore = checked.problems.length;
    if (!indicator) report(observation, 'indicatorId', unknownCode('indicators', indicatorId));
    report(observation, 'period', periodFault(period, indicator));
    report(observation, 'value', valueFault(observation, indicator?.decimals ?? 0));
    if (checked.problems.length > problemsBefore) continue;

    let periods = seen.get(indicatorId);
    if (!periods) seen.set(indicatorId, (periods = new Map()));
    const first = periods.get(period);
    if (!first) {
      periods.set(period, observation);
      checked.distinct.push(observation);
    } else if (!agree(first, observation)) {
      report(observation, 'period', givenTwice(`${indicatorId} ${period}`, first.origin));
    }
  }
  return checked;
}
