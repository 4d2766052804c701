import { moderationRoutes } from '@traction/core/api/moderation';
import { useAuth } from '../context/AuthContext';
import { useApiQuery } from './hooks';

/** The number of items in all moderation queues. It is 0 for anyone but a moderator. */
export function useModerationCount(): number {
  const isModerator = useAuth().user?.role === 'moderator';
  const { data } = useApiQuery(
    moderationRoutes.getSummary,
    {},
    { enabled: isModerator, persistence: 'none' },
  );
  return isModerator && data ? Object.values(data).reduce((sum, count) => sum + count, 0) : 0;
}
