create type event_status as enum ('scheduled', 'cancelled');

create table events (
  id uuid primary key default gen_random_uuid(),
  place_id uuid not null references places on delete cascade,
  -- Copied from the place by triggers, so that nearby events are found without reading places.
  place_lat double precision,
  place_lon double precision,
  organizer_id uuid references users on delete set null,
  title text not null check (char_length(title) between 1 and 80),
  description text not null default '' check (char_length(description) <= 500),
  starts_at timestamptz(3) not null,
  -- The offset of the place's time zone at starts_at.
  utc_offset_min smallint not null default 0,
  capacity integer not null check (capacity between 2 and 100),
  attendee_count integer not null default 0,
  status event_status not null default 'scheduled',
  -- Null once the reminder is sent, or when none is needed.
  reminder_due_at timestamptz(3),
  created_at timestamptz(3) not null default now(),
  check (attendee_count between 0 and capacity)
);
create index events_starts_at on events (starts_at, id);
create index events_place_id on events (place_id, starts_at);
create index events_geography on events using gist (to_geography(place_lat, place_lon));
create index events_organizer_id on events (organizer_id);
create index events_reminder_due_at on events (reminder_due_at) where reminder_due_at is not null;

create function copy_place_position() returns trigger language plpgsql as $$
begin
  -- The lock makes a concurrent move of the place wait until it can see this event.
  select lat, lon into new.place_lat, new.place_lon from places where id = new.place_id for share;
  return new;
end $$;

create trigger events_copy_place_position
  before insert or update of place_id on events
  for each row execute function copy_place_position();

create function update_event_positions() returns trigger language plpgsql as $$
begin
  update events set place_lat = new.lat, place_lon = new.lon where place_id = new.id;
  return null;
end $$;

create trigger places_update_event_positions
  after update of lat, lon on places
  for each row execute function update_event_positions();

create table event_attendees (
  event_id uuid not null references events on delete cascade,
  user_id uuid not null references users on delete cascade,
  joined_at timestamptz(3) not null default now(),
  primary key (event_id, user_id)
);
create index event_attendees_user_id on event_attendees (user_id);

-- Athletes to notify, once, when a full event has a free seat.
create table seat_alerts (
  event_id uuid not null references events on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (event_id, user_id)
);
create index seat_alerts_user_id on seat_alerts (user_id);

create function update_event_attendee_count() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    update events set attendee_count = attendee_count + 1 where id = new.event_id;
  else
    update events set attendee_count = attendee_count - 1 where id = old.event_id;
  end if;
  return null;
end $$;

create trigger event_attendees_update_count
  after insert or delete on event_attendees
  for each row execute function update_event_attendee_count();

-- A seat opens through a departure, a higher capacity, a block or an account deletion.
create function enqueue_seat_alerts() returns trigger language plpgsql as $$
begin
  perform graphile_worker.add_job('sendSeatAlerts', json_build_object('eventId', new.id));
  return null;
end $$;

create trigger events_enqueue_seat_alerts
  after update of attendee_count, capacity on events
  for each row when (old.attendee_count = old.capacity and new.attendee_count < new.capacity)
  execute function enqueue_seat_alerts();

-- A block hides each athlete's events from the other, who could then no longer leave them.
create function delete_blocked_attendance() returns trigger language plpgsql as $$
begin
  delete from event_attendees using events
  where events.id = event_id
    and (organizer_id, user_id) in ((new.blocker_id, new.blocked_id), (new.blocked_id, new.blocker_id));
  delete from seat_alerts using events
  where events.id = event_id
    and (organizer_id, user_id) in ((new.blocker_id, new.blocked_id), (new.blocked_id, new.blocker_id));
  return null;
end $$;

create trigger blocks_delete_attendance
  after insert on blocks
  for each row execute function delete_blocked_attendance();
