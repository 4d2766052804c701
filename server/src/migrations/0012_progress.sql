create type xp_cause as enum ('session', 'record', 'place', 'review', 'checkin');

-- One row per cause, so that nothing pays twice.
create table xp_awards (
  user_id uuid not null references users on delete cascade,
  cause xp_cause not null,
  ref_id uuid not null,
  amount integer not null check (amount > 0),
  created_at timestamptz(3) not null default now(),
  primary key (user_id, cause, ref_id)
);

create function update_user_xp() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    update users set xp = xp + new.amount where id = new.user_id;
  else
    update users set xp = xp - old.amount where id = old.user_id;
  end if;
  return null;
end $$;

create trigger xp_awards_update_user_xp
  after insert or delete on xp_awards
  for each row execute function update_user_xp();

create table badges (
  id uuid primary key default gen_random_uuid(),
  code text not null,
  earned_by uuid not null references users on delete cascade,
  at timestamptz(3) not null default now(),
  unique (earned_by, code)
);
