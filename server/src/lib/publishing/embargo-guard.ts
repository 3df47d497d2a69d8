import type { Translated } from '@miradouro/domain/language';
import type { Queryable } from '../db/pool';
import { isoInstant } from '../db/sql';
import { refuseAny } from '../problems';
import { keyOf, type ItemKind, type Items } from './content';
import { timeWithZone } from './instant';
import type { Structure } from './structure';

export interface Embargo {
  draftId: number;
  title: string;
  releaseId: string | null;
  dueAt: string;
}

/** The columns of an `Embargo`, from `embargoes e`. */
export const EMBARGO_COLUMNS = `e.draft_id as "draftId", e.title, e.release_id as "releaseId",
  ${isoInstant('e.due_at')} as "dueAt"`;

export function underEmbargo(subject: string, embargo: Embargo, timeZone: string): Translated {
  const until = timeWithZone(embargo.dueAt, timeZone);
  return {
    en: `${subject} is under embargo until ${until}, in the draft "${embargo.title}". A publisher can change or publish that draft on the desk.`,
    pt: `${subject} está sob embargo até ${until}, no rascunho «${embargo.title}». Um publicador pode alterar ou publicar esse rascunho.`,
  };
}

/** Refuses to add an indicator or a publication that an embargoed draft is to reveal. */
async function guardNewItems(db: Queryable, items: Items, published: Structure): Promise<void> {
  const { rows } = await db.query<Embargo & { kind: ItemKind; key: string }>(
    `select ${EMBARGO_COLUMNS}, kind, key from embargoes e join draft_items using (draft_id)
     where base is null and kind in ('indicators', 'publications')`,
  );
  refuseAny(
    rows.flatMap(({ kind, key, ...embargo }) => {
      const item = items[kind].find((given) => keyOf(given) === key);
      if (!item || published[kind].has(key)) return [];
      const message = underEmbargo(key, embargo, published.timeZone);
      return [{ origin: item.origin, field: 'id', message }];
    }),
  );
}

/** Refuses a new unit for values under embargo, unless their draft sets the unit itself. */
async function guardUnits(
  db: Queryable,
  { indicators }: Items,
  published: Structure,
): Promise<void> {
  const changed = indicators.filter(
    ({ id, unit }) => (published.indicators.get(id)?.unit ?? unit) !== unit,
  );
  if (changed.length === 0) return;
  const { rows } = await db.query<Embargo & { key: string }>(
    `select ${EMBARGO_COLUMNS}, given.key from embargoes e, unnest($1::text[]) given (key)
     where exists (select from draft_observations o
                   where o.draft_id = e.draft_id and indicator_id = given.key and alters)
       and not exists (select from draft_items i
                       where i.draft_id = e.draft_id and kind = 'indicators' and i.key = given.key)`,
    [changed.map(({ id }) => id)],
  );
  refuseAny(
    rows.map(({ key, ...embargo }) => {
      const { en, pt } = underEmbargo(key, embargo, published.timeZone);
      const message = {
        en: `The unit cannot change now: ${en}`,
        pt: `A unidade não pode mudar agora: ${pt}`,
      };
      return { origin: changed.find(({ id }) => id === key)?.origin, field: 'unit', message };
    }),
  );
}

export async function guardItems(db: Queryable, items: Items, published: Structure): Promise<void> {
  await guardNewItems(db, items, published);
  await guardUnits(db, items, published);
}

/** Refuses to bring a hidden publication forward, as a file from before a postponement would. */
export function guardHiddenPublications({ publications }: Items, published: Structure): void {
  refuseAny(
    publications.flatMap(({ id, publishedAt, origin }) => {
      const dueAt = published.publications.get(id)?.publishedAt;
      if (!dueAt || dueAt <= published.now || dueAt <= publishedAt) return [];
      const until = timeWithZone(dueAt, published.timeZone);
      const message = {
        en: `${id} is hidden until ${until}. To bring it forward, edit it on the desk or add --now.`,
        pt: `${id} está oculta até ${until}. Para a antecipar, edite a publicação ou acrescente --now.`,
      };
      return [{ origin, message }];
    }),
  );
}

/** Another draft's embargo on values or new items that a draft has too. */
export interface Overlap extends Embargo {
  count: number;
  /** One of them: a code, with its period if it is a value. */
  example: string;
}

// The two lists keep the search to an index, however large the other drafts are.
const OVERLAPS = `
  with held as materialized (
    select draft_id, indicator_id, period from draft_observations
    where draft_id = any(array(select draft_id from embargoes where draft_id <> $1)) and alters
      and indicator_id = any(array(
        select distinct indicator_id from draft_observations where draft_id = $1)))
  select ${EMBARGO_COLUMNS}, count(*)::int, min(subject) as example
  from embargoes e join (
    select other.draft_id, indicator_id || ' ' || period as subject
    from draft_observations own join held other using (indicator_id, period)
    where own.draft_id = $1 and own.alters
      and not (own.status = 'confidential' and own.base_value is not null)
    union all
    select other.draft_id, key from draft_items own join draft_items other using (kind, key)
    where own.draft_id = $1 and other.draft_id <> $1 and own.base is null
      and kind in ('indicators', 'publications')
  ) shared using (draft_id)
  group by 1, 2, 3, 4 order by 4`;

export async function overlappingEmbargoes(db: Queryable, draftId: number): Promise<Overlap[]> {
  return (await db.query<Overlap>(OVERLAPS, [draftId])).rows;
}
