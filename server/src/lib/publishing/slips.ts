import type { Observation } from '@miradouro/domain/api/observations';
import { periodicityOf, periodOrdinal, PERIODS_PER_YEAR } from '@miradouro/domain/figures/period';

/** A figure that looks like a mistake. It is a question to staff, and stops nothing by itself. */
export interface Slip {
  period: string;
  kind: 'thousandfold' | 'jump' | 'was-confidential' | 'was-corrected';
  value: number;
  /** The published figure that it was held against. */
  against: { period: string; value: number } | null;
}

interface Figure {
  period: string;
  ordinal: number;
  value: number;
}

// "A factor of 1,000" leaves room for a real change of up to three times on top of it.
const THOUSANDFOLD = 1000 / 3;
// A jump is this many times the largest move that the series has ever made.
const JUMP_FACTOR = 5;
// However steady a series has been, a move under this share of its level is not worth a question.
const SMALLEST_JUMP = 0.2;
const FEWEST_MOVES = 3;

type Move = [from: number, to: number];

const distance = ([from, to]: Move): number => Math.abs(to - from);

/** How many times larger one end is than the other. A zero says nothing of scale. */
function ratio([from, to]: Move): number {
  return from === 0 || to === 0 ? 1 : Math.max(Math.abs(to / from), Math.abs(from / to));
}

/** The most that a series has moved between figures a given number of periods apart. */
interface Habit {
  moves: number;
  distance: number;
  ratio: number;
}

function habitOf(moves: Move[]): Habit {
  return {
    moves: moves.length,
    distance: Math.max(0, ...moves.map(distance)),
    ratio: Math.max(1, ...moves.map(ratio)),
  };
}

function judge(move: Move, habit: Habit, steps: number): Slip['kind'] | undefined {
  const isFar = distance(move) > JUMP_FACTOR * habit.distance * Math.sqrt(Math.max(steps, 1));
  if (ratio(move) >= THOUSANDFOLD && (isFar || ratio(move) > habit.ratio ** 2))
    return 'thousandfold';
  if (habit.moves < FEWEST_MOVES) return undefined;
  // A fall cannot go far in absolute terms, so a lost digit shows only as a ratio.
  const isOutOfScale = ratio(move) > JUMP_FACTOR * habit.ratio ** 2;
  const isLarge = distance(move) > SMALLEST_JUMP * Math.abs(move[0]);
  return (isFar && isLarge) || isOutOfScale ? 'jump' : undefined;
}

function nearest(figures: Figure[], ordinal: number): Figure | undefined {
  const before = figures.findLast((figure) => figure.ordinal <= ordinal);
  const after = figures.find((figure) => figure.ordinal > ordinal);
  if (!before || !after) return before ?? after;
  return ordinal - before.ordinal <= after.ordinal - ordinal ? before : after;
}

function figuresOf(observations: readonly Observation[]): Figure[] {
  return observations.flatMap(({ period, value }) =>
    value === null ? [] : [{ period, value, ordinal: periodOrdinal(period) }],
  );
}

/**
 * Holds each changed figure against the published series: against the same season of another year
 * where the series has seasons, and against the nearest period otherwise.
 */
export function findSlips(
  published: readonly Observation[],
  changed: readonly Observation[],
): Slip[] {
  const history = figuresOf(published);
  const perYear = PERIODS_PER_YEAR[periodicityOf(published[0]?.period ?? '')];
  const values = new Map(history.map(({ ordinal, value }) => [ordinal, value]));
  const movesFrom = (earlier: (figure: Figure, index: number) => number | undefined): Move[] =>
    history.flatMap((figure, index) => {
      const from = earlier(figure, index);
      return from === undefined ? [] : [[from, figure.value]];
    });
  const stepwise = habitOf(movesFrom((_, index) => history[index - 1]?.value));
  const yearly = habitOf(movesFrom(({ ordinal }) => values.get(ordinal - perYear)));
  const hasSeasons = perYear > 1 && yearly.moves >= perYear && yearly.distance < stepwise.distance;
  const newBreak = changed.find((observation) => observation.break)?.period;

  return figuresOf(changed).flatMap(({ period, ordinal, value }): Slip[] => {
    const sameSeason = hasSeasons
      ? nearest(
          history.filter((figure) => (figure.ordinal - ordinal) % perYear === 0),
          ordinal,
        )
      : undefined;
    const against = sameSeason ?? nearest(history, ordinal);
    if (!against) return [];
    const steps = Math.abs(ordinal - against.ordinal) / (sameSeason ? perYear : 1);
    const kind = judge([against.value, value], sameSeason ? yearly : stepwise, steps);
    const isExplained = kind === 'jump' && newBreak !== undefined && period >= newBreak;
    if (!kind || isExplained) return [];
    return [{ period, value, kind, against: { period: against.period, value: against.value } }];
  });
}
