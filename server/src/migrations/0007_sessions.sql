create table sessions (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  plan_id text,
  plan_day_index smallint,
  place_id uuid references places on delete set null,
  -- Set on an imported workout, which earns no XP and posts no activity.
  import_id uuid,
  title text,
  started_at timestamptz(3) not null,
  ended_at timestamptz(3) not null,
  utc_offset_min smallint not null check (utc_offset_min between -840 and 840),
  -- The client's version of the workout. The newest one wins.
  updated_at timestamptz(3) not null,
  sets jsonb not null check (jsonb_array_length(sets) > 0),
  revision bigint not null default 0,
  check (ended_at >= started_at)
);
create index sessions_started_at on sessions (user_id, started_at, id);
create index sessions_revision on sessions (user_id, revision, id);
create index sessions_place_id on sessions (place_id) where place_id is not null;

-- Tombstones: they reject a late replay and tell the athlete's other phones.
create table deleted_sessions (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  revision bigint not null,
  primary key (user_id, id)
);
create index deleted_sessions_revision on deleted_sessions (user_id, revision, id);

create table deleted_session_imports (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  primary key (user_id, id)
);

create table session_revisions (
  user_id uuid primary key references users on delete cascade,
  revision bigint not null
);

-- Every write to an athlete's sessions calls this first. The row lock lasts until commit, so
-- revisions become visible in order and a sync cursor cannot pass an uncommitted change.
create function acquire_session_revision(owner_id uuid) returns bigint language plpgsql as $$
declare
  next_revision bigint;
begin
  insert into session_revisions (user_id, revision) values (owner_id, 1)
  on conflict (user_id) do update set revision = session_revisions.revision + 1
  returning revision into next_revision;
  return next_revision;
end $$;
