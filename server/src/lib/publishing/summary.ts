import type { Queryable } from '../db/pool';
import type { ValueOutcome } from './compare-values';
import { ITEM_KINDS, keyOf, type ItemKind, type Items } from './content';
import type { Structure } from './structure';
import { isEdited } from './write-items';

export type ValueCounts = Record<ValueOutcome, number>;

interface ItemOutcomes {
  /** Codes. */
  new: string[];
  revised: string[];
  unchanged: number;
}

/** A field that someone changed after a draft took it in. The draft leaves it as it is now. */
export interface ItemConflict {
  kind: ItemKind;
  key: string;
  field: string;
}

/** What a publication does. It holds no figure, so it can be kept. */
export interface Summary {
  values: ValueCounts;
  valuesByIndicator: (ValueCounts & { indicatorId: string })[];
  items: Record<ItemKind, ItemOutcomes>;
  itemConflicts: ItemConflict[];
}

const OUTCOMES: ValueOutcome[] = ['new', 'revised', 'unchanged', 'conflict'];

const COUNTS = `
  select indicator_id as "indicatorId",
    ${OUTCOMES.map((name) => `count(*) filter (where outcome = '${name}')::int as "${name}"`).join()}
  from changes group by 1 order by 1`;

/** Sums up the `changes` table, and the items that lead from one structure to the other. */
export async function summarise(
  db: Queryable,
  items: Items,
  before: Structure,
  after: Structure,
): Promise<Summary> {
  const { rows } = await db.query<Summary['valuesByIndicator'][number]>(COUNTS);
  const total = (outcome: ValueOutcome): number => rows.reduce((sum, row) => sum + row[outcome], 0);
  const outcomesOf = (kind: ItemKind): ItemOutcomes => {
    const keys = items[kind].map(keyOf);
    const edited = keys.filter((key) => isEdited(before[kind].get(key), after[kind].get(key)));
    return {
      new: edited.filter((key) => !before[kind].has(key)),
      revised: edited.filter((key) => before[kind].has(key)),
      unchanged: keys.length - edited.length,
    };
  };
  return {
    values: Object.fromEntries(OUTCOMES.map((name) => [name, total(name)])) as ValueCounts,
    valuesByIndicator: rows,
    items: Object.fromEntries(
      ITEM_KINDS.map((kind) => [kind, outcomesOf(kind)]),
    ) as Summary['items'],
    itemConflicts: [],
  };
}

export function conflictCount({ values, itemConflicts }: Summary): number {
  return values.conflict + itemConflicts.length;
}

/** The counts that are not zero, for the audit log. Empty when nothing changed. */
export function auditCounts(summary: Summary): Record<string, number> {
  const { values, items } = summary;
  const counts: (readonly [string, number])[] = [
    ['newValues', values.new],
    ['revisedValues', values.revised],
    ['conflicts', conflictCount(summary)],
    ...ITEM_KINDS.map(
      (kind) => [kind, items[kind].new.length + items[kind].revised.length] as const,
    ),
  ];
  return Object.fromEntries(counts.filter(([, count]) => count > 0));
}
