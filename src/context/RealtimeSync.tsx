import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { realtimeRoutes } from '@traction/core/api/realtime';
import { userRoutes } from '@traction/core/api/users';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { invalidateRoutes } from '../api/hooks';
import { applyRealtimeEvent, invalidateLiveQueries } from '../api/realtime/applyEvent';
import { createRealtimeConnection } from '../api/realtime/connection';
import { listTopics, topicChanges } from '../api/realtime/topics';
import { useAuth } from './AuthContext';
import { useServices } from './ServicesContext';

/** Applies live events to the query cache while the app is online and in the foreground. */
export function RealtimeSync(): null {
  const { network } = useServices();
  const { token } = useAuth();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!token) return undefined;
    const connection = createRealtimeConnection({
      openSocket: () => network.openSocket(realtimeRoutes.openSocket.path, token),
      listTopics,
      onConnect: () => invalidateLiveQueries(queryClient),
      onEvent: event => applyRealtimeEvent(queryClient, event),
      // The response is a 401 or carries the suspension, and either changes the screen.
      onAccessRevoked: () => invalidateRoutes(queryClient, [userRoutes.getMe]),
    });

    // iOS is briefly 'inactive' under system dialogs, which is not worth a reconnection.
    function updateConnection(appState = AppState.currentState): void {
      connection.setEnabled(onlineManager.isOnline() && appState !== 'background');
    }

    const appStateSubscription = AppState.addEventListener('change', updateConnection);
    const cleanups = [
      () => appStateSubscription.remove(),
      onlineManager.subscribe(() => updateConnection()),
      topicChanges.subscribe(connection.syncTopics),
      () => connection.setEnabled(false),
    ];
    updateConnection();
    return () => cleanups.forEach(cleanup => cleanup());
  }, [network, token, queryClient]);

  return null;
}
