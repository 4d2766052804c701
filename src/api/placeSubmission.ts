import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { PlaceSummary } from '@traction/core/api/map';
import { placeRoutes, type Place, type PlaceInput } from '@traction/core/api/places';
import { submissionRoutes } from '@traction/core/api/submissions';
import { useRef, useState } from 'react';
import { useAuth } from '../context/AuthContext';
import { createId } from '../utils/createId';
import { buildQueryKey, invalidateRoutes } from './hooks';
import type { PhotoUploads } from './photoUploads';
import { PLACE_READ_ROUTES } from './places';

type PlaceDraft = Omit<PlaceInput, 'id' | 'country' | 'mediaIds'>;

interface SubmissionResult {
  /** Null when duplicates or a cancelled upload stopped the submission. */
  place: Place | null;
  duplicates: PlaceSummary[];
}

interface PlaceSubmission {
  isPending: boolean;
  createdPlaceId: string | undefined;
  error: Error | null;
  /** The nearby places that stopped the last submission. */
  duplicates: PlaceSummary[];
  submitDraft(draft: PlaceDraft): void;
  submitDespiteDuplicates(): void;
  dismissDuplicates(): void;
}

/** Checks for duplicates, uploads the photos, then creates the place. Retries reuse one id. */
export function usePlaceSubmission(uploads: PhotoUploads): PlaceSubmission {
  const { api } = useAuth();
  const queryClient = useQueryClient();
  const [id] = useState(createId);
  // After a lost reply, the place itself is among its duplicates.
  const ignoredPlaceIds = useRef([id]);

  async function findDuplicates({ type, lat, lon }: PlaceDraft): Promise<PlaceSummary[]> {
    const { items } = await api.call(placeRoutes.listDuplicates, { query: { type, lat, lon } });
    return items.filter(place => !ignoredPlaceIds.current.includes(place.id));
  }

  async function createPlace(draft: PlaceDraft, mediaIds: string[]): Promise<Place> {
    const place = await api.call(placeRoutes.createPlace, { body: { ...draft, id, mediaIds } });
    invalidateRoutes(queryClient, [...PLACE_READ_ROUTES, submissionRoutes.listSubmissions]);
    queryClient.setQueryData(buildQueryKey(placeRoutes.getPlace, { params: { id } }), place);
    return place;
  }

  const mutation = useMutation({
    async mutationFn(draft: PlaceDraft): Promise<SubmissionResult> {
      const duplicates = await findDuplicates(draft);
      if (duplicates.length > 0) return { duplicates, place: null };
      return {
        duplicates,
        place: await uploads.submitWithPhotos(mediaIds => createPlace(draft, mediaIds)),
      };
    },
  });
  const duplicates = mutation.data?.duplicates ?? [];

  return {
    isPending: mutation.isPending,
    createdPlaceId: mutation.data?.place?.id,
    error: mutation.error,
    duplicates,
    submitDraft: mutation.mutate,
    submitDespiteDuplicates() {
      ignoredPlaceIds.current.push(...duplicates.map(place => place.id));
      if (mutation.variables) mutation.mutate(mutation.variables);
    },
    dismissDuplicates: mutation.reset,
  };
}
