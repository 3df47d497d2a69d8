import type { AuditEntry } from '../db/audit';
import { readListing, searchPatterns, type Listing, type Query } from './listing';

export interface LoggedChange extends Required<AuditEntry> {
  id: string;
  at: Date;
  /** The present name of a subject that is a code. */
  named: { namePt: string; nameEn: string } | null;
}

const NAMED = `(
  select json_build_object('namePt', name_pt, 'nameEn', name_en) from (
    select 'theme' as entity, id as code, name_pt, name_en from themes
    union all select 'subtheme', theme_id || ':' || code, name_pt, name_en from subthemes
    union all select 'indicator', id, name_pt, name_en from indicators where id = subject
    union all select 'publication', id, title_pt, title_en from publications where id = subject
    union all select 'release', id, title_pt, title_en from releases where id = subject
  ) names where entity = split_part(action, '.', 1) and code = subject)`;

export function listAudit({ q, entity, actor, page }: Query): Promise<Listing<LoggedChange>> {
  return readListing(
    {
      columns: `id, at, action, subject, detail, ${NAMED} as named,
        json_build_object('kind', actor_kind, 'name', actor_name) as actor`,
      from: `audit_log where ($1::text is null or split_part(action, '.', 1) = $1)
        and ($2::text is null or actor_kind = $2)
        and ($3::text[] = '{}' or fold_text(concat_ws(' ', actor_name, subject, detail)) like all($3))`,
      order: 'id desc',
      values: [entity, actor, searchPatterns(q)],
    },
    page,
  );
}
