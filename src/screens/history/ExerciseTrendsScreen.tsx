import type { ExerciseDigest } from '@traction/core/history/exerciseDigest';
import { foldText } from '@traction/core/text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { EmptyTrend } from '../../components/history/trends/EmptyTrend';
import { LockedTrends } from '../../components/history/trends/LockedTrends';
import { ChevronRightIcon } from '../../components/icons/ChevronRightIcon';
import { MagnifierIcon } from '../../components/icons/MagnifierIcon';
import { TrophyIcon } from '../../components/icons/TrophyIcon';
import { Column, Row } from '../../components/Layout';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useExerciseText } from '../../components/workout/useExerciseText';
import { useSetFormatter } from '../../components/workout/useSetFormatter';
import { useHistory } from '../../context/HistoryContext';
import { useTraining } from '../../context/TrainingContext';
import { useFormatters } from '../../i18n/format';
import { useProGate } from '../../navigation/useProGate';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { space } from '../../theme';

function ExerciseRow({ digest }: { digest: ExerciseDigest }): ReactElement {
  const { exerciseId, workoutCount, lastStartedAt, bestSets } = digest;
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { getExerciseName } = useExerciseText();
  const formatSet = useSetFormatter();
  const navigation = useStackNavigation();
  const category = useTraining().getExercise(exerciseId)?.category;
  const [bestSet] = bestSets;
  return (
    <Card barColor={category} onPress={() => navigation.navigate('ExerciseTrend', { exerciseId })}>
      <Row $gap={space.x2}>
        <Column $fill $gap={2}>
          <Row $gap={space.x1} $justify="space-between" $wrap>
            <Text variant="bodyStrong">{getExerciseName(exerciseId)}</Text>
            {bestSet && <Tag icon={TrophyIcon} label={formatSet(bestSet)} />}
          </Row>
          <Text variant="caption" color="quiet">
            {t('history.workoutCount', { count: workoutCount })} ·{' '}
            {formatRelativeTime(lastStartedAt)}
          </Text>
        </Column>
        <ChevronRightIcon size={18} color="quiet" />
      </Row>
    </Card>
  );
}

/** The exercises that the athlete has logged, most recent first. */
export function ExerciseTrendsScreen(): ReactElement {
  const { t } = useTranslation();
  const { getExerciseName } = useExerciseText();
  const { isPro } = useProGate();
  const [query, setQuery] = useState('');
  const digests = Object.values(useHistory().digest.exercises);
  if (!isPro) return <LockedTrends />;

  const matches = digests
    .filter(({ exerciseId }) => foldText(getExerciseName(exerciseId)).includes(foldText(query)))
    .sort((a, b) => Date.parse(b.lastStartedAt) - Date.parse(a.lastStartedAt));
  const noMatch = (
    <EmptyState
      icon={MagnifierIcon}
      title={t('history.trends.noMatch')}
      action={{ label: t('common.seeAll'), onPress: () => setQuery('') }}
    />
  );

  return (
    <Screen
      title={t('history.trends.title')}
      toolbar={
        <SearchField label={t('history.trends.search')} value={query} onChangeText={setQuery} />
      }
    >
      <List
        data={matches}
        gap={space.x2}
        keyExtractor={digest => digest.exerciseId}
        renderItem={({ item }) => <ExerciseRow digest={item} />}
        ListEmptyComponent={digests.length > 0 ? noMatch : <EmptyTrend />}
      />
    </Screen>
  );
}
