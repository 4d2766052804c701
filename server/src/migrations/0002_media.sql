create type media_kind as enum ('photo', 'video');
create type media_visibility as enum ('unattached', 'private', 'public');

create table media (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  kind media_kind not null,
  visibility media_visibility not null default 'unattached',
  created_at timestamptz(3) not null default now()
);
create index media_user_id on media (user_id);
create index media_unattached on media (created_at) where visibility = 'unattached';

alter table users add column avatar_media_id uuid references media on delete set null;
create index users_avatar_media_id on users (avatar_media_id) where avatar_media_id is not null;

-- A trigger, so that cascading deletes also remove the files.
create function enqueue_media_file_deletion() returns trigger language plpgsql as $$
begin
  perform graphile_worker.add_job('deleteMediaFiles', json_build_object('mediaId', old.id));
  return null;
end $$;

create trigger media_enqueue_file_deletion
  after delete on media
  for each row execute function enqueue_media_file_deletion();
