-- With the author in each queue's index, the moderation summary counts without reading the tables.
drop index records_pending, places_moderation_queue, photos_moderation_queue,
  reports_moderation_queue, corrections_moderation_queue;

create index records_pending on records (created_at, id) include (user_id) where status = 'pending';
create index places_moderation_queue on places (created_at, id) include (created_by)
  where status = 'pending';
create index photos_moderation_queue on photos (created_at, id) include (user_id)
  where status = 'pending' and not is_sent_with_place;
create index reports_moderation_queue on reports (created_at, id) include (user_id)
  where status = 'open';
create index corrections_moderation_queue on corrections (created_at, id) include (user_id)
  where status = 'pending';
