import { MAX_SETS_PER_SESSION, type Session } from '@traction/core/api/sessions';
import type { Exercise } from '@traction/core/api/training';
import {
  applySessionDraft,
  sessionDraftSchema,
  toSessionDraft,
  type SessionDraft,
} from '@traction/core/history/sessionDraft';
import { listExerciseIds } from '@traction/core/history/totals';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useHistory } from '../../../context/HistoryContext';
import { useToast } from '../../../context/ToastContext';
import { useValidatedForm } from '../../../i18n/useValidatedForm';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { Button } from '../../Button';
import { DiscardGuard } from '../../DiscardGuard';
import { AddIcon } from '../../icons/AddIcon';
import { ScrollScreen } from '../../Screen';
import { SectionLabel } from '../../SectionLabel';
import { FormTextField } from '../../TextField';
import { ExerciseChoiceSheet } from '../../workout/ExerciseChoiceSheet';
import { useSessionTitle } from '../useSessionTitle';
import { EditableExerciseCard } from './EditableExerciseCard';
import { StartField } from './StartField';

const DEFAULT_VALUES = { reps: { reps: 8 }, seconds: { holdSec: 20 } };

interface Props {
  title: string;
  session: Session;
}

/** The form for a finished workout. Saving it leaves the screen. */
export function SessionEditor({ title, session }: Props): ReactElement {
  const { t } = useTranslation();
  const getSessionTitle = useSessionTitle();
  const navigation = useStackNavigation();
  const { saveSession, getRecentSets } = useHistory();
  const { showToast, showError } = useToast();
  const [isPicking, setIsPicking] = useState(false);
  const { control, handleSubmit, formState } = useValidatedForm(
    sessionDraftSchema,
    toSessionDraft(session),
  );
  const { value: sets, onChange: setSets } = useController({ control, name: 'sets' }).field;

  function addExercise({ id, unit }: Exercise): void {
    const [recentSet] = getRecentSets(id, 1).flat();
    setSets([...sets, recentSet ?? { exerciseId: id, restSec: 0, ...DEFAULT_VALUES[unit] }]);
  }

  async function saveDraft(draft: SessionDraft): Promise<void> {
    try {
      await saveSession(applySessionDraft(session, draft, Date.now()));
      showToast({ message: t('history.editor.saved') });
      navigation.goBack();
    } catch (error) {
      showError(error);
    }
  }

  // A toast, because the field at fault may be scrolled out of view.
  function reportInvalidDraft(): void {
    showToast({
      message: t(sets.length === 0 ? 'history.editor.noSets' : 'history.editor.invalid'),
      tone: 'error',
    });
  }

  return (
    <ScrollScreen
      title={title}
      footer={
        <Button
          label={t('common.save')}
          isLoading={formState.isSubmitting}
          onPress={() => handleSubmit(saveDraft, reportInvalidDraft)()}
        />
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('history.editor.name')}
        placeholder={getSessionTitle({ ...session, title: undefined })}
      />
      <StartField control={control} />
      <FormTextField
        control={control}
        name="durationMin"
        label={t('history.editor.duration')}
        inputMode="numeric"
      />
      <SectionLabel title={t('history.editor.exercises')} />
      {listExerciseIds(sets).map(exerciseId => (
        <EditableExerciseCard
          key={exerciseId}
          exerciseId={exerciseId}
          sets={sets}
          onChange={setSets}
        />
      ))}
      <Button
        icon={AddIcon}
        label={t('history.editor.addExercise')}
        variant="secondary"
        disabled={sets.length >= MAX_SETS_PER_SESSION}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <ExerciseChoiceSheet onSelect={addExercise} onClose={() => setIsPicking(false)} />
      )}
      <DiscardGuard hasUnsavedChanges={formState.isDirty && !formState.isSubmitting} />
    </ScrollScreen>
  );
}
