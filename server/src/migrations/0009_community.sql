create table follows (
  follower_id uuid not null references users on delete cascade,
  followee_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null default now(),
  primary key (follower_id, followee_id),
  check (follower_id <> followee_id)
);
create index follows_followee_id on follows (followee_id, created_at);

create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null default now(),
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index blocks_blocked_id on blocks (blocked_id, blocker_id);

-- A block hides each athlete from the other.
create view hidden_users as
  select blocker_id as viewer_id, blocked_id as user_id from blocks
  union all
  select blocked_id, blocker_id from blocks;

create type activity_kind as enum ('record', 'session', 'checkin', 'badge');

create table activities (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  kind activity_kind not null,
  ref_id uuid not null,
  place_id uuid references places on delete set null,
  details jsonb not null default '{}',
  created_at timestamptz(3) not null default now(),
  unique (ref_id, kind)
);
