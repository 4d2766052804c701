import type { UseMutationResult } from '@tanstack/react-query';
import { moderationRoutes, type ModerationSummary } from '@traction/core/api/moderation';
import { placeModerationRoutes } from '@traction/core/api/placeModeration';
import type { Route, RouteInput, RouteResponse } from '@traction/core/api/route';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../context/AuthContext';
import { useToast } from '../context/ToastContext';
import { useApiMutation, useApiQuery } from './hooks';
import { PLACE_READ_ROUTES } from './places';

// A merge moves items between places, so any decision can change any queue.
const ROUTES_CHANGED_BY_DECISION = [
  ...PLACE_READ_ROUTES,
  moderationRoutes.getSummary,
  moderationRoutes.listLog,
  placeModerationRoutes.listPlaces,
  placeModerationRoutes.listCorrections,
  placeModerationRoutes.listPhotos,
  placeModerationRoutes.listReports,
];

/** Undefined while loading, and for anyone but a moderator. */
export function useModerationSummary(): ModerationSummary | undefined {
  const isModerator = useAuth().user?.role === 'moderator';
  const { data } = useApiQuery(
    moderationRoutes.getSummary,
    {},
    { enabled: isModerator, persistence: 'none' },
  );
  return isModerator ? data : undefined;
}

/** The number of items in all moderation queues. It is 0 for anyone but a moderator. */
export function useModerationCount(): number {
  const summary = useModerationSummary();
  return summary ? Object.values(summary).reduce((sum, count) => sum + count, 0) : 0;
}

export function useDecision<R extends Route>(
  route: R,
): UseMutationResult<RouteResponse<R>, Error, RouteInput<R>> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return useApiMutation(route, {
    invalidates: ROUTES_CHANGED_BY_DECISION,
    onSuccess: () => showToast({ message: t('moderation.decided') }),
  });
}
