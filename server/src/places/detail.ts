import { placeRoutes, type EquipmentTally, type Place } from '@traction/core/api/places';
import { buildRouteUrl } from '@traction/core/api/route';
import { decodeEquipmentMask, EQUIPMENT } from '@traction/core/equipment';
import { IMPORT_VOTE_COUNT } from '@traction/core/equipmentVotes';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import type { Viewer } from '../auth/caller';
import type { Context } from '../context';
import { toPlaceSummary } from '../map/placeSummary';
import type { Settings } from '../settings';
import { selectPlaceDetail, type DetailRow } from './detailStatement';
import { toPhoto } from './photos';
import { canViewPlace } from './visibility';

function listTallies(row: DetailRow): EquipmentTally[] {
  const importedItems = decodeEquipmentMask(row.importedEquipmentMask);
  return EQUIPMENT.map((equipment, index) => {
    const isImported = importedItems.includes(equipment);
    return {
      equipment,
      presentCount: (row.presentCounts?.[index] ?? 0) + (isImported ? IMPORT_VOTE_COUNT : 0),
      absentCount: row.absentCounts?.[index] ?? 0,
      isImported,
      myVote: row.myVotes?.[equipment] ?? null,
    };
  });
}

function toPlace(settings: Settings, viewer: Viewer, row: DetailRow): Place {
  const summary = toPlaceSummary(row);
  const votes = listTallies(row);
  return {
    ...summary,
    equipment:
      row.status === 'approved'
        ? summary.equipment
        : votes
            .filter(tally => tally.presentCount > tally.absentCount)
            .map(tally => tally.equipment),
    address: row.address,
    country: row.country,
    mapLink: row.mapLink,
    createdBy: viewer.userId === null || row.isAuthorHidden ? null : row.createdBy,
    rejectReason: row.rejectReason,
    sources: row.sources,
    shareUrl:
      settings.publicUrl + buildRouteUrl(placeRoutes.getSharePage, { params: { id: summary.id } }),
    votes,
    starCounts: row.starCounts ?? [0, 0, 0, 0, 0],
    photos: (row.photos ?? []).map(photo => toPhoto(settings, viewer, photo)),
    openReports: row.openReports ?? [],
    notices: row.notices ?? [],
    myReview: row.myReview,
    lastCheckInAt: row.lastCheckInAt,
    isFavorite: row.isFavorite,
  };
}

export async function getPlace(context: Context, viewer: Viewer, placeId: string): Promise<Place> {
  const isModerator = viewer.role === 'moderator';
  const [row] = await selectPlaceDetail(context.pool, [placeId, viewer.userId, isModerator]);
  if (row?.mergedIntoId) return getPlace(context, viewer, row.mergedIntoId);
  if (!row || !canViewPlace(viewer, row)) throw new RefusalError(commonRefusals.notFound);
  return toPlace(context.settings, viewer, row);
}
