import type { Cell } from '../grid/sheet';
import { parseNumber } from '../numbers';

/** A data cell taken apart. Either part may be empty. */
export interface Figure {
  number: string | number;
  flag: string;
}

const SIGN = String.raw`(?:\([^()]{1,20}\)|\[\w{1,3}\]|[^\s\d()]{1,4})`;
const SIGNED_NUMBER = new RegExp(
  String.raw`^((?:(?![-−–]\s)${SIGN}\s+|[┴⊥§*]){0,2})((?:[-−–+]\s?)?\d(?:[\d\s.,']*\d)?(?:[eE][-+]?\d+)?(?:\s?%)?)\s*((?:${SIGN}\s?){0,3})$`,
);

export function joinFlags(first: string, second: string): string {
  return first && second && first !== second ? `${first} ${second}` : first || second;
}

/** Parts `12,5 p` into its number and its sign. Text with no number is all sign. */
export function splitFigure(cell: Cell = ''): Figure {
  if (typeof cell === 'object') return { number: cell.value, flag: cell.sign };
  if (typeof cell === 'number' || /^-?\d{1,15}(?:\.\d{1,15})?$/.test(cell))
    return { number: cell, flag: '' };
  // A dash straight after the digits may be a minus, so `12-` is never read as 12.
  if (!/\p{Nd}/u.test(cell) || /\d[-−]$/.test(cell)) return { number: '', flag: cell };
  if (parseNumber(cell)) return { number: cell, flag: '' };
  const [, before = '', number = '', after = ''] =
    (cell.length < 60 && SIGNED_NUMBER.exec(cell)) || [];
  if (/\p{L}{5}/u.test(after.replace(/\(.*\)/, '')) || !parseNumber(number))
    return { number: '', flag: cell };
  return { number, flag: joinFlags(before.trim(), after) };
}
