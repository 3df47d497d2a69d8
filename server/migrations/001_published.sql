-- What the public may read. Drafts and embargoed figures live in other tables.

-- One row. Every change to the tables below locks it, raises the version and notifies listeners.
create table catalog_state (
  only_row boolean primary key default true check (only_row),
  -- The time of the last change, in milliseconds.
  version bigint not null default 1,
  -- Up to when the passing of release times has been taken into account.
  settled_at timestamptz not null default now()
);
insert into catalog_state default values;

create table authority (
  only_row boolean primary key default true check (only_row),
  name text not null default 'Estatísticas regionais',
  name_en text not null default 'Regional statistics',
  region text not null default '',
  region_en text not null default '',
  notice text not null default '',
  notice_en text not null default '',
  contact text not null default '',
  website text not null default '',
  licence text not null default '',
  time_zone text not null default 'Europe/Lisbon',
  headline_indicator_id text
);
insert into authority default values;

create table themes (
  id text primary key,
  name_pt text not null,
  name_en text not null default '',
  icon text not null,
  position integer not null
);

create table subthemes (
  theme_id text not null references themes on delete cascade,
  code text not null,
  name_pt text not null,
  name_en text not null default '',
  position integer not null,
  primary key (theme_id, code)
);

create table indicators (
  id text collate "C" primary key,
  theme_id text not null,
  subtheme_code text not null,
  position integer not null,
  name_pt text not null,
  name_en text not null default '',
  definition_pt text not null default '',
  definition_en text not null default '',
  unit_pt text not null,
  unit_en text not null default '',
  source text not null default '',
  periodicity text not null check (periodicity in ('annual', 'quarterly', 'monthly')),
  decimals smallint not null check (decimals between 0 and 10),
  first_published timestamptz not null,
  last_updated timestamptz not null,
  -- These two are kept by publishing, so that one catalog version always has the same content.
  headline jsonb not null,
  next_release date,
  retired_at timestamptz,
  retired_reason_pt text not null default '',
  retired_reason_en text not null default '',
  foreign key (theme_id, subtheme_code) references subthemes
);

create type observation_status as enum ('final', 'provisional', 'estimate', 'confidential');

-- No foreign key: its check for each row would dominate a large import, publishing verifies the
-- codes, and indicators are retired but never deleted.
create table observations (
  indicator_id text collate "C" not null,
  period text collate "C" not null,
  value numeric,
  status observation_status not null,
  series_break boolean not null default false,
  primary key (indicator_id, period),
  check (status <> 'confidential' or value is null)
);

-- A row for each published number that was replaced or withdrawn.
create table revisions (
  indicator_id text collate "C" not null,
  period text collate "C" not null,
  revised_at timestamptz not null,
  previous_value numeric not null,
  previous_status observation_status not null,
  reason_pt text not null default '',
  reason_en text not null default '',
  primary key (indicator_id, period, revised_at)
);

create table publications (
  id text primary key,
  title_pt text not null,
  title_en text not null default '',
  theme_id text not null references themes,
  published_at timestamptz not null,
  url text not null,
  -- Set by publishing when published_at arrives. Public reads look at this alone.
  visible boolean not null
);

create table releases (
  id text primary key,
  -- The calendar event's identity, and the count of its changes.
  uid uuid not null default gen_random_uuid(),
  sequence integer not null default 0,
  title_pt text not null,
  title_en text not null default '',
  theme_id text not null references themes,
  scheduled_at timestamptz not null,
  previous_scheduled_at timestamptz,
  state text not null check (state in ('scheduled', 'published', 'postponed')),
  updated_at timestamptz not null
);
create index on releases (scheduled_at);

create table release_indicators (
  release_id text not null references releases on delete cascade,
  indicator_id text collate "C" not null references indicators,
  -- True until the indicator gets this release's figures.
  awaited boolean not null default true,
  primary key (release_id, indicator_id)
);
create index on release_indicators (indicator_id);

-- What alerts are made from. The key makes each item announce once.
create table announcements (
  key text primary key,
  kind text not null check (kind in ('indicator', 'publication', 'figures')),
  catalog_version bigint not null,
  theme_id text not null,
  item_id text not null,
  title_pt text not null,
  title_en text not null,
  period text,
  url text
);
create index on announcements (catalog_version);
