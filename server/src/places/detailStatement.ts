import type { Notice, OpenReport } from '@traction/core/api/reports';
import type { Review } from '@traction/core/api/reviews';
import type { Equipment } from '@traction/core/equipment';
import { defineStatement } from '../database/statement';
import type { PhotoRow } from './photos';
import type { PlaceRow } from './visibility';

// Every list is capped and read in index order, so the cost does not grow with the contributions.
const MAX_LIST_LENGTH = 10;

/** An aggregate over no rows is null. */
export interface DetailRow extends Pick<
  PlaceRow,
  | 'summary'
  | 'status'
  | 'address'
  | 'country'
  | 'sources'
  | 'importedEquipmentMask'
  | 'mapLink'
  | 'rejectReason'
  | 'mergedIntoId'
  | 'createdBy'
> {
  isAuthorHidden: boolean;
  presentCounts: number[] | null;
  absentCounts: number[] | null;
  starCounts: number[] | null;
  photos: PhotoRow[] | null;
  openReports: OpenReport[] | null;
  notices: Notice[] | null;
  myVotes: Partial<Record<Equipment, boolean>> | null;
  myReview: Review | null;
  lastCheckInAt: string | null;
  isFavorite: boolean;
}

/** Formats a time inside JSON as the API writes it, whatever the session's time zone. */
function formatIsoTime(column: string): string {
  return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const PHOTOS = `
  select json_agg(json_build_object(
    'id', id, 'mediaId', media_id, 'userId', user_id, 'status', status,
    'createdAt', ${formatIsoTime('created_at')}
  ))
  from (
    (
      select * from photos
      where place_id = $1 and status = 'pending' and (user_id = $2 or ($3 and is_sent_with_place))
      order by created_at desc, id desc limit ${MAX_LIST_LENGTH}
    ) union all (
      select * from photos
      where place_id = $1 and status = 'approved' and user_id <> all (hidden.user_ids)
      order by created_at desc, id desc limit ${MAX_LIST_LENGTH}
    )
  ) as visible_photos`;

const OPEN_REPORTS = `
  select json_agg(report) from (
    select id, kind, case when user_id = $2 or $3 then note end as note,
      ${formatIsoTime('created_at')} as "createdAt"
    from reports where place_id = $1 and status = 'open'
    order by created_at desc limit ${MAX_LIST_LENGTH}
  ) as report`;

const NOTICES = `
  select json_agg(notice) from (
    select id, kind, text, ${formatIsoTime('ends_at')} as "endsAt"
    from notices where place_id = $1 and ends_at > now()
    order by ends_at desc limit ${MAX_LIST_LENGTH}
  ) as notice`;

const MY_REVIEW = `
  select json_build_object(
    'id', id, 'placeId', place_id, 'userId', user_id, 'stars', stars, 'text', text,
    'createdAt', ${formatIsoTime('created_at')}, 'updatedAt', ${formatIsoTime('updated_at')}
  )
  from reviews where user_id = $2 and place_id = $1`;

export const selectPlaceDetail = defineStatement<
  [placeId: string, viewerId: string | null, isModerator: boolean],
  DetailRow
>(
  'select_place_detail',
  `select summary, status, address, country, sources,
    imported_equipment_mask as "importedEquipmentMask", map_link as "mapLink",
    reject_reason as "rejectReason", merged_into_id as "mergedIntoId",
    created_by as "createdBy", created_by = any (hidden.user_ids) is true as "isAuthorHidden",
    present_counts as "presentCounts", absent_counts as "absentCounts", star_counts as "starCounts",
    (${PHOTOS}) as photos,
    (${OPEN_REPORTS}) as "openReports",
    (${NOTICES}) as notices,
    (${MY_REVIEW}) as "myReview",
    (
      select json_object_agg(equipment, present) from equipment_votes
      where user_id = $2 and place_id = $1
    ) as "myVotes",
    (select max(at) from check_ins where user_id = $2 and place_id = $1) as "lastCheckInAt",
    exists (select from favorites where user_id = $2 and place_id = $1) as "isFavorite"
  from places
  left join place_tallies on place_tallies.place_id = places.id
  cross join (
    select coalesce(array_agg(user_id), '{}') as user_ids from hidden_users where viewer_id = $2
  ) as hidden
  where places.id = $1`,
);
