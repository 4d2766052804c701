import type { Session } from '@traction/core/api/sessions';
import { groupBy } from '@traction/core/history/groupBy';
import { computeTotals, getDurationSec } from '@traction/core/history/totals';
import { convertFromKg } from '@traction/core/workout/load';
import { XP_AWARDS } from '@traction/core/xp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordOffer } from '../../components/arena/RecordOffer';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ShareIcon } from '../../components/icons/ShareIcon';
import { TrophyIcon } from '../../components/icons/TrophyIcon';
import { Divider, Page, Row } from '../../components/Layout';
import { Metric } from '../../components/Metric';
import { LevelProgress } from '../../components/profile/LevelProgress';
import { ScrollScreen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { SaveAsPlanButton } from '../../components/workout/SaveAsPlanButton';
import { SetTags } from '../../components/workout/SetTags';
import { useExerciseText } from '../../components/workout/useExerciseText';
import { useSetFormatter } from '../../components/workout/useSetFormatter';
import { useAuth } from '../../context/AuthContext';
import { usePreferences } from '../../context/PreferencesContext';
import { useSessionEntry } from '../../context/useHistoryEntries';
import { useFormatters } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';

function SummaryTotals({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatters();
  const { weightUnit } = usePreferences().preferences;
  const { setCount, totalReps, totalHoldSec, loadVolumeKg } = computeTotals(session.sets);
  return (
    <Row $gap={space.x3} $wrap>
      <Metric
        label={t('workout.summary.duration')}
        value={formatDuration(getDurationSec(session))}
      />
      <Metric
        label={t('history.session.sets', { count: setCount })}
        value={formatNumber(setCount)}
      />
      {totalReps > 0 && (
        <Metric
          label={t('history.session.reps', { count: totalReps })}
          value={formatNumber(totalReps)}
        />
      )}
      {totalHoldSec > 0 && (
        <Metric label={t('workout.live.held')} value={formatDuration(totalHoldSec)} />
      )}
      {loadVolumeKg > 0 && (
        <Metric
          label={t('workout.summary.loadVolume')}
          value={`${formatNumber(convertFromKg(loadVolumeKg, weightUnit))}\u00a0${weightUnit}`}
        />
      )}
    </Row>
  );
}

/** The result of the workout that has just been finished. */
export function WorkoutSummaryScreen({
  navigation,
  route,
}: ScreenProps<'WorkoutSummary'>): ReactElement {
  const { sessionId, previousXp } = route.params;
  const { t } = useTranslation();
  const { user } = useAuth();
  const { getExerciseName } = useExerciseText();
  const formatSet = useSetFormatter();
  const entry = useSessionEntry(sessionId);
  if (!entry) return <Page />;

  const { session, bestSetIndexes } = entry;
  const sets = session.sets.map((set, index) => ({
    ...set,
    isBest: bestSetIndexes.includes(index),
  }));
  const setsByExerciseId = groupBy(sets, set => set.exerciseId);
  // The server awards the XP when the queued workout reaches it, which can be days later.
  const xp = Math.max(user?.xp ?? 0, previousXp + XP_AWARDS.session);
  // A record's park is public, so it is not prefilled for an athlete who hides their whereabouts.
  const recordPlaceId =
    user?.whereabouts === 'private' ? undefined : (session.placeId ?? undefined);

  const footer = (
    <Row $gap={space.x2} $wrap>
      <Button
        label={t('common.share')}
        icon={ShareIcon}
        variant="secondary"
        fill
        onPress={() => navigation.navigate('Story', { kind: 'session', sessionId })}
      />
      <Button label={t('common.done')} fill onPress={navigation.goBack} />
    </Row>
  );

  return (
    <ScrollScreen
      eyebrow={t('workout.summary.eyebrow')}
      title={session.title ?? t('workout.untitled')}
      footer={footer}
    >
      <Card glowColor="action" gap={space.x4}>
        <Text variant="display" color="action" tabular>
          {t('workout.summary.earned', { count: XP_AWARDS.session })}
        </Text>
        <SummaryTotals session={session} />
        <Divider />
        <LevelProgress xp={xp} />
      </Card>
      {bestSetIndexes.length > 0 && (
        <Card glowColor="record">
          <Row $gap={space.x2}>
            <TrophyIcon size={18} color="record" />
            <Text role="heading" variant="eyebrow" color="record">
              {t('workout.summary.bests')}
            </Text>
          </Row>
          {sets
            .filter(set => set.isBest)
            .map((set, index) => (
              <Row key={index} accessible $gap={space.x2} $justify="space-between" $wrap>
                <Text variant="bodyStrong">{getExerciseName(set.exerciseId)}</Text>
                <Text variant="subheading" color="record" tabular>
                  {formatSet(set)}
                </Text>
              </Row>
            ))}
        </Card>
      )}
      <RecordOffer sets={session.sets} placeId={recordPlaceId} />
      <SectionLabel title={t('training.catalog.title')} count={setsByExerciseId.size} />
      {[...setsByExerciseId].map(([exerciseId, exerciseSets]) => (
        <Card key={exerciseId} gap={space.x2}>
          <Text variant="bodyStrong">{getExerciseName(exerciseId)}</Text>
          <SetTags sets={exerciseSets} />
        </Card>
      ))}
      <SaveAsPlanButton session={session} />
    </ScrollScreen>
  );
}
