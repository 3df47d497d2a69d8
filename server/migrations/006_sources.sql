-- One address that is followed, for any number of indicators.
create table sources (
  id integer generated always as identity primary key,
  name text not null unique,
  -- What staff typed, and the call that it comes to.
  query jsonb not null,
  host text not null,
  request_digest text not null unique,
  read_options jsonb not null,
  automatic boolean not null,
  paused boolean not null default false,
  -- Rises with each edit, so that a check that was under way does not act on the old settings.
  edition integer not null default 1,
  -- How to recognise the last reply that was dealt with in full.
  last_reply jsonb,
  state text not null default 'unchecked'
    check (state in ('unchecked', 'working', 'question', 'throttled', 'failed')),
  message jsonb,
  checked_at timestamptz,
  -- Set while a process checks it.
  claimed_until timestamptz,
  review_draft_id integer references drafts on delete set null
);

-- No foreign key to indicators: a new one may still be in a draft.
create table source_links (
  indicator_id text collate "C" primary key,
  source_id integer not null references sources on delete cascade,
  series_key text not null,
  power smallint not null,
  label text not null,
  unit text not null,
  last_period text not null
);
create index on source_links (source_id);

-- What the source last said. Only a difference from this is news, so that a discarded draft stays
-- discarded and a correction stays. The value is null while the period is published as confidential.
create table source_figures (
  indicator_id text collate "C" not null references source_links on delete cascade,
  period text collate "C" not null,
  value numeric,
  status observation_status not null,
  series_break boolean,
  overrules_staff boolean not null,
  primary key (indicator_id, period)
);

create table source_hosts (
  host text primary key,
  next_call_at timestamptz not null
);

-- What staff chose for a dropped file. Neither the file nor its figures are kept.
create table file_memories (
  id integer generated always as identity primary key,
  file_name text not null,
  -- The name without its dates and numbers.
  stem text not null,
  read_options jsonb not null,
  matches jsonb not null,
  used_at timestamptz not null default clock_timestamp()
);

create table sheet_layouts (
  layout text primary key,
  first_row integer not null,
  last_row integer not null
);

-- The calendar event that a release came from. The release may still be in a draft.
create table calendar_events (
  release_id text primary key,
  uid text not null,
  title text not null,
  scheduled_at timestamptz not null,
  theme_id text not null references themes on delete cascade
);
