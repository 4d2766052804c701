import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  notificationRoutes,
  type PushSettings,
  type PushTopic,
} from '@traction/core/api/notifications';
import { useAuth } from '../context/AuthContext';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import type { PermissionStatus } from '../services/permission';
import { buildQueryKey, invalidateRoutes, useApiQuery } from './hooks';

/** The routes whose responses a new notice makes stale. */
export const INBOX_ROUTES = [
  notificationRoutes.listNotifications,
  notificationRoutes.getUnreadCount,
];

const PERMISSION_QUERY_KEY = ['pushPermission'];
const SETTINGS_QUERY_KEY = buildQueryKey(notificationRoutes.getPushSettings, {});

export function useUnreadCount(): number {
  return useApiQuery(notificationRoutes.getUnreadCount, {}).data?.count ?? 0;
}

/** A failure shows no error: the notices stay unread until the next visit. */
export function useMarkInboxRead(): (until: string) => void {
  const { api } = useAuth();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: (until: string) => api.call(notificationRoutes.markRead, { body: { until } }),
    onSuccess: () => invalidateRoutes(queryClient, INBOX_ROUTES),
  });
  return mutate;
}

/** Reads the permission again on each return to the app, since system settings can change it. */
export function usePushPermission(): UseQueryResult<PermissionStatus> {
  const { push } = useServices();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermission(),
    refetchOnWindowFocus: 'always',
    refetchOnMount: 'always',
  });
}

/** Returns a function that shows the system prompt, unless the athlete has already answered it. */
export function useRequestPushPermission(): () => void {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    async mutationFn() {
      const permission = await push.getPermission();
      return permission === 'undetermined' ? push.requestPermission() : permission;
    },
    onSuccess: permission => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
  });
  return () => mutate();
}

interface TopicChange {
  topic: PushTopic;
  isEnabled: boolean;
}

/** Returns a function that moves a toggle at once, and moves it back if the save fails. */
export function useSetPushTopic(): (change: TopicChange) => void {
  const { api } = useAuth();
  const queryClient = useQueryClient();
  const { showError } = useToast();

  function updateCache({ topic, isEnabled }: TopicChange): void {
    queryClient.setQueryData<PushSettings>(
      SETTINGS_QUERY_KEY,
      settings => settings && { ...settings, [topic]: isEnabled },
    );
  }

  const { mutate } = useMutation({
    // Mutations that share a scope reach the server in order.
    scope: { id: 'pushSettings' },
    mutationFn: ({ topic, isEnabled }: TopicChange) =>
      api.call(notificationRoutes.updatePushSettings, { body: { [topic]: isEnabled } }),
    async onMutate(change) {
      await queryClient.cancelQueries({ queryKey: SETTINGS_QUERY_KEY });
      updateCache(change);
    },
    onError(error, { topic, isEnabled }) {
      updateCache({ topic, isEnabled: !isEnabled });
      void queryClient.invalidateQueries({ queryKey: SETTINGS_QUERY_KEY });
      showError(error);
    },
  });
  return mutate;
}
