create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  payload jsonb not null,
  -- The rows that the payload names. Their current names are read when the notice is shown.
  follower_id uuid references users on delete cascade,
  event_id uuid references events on delete set null,
  place_id uuid references places on delete set null,
  read_at timestamptz(3),
  created_at timestamptz(3) not null default now()
);
create index notifications_user_id on notifications (user_id, created_at, id);
create index notifications_unread on notifications (user_id) where read_at is null;
-- Unique, so that following the same athlete again does not notify them again.
create unique index notifications_follower_id on notifications (follower_id, user_id)
  where follower_id is not null;
create index notifications_event_id on notifications (event_id) where event_id is not null;
create index notifications_place_id on notifications (place_id) where place_id is not null;

-- An athlete without a row receives every topic.
create table push_settings (
  user_id uuid primary key references users on delete cascade,
  records boolean not null default true,
  followers boolean not null default true,
  events boolean not null default true,
  contributions boolean not null default true
);

create type device_platform as enum ('ios', 'android');

-- A push token belongs to the bearer token that registered it, so signing out deletes it.
create table devices (
  id uuid primary key default gen_random_uuid(),
  auth_token_hash text not null unique references auth_tokens on delete cascade,
  platform device_platform not null,
  token text not null unique
);
