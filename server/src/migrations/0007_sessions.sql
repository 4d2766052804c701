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
-- A revision is at least the epoch time in milliseconds, so none repeats after a backup is restored.
create function acquire_session_revision(owner_id uuid) returns bigint language plpgsql as $$
declare
  next_revision bigint;
begin
  insert into session_revisions (user_id, revision)
  values (owner_id, extract(epoch from now()) * 1000)
  on conflict (user_id) do update
    set revision = greatest(session_revisions.revision + 1, excluded.revision)
  returning revision into next_revision;
  return next_revision;
end $$;

create function owns_exercises(caller_id uuid, exercise_ids uuid[]) returns boolean
language plpgsql stable as $$
begin
  return cardinality(exercise_ids) = (
    select count(*) from custom_exercises where owner_id = caller_id and id = any (exercise_ids)
  );
end $$;

-- Saves a workout with its loads, XP and activity in one round trip. `session_json` has the columns
-- of `sessions`. `outcome` is 'saved', 'unknown_exercise', or 'ignored' when the id is deleted, is
-- another athlete's, or already has this version or a newer one.
create function save_session(
  session_json jsonb,
  custom_exercise_ids uuid[],
  loads json,
  activity_details jsonb,
  xp_amount integer,
  out outcome text,
  out saved_place_id uuid,
  out saved_import_id uuid,
  -- The athlete's number of XP-earning workouts, when this call added one.
  out award_count integer
) language plpgsql as $$
declare
  session sessions := jsonb_populate_record(null::sessions, session_json);
begin
  session.revision := acquire_session_revision(session.user_id);
  outcome := 'ignored';
  if exists (select from deleted_sessions where user_id = session.user_id and id = session.id) then
    return;
  end if;
  if session.import_id is not null and exists (
    select from deleted_session_imports where user_id = session.user_id and id = session.import_id
  ) then
    return;
  end if;
  if custom_exercise_ids <> '{}' and not owns_exercises(session.user_id, custom_exercise_ids) then
    outcome := 'unknown_exercise';
    return;
  end if;

  -- A park that was merged or removed while the phone was offline never costs the workout.
  if session.place_id is not null then
    session.place_id := (
      select target.id
      from places
      join places as target on target.id = coalesce(places.merged_into_id, places.id)
      where places.id = session.place_id and target.status = 'approved'
    );
  end if;

  insert into sessions select (session).*
  on conflict (id) do update set
    plan_id = excluded.plan_id,
    plan_day_index = excluded.plan_day_index,
    place_id = excluded.place_id,
    title = excluded.title,
    started_at = excluded.started_at,
    ended_at = excluded.ended_at,
    utc_offset_min = excluded.utc_offset_min,
    updated_at = excluded.updated_at,
    sets = excluded.sets,
    revision = excluded.revision
  where sessions.user_id = excluded.user_id
    -- An equal updated_at also passes: a client that omits it edits with the same default.
    and sessions.updated_at <= excluded.updated_at
    and to_jsonb(sessions) - 'revision' <> to_jsonb(excluded) - 'revision'
  returning place_id, import_id into saved_place_id, saved_import_id;
  if not found then
    return;
  end if;

  outcome := 'saved';
  perform upsert_saved_loads(session.user_id, loads);
  if saved_import_id is not null then
    return;
  end if;

  insert into activities (user_id, kind, ref_id, place_id, details, created_at)
  values (
    session.user_id, 'session', session.id, session.place_id, activity_details,
    least(session.ended_at, now())
  )
  on conflict (ref_id, kind) do update set place_id = excluded.place_id, details = excluded.details;

  insert into xp_awards (user_id, cause, ref_id, amount)
  values (session.user_id, 'session', session.id, xp_amount)
  on conflict do nothing;
  if found then
    award_count := (
      select count(*) from xp_awards where user_id = session.user_id and cause = 'session'
    );
  end if;
end $$;
