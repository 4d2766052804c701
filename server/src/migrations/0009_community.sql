create table follows (
  follower_id uuid not null references users on delete cascade,
  followee_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null default now(),
  primary key (follower_id, followee_id),
  check (follower_id <> followee_id)
);
create index follows_follower_id on follows (follower_id, created_at, followee_id);
create index follows_followee_id on follows (followee_id, created_at, follower_id);

alter table users
  add column follower_count integer not null default 0 check (follower_count >= 0),
  add column following_count integer not null default 0 check (following_count >= 0);
create index users_follower_count on users (follower_count);
create index users_search_name_prefix on users (search_name collate "C");
create index users_search_name_trigrams on users using gin (search_name gin_trgm_ops);

-- The triggers in this file run once per statement, so that bulk loads and cascades stay fast.
create function update_follow_counts() returns trigger language plpgsql as $$
declare
  delta integer := case tg_op when 'INSERT' then 1 else -1 end;
begin
  update users
  set follower_count = users.follower_count + delta * changes.follower_count,
      following_count = users.following_count + delta * changes.following_count
  from (
    select user_id,
           count(*) filter (where is_followee) as follower_count,
           count(*) filter (where not is_followee) as following_count
    from changed_follows,
         lateral (values (followee_id, true), (follower_id, false)) as sides (user_id, is_followee)
    group by user_id
  ) as changes
  where users.id = changes.user_id;
  return null;
end $$;

create trigger follows_count_inserts
  after insert on follows referencing new table as changed_follows
  for each statement execute function update_follow_counts();
create trigger follows_count_deletes
  after delete on follows referencing old table as changed_follows
  for each statement execute function update_follow_counts();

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
  fire_count integer not null default 0 check (fire_count >= 0),
  clap_count integer not null default 0 check (clap_count >= 0),
  strong_count integer not null default 0 check (strong_count >= 0),
  created_at timestamptz(3) not null default now(),
  unique (ref_id, kind)
);
-- Both cover the feed's filters, so a page is chosen without reading the table.
create index activities_user_id on activities (user_id, created_at, id) include (kind);
create index activities_created_at on activities (created_at, id) include (user_id, kind);
create index activities_place_id on activities (place_id) where place_id is not null;

create type reaction_type as enum ('fire', 'clap', 'strong');

create table reactions (
  activity_id uuid not null references activities on delete cascade,
  user_id uuid not null references users on delete cascade,
  type reaction_type not null,
  created_at timestamptz(3) not null default now(),
  primary key (activity_id, user_id, type)
);
create index reactions_user_id on reactions (user_id);

create function update_reaction_counts() returns trigger language plpgsql as $$
declare
  delta integer := case tg_op when 'INSERT' then 1 else -1 end;
begin
  update activities
  set fire_count = activities.fire_count + delta * changes.fire_count,
      clap_count = activities.clap_count + delta * changes.clap_count,
      strong_count = activities.strong_count + delta * changes.strong_count
  from (
    select activity_id,
           count(*) filter (where type = 'fire') as fire_count,
           count(*) filter (where type = 'clap') as clap_count,
           count(*) filter (where type = 'strong') as strong_count
    from changed_reactions
    group by activity_id
  ) as changes
  where activities.id = changes.activity_id;
  return null;
end $$;

create trigger reactions_count_inserts
  after insert on reactions referencing new table as changed_reactions
  for each statement execute function update_reaction_counts();
create trigger reactions_count_deletes
  after delete on reactions referencing old table as changed_reactions
  for each statement execute function update_reaction_counts();

-- The payloads of the realtime channel are typed by ChannelMessage in realtime/publish.ts.
create function publish_activity_changes() returns trigger language plpgsql as $$
begin
  -- The limit keeps a bulk load from filling the notification queue.
  perform pg_notify('realtime', json_build_object('type', tg_argv[0], 'activityId', id)::text)
  from (select id from changed_activities order by created_at desc limit 100) as newest;
  return null;
end $$;

create trigger activities_publish_inserts
  after insert on activities referencing new table as changed_activities
  for each statement execute function publish_activity_changes('activityCreated');
create trigger activities_publish_updates
  after update on activities referencing new table as changed_activities
  for each statement execute function publish_activity_changes('activityUpdated');
create trigger activities_publish_deletes
  after delete on activities referencing old table as changed_activities
  for each statement execute function publish_activity_changes('activityDeleted');

create function publish_token_revocation() returns trigger language plpgsql as $$
begin
  perform pg_notify('realtime', json_build_object(
    'type', 'tokenRevoked', 'userId', old.user_id, 'tokenHash', old.token_hash
  )::text);
  return null;
end $$;

create trigger auth_tokens_publish_revocation
  after delete on auth_tokens
  for each row when (old.user_id is not null) execute function publish_token_revocation();

create function publish_suspension() returns trigger language plpgsql as $$
begin
  perform pg_notify('realtime', json_build_object('type', 'userSuspended', 'userId', new.id)::text);
  return null;
end $$;

create trigger users_publish_suspension
  after update of suspension_reason on users
  for each row when (new.suspension_reason is not null) execute function publish_suspension();
