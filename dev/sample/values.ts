import { roundTo } from '@miradouro/domain/figures/format';
import {
  periodicityOf,
  periodOrdinal,
  PERIODS_PER_YEAR,
  yearBefore,
} from '@miradouro/domain/figures/period';
import { hash } from 'node:crypto';
import { DEFINITIONS, lookUp, type Definition } from './definitions';
import { PATTERNS, trend } from './patterns';
import type { Place } from './region';

type Series = (period: string) => number;
export type Values = (code: string, period: string) => number;

const OPERATIONS: Record<string, (left: number, right: number) => number> = {
  '=': (_, right) => right,
  '+': (left, right) => left + right,
  '-': (left, right) => left - right,
  '*': (left, right) => left * right,
  '/': (left, right) => left / right,
};

function isNumber(word: string): boolean {
  return /^[\d.]+$/.test(word);
}

function after(prefix: string, words: string[]): string | undefined {
  return words.find((word) => word.startsWith(prefix))?.slice(prefix.length);
}

/** From -1 to 1, mostly near 0. It depends on the seed alone, so a figure never changes. */
function noise(seed: string): number {
  const bytes = hash('sha1', seed, 'buffer');
  return (bytes.readUInt16BE(0) - bytes.readUInt16BE(2)) / 0xffff;
}

/** `= population / last-year:population - 1 * 100`, worked strictly from left to right. */
function formula(words: string[], values: Values): Series {
  function operand(word: string, period: string): number {
    if (isNumber(word)) return Number(word);
    const earlier = after('last-year:', [word]);
    return earlier ? values(earlier, yearBefore(period)) : values(word, period);
  }
  return (period) =>
    words.reduce((result, word, index) => {
      const operation = OPERATIONS[words[index - 1] ?? ''];
      return operation ? operation(result, operand(word, period)) : result;
    }, NaN);
}

/**
 * `0.06 0.12 0.1 0.08 ~8 summer of:stays-foreign`: a trend's levels, up to 8% of noise, patterns,
 * and the indicator that it is a part of. Only the levels are required.
 */
function shape(words: string[], values: Values, { id, unit }: Definition, place: Place): Series {
  const level = trend(words.filter(isNumber).map(Number));
  const patterns = words.flatMap((word) => PATTERNS[word] ?? []);
  const spread = Number(after('~', words) ?? 0) / 100;
  const whole = after('of:', words);
  const size = unit.kind === 'total' ? place.share : 1;
  return (period) => {
    const months = 12 / PERIODS_PER_YEAR[periodicityOf(period)];
    const firstMonth = periodOrdinal(period) * months;
    let factor = 0;
    for (let month = firstMonth; month < firstMonth + months; month++) {
      factor += patterns.reduce((product, at) => product * at((month + 0.5) / 12), 1) / months;
    }
    const chance = 1 + spread * noise(`${id}${place.codeSuffix} ${period}`);
    const scale = whole ? values(whole, period) : size;
    return level((firstMonth + months / 2) / 12) * factor * chance * scale;
  };
}

/** A place's figures. Formulas work on rounded ones, so that parts add up to their totals. */
export function valuesOf(place: Place): Values {
  const find = lookUp(
    DEFINITIONS.map((definition) => {
      const words = definition.series.split(' ');
      const at =
        words[0] === '=' ? formula(words, values) : shape(words, values, definition, place);
      return { ...definition, at, known: new Map<string, number>() };
    }),
  );
  function values(code: string, period: string): number {
    const { at, known, unit } = find(code);
    const value = known.get(period) ?? roundTo(at(period), unit.decimals);
    known.set(period, value);
    return value;
  }
  return values;
}
