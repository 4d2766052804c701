import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { peopleRoutes, type AthleteProfile, type Person } from '@traction/core/api/people';
import type { Route } from '@traction/core/api/route';
import { skillRoutes } from '@traction/core/api/skills';
import { useAuth } from '../context/AuthContext';
import { ACTIVITY_ROUTES } from './feed';
import { buildQueryKey, invalidateRoutes, useApiQuery } from './hooks';
import { updateCachedItem } from './listCache';
import { useOptimisticToggle } from './useOptimisticToggle';

const PERSON_LIST_KEYS = [
  peopleRoutes.searchAthletes,
  peopleRoutes.listSuggestions,
  peopleRoutes.listFollowers,
  peopleRoutes.listFollowing,
].map(route => buildQueryKey(route));

/** The routes that are refetched when the viewer follows or unfollows an athlete. */
export const FOLLOW_ROUTES: Route[] = [
  ...ACTIVITY_ROUTES,
  peopleRoutes.getAthlete,
  skillRoutes.getSkillBoard,
  skillRoutes.getCategoryBoard,
];

export function useAthleteProfile(userId: string): UseQueryResult<AthleteProfile> {
  return useApiQuery(peopleRoutes.getAthlete, { params: { id: userId } });
}

export function useFollowToggle({ id, isFollowee: value }: Person): () => void {
  const { api } = useAuth();
  const queryClient = useQueryClient();
  const input = { params: { id } };
  return useOptimisticToggle({
    key: `follow:${id}`,
    value,
    showValue(isFollowee) {
      updateCachedItem<Person>(queryClient, PERSON_LIST_KEYS, id, person => ({
        ...person,
        isFollowee,
      }));
      queryClient.setQueryData<AthleteProfile>(
        buildQueryKey(peopleRoutes.getAthlete, input),
        profile => profile && { ...profile, isFollowee },
        { updatedAt: 0 },
      );
    },
    async saveValue(isFollowee) {
      await api.call(isFollowee ? peopleRoutes.followAthlete : peopleRoutes.unfollowAthlete, input);
      invalidateRoutes(queryClient, FOLLOW_ROUTES);
      // Refetched at the next navigation, so that no row moves under the athlete's finger.
      for (const queryKey of PERSON_LIST_KEYS) {
        void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
      }
    },
  });
}
