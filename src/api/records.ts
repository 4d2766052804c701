import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';
import { moderationRoutes } from '@traction/core/api/moderation';
import type { Page } from '@traction/core/api/page';
import { recordRoutes, type SkillBest, type SkillRecord } from '@traction/core/api/records';
import type { Route, RouteInput, RouteResponse } from '@traction/core/api/route';
import { skillRoutes } from '@traction/core/api/skills';
import { useAccount } from '../context/AccountContext';
import { useApiList, useApiMutation, useApiQuery, type PagedData } from './hooks';

type RouteMutation<R extends Route> = UseMutationResult<RouteResponse<R>, Error, RouteInput<R>>;

/** The routes whose responses change when a record is submitted, withdrawn or decided. */
export const RECORD_ROUTES: Route[] = [
  recordRoutes.getRecord,
  recordRoutes.listOwnRecords,
  recordRoutes.listBests,
  recordRoutes.listPendingRecords,
  skillRoutes.getSkillBoard,
  skillRoutes.getCategoryBoard,
  skillRoutes.listPlaceLeaders,
];

const JUDGING_ROUTES = [...RECORD_ROUTES, moderationRoutes.getSummary];

export function useRecord(recordId: string): UseQueryResult<SkillRecord> {
  return useApiQuery(recordRoutes.getRecord, { params: { id: recordId } });
}

/** The signed-in athlete's own bests are pinned, because tiers and record offers work offline. */
export function useBests(athleteId: string | null): UseQueryResult<Page<SkillBest>> {
  const { userId } = useAccount();
  return useApiQuery(
    recordRoutes.listBests,
    { params: { id: athleteId ?? '' } },
    { enabled: athleteId !== null, persistence: athleteId === userId ? 'pinned' : 'recent' },
  );
}

export function useOwnBests(): UseQueryResult<Page<SkillBest>> {
  return useBests(useAccount().userId);
}

export function useOwnRecords(): UseInfiniteQueryResult<
  PagedData<RouteResponse<typeof recordRoutes.listOwnRecords>>
> {
  return useApiList(recordRoutes.listOwnRecords, { query: {} });
}

export function usePendingRecords(): UseInfiniteQueryResult<PagedData<Page<SkillRecord>>> {
  return useApiList(recordRoutes.listPendingRecords, { query: {} }, { persistence: 'none' });
}

export function useWithdrawRecord(): RouteMutation<typeof recordRoutes.withdrawRecord> {
  return useApiMutation(recordRoutes.withdrawRecord, { invalidates: RECORD_ROUTES });
}

export function useDecideRecord(): RouteMutation<typeof recordRoutes.decideRecord> {
  return useApiMutation(recordRoutes.decideRecord, { invalidates: JUDGING_ROUTES });
}

export function useRevokeRecord(): RouteMutation<typeof recordRoutes.revokeRecord> {
  return useApiMutation(recordRoutes.revokeRecord, { invalidates: JUDGING_ROUTES });
}
