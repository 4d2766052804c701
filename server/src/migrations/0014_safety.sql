create type content_kind as enum ('athlete', 'review', 'photo', 'video', 'event');
create type content_report_category as enum (
  'harassment', 'inappropriate', 'spam', 'fake', 'privacy', 'other'
);
create type content_report_status as enum ('open', 'resolved', 'dismissed');

create table content_reports (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid references users on delete set null,
  kind content_kind not null,
  -- The id of the user, review, photo, record or event.
  target_id uuid not null,
  -- Null for content whose author had already deleted their account.
  author_id uuid references users on delete cascade,
  -- The text as it was reported, so that a later edit does not hide it from the moderator.
  excerpt text not null default '',
  media_id uuid references media on delete set null,
  category content_report_category not null,
  note text not null default '' check (char_length(note) <= 500),
  status content_report_status not null default 'open',
  created_at timestamptz(3) not null default now()
);
create unique index content_reports_open_target on content_reports (target_id, kind, reporter_id)
  where status = 'open';
create index content_reports_reporter_id on content_reports (reporter_id);
create index content_reports_author_id on content_reports (author_id);
create index content_reports_media_id on content_reports (media_id) where media_id is not null;

create index users_suspended on users (id) where suspension_reason is not null;
