import { COMMUNITY_TOPIC } from '@traction/core/api/realtime';
import type { Context } from '../context';
import { toActivityContent } from '../feed/activityRow';
import {
  selectCommunityExclusions,
  selectFollowerAudiences,
  selectSubscriberAudiences,
} from './audiences';
import { sendEvent, type ConnectionRegistry } from './connections';

async function sendToFollowers(
  { pool, settings }: Context,
  registry: ConnectionRegistry,
  activityIds: string[],
): Promise<void> {
  const connectedUserIds = registry.listUserIds();
  if (connectedUserIds.length === 0) return;
  for (const row of await selectFollowerAudiences(pool, [activityIds, connectedUserIds])) {
    sendEvent(row.viewerIds.flatMap(registry.listByUser), {
      type: 'activityCreated',
      activity: toActivityContent(settings, row),
    });
  }
}

/** Each subscriber is told once, so a busy community costs a phone one message per refresh. */
async function notifyCommunitySubscribers(
  { pool }: Context,
  registry: ConnectionRegistry,
  activityIds: string[],
): Promise<void> {
  if (registry.listByTopic(COMMUNITY_TOPIC).length === 0) return;
  const rows = await selectCommunityExclusions(pool, [activityIds]);
  const recipients = registry
    .listByTopic(COMMUNITY_TOPIC)
    .filter(({ userId }) => rows.some(row => !row.excludedUserIds.includes(userId)));
  sendEvent(recipients, { type: 'communityUpdated' });
  for (const connection of recipients) {
    registry.setTopics(
      connection,
      connection.topics.filter(topic => topic !== COMMUNITY_TOPIC),
    );
  }
}

export async function sendCreatedActivities(
  context: Context,
  registry: ConnectionRegistry,
  activityIds: string[],
): Promise<void> {
  await sendToFollowers(context, registry, activityIds);
  await notifyCommunitySubscribers(context, registry, activityIds);
}

export async function sendUpdatedActivities(
  { pool, settings }: Context,
  registry: ConnectionRegistry,
  activityIds: string[],
): Promise<void> {
  const subscriptions = activityIds.flatMap(activityId =>
    registry.listByTopic(activityId).map(({ userId }) => ({ activityId, userId })),
  );
  if (subscriptions.length === 0) return;
  const rows = await selectSubscriberAudiences(pool, [
    subscriptions.map(({ activityId }) => activityId),
    subscriptions.map(({ userId }) => userId),
  ]);
  for (const row of rows) {
    const viewerIds = new Set(row.viewerIds);
    const recipients = registry.listByTopic(row.id).filter(({ userId }) => viewerIds.has(userId));
    sendEvent(recipients, { type: 'activityUpdated', activity: toActivityContent(settings, row) });
  }
}
