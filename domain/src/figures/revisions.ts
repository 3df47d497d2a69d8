import { range } from 'd3-array';
import { textOf, type Language } from '../language';
import { roundTo } from './format';
import type { Cell, Column } from './presentation';
import { cellInWords, figureInWords } from './spoken';

export interface RevisionHistory {
  current: string;
  /** What the value was until each revision, newest first. */
  earlier: { figure: string; revisedAt: string; reason: string }[];
}

const EXTRA_DECIMALS = 6;

/** A revision that rounding would hide is shown with the further decimals that it needs. */
export function revisionHistory(
  cell: Cell,
  { unit, decimals }: Column,
  language: Language,
): RevisionHistory {
  const { value, status, revisions } = cell;
  const values = [
    ...new Set([...revisions.map(({ previousValue }) => previousValue), value]),
  ].filter((each) => each !== null);
  const tellsApart = (places: number): boolean =>
    new Set(values.map((each) => roundTo(each, places))).size === values.length;
  const format = {
    unit,
    decimals: range(decimals, decimals + EXTRA_DECIMALS).find(tellsApart) ?? decimals,
  };
  return {
    current:
      value === null
        ? cellInWords(cell, unit, language)
        : figureInWords({ value, status }, format, language),
    earlier: revisions
      .map((revision) => ({
        figure: figureInWords(
          { value: revision.previousValue, status: revision.previousStatus },
          format,
          language,
        ),
        revisedAt: revision.revisedAt,
        reason: textOf(revision, 'reason', language),
      }))
      .reverse(),
  };
}
