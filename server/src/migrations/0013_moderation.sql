create table moderation_log (
  id uuid primary key default gen_random_uuid(),
  moderator_id uuid references users on delete set null,
  queue text not null,
  target_id uuid not null,
  action text not null,
  reason text,
  created_at timestamptz(3) not null default now()
);
create index moderation_log_created_at on moderation_log (created_at, id);
create index moderation_log_moderator_id on moderation_log (moderator_id);
