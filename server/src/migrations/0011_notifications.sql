create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  payload jsonb not null,
  read_at timestamptz(3),
  created_at timestamptz(3) not null default now()
);
create index notifications_user_id on notifications (user_id, created_at, id);
