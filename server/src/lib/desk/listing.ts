import { foldText } from '@miradouro/domain/text';
import type { QueryResultRow } from 'pg';
import { pool } from '../db/pool';
import { onlyRow } from '../db/sql';

const PAGE_SIZE = 30;
// PostgreSQL keeps 32 compiled patterns, and with more would compile them again for each row.
const MOST_SEARCH_WORDS = 30;

/** A list's filters and page, as they came in the address. */
export type Query = Record<string, string | undefined>;

export interface Paging {
  page: number;
  /** The positions of the page's first and last rows, from 1. */
  first: number;
  last: number;
  total: number;
}

export interface Listing<Row> {
  rows: Row[];
  paging: Paging;
}

const ACCENTED_LETTERS = Array.from({ length: 192 }, (_, index) =>
  String.fromCharCode(0xc0 + index),
);

function characterPattern(character: string): string {
  if (/\d/.test(character)) return character;
  if (!/\p{L}/u.test(character)) return `\\${character}`;
  const variants = ACCENTED_LETTERS.filter((letter) => foldText(letter) === character);
  return `[${character}${variants.join('')}][\u0300-\u036f]?`;
}

/**
 * Patterns for `text ~* all($n)`: every word, in any order, with or without accents. Matching the
 * accents is several times faster than taking them out of each row.
 */
export function searchPatterns(text = ''): string[] {
  const words = foldText(text).split(' ').filter(Boolean).slice(0, MOST_SEARCH_WORDS);
  return words.map((word) => [...word].map(characterPattern).join(''));
}

interface ListingSql {
  columns: string;
  /** The tables, with any `where`. */
  from: string;
  order: string;
  values: unknown[];
}

/** A page that does not exist gives the nearest one that does. */
function pagingOf(total: number, wantedPage: string | undefined, size: number): Paging {
  const page = Math.max(1, Math.min(parseInt(wantedPage ?? '', 10) || 1, Math.ceil(total / size)));
  return {
    page,
    first: Math.min((page - 1) * size + 1, total),
    last: Math.min(page * size, total),
    total,
  };
}

/** One page of a query. */
export async function readListing<Row extends QueryResultRow>(
  { columns, from, order, values }: ListingSql,
  wantedPage: string | undefined,
): Promise<Listing<Row>> {
  const counted = await pool().query<{ total: number }>(
    `select count(*)::int as total from ${from}`,
    values,
  );
  const paging = pagingOf(onlyRow(counted).total, wantedPage, PAGE_SIZE);
  const skipped = (paging.page - 1) * PAGE_SIZE;
  const { rows } = await pool().query<Row>(
    `select ${columns} from ${from} order by ${order} limit ${PAGE_SIZE} offset ${skipped}`,
    values,
  );
  return { rows, paging };
}

/** One page of a list that is in memory. */
export function pageOf<Row>(
  all: Row[],
  wantedPage: string | undefined,
  size: number,
): Listing<Row> {
  const paging = pagingOf(all.length, wantedPage, size);
  return { rows: all.slice(paging.first - 1, paging.last), paging };
}
