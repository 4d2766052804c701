import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { Page } from '@traction/core/api/page';
import {
  skillRoutes,
  type Board,
  type BoardScope,
  type PlaceLeader,
} from '@traction/core/api/skills';
import type { Category } from '@traction/core/categories';
import { useApiList, useApiQuery, type PagedData } from './hooks';

export type BoardQueryResult = UseInfiniteQueryResult<PagedData<Board>>;

export type BoardFilter = { scope: BoardScope } | { placeId: string };

export function useSkillBoard(skillId: string, filter: BoardFilter): BoardQueryResult {
  return useApiList(skillRoutes.getSkillBoard, { params: { id: skillId }, query: filter });
}

export function useCategoryBoard(category: Category, scope: BoardScope): BoardQueryResult {
  return useApiList(skillRoutes.getCategoryBoard, { params: { category }, query: { scope } });
}

export function usePlaceLeaders(placeId: string): UseQueryResult<Page<PlaceLeader>> {
  return useApiQuery(skillRoutes.listPlaceLeaders, { params: { id: placeId } });
}
