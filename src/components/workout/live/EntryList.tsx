import { isEntryComplete, type LiveWorkout } from '@traction/core/workout/liveWorkout';
import { listSupersetLabels } from '@traction/core/workout/supersets';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { space } from '../../../theme';
import { Button } from '../../Button';
import { EmptyState } from '../../EmptyState';
import { AddIcon } from '../../icons/AddIcon';
import { CheckIcon } from '../../icons/CheckIcon';
import { PullUpIcon } from '../../icons/PullUpIcon';
import { StopwatchIcon } from '../../icons/StopwatchIcon';
import { Row } from '../../Layout';
import { useScrollProps } from '../../useScrollProps';
import { EntryCard } from './EntryCard';
import { TimerPermissionBanner } from './TimerPermissionBanner';
import { useRevealOpenEntry } from './useRevealOpenEntry';

const MemoizedEntryCard = memo(EntryCard);
const CONTENT_STYLE = { paddingTop: space.x3 };

interface Props {
  workout: LiveWorkout;
  onAddExercise(): void;
  /** Must keep its identity between renders. */
  onOpenMenu(entryId: string): void;
  onFinish(): void;
}

/** The scrolling body of the live workout. */
export function EntryList({ workout, onAddExercise, onOpenMenu, onFinish }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { contentContainerStyle } = useScrollProps({});
  const { scrollViewProps, handleEntryLayout } = useRevealOpenEntry(workout.openEntryId);
  const { entries, openEntryId, timer } = workout;
  const supersetLabels = listSupersetLabels(entries);
  const isCircuitRunning = timer?.kind === 'circuit';
  const isEmpty = entries.length === 0;

  return (
    <ScrollView
      {...scrollViewProps}
      contentContainerStyle={[contentContainerStyle, CONTENT_STYLE]}
      keyboardShouldPersistTaps="handled"
    >
      {entries.map((entry, index) => (
        <View key={entry.id} onLayout={event => handleEntryLayout(entry.id, event)}>
          <MemoizedEntryCard
            entry={entry}
            supersetLabel={supersetLabels[index] ?? null}
            isOpen={entry.id === openEntryId}
            isCircuitRunning={isCircuitRunning}
            onOpenMenu={onOpenMenu}
          />
        </View>
      ))}
      {isEmpty && (
        <EmptyState
          icon={PullUpIcon}
          title={t('workout.live.emptyTitle')}
          message={t('workout.live.emptyMessage')}
        />
      )}
      {!isEmpty && entries.every(isEntryComplete) && (
        <Button label={t('workout.live.complete')} icon={CheckIcon} onPress={onFinish} />
      )}
      <Row $gap={space.x2} $wrap>
        <Button
          label={t('training.addExercise')}
          icon={AddIcon}
          variant={isEmpty ? 'primary' : 'secondary'}
          fill
          onPress={onAddExercise}
        />
        {!isCircuitRunning && (
          <Button
            label={t('workout.circuit.title')}
            icon={StopwatchIcon}
            variant="secondary"
            fill
            onPress={() => navigation.navigate('Circuit')}
          />
        )}
      </Row>
      <TimerPermissionBanner />
    </ScrollView>
  );
}
