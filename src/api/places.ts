import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { favoriteRoutes } from '@traction/core/api/favorites';
import { mapRoutes, type PlaceSummary } from '@traction/core/api/map';
import { placeRoutes, type Place } from '@traction/core/api/places';
import type { Equipment } from '@traction/core/equipment';
import { useCachedPlace } from './cachedPlaces';
import { buildQueryKey, useApiMutation, useApiQuery } from './hooks';

/** The responses that a change to a place makes stale. */
export const PLACE_READ_ROUTES = [
  placeRoutes.getPlace,
  mapRoutes.getViewport,
  mapRoutes.listNearest,
  mapRoutes.search,
  favoriteRoutes.listFavorites,
];

export interface PlaceQuery {
  data: Place | undefined;
  /** True while `data` holds only what the map knows: no votes, photos, reports or own review. */
  isPartial: boolean;
  error: Error | null;
  refetch(): Promise<unknown>;
}

interface VoteControls {
  /** The vote being sent: null for a withdrawal, undefined when idle. */
  pendingVote: boolean | null | undefined;
  sendVote(vote: boolean | null): void;
}

interface FavoriteControls {
  isFavorite: boolean;
  toggleFavorite(): void;
}

function toPartialPlace(summary: PlaceSummary): Place {
  return {
    ...summary,
    address: summary.town,
    country: '',
    mapLink: null,
    createdBy: null,
    rejectReason: null,
    sources: [],
    shareUrl: '',
    votes: [],
    starCounts: [],
    photos: [],
    openReports: [],
    notices: [],
    myReview: null,
    lastCheckInAt: null,
    isFavorite: false,
  };
}

/** Matches on the data's id, because a place is also cached under the ids merged into it. */
export function updateCachedPlace(
  queryClient: QueryClient,
  placeId: string,
  changes: Partial<Place>,
): void {
  queryClient.setQueriesData<Place>({ queryKey: buildQueryKey(placeRoutes.getPlace) }, place =>
    place?.id === placeId ? { ...place, ...changes } : undefined,
  );
}

export function usePlace(placeId: string): PlaceQuery {
  const { data, error, refetch } = useApiQuery(placeRoutes.getPlace, { params: { id: placeId } });
  const summary = useCachedPlace(placeId);
  return { data: data ?? (summary && toPartialPlace(summary)), isPartial: !data, error, refetch };
}

export function useEquipmentVote(placeId: string, equipment: Equipment): VoteControls {
  const queryClient = useQueryClient();
  const options = {
    invalidates: PLACE_READ_ROUTES,
    onSuccess: (place: Place) => updateCachedPlace(queryClient, placeId, place),
  };
  const save = useApiMutation(placeRoutes.saveVote, options);
  const withdrawal = useApiMutation(placeRoutes.withdrawVote, options);
  const params = { id: placeId, equipment };

  function sendVote(vote: boolean | null): void {
    if (save.isPending || withdrawal.isPending) return;
    if (vote === null) withdrawal.mutate({ params });
    else save.mutate({ params, body: { present: vote } });
  }

  if (withdrawal.isPending) return { sendVote, pendingVote: null };
  return { sendVote, pendingVote: save.isPending ? save.variables.body.present : undefined };
}

export function useFavorite(place: Place): FavoriteControls {
  const queryClient = useQueryClient();
  const nextValue = !place.isFavorite;
  const toggle = useApiMutation(
    nextValue ? favoriteRoutes.addFavorite : favoriteRoutes.removeFavorite,
    {
      invalidates: [placeRoutes.getPlace, favoriteRoutes.listFavorites],
      onSuccess: () => updateCachedPlace(queryClient, place.id, { isFavorite: nextValue }),
    },
  );
  return {
    isFavorite: toggle.isPending ? nextValue : place.isFavorite,
    toggleFavorite() {
      if (!toggle.isPending) toggle.mutate({ params: { id: place.id } });
    },
  };
}
