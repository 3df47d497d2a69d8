import type { Match, ReadChoices } from '../../../../lib/sources/choices';
import type { MatchTarget } from '../../../../lib/sources/match-targets';

export interface Target extends MatchTarget {
  /** The form's fields, for an indicator that does not exist yet. */
  toCreate?: Record<string, string>;
}

export interface SeriesPick extends Omit<Match, 'indicatorId'> {
  target: Target;
}

/** As `selectionSchema` reads it. */
export function selectionOf(picks: SeriesPick[], choices: ReadChoices): string {
  return JSON.stringify({
    choices,
    matches: picks.map(({ key, power, target }) => ({ key, power, indicatorId: target.id })),
    newIndicators: picks.map(({ target }) => target.toCreate).filter(Boolean),
  });
}
