-- A feed page asks whether each author follows the viewer, so those rows share an index page.
-- `follows_follower_id` lists whom an athlete follows.
alter table follows drop constraint follows_pkey, add primary key (followee_id, follower_id);
