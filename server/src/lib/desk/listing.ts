import { foldText } from '@miradouro/domain/text';
import type { QueryResultRow } from 'pg';
import { pool } from '../db/pool';
import { onlyRow } from '../db/sql';

const PAGE_SIZE = 30;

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

/** Patterns for `fold_text(…) like all($n)`: every word, in any order, with or without accents. */
export function searchPatterns(text = ''): string[] {
  return foldText(text)
    .split(' ')
    .filter(Boolean)
    .map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}

interface ListingSql {
  columns: string;
  /** The tables, with any `where`. */
  from: string;
  order: string;
  values: unknown[];
}

/** One page of a query. A page that does not exist gives the nearest one that does. */
export async function readListing<Row extends QueryResultRow>(
  { columns, from, order, values }: ListingSql,
  wantedPage: string | undefined,
): Promise<Listing<Row>> {
  const counted = await pool().query<{ total: number }>(
    `select count(*)::int as total from ${from}`,
    values,
  );
  const { total } = onlyRow(counted);
  const page = Math.max(
    1,
    Math.min(parseInt(wantedPage ?? '', 10) || 1, Math.ceil(total / PAGE_SIZE)),
  );
  const skipped = (page - 1) * PAGE_SIZE;
  const { rows } = await pool().query<Row>(
    `select ${columns} from ${from} order by ${order} limit ${PAGE_SIZE} offset ${skipped}`,
    values,
  );
  return {
    rows,
    paging: { page, first: Math.min(skipped + 1, total), last: skipped + rows.length, total },
  };
}
