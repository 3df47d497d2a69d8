import type { Queryable } from './pool';

export interface Actor {
  kind: 'staff' | 'command-line' | 'source' | 'schedule';
  name: string;
}

export type AuditEntity =
  | 'draft'
  | 'theme'
  | 'subtheme'
  | 'indicator'
  | 'publication'
  | 'release'
  | 'authority'
  | 'request'
  | 'staff'
  | 'source';

export type AuditVerb =
  | 'added'
  | 'edited'
  | 'removed'
  | 'scheduled'
  | 'unscheduled'
  | 'published'
  | 'postponed'
  | 'retired'
  | 'restored'
  | 'answered'
  | 'erased'
  | 'reset'
  | 'disabled'
  | 'enabled';

export interface AuditEntry {
  actor: Actor;
  action: `${AuditEntity}.${AuditVerb}`;
  /** What staff would call the thing: a title, a code or a reference. */
  subject: string;
  /** Counts, codes, periods and field names. Never a figure or a requester's address. */
  detail?: Record<string, string | number | string[]>;
}

export async function recordAudit(db: Queryable, entry: AuditEntry): Promise<void> {
  await db.query(
    `insert into audit_log (actor_kind, actor_name, action, subject, detail)
     values ($1, $2, $3, $4, $5)`,
    [entry.actor.kind, entry.actor.name, entry.action, entry.subject, entry.detail ?? {}],
  );
}
