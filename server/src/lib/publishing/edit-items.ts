import { isDeepStrictEqual } from 'node:util';
import { recordAudit, type Actor, type AuditEntity } from '../db/audit';
import { refuse, refuseAny } from '../problems';
import { guardCalendar } from './calendar-guard';
import { checkContent } from './check-content';
import { draftContent, givenFields, keyOf, type Item, type ItemKind, type Items } from './content';
import { requireEdition } from './edition';
import { guardItems } from './embargo-guard';
import { changeCatalog, type Change } from './gate';
import { mergeItems } from './merge-items';
import { loadStructure, type Structure } from './structure';
import { codeTaken, unknownCode } from './words';
import { writeItems } from './write-items';

export interface SaveOptions {
  actor: Actor;
  /** Adding never overwrites an item with the same code, and editing never creates one. */
  isNew: boolean;
  /** Whether the actor may bring forward a release that a draft waits for. */
  mayAdvanceEmbargo?: boolean;
  /** The `editionOf` the item that the actor saw, so that a colleague's edit is not undone. */
  edition?: string;
}

const ENTITIES: Record<ItemKind, AuditEntity> = {
  themes: 'theme',
  subthemes: 'subtheme',
  indicators: 'indicator',
  publications: 'publication',
  releases: 'release',
};

/** Passes the gate with the structure as it stands. */
export function editStructure<T>(
  work: (change: Change, published: Structure) => Promise<T>,
): Promise<T> {
  return changeCatalog(async (change) => work(change, await loadStructure(change.db)));
}

type Records = { [Kind in ItemKind]: NonNullable<ReturnType<Structure[Kind]['get']>> };

export function existing<Kind extends ItemKind>(
  published: { [Each in ItemKind]: Map<string, Records[Each]> },
  kind: Kind,
  key: string,
): Records[Kind] {
  return published[kind].get(key) ?? refuse(unknownCode(kind, key));
}

/** Publishes items with the same checks as an import, and gives the structure that results. */
export async function applyItems(
  change: Change,
  published: Structure,
  items: Partial<Items>,
  mayAdvanceEmbargo = false,
): Promise<Structure> {
  const content = await checkContent(change.db, draftContent(items), published);
  await guardCalendar(change.db, content.releases, published, { mayAdvance: mayAdvanceEmbargo });
  await guardItems(change.db, content, published);
  const after = mergeItems(published, content);
  await writeItems(change, published, after);
  return after;
}

export function saveItem<Kind extends ItemKind>(
  kind: Kind,
  item: Items[Kind][number],
  { actor, isNew, mayAdvanceEmbargo, edition }: SaveOptions,
): Promise<void> {
  return editStructure(async (change, published) => {
    const key = keyOf(item);
    if (published[kind].has(key) === isNew) {
      const message = isNew ? codeTaken(kind, key) : unknownCode(kind, key);
      refuseAny([{ field: kind === 'subthemes' ? 'code' : 'id', message }]);
    }
    const before: Record<string, unknown> = { ...published[kind].get(key) };
    requireEdition(before, edition);
    const result = await applyItems(change, published, { [kind]: [item] }, mayAdvanceEmbargo);
    const after: Record<string, unknown> = { ...result[kind].get(key) };
    const fields = Object.keys(givenFields<Item>(item)).filter(
      (field) => !isDeepStrictEqual(before[field], after[field]),
    );
    if (fields.length === 0) return;
    await recordAudit(change.db, {
      actor,
      action: `${ENTITIES[kind]}.${isNew ? 'added' : 'edited'}`,
      subject: key,
      detail: isNew ? {} : { fields },
    });
  });
}
