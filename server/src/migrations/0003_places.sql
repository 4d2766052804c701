create type place_type as enum ('park', 'gym');
create type place_status as enum ('pending', 'approved', 'rejected');
create type equipment_item as enum ('bars', 'dips', 'parallettes', 'rings', 'wallbars', 'other');

create table places (
  id uuid primary key default gen_random_uuid(),
  type place_type not null,
  -- Empty for an unnamed import, which is shown by its type and town.
  name text not null check (char_length(name) <= 120),
  lat double precision not null check (lat between -90 and 90),
  lon double precision not null check (lon between -180 and 180),
  address text not null default '',
  town text not null default '',
  country text not null default '' check (country ~ '^([A-Z]{2})?$'),
  amenity_mask smallint not null default 0 check (amenity_mask between 0 and 15),
  -- The items shown, derived from the votes and imported_equipment_mask.
  equipment_mask smallint not null default 0 check (equipment_mask between 0 and 63),
  -- Each item listed by an import counts as two present votes.
  imported_equipment_mask smallint not null default 0,
  -- The data sets to credit: 'osm' or 'data-es'.
  sources text[] not null default '{}',
  map_link text,
  status place_status not null default 'pending',
  rating_sum integer not null default 0,
  rating_count integer not null default 0 check (rating_count >= 0),
  rating_avg double precision not null
    generated always as (rating_sum::double precision / greatest(rating_count, 1)) stored,
  photo_count integer not null default 0 check (photo_count >= 0),
  is_verified boolean not null default false,
  -- Set when a correction is applied. An import then leaves the place as it is.
  edited_at timestamptz(3),
  -- Set, with status 'rejected', on a duplicate that was merged.
  merged_into_id uuid references places,
  created_by uuid references users on delete set null,
  created_at timestamptz(3) not null default now()
);
create index places_created_by on places (created_by, created_at) where created_by is not null;

create table check_ins (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  place_id uuid not null references places on delete cascade,
  at timestamptz(3) not null
);
create index check_ins_user_id on check_ins (user_id, place_id, at);
create index check_ins_place_id on check_ins (place_id, user_id);
