import type { UseQueryResult } from '@tanstack/react-query';
import { badgeRoutes, type BadgeStatus } from '@traction/core/api/badges';
import type { Page } from '@traction/core/api/page';
import { useApiQuery } from './hooks';

export function useBadges(userId: string): UseQueryResult<Page<BadgeStatus>> {
  return useApiQuery(badgeRoutes.listBadges, { params: { id: userId } });
}
