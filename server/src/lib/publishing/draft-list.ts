import type { Translated } from '@miradouro/domain/language';
import type { Actor } from '../db/audit';
import { pool, type Queryable } from '../db/pool';
import { isoInstant } from '../db/sql';
import { refuse } from '../problems';
import type { Summary } from './summary';

/** A failed draft could not be published at its time, and stays under embargo. */
export type DraftState = 'open' | 'scheduled' | 'failed' | 'published';

export interface Draft {
  id: number;
  title: string;
  state: DraftState;
  reason: Translated;
  author: Actor;
  releaseId: string | null;
  /** The end of the embargo: the draft's own time, or its release's. */
  dueAt: string | null;
  createdAt: string;
  updatedAt: string;
  publishedAt: string | null;
  /** What it did, once it is published. */
  summary: Summary | null;
}

const LISTED_PUBLISHED = 50;

const DRAFTS = `
  select d.id, d.title, d.state, json_build_object('pt', reason_pt, 'en', reason_en) as reason,
    json_build_object('kind', d.author_kind, 'name', d.author_name) as author,
    d.release_id as "releaseId", ${isoInstant('e.due_at')} as "dueAt",
    ${isoInstant('created_at')} as "createdAt", ${isoInstant('updated_at')} as "updatedAt",
    ${isoInstant('published_at')} as "publishedAt", summary
  from drafts d left join embargoes e on e.draft_id = d.id`;

/** Every draft that is not published, the soonest due first, and then the last published ones. */
export async function listDrafts(): Promise<Draft[]> {
  const { rows } = await pool().query<Draft>(`${DRAFTS}
    where d.state <> 'published' or d.id in (
      select id from drafts where state = 'published' order by published_at desc limit ${LISTED_PUBLISHED})
    order by published_at desc nulls first, e.due_at, updated_at desc`);
  return rows;
}

export async function getDraft(id: number, db: Queryable = pool()): Promise<Draft | undefined> {
  if (!Number.isSafeInteger(id)) return undefined;
  return (await db.query<Draft>(`${DRAFTS} where d.id = $1::bigint`, [id])).rows[0];
}

export async function requireDraft(db: Queryable, id: number): Promise<Draft> {
  const gone = { en: 'This draft no longer exists.', pt: 'Este rascunho já não existe.' };
  return (await getDraft(id, db)) ?? refuse(gone);
}

export async function requireUnpublished(db: Queryable, id: number): Promise<Draft> {
  const draft = await requireDraft(db, id);
  if (draft.state !== 'published') return draft;
  return refuse({ en: 'This draft is already published.', pt: 'Este rascunho já foi publicado.' });
}
