-- The catalog of exercises and plans ships in core/src/catalog, so that phones have it offline.
-- These tables hold what athletes add to it. updated_at is the phone's time: the latest write wins.

create type exercise_category as enum ('Strength', 'Endurance', 'Static', 'Freestyle', 'Balance');
create type exercise_unit as enum ('reps', 'seconds');

create table custom_exercises (
  owner_id uuid not null references users on delete cascade,
  id uuid not null,
  name text not null check (char_length(name) between 1 and 80),
  category exercise_category not null,
  unit exercise_unit not null,
  equipment_mask smallint not null,
  movement text,
  notes text not null check (char_length(notes) <= 300),
  is_archived boolean not null,
  updated_at timestamptz(3) not null,
  primary key (owner_id, id)
);

create table custom_plans (
  owner_id uuid not null references users on delete cascade,
  id uuid not null,
  name text not null check (char_length(name) between 1 and 60),
  level user_level not null,
  days_per_week smallint not null check (days_per_week between 1 and 7),
  days jsonb not null check (jsonb_array_length(days) between 1 and 7),
  day_names text[] not null,
  updated_at timestamptz(3) not null,
  primary key (owner_id, id)
);

-- Tombstones, so that a late replay does not restore a deleted plan.
create table deleted_plans (
  owner_id uuid not null references users on delete cascade,
  id uuid not null,
  primary key (owner_id, id)
);

create table saved_loads (
  user_id uuid not null references users on delete cascade,
  -- A catalog slug or the id of a custom exercise.
  exercise_id text not null,
  load_kg double precision not null,
  updated_at timestamptz(3) not null,
  primary key (user_id, exercise_id)
);

-- `loads` is an array of SavedLoad objects.
create function upsert_saved_loads(owner_id uuid, loads json) returns void language plpgsql as $$
begin
  insert into saved_loads (user_id, exercise_id, load_kg, updated_at)
  select owner_id, *
  from json_to_recordset(loads) as ("exerciseId" text, "loadKg" float8, "updatedAt" timestamptz)
  on conflict (user_id, exercise_id) do update
    set load_kg = excluded.load_kg, updated_at = excluded.updated_at
    where saved_loads.updated_at <= excluded.updated_at;
end $$;

create table plan_selections (
  user_id uuid primary key references users on delete cascade,
  -- A catalog slug or the id of a custom plan. Null when the athlete follows no plan.
  plan_id text,
  updated_at timestamptz(3) not null
);
