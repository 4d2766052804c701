import { CLOSE_CODES } from '@traction/core/api/realtime';
import type { Context } from '../context';
import { sendCreatedActivities, sendUpdatedActivities } from './activityFanOut';
import { createBatcher } from './batcher';
import { closeConnections, sendEvent, type ConnectionRegistry } from './connections';
import { REALTIME_CHANNEL, type ChannelMessage } from './publish';

const BATCH_DELAY_MS = 150;

type ActivityMessage = Extract<ChannelMessage, { activityId: string }>;

function listActivityIds(messages: ActivityMessage[], type: ActivityMessage['type']): string[] {
  const matchingMessages = messages.filter(message => message.type === type);
  return [...new Set(matchingMessages.map(message => message.activityId))];
}

/** Routes the messages of REALTIME_CHANNEL to this process's sockets. Returns the stop function. */
export function startDispatcher(
  context: Context,
  registry: ConnectionRegistry,
): () => Promise<void> {
  /** Clients refetch when they reconnect, which recovers the events that were lost. */
  function restartConnections(): void {
    closeConnections(registry.listAll(), CLOSE_CODES.serviceRestart);
  }

  async function sendActivityBatch(messages: ActivityMessage[]): Promise<void> {
    try {
      await sendCreatedActivities(context, registry, listActivityIds(messages, 'activityCreated'));
      await sendUpdatedActivities(context, registry, listActivityIds(messages, 'activityUpdated'));
      for (const activityId of listActivityIds(messages, 'activityDeleted')) {
        sendEvent(registry.listByTopic(activityId), { type: 'activityDeleted', activityId });
      }
    } catch (error) {
      // The sockets stay open: thousands of refetches would add load to a database that is failing.
      context.logger.warn({ err: error, messageCount: messages.length }, 'Activity fan-out failed');
    }
  }

  const activityBatcher = createBatcher(BATCH_DELAY_MS, sendActivityBatch);

  function dispatchMessage(message: ChannelMessage): void {
    switch (message.type) {
      case 'userEvent':
        return sendEvent(registry.listByUser(message.userId), message.event);
      case 'userSuspended':
        return closeConnections(registry.listByUser(message.userId), CLOSE_CODES.accessRevoked);
      case 'tokenRevoked':
        return closeConnections(
          registry
            .listByUser(message.userId)
            .filter(({ tokenHash }) => tokenHash === message.tokenHash),
          CLOSE_CODES.accessRevoked,
        );
      default:
        return activityBatcher.add(message);
    }
  }

  context.listener.subscribe({
    channel: REALTIME_CHANNEL,
    onMessage: payload => dispatchMessage(JSON.parse(payload)),
    onConnect: restartConnections,
  });
  return activityBatcher.stop;
}
