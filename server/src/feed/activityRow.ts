import type { ActivityDetails, ActivityKind } from '@traction/core/api/activityDetails';
import type { ActivityContent } from '@traction/core/api/feed';
import type { PlaceReference } from '@traction/core/api/map';
import type { Settings } from '../settings';
import { toAthlete, type AthleteRow } from '../users/athlete';

export interface ActivityRow extends AthleteRow {
  id: string;
  kind: ActivityKind;
  refId: string;
  createdAt: string;
  details: ActivityDetails;
  fireCount: number;
  clapCount: number;
  strongCount: number;
  place: PlaceReference | null;
}

/** The select list of an `ActivityRow`. `place` is null unless `placeCondition` holds. */
export function buildActivityColumns(placeCondition: string): string {
  return `
    activities.id, activities.kind, activities.ref_id as "refId",
    activities.created_at as "createdAt", activities.details,
    activities.fire_count as "fireCount", activities.clap_count as "clapCount",
    activities.strong_count as "strongCount",
    users.id as "athleteId", users.display_name as "displayName", users.xp,
    users.avatar_media_id as "avatarMediaId", users.pro_expires_at as "proExpiresAt",
    case when ${placeCondition} then (
      select json_build_object('id', id, 'type', type, 'name', name, 'town', town)
      from places where places.id = activities.place_id and places.status = 'approved'
    ) end as place`;
}

export function toActivityContent(settings: Settings, row: ActivityRow): ActivityContent {
  return {
    id: row.id,
    userId: row.athleteId,
    kind: row.kind,
    refId: row.refId,
    createdAt: row.createdAt,
    athlete: toAthlete(settings, row),
    place: row.place,
    details: row.details,
    reactionCounts: { fire: row.fireCount, clap: row.clapCount, strong: row.strongCount },
  };
}
