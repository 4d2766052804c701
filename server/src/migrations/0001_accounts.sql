create extension if not exists postgis;
create extension if not exists pg_trgm;

create type user_level as enum ('beginner', 'intermediate', 'advanced');
create type user_role as enum ('athlete', 'moderator');
create type user_locale as enum ('fr', 'en');
create type theme_mode as enum ('system', 'dark', 'light');
create type theme_accent as enum ('green', 'blue', 'orange', 'violet');
create type weight_unit as enum ('kg', 'lb');
create type whereabouts_audience as enum ('private', 'mutual', 'followers');
create type identity_provider as enum ('apple', 'google', 'email');

create table users (
  id uuid primary key default gen_random_uuid(),
  auth_id text not null,
  display_name text not null,
  -- display_name after foldText, for search.
  search_name text not null default '',
  level user_level not null default 'beginner',
  goals text[] not null default '{}' check (goals <@ '{strength,skills,endurance,weight}'),
  locale user_locale not null default 'en',
  theme theme_mode not null default 'dark',
  accent theme_accent not null default 'green',
  weight_unit weight_unit not null default 'kg',
  whereabouts whereabouts_audience not null default 'mutual',
  xp integer not null default 0 check (xp >= 0),
  role user_role not null default 'athlete',
  pro_expires_at timestamptz(3),
  is_onboarded boolean not null default false,
  suspension_reason text,
  terms_version text not null,
  created_at timestamptz(3) not null default now(),
  check (char_length(display_name) between 3 and 30 or (display_name = '' and not is_onboarded))
);

create table identities (
  provider identity_provider not null,
  subject text not null,
  user_id uuid not null references users on delete cascade,
  -- Apple only: kept so that account deletion can revoke it.
  client_id text,
  refresh_token text,
  created_at timestamptz(3) not null default now(),
  primary key (provider, subject),
  unique (user_id, provider)
);

-- Both hashes are HMACs under the server's secret, so a database copy reveals neither value.
create table email_codes (
  id integer primary key generated always as identity,
  email_hash text not null,
  code_hash text not null,
  attempt_count smallint not null default 0,
  is_used boolean not null default false,
  created_at timestamptz(3) not null default now()
);
create index email_codes_email_hash on email_codes (email_hash);

create table auth_tokens (
  token_hash text primary key,
  -- Null for a guest token.
  user_id uuid references users on delete cascade,
  created_at timestamptz(3) not null default now()
);
create index auth_tokens_user_id on auth_tokens (user_id);

-- Server processes cache callers by token. These triggers evict a user from every cache.
create function notify_caller_changed() returns trigger language plpgsql as $$
begin
  perform pg_notify('caller_changed', to_jsonb(old) ->> tg_argv[0]);
  return null;
end $$;

create trigger users_notify_caller_changed
  after update of role, locale, pro_expires_at, suspension_reason on users
  for each row execute function notify_caller_changed('id');

create trigger auth_tokens_notify_caller_changed
  after delete on auth_tokens
  for each row when (old.user_id is not null) execute function notify_caller_changed('user_id');
