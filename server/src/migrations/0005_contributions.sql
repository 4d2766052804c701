create type submission_status as enum ('pending', 'approved', 'rejected');
create type report_kind as enum ('broken', 'construction', 'inaccessible', 'other');
create type report_status as enum ('open', 'resolved', 'dismissed');
create type correction_kind as enum ('details', 'gone', 'duplicate');

alter table places add column reject_reason text;
create index places_moderation_queue on places (created_at, id) where status = 'pending';
create index places_merged_into_id on places (merged_into_id) where merged_into_id is not null;

-- Running counts, maintained by triggers, so that no read or write scans a place's votes or reviews.
-- Every trigger locks the row of `places` before this one.
create table place_tallies (
  place_id uuid primary key references places on delete cascade,
  -- In the order of equipment_item. Imported equipment is not included.
  present_counts integer[] not null default '{0,0,0,0,0,0}' check (0 <= all (present_counts)),
  absent_counts integer[] not null default '{0,0,0,0,0,0}' check (0 <= all (absent_counts)),
  -- From 1 star to 5.
  star_counts integer[] not null default '{0,0,0,0,0}' check (0 <= all (star_counts))
);

create table equipment_votes (
  id bigint generated always as identity primary key,
  place_id uuid not null references places on delete cascade,
  user_id uuid references users on delete set null,
  equipment equipment_item not null,
  present boolean not null,
  unique (place_id, user_id, equipment)
);
create index equipment_votes_user_id on equipment_votes (user_id, place_id);

create table reviews (
  id uuid primary key,
  place_id uuid not null references places on delete cascade,
  user_id uuid references users on delete set null,
  stars smallint not null check (stars between 1 and 5),
  text text not null default '' check (char_length(text) <= 1000),
  created_at timestamptz(3) not null default now(),
  -- The version, from the phone's clock: the newest wins.
  updated_at timestamptz(3) not null default now(),
  unique (user_id, place_id)
);
create index reviews_place_id on reviews (place_id, created_at, id);

-- Tombstones, so that a late replay does not restore a deleted review.
create table review_deletions (
  user_id uuid not null references users on delete cascade,
  place_id uuid not null references places on delete cascade,
  deleted_at timestamptz(3) not null,
  primary key (user_id, place_id)
);
create index review_deletions_place_id on review_deletions (place_id);

create table photos (
  id uuid primary key default gen_random_uuid(),
  place_id uuid not null references places on delete cascade,
  user_id uuid not null references users on delete cascade,
  -- Null once the photo is rejected.
  media_id uuid unique references media on delete set null,
  status submission_status not null default 'pending',
  -- Such a photo is decided with its place, not in the photo queue.
  is_sent_with_place boolean not null default false,
  reject_reason text,
  created_at timestamptz(3) not null default now()
);
create index photos_place_id on photos (place_id, status, created_at, id);
create index photos_user_id on photos (user_id, place_id);
create index photos_moderation_queue on photos (created_at, id)
  where status = 'pending' and not is_sent_with_place;

create table reports (
  id uuid primary key default gen_random_uuid(),
  place_id uuid not null references places on delete cascade,
  user_id uuid not null references users on delete cascade,
  kind report_kind not null,
  note text not null default '',
  status report_status not null default 'open',
  reject_reason text,
  created_at timestamptz(3) not null default now()
);
create index reports_place_id on reports (place_id, status, created_at);
create index reports_user_id on reports (user_id, created_at);
create index reports_moderation_queue on reports (created_at, id) where status = 'open';

create table notices (
  id uuid primary key default gen_random_uuid(),
  place_id uuid not null references places on delete cascade,
  kind report_kind not null,
  text text not null default '',
  ends_at timestamptz(3) not null
);
create index notices_place_id on notices (place_id, ends_at);

create table corrections (
  id uuid primary key default gen_random_uuid(),
  place_id uuid not null references places on delete cascade,
  user_id uuid not null references users on delete cascade,
  kind correction_kind not null,
  -- For kind 'details'. A null column proposes no change.
  name text,
  lat double precision check (lat between -90 and 90),
  lon double precision check (lon between -180 and 180),
  amenity_mask smallint,
  duplicate_of_id uuid references places on delete cascade,
  note text not null default '',
  status submission_status not null default 'pending',
  reject_reason text,
  created_at timestamptz(3) not null default now(),
  check ((lat is null) = (lon is null)),
  check ((kind = 'duplicate') = (duplicate_of_id is not null))
);
create index corrections_place_id on corrections (place_id);
create index corrections_user_id on corrections (user_id, created_at);
create index corrections_duplicate_of_id on corrections (duplicate_of_id)
  where duplicate_of_id is not null;
create index corrections_moderation_queue on corrections (created_at, id) where status = 'pending';

create table favorites (
  user_id uuid not null references users on delete cascade,
  place_id uuid not null references places on delete cascade,
  created_at timestamptz(3) not null default now(),
  primary key (user_id, place_id)
);
create index favorites_place_id on favorites (place_id, user_id);

-- Locks the place and creates its tally row. Does nothing for a place that is being deleted.
create function lock_place_tally(target_id uuid) returns void language plpgsql as $$
begin
  insert into place_tallies (place_id)
    select id from places where id = target_id for no key update
    on conflict do nothing;
end $$;

-- The SQL form of isEquipmentShown in core/src/equipment.ts. A property test compares the two.
create function compute_equipment_mask(target_id uuid, imported_mask smallint) returns smallint
language plpgsql as $$
begin
  return (
    select coalesce(sum(1 << bit_index), 0)
    from generate_series(0, 5) as bit_index
    left join place_tallies on place_id = target_id
    cross join lateral (
      select
        coalesce(present_counts[bit_index + 1], 0) + 2 * ((imported_mask >> bit_index) & 1),
        coalesce(absent_counts[bit_index + 1], 0)
    ) as counts (present_count, absent_count)
    where present_count > absent_count and present_count + absent_count >= 2
  );
end $$;

-- Votes and reviews are counted once per statement, so a merge updates each place once.
create function update_place_equipment() returns trigger language plpgsql as $$
declare
  added_votes equipment_votes[];
  removed_votes equipment_votes[];
  change record;
  changed_ids uuid[];
begin
  if tg_op <> 'DELETE' then added_votes := array(select new_rows::equipment_votes from new_rows); end if;
  if tg_op <> 'INSERT' then removed_votes := array(select old_rows::equipment_votes from old_rows); end if;
  for change in
    select place_id, array_position(enum_range(equipment), equipment) as item_index, present,
      sum(delta) as delta
    from (select *, 1 as delta from unnest(added_votes) union all select *, -1 from unnest(removed_votes)) votes
    group by place_id, equipment, present having sum(delta) <> 0 order by place_id
  loop
    perform lock_place_tally(change.place_id);
    update place_tallies set
      present_counts[change.item_index] =
        present_counts[change.item_index] + change.delta * change.present::integer,
      absent_counts[change.item_index] =
        absent_counts[change.item_index] + change.delta * (not change.present)::integer
    where place_id = change.place_id;
    changed_ids := changed_ids || change.place_id;
  end loop;
  if changed_ids is not null then
    update places set equipment_mask = compute_equipment_mask(id, imported_equipment_mask)
    where id = any (changed_ids)
      and equipment_mask <> compute_equipment_mask(id, imported_equipment_mask);
  end if;
  return null;
end $$;

create trigger equipment_votes_count_inserts after insert on equipment_votes
  referencing new table as new_rows execute function update_place_equipment();
create trigger equipment_votes_count_updates after update on equipment_votes
  referencing old table as old_rows new table as new_rows execute function update_place_equipment();
create trigger equipment_votes_count_deletes after delete on equipment_votes
  referencing old table as old_rows execute function update_place_equipment();

create function apply_imported_equipment() returns trigger language plpgsql as $$
begin
  new.equipment_mask := compute_equipment_mask(new.id, new.imported_equipment_mask);
  return new;
end $$;

create trigger places_apply_imported_equipment
  before update of imported_equipment_mask on places
  for each row execute function apply_imported_equipment();

create function update_place_rating() returns trigger language plpgsql as $$
declare
  added_reviews reviews[];
  removed_reviews reviews[];
  change record;
  changed_ids uuid[];
begin
  if tg_op <> 'DELETE' then added_reviews := array(select new_rows::reviews from new_rows); end if;
  if tg_op <> 'INSERT' then removed_reviews := array(select old_rows::reviews from old_rows); end if;
  for change in
    select place_id, stars, sum(delta) as delta
    from (select *, 1 as delta from unnest(added_reviews) union all select *, -1 from unnest(removed_reviews)) versions
    group by place_id, stars having sum(delta) <> 0 order by place_id
  loop
    perform lock_place_tally(change.place_id);
    update place_tallies set star_counts[change.stars] = star_counts[change.stars] + change.delta
    where place_id = change.place_id;
    changed_ids := changed_ids || change.place_id;
  end loop;
  if changed_ids is not null then
    update places set (rating_sum, rating_count) = (
      select sum(stars * review_count), sum(review_count)
      from place_tallies, unnest(star_counts) with ordinality as counts (review_count, stars)
      where place_id = places.id
    )
    where id = any (changed_ids);
  end if;
  return null;
end $$;

create trigger reviews_count_inserts after insert on reviews
  referencing new table as new_rows execute function update_place_rating();
create trigger reviews_count_updates after update on reviews
  referencing old table as old_rows new table as new_rows execute function update_place_rating();
create trigger reviews_count_deletes after delete on reviews
  referencing old table as old_rows execute function update_place_rating();

create function update_place_photo_count() returns trigger language plpgsql as $$
begin
  if old.status = 'approved' then
    update places set photo_count = photo_count - 1 where id = old.place_id;
  end if;
  if new.status = 'approved' then
    update places set photo_count = photo_count + 1 where id = new.place_id;
  end if;
  return null;
end $$;

create trigger photos_update_place
  after insert or delete or update of place_id, status on photos
  for each row execute function update_place_photo_count();

-- Two athletes have checked in when the lowest and the highest user_id differ: two index probes.
create function refresh_place_verification(target_id uuid) returns void language plpgsql as $$
declare
  has_two_athletes boolean;
begin
  perform from places where id = target_id for no key update;
  has_two_athletes :=
    (select user_id from check_ins where place_id = target_id order by user_id limit 1)
    is distinct from
    (select user_id from check_ins where place_id = target_id order by user_id desc limit 1);
  update places set is_verified = has_two_athletes
  where id = target_id and is_verified <> has_two_athletes;
end $$;

create function update_place_verification() returns trigger language plpgsql as $$
begin
  if tg_op <> 'INSERT' then perform refresh_place_verification(old.place_id); end if;
  if tg_op <> 'DELETE' then perform refresh_place_verification(new.place_id); end if;
  return null;
end $$;

create trigger check_ins_update_place
  after insert or delete or update of place_id on check_ins
  for each row execute function update_place_verification();

-- Deleting an account updates these places. Locking them first, in id order, avoids deadlocks.
create function lock_user_places() returns trigger language plpgsql as $$
begin
  perform from places
  where id in (
    select place_id from check_ins where user_id = old.id
    union
    select place_id from photos where user_id = old.id
  )
  order by id for no key update;
  return old;
end $$;

create trigger users_lock_places
  before delete on users
  for each row execute function lock_user_places();
