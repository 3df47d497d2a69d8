-- What installations of the app send to the server.

create table devices (
  id uuid primary key,
  push_token_hash bytea,
  language text not null check (language in ('pt', 'en')),
  kinds text[] not null,
  updated_at timestamptz not null default now()
);

create table device_themes (
  device_id uuid not null references devices on delete cascade,
  theme_id text not null,
  -- The catalog version when the theme was followed. Nothing up to it alerts.
  followed_version bigint not null,
  primary key (device_id, theme_id)
);

create sequence request_numbers;

create table requests (
  id bigint generated always as identity primary key,
  local_id uuid not null unique,
  device_id uuid not null,
  reference text not null unique
    default 'R-' || to_char(now(), 'YYYY-') || to_char(nextval('request_numbers'), 'FM9999990000'),
  title text not null,
  description text not null,
  theme_id text,
  email text,
  status text not null default 'new' check (status in ('new', 'planned', 'published', 'declined')),
  reply text not null default '',
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now(),
  closed_at timestamptz
);
create index on requests (device_id);

create table usage_counts (
  day date not null,
  indicator_id text collate "C" not null references indicators,
  action text not null check (action in ('open', 'export')),
  count bigint not null,
  primary key (day, indicator_id, action)
);

-- Laid out as rate-limiter-flexible expects. Keys are hashes, and expire is in milliseconds.
create unlogged table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

-- Calendar subscriptions outlive the themes that they name.
create table former_themes (id text primary key);

create function remember_theme() returns trigger language plpgsql as $$
begin
  insert into former_themes values (old.id) on conflict do nothing;
  return null;
end $$;
create trigger remember_theme after delete on themes for each row execute function remember_theme();
