import { listExerciseIds } from '@traction/core/history/totals';
import { XP_AWARDS } from '@traction/core/xp';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ExerciseSetsCard } from '../../components/history/ExerciseSetsCard';
import { SessionOverview } from '../../components/history/SessionOverview';
import { SessionPlaceholder } from '../../components/history/SessionPlaceholder';
import { SessionPlaceRow } from '../../components/history/SessionPlaceRow';
import { useSessionTitle } from '../../components/history/useSessionTitle';
import { IconButton } from '../../components/IconButton';
import { DeleteIcon } from '../../components/icons/DeleteIcon';
import { EditIcon } from '../../components/icons/EditIcon';
import { RefreshIcon } from '../../components/icons/RefreshIcon';
import { ShareIcon } from '../../components/icons/ShareIcon';
import { TrendIcon } from '../../components/icons/TrendIcon';
import { ScrollScreen } from '../../components/Screen';
import { SaveAsPlanButton } from '../../components/workout/SaveAsPlanButton';
import { useExerciseText } from '../../components/workout/useExerciseText';
import { useHistory } from '../../context/HistoryContext';
import { useToast } from '../../context/ToastContext';
import { useSessionEntry } from '../../context/useHistoryEntries';
import { useStartWorkout } from '../../context/useStartWorkout';
import type { ScreenProps } from '../../navigation/types';
import { useProGate } from '../../navigation/useProGate';

/** One finished workout, with every set. */
export function SessionScreen({ route, navigation }: ScreenProps<'Session'>): ReactElement {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const { getExerciseName } = useExerciseText();
  const getSessionTitle = useSessionTitle();
  const { deleteSession } = useHistory();
  const { repeatSession } = useStartWorkout();
  const { runWithPro } = useProGate();
  const { showToast, showError } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const entry = useSessionEntry(sessionId);
  if (!entry) return <SessionPlaceholder isLoading={entry === undefined} />;

  const { session, bestSetIndexes } = entry;

  function confirmDeletion(): void {
    setIsConfirming(false);
    navigation.goBack();
    deleteSession(sessionId).then(
      () => showToast({ message: t('history.session.deleted') }),
      showError,
    );
  }

  const actions = (
    <>
      <IconButton
        icon={EditIcon}
        label={t('common.edit')}
        onPress={() => navigation.navigate('EditSession', { sessionId })}
      />
      <IconButton
        icon={ShareIcon}
        label={t('common.share')}
        onPress={() => navigation.navigate('Story', { kind: 'session', sessionId })}
      />
    </>
  );

  return (
    <ScrollScreen
      eyebrow={t('history.title')}
      title={getSessionTitle(session)}
      actions={actions}
      footer={
        <Button
          icon={RefreshIcon}
          label={t('history.session.repeat')}
          onPress={() => repeatSession(session)}
        />
      }
    >
      <SessionOverview session={session} />
      {listExerciseIds(session.sets).map(exerciseId => (
        <ExerciseSetsCard
          key={exerciseId}
          exerciseId={exerciseId}
          sets={session.sets}
          bestSetIndexes={bestSetIndexes}
          action={
            <IconButton
              icon={TrendIcon}
              label={`${t('history.trends.eyebrow')}, ${getExerciseName(exerciseId)}`}
              variant="plain"
              color="action"
              onPress={() => runWithPro(() => navigation.navigate('ExerciseTrend', { exerciseId }))}
            />
          }
        />
      ))}
      {session.placeId !== undefined && <SessionPlaceRow placeId={session.placeId} />}
      <SaveAsPlanButton session={session} />
      <Button
        icon={DeleteIcon}
        label={t('history.session.delete')}
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('history.session.deleteTitle')}
          message={
            session.importId
              ? t('history.session.deleteImportedMessage')
              : t('history.session.deleteMessage', { xp: XP_AWARDS.session })
          }
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ScrollScreen>
  );
}
