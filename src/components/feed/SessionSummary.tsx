import type { ActivityDetails } from '@traction/core/api/activityDetails';
import { findCatalogExercise } from '@traction/core/catalog/exercises';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { space } from '../../theme';
import { Row } from '../Layout';
import { Metric } from '../Metric';
import { Tag } from '../Tag';

const MAX_EXERCISE_TAGS = 3;

interface Props {
  session: NonNullable<ActivityDetails['session']>;
}

/** The body of a workout's card: its totals and first exercises. */
export function SessionSummary({ session }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatDuration, localizeText } = useFormatters();
  const { totalReps, totalHoldSec, setCount, durationSec } = session;
  const exercises = session.exerciseIds.flatMap(id => findCatalogExercise(id) ?? []);
  const hiddenCount = exercises.length - MAX_EXERCISE_TAGS;
  return (
    <>
      <Row $gap={space.x3} $wrap>
        {totalReps > 0 && (
          <Metric
            value={formatNumber(totalReps)}
            label={t('feed.session.reps', { count: totalReps })}
          />
        )}
        {totalHoldSec > 0 && (
          <Metric value={formatDuration(totalHoldSec)} label={t('feed.session.hold')} />
        )}
        <Metric
          value={formatNumber(setCount)}
          label={t('feed.session.sets', { count: setCount })}
        />
        <Metric value={formatDuration(durationSec)} label={t('feed.session.duration')} />
      </Row>
      {exercises.length > 0 && (
        <Row $gap={space.x1} $wrap>
          {exercises.slice(0, MAX_EXERCISE_TAGS).map(({ id, name }) => (
            <Tag key={id} label={localizeText(name)} />
          ))}
          {hiddenCount > 0 && <Tag label={`+${hiddenCount}`} />}
        </Row>
      )}
    </>
  );
}
