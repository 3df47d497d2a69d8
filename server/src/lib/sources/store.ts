import type { Translated } from '@miradouro/domain/language';
import { hash } from 'node:crypto';
import { pool, type Queryable } from '../db/pool';
import { readListing, searchPatterns, type Listing, type Query } from '../desk/listing';
import type { Validators } from '../fetchers/download';
import { requestFor, type SourceQuery } from '../fetchers/fetchers';
import { refuse } from '../problems';
import type { Match, ReadChoices } from './choices';
import { sayOfSource } from './words';

export interface SourceLink extends Match {
  /** The series' name, unit and last period, as the source last gave them. */
  label: string;
  unit: string;
  lastPeriod: string;
}

export interface LastReply extends Validators {
  digest: string;
  /** The indicators that it was applied to. */
  indicatorIds: string[];
}

export interface Source {
  id: number;
  name: string;
  query: SourceQuery;
  host: string;
  choices: ReadChoices;
  /** Publishes by itself. Otherwise its changes wait as a draft. */
  automatic: boolean;
  paused: boolean;
  edition: number;
  lastReply: LastReply | null;
  state: 'unchecked' | 'working' | 'question' | 'throttled' | 'failed';
  message: Translated | null;
  checkedAt: Date | null;
  dueAt: Date;
  /** The open draft in which its changes wait for staff. */
  reviewDraftId: number | null;
  links: SourceLink[];
}

export const IS_NEAR_RELEASE = `exists (
  select from source_links l join release_indicators using (indicator_id) join releases r on r.id = release_id
  where l.source_id = s.id
    and r.scheduled_at between now() - interval '1 hour' and now() + interval '10 minutes')`;

/** When the source `s` is next to be checked. Near a release, that is on each minute. */
export const DUE_AT = `greatest(
  (select next_call_at from source_hosts h where h.host = s.host and next_call_at > now() + interval '10 seconds'),
  case
    when s.checked_at is null then now()
    when s.state = 'throttled' or ${IS_NEAR_RELEASE}
      then date_trunc('minute', s.checked_at) + interval '1 minute'
    else s.checked_at + interval '1 hour'
  end)`;

const COLUMNS = `
  id, name, query, host, read_options as choices, automatic, paused, edition, state, message,
  last_reply as "lastReply", checked_at as "checkedAt", ${DUE_AT} as "dueAt",
  (select d.id from drafts d where d.id = review_draft_id and d.state = 'open') as "reviewDraftId",
  (select coalesce(json_agg(json_build_object('key', series_key, 'indicatorId', indicator_id,
      'power', power, 'label', label, 'unit', unit, 'lastPeriod', last_period) order by indicator_id), '[]')
   from source_links where source_id = s.id) as links`;

/** Those that need attention come first. */
export function listSources({ q, page }: Query): Promise<Listing<Source>> {
  return readListing(
    {
      columns: COLUMNS,
      from: `sources s where concat_ws(' ', name, host, (
        select string_agg(concat_ws(' ', indicator_id, name_pt, name_en), ' ')
        from source_links left join indicators i on i.id = indicator_id where source_id = s.id)) ~* all($1)`,
      order: `paused, state = 'working', lower(name)`,
      values: [searchPatterns(q)],
    },
    page,
  );
}

export async function getSource(id: number, db: Queryable = pool()): Promise<Source | undefined> {
  if (!Number.isSafeInteger(id)) return undefined;
  return (await db.query<Source>(`select ${COLUMNS} from sources s where id = $1::bigint`, [id]))
    .rows[0];
}

export async function requireSource(id: number, db?: Queryable): Promise<Source> {
  return (await getSource(id, db)) ?? refuse(sayOfSource((w) => w.gone));
}

export function requestDigest(query: SourceQuery): string {
  const { url, body = '' } = requestFor(query);
  return hash('sha256', `${url.href}\n${body}`);
}
