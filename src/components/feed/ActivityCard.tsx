import type { Activity } from '@traction/core/api/feed';
import { findCatalogExercise } from '@traction/core/catalog/exercises';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTopicSubscription } from '../../api/realtime/topics';
import { useFormatters } from '../../i18n/format';
import { Card } from '../Card';
import { AthleteRow } from '../people/AthleteRow';
import { ActivityPlace } from './ActivityPlace';
import { BadgeSummary } from './BadgeSummary';
import { ReactionBar } from './ReactionBar';
import { RecordSummary } from './RecordSummary';
import { SessionSummary } from './SessionSummary';

interface Props {
  activity: Activity;
  /** False on the author's own screens. */
  opensProfile?: boolean;
}

/** One activity with its reactions, kept live while it is mounted. */
export const ActivityCard = memo(function ActivityCardContent({
  activity,
  opensProfile,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  useTopicSubscription(activity.id);
  const {
    kind,
    place,
    details: { record, session, badge },
  } = activity;
  const firstExercise = findCatalogExercise(session?.exerciseIds[0] ?? '');

  return (
    <Card barColor={firstExercise?.category} glowColor={record && 'record'}>
      <AthleteRow
        athlete={activity.athlete}
        subtitle={`${t(`feed.kinds.${kind}`)} · ${formatRelativeTime(activity.createdAt)}`}
        opensProfile={opensProfile}
      />
      {record && <RecordSummary recordId={activity.refId} record={record} />}
      {session && <SessionSummary session={session} />}
      {badge && <BadgeSummary code={badge.code} />}
      {place && <ActivityPlace place={place} isProminent={kind === 'checkin'} />}
      <ReactionBar activity={activity} />
    </Card>
  );
});
