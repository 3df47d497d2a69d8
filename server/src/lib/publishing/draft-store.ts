import type { Translated } from '@miradouro/domain/language';
import type { Actor } from '../db/audit';
import type { Queryable } from '../db/pool';
import { onlyRow } from '../db/sql';
import { refuseAny } from '../problems';
import { givenFields, ITEM_KINDS, keyOf, type Item, type Items } from './content';
import { checkFields, checkReason, requiredText } from './field-rules';
import type { Structure } from './structure';

export interface DraftHeading {
  title: string;
  /** Shown to the public beside each value that is revised or withdrawn. */
  reason?: Translated;
}

export const NO_REASON: Translated = { pt: '', en: '' };

const LONGEST_TITLE = 300;

/** Cuts a title that was made from other names down to what a draft takes. */
export function fitTitle(title: string): string {
  return title.length > LONGEST_TITLE ? `${title.slice(0, LONGEST_TITLE - 1)}…` : title;
}

export function checkHeading({ title, reason = NO_REASON }: DraftHeading): void {
  refuseAny([
    ...checkFields(
      { title },
      { title: requiredText({ en: 'title', pt: 'título' }, LONGEST_TITLE) },
    ),
    ...checkReason(reason, 'optional'),
  ]);
}

export async function insertDraft(
  db: Queryable,
  { title, reason = NO_REASON }: DraftHeading,
  author: Actor,
): Promise<number> {
  const inserted = await db.query<{ id: number }>(
    `insert into drafts (title, reason_pt, reason_en, author_kind, author_name)
     values ($1, $2, $3, $4, $5) returning id`,
    [title, reason.pt, reason.en, author.kind, author.name],
  );
  return onlyRow(inserted).id;
}

const STORE_ITEMS = `
  insert into draft_items as d (draft_id, kind, key, fields, base)
  select $1, * from json_to_recordset($2) as given (kind text, key text, fields jsonb, base jsonb)
  on conflict (draft_id, kind, key) do update set fields = d.fields || excluded.fields
  where d.fields <> d.fields || excluded.fields`;

/** Adds checked items to a draft, and says whether that changed it. */
export async function storeItems(
  db: Queryable,
  draftId: number,
  items: Items,
  published: Structure,
): Promise<boolean> {
  const rows = ITEM_KINDS.flatMap((kind) =>
    items[kind].map((item: Item) => {
      const key = keyOf(item);
      return { kind, key, fields: givenFields(item), base: published[kind].get(key) };
    }),
  );
  return Boolean((await db.query(STORE_ITEMS, [draftId, JSON.stringify(rows)])).rowCount);
}

// As in the catalog, a blank does not erase a value that the draft already has.
const STORE_VALUES = `
  insert into draft_observations as d (draft_id, indicator_id, period, value, status, series_break,
    withdrawn, base_value, base_status, base_break, alters)
  select $1, indicator_id, period, value, status, series_break, withdrawn,
    old_value, old_status, old_break, outcome <> 'unchanged' and not is_blank
  from changes where $2 or waits_in = $1
  on conflict (draft_id, indicator_id, period) do update
  set value = excluded.value, status = excluded.status, withdrawn = excluded.withdrawn,
    series_break = coalesce(excluded.series_break, d.series_break),
    base_value = excluded.base_value, base_status = excluded.base_status,
    base_break = excluded.base_break, alters = excluded.alters, added_at = excluded.added_at
  where (excluded.value is not null or excluded.status = 'confidential' or excluded.withdrawn)
    and (d.value, d.status, d.withdrawn, d.series_break) is distinct from (excluded.value,
      excluded.status, excluded.withdrawn, coalesce(excluded.series_break, d.series_break))`;

// The planner would take a draft that it has not seen for one row, and join it in quadratic time.
export const ANALYZE_DRAFT_VALUES =
  'analyze draft_observations (draft_id, indicator_id, period, alters)';

/** Adds rows of the `changes` table to a draft, and says whether that changed it. */
export async function storeValues(
  db: Queryable,
  draftId: number,
  rows: 'all' | 'those waiting in it',
): Promise<boolean> {
  const { rowCount } = await db.query(STORE_VALUES, [draftId, rows === 'all']);
  if (rowCount) await db.query(ANALYZE_DRAFT_VALUES);
  return Boolean(rowCount);
}

export async function touchDraft(db: Queryable, draftId: number): Promise<void> {
  await db.query('update drafts set updated_at = clock_timestamp() where id = $1', [draftId]);
}
