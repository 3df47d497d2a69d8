import { isDeepStrictEqual } from 'node:util';
import type { Queryable } from '../db/pool';
import { guardCalendar } from './calendar-guard';
import { checkContent } from './check-content';
import { SAFE_DIGITS } from './check-observations';
import {
  draftContent,
  type Item,
  type ItemKind,
  type Items,
  type ObservationInput,
} from './content';
import type { Structure } from './structure';
import type { ItemConflict } from './summary';

type Fields = Record<string, unknown>;

interface StoredItem {
  kind: ItemKind;
  key: string;
  fields: Item & Fields;
  base: Fields | null;
}

/** A draft's items as they would be published now: what someone changed meanwhile stays changed. */
export async function loadDraftItems(
  db: Queryable,
  draftId: number,
  published: Structure,
): Promise<{ items: Items; itemConflicts: ItemConflict[] }> {
  const { rows } = await db.query<StoredItem>(
    'select kind, key, fields, base from draft_items where draft_id = $1 order by ordinal',
    [draftId],
  );
  const items = draftContent();
  const itemConflicts: ItemConflict[] = [];
  for (const { kind, key, fields, base } of rows) {
    const wasRemoved = base !== null && !published[kind].has(key);
    const current: Fields = { ...published[kind].get(key) };
    for (const [field, drafted] of Object.entries(fields)) {
      if (isDeepStrictEqual(current[field], base?.[field])) continue;
      if (![current[field], base?.[field]].some((value) => isDeepStrictEqual(value, drafted))) {
        itemConflicts.push({ kind, key, field });
      }
      fields[field] = current[field];
    }
    const ofKind: Item[] = items[kind];
    if (!wasRemoved) ofKind.push(fields);
  }
  return { items, itemConflicts };
}

// Values were checked when added. These are enough to notice a new periodicity or more decimals.
const TELLING_VALUES = `
  select indicator_id as "indicatorId", min(period) as period, 'final' as status,
    case when length(value::text) > $2 then value end as value
  from draft_observations where draft_id = $1 group by 1, 4, translate(period, '0123456789', '')`;

/** Refuses a draft that no longer fits the catalog. */
export async function checkDraft(
  db: Queryable,
  draftId: number,
  items: Items,
  published: Structure,
): Promise<void> {
  const { rows } = await db.query<ObservationInput>(TELLING_VALUES, [draftId, SAFE_DIGITS]);
  await checkContent(db, { ...items, observations: rows }, published);
  await guardCalendar(db, items.releases, published, { draftId });
}
