import { useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { Route, RouteInput, RouteResponse } from '@traction/core/api/route';
import { safetyRoutes } from '@traction/core/api/safety';
import { useToast } from '../context/ToastContext';
import { useApiMutation } from './hooks';

/** A block, take-down or suspension. It can change what any screen shows, so all queries go stale. */
export function useSafetyMutation<R extends Route>(
  route: R,
  successMessage: string,
  onSuccess?: () => void,
): UseMutationResult<RouteResponse<R>, Error, RouteInput<R>> {
  const queryClient = useQueryClient();
  const { showToast } = useToast();
  return useApiMutation(route, {
    invalidates: [safetyRoutes.listContentReports],
    onSuccess() {
      onSuccess?.();
      showToast({ message: successMessage, tone: 'success' });
      void queryClient.invalidateQueries();
    },
  });
}
