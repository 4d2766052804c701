import type { UseQueryResult } from '@tanstack/react-query';
import { peopleRoutes, type AthleteProfile } from '@traction/core/api/people';
import { useApiQuery } from './hooks';

export function useAthleteProfile(userId: string): UseQueryResult<AthleteProfile> {
  return useApiQuery(peopleRoutes.getAthlete, { params: { id: userId } });
}
