-- What is not public yet. No public route reads these tables.

create table drafts (
  id integer generated always as identity primary key,
  title text not null,
  -- A failed draft could not be published at its time, and stays under embargo.
  state text not null default 'open' check (state in ('open', 'scheduled', 'failed', 'published')),
  reason_pt text not null,
  reason_en text not null,
  author_kind text not null,
  author_name text not null,
  -- Tied to its release by default and not by a publisher, so its author may still correct it.
  automatic boolean not null default false,
  publish_at timestamptz,
  release_id text references releases on delete set null,
  created_at timestamptz not null default clock_timestamp(),
  updated_at timestamptz not null default clock_timestamp(),
  published_at timestamptz,
  -- Counts only. A published draft keeps no figures but those that it left out.
  summary jsonb,
  check (state not in ('scheduled', 'failed') or num_nonnulls(publish_at, release_id) = 1)
);
create index on drafts (state);

-- Themes, subthemes, indicators, publications and releases.
create table draft_items (
  draft_id integer not null references drafts on delete cascade,
  kind text not null,
  key text not null,
  ordinal bigint generated always as identity,
  fields jsonb not null,
  -- What was published when the item was added, to tell later whether someone changed it.
  base jsonb,
  primary key (draft_id, kind, key)
);

-- No foreign key, for the same reason as in observations.
create table draft_observations (
  draft_id integer not null,
  indicator_id text collate "C" not null,
  period text collate "C" not null,
  value numeric,
  status observation_status not null,
  series_break boolean,
  withdrawn boolean not null,
  -- What was published when the row was added, and whether the row differed from it.
  base_value numeric,
  base_status observation_status,
  base_break boolean not null,
  alters boolean not null,
  added_at timestamptz not null default statement_timestamp(),
  primary key (draft_id, indicator_id, period),
  check (status <> 'confidential' or value is null)
);

create view embargoes as
select d.id as draft_id, d.title, d.state, d.author_kind, d.author_name, d.automatic,
  d.release_id, coalesce(r.scheduled_at, d.publish_at) as due_at
from drafts d left join releases r on r.id = d.release_id
where d.state in ('scheduled', 'failed');
