import { toggleEntryOpen } from '@traction/core/workout/entries';
import { isEntryComplete, type WorkoutEntry } from '@traction/core/workout/liveWorkout';
import { listBestSetIds } from '@traction/core/workout/sets';
import { toMeasure, toWorkoutSet } from '@traction/core/workout/setValues';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useHistory } from '../../../context/HistoryContext';
import { useTraining } from '../../../context/TrainingContext';
import { useUpdateWorkout } from '../../../context/WorkoutContext';
import { formatClock } from '../../../i18n/format';
import { space } from '../../../theme';
import { Card } from '../../Card';
import { IconButton } from '../../IconButton';
import { CheckIcon } from '../../icons/CheckIcon';
import { MoreIcon } from '../../icons/MoreIcon';
import { TrendIcon } from '../../icons/TrendIcon';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { SetTags } from '../SetTags';
import { useExerciseText } from '../useExerciseText';
import { useSetFormatter } from '../useSetFormatter';
import { LoggedSets } from './LoggedSets';
import { SetComposer } from './SetComposer';

interface Props {
  entry: WorkoutEntry;
  supersetLabel: string | null;
  isOpen: boolean;
  isCircuitRunning: boolean;
  onOpenMenu(entryId: string): void;
}

function EntrySummary({ entry }: Pick<Props, 'entry'>): ReactElement {
  const { t } = useTranslation();
  const formatSet = useSetFormatter();
  const { target, sets, unit, draft, isLinkedToNext } = entry;
  const parts = target
    ? [
        t('workout.entry.progress', { done: sets.length, total: target.sets }),
        formatSet(toMeasure(unit, target.value)),
      ]
    : [t('common.sets', { count: sets.length })];
  if (draft.restSec > 0 && !isLinkedToNext)
    parts.push(t('training.plans.rest', { time: formatClock(draft.restSec) }));
  const isComplete = isEntryComplete(entry);
  return (
    <Row $gap={space.x1}>
      {isComplete && <CheckIcon size={15} color="action" />}
      <Text variant="caption" color={isComplete ? 'action' : 'quiet'} tabular>
        {parts.join(' · ')}
      </Text>
    </Row>
  );
}

/** One exercise of the live workout: its sets as tags when closed, and the logging controls when open. */
export function EntryCard({
  entry,
  supersetLabel,
  isOpen,
  isCircuitRunning,
  onOpenMenu,
}: Props): ReactElement {
  const { t } = useTranslation();
  const updateWorkout = useUpdateWorkout();
  const exercise = useTraining().getExercise(entry.exerciseId);
  const name = useExerciseText().getExerciseName(entry.exerciseId);
  const bestSetIds = listBestSetIds(entry, useHistory().getBestSets(entry.exerciseId));
  const hasSets = entry.sets.length > 0;

  return (
    <Card
      barColor={exercise?.category}
      glowColor={isOpen ? 'action' : undefined}
      padding={0}
      gap={0}
    >
      <Header>
        <Toggle
          aria-expanded={isOpen}
          onPress={() => updateWorkout(workout => toggleEntryOpen(workout, entry.id))}
        >
          {supersetLabel && (
            <Text variant="eyebrow" color="data">
              {t('workout.entry.superset', { label: supersetLabel })}
            </Text>
          )}
          <Text variant="subheading">{name}</Text>
          <EntrySummary entry={entry} />
        </Toggle>
        <IconButton
          icon={MoreIcon}
          label={t('workout.entry.options', { name })}
          variant="plain"
          color="quiet"
          onPress={() => onOpenMenu(entry.id)}
        />
      </Header>
      {isOpen && (
        <Body $gap={space.x1}>
          {entry.target?.isRaised && !hasSets && (
            <Row $gap={space.x2}>
              <TrendIcon size={16} color="action" />
              <Text variant="caption" color="action" fill>
                {t('workout.entry.raised')}
              </Text>
            </Row>
          )}
          {hasSets && <LoggedSets entry={entry} bestSetIds={bestSetIds} />}
          <SetComposer entry={entry} isCircuitRunning={isCircuitRunning} />
        </Body>
      )}
      {!isOpen && hasSets && (
        <Body>
          <SetTags
            sets={entry.sets.map(set => ({
              ...toWorkoutSet(entry, set),
              isBest: bestSetIds.includes(set.id),
            }))}
          />
        </Body>
      )}
    </Card>
  );
}

const Header = styled(Row)`
  padding-right: ${space.x1}px;
`;

const Toggle = styled(Touchable)`
  flex: 1;
  gap: 2px;
  padding: ${space.x3}px 0 ${space.x3}px ${space.x4}px;
`;

const Body = styled(Column)`
  padding: 0 ${space.x4}px ${space.x4}px;
`;
