-- Holds no figures, so that a value that becomes confidential leaves nothing here.
create table audit_log (
  id bigint generated always as identity primary key,
  at timestamptz not null default clock_timestamp(),
  actor_kind text not null check (actor_kind in ('staff', 'command-line', 'source', 'schedule')),
  actor_name text not null,
  action text not null,
  subject text not null,
  detail jsonb not null default '{}'
);

create table job_runs (
  id bigint generated always as identity primary key,
  job text not null,
  subject text not null default '',
  started_at timestamptz not null,
  finished_at timestamptz not null default clock_timestamp(),
  outcome text not null check (outcome in ('done', 'unchanged', 'failed')),
  message_pt text not null default '',
  message_en text not null default ''
);
create index on job_runs (job, subject, id desc);
