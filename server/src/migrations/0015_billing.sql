create type app_store as enum ('apple', 'google');

-- One row per Apple transaction (each renewal is one) or Google purchase token.
-- users.pro_expires_at is the latest end of access among a user's rows.
create table store_purchases (
  store app_store not null,
  purchase_id text not null,
  -- Shared by the renewals of one subscription.
  subscription_id text not null,
  -- The row outlives its account, so that a refunded receipt cannot be replayed on a new one.
  user_id uuid references users on delete set null,
  plan_id text not null,
  expires_at timestamptz(3) not null,
  grace_expires_at timestamptz(3),
  is_revoked boolean not null,
  -- When the store reported this state. An earlier report never replaces a later one.
  reported_at timestamptz(3) not null,
  primary key (store, purchase_id)
);
create index store_purchases_subscription_id on store_purchases (store, subscription_id);
create index store_purchases_user_id on store_purchases (user_id);
