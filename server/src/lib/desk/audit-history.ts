import type { AuditEntry } from '../db/audit';
import { readListing, searchPatterns, type Listing, type Query } from './listing';

export interface LoggedChange extends Required<AuditEntry> {
  id: string;
  at: Date;
  /** The present name of a subject that is a code, or else the subject itself. */
  namePt: string;
  nameEn: string;
}

const NAMED_CHANGES = `audit_log left join (
    select 'theme' as entity, id as code, name_pt, name_en from themes
    union all select 'subtheme', theme_id || ':' || code, name_pt, name_en from subthemes
    union all select 'indicator', id, name_pt, name_en from indicators
    union all select 'publication', id, title_pt, title_en from publications
    union all select 'release', id, title_pt, title_en from releases
  ) names on entity = split_part(action, '.', 1) and code = subject`;

export function listAudit({ q, entity, actor, page }: Query): Promise<Listing<LoggedChange>> {
  return readListing(
    {
      columns: `id, at, action, subject, detail,
        coalesce(name_pt, subject) as "namePt", coalesce(name_en, '') as "nameEn",
        json_build_object('kind', actor_kind, 'name', actor_name) as actor`,
      from: `${NAMED_CHANGES} where ($1::text is null or split_part(action, '.', 1) = $1)
        and ($2::text is null or actor_kind = $2) and ($3::text[] = '{}'
          or concat_ws(' ', actor_name, subject, name_pt, name_en) ~* all($3))`,
      order: 'id desc',
      values: [entity, actor, searchPatterns(q)],
    },
    page,
  );
}
