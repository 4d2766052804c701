import { useMutation } from '@tanstack/react-query';
import { matchExercises, type ExerciseMatch } from '@traction/core/csv/exerciseMatching';
import { selectNewWorkouts } from '@traction/core/csv/importPlan';
import { WorkoutCsvError, type CsvIssue, type FileIssueReason } from '@traction/core/csv/issues';
import type { WeightUnit } from '@traction/core/profile';
import {
  readWorkoutCsv,
  type CsvWorkout,
  type WorkoutCsv,
  type WorkoutCsvOptions,
} from '@traction/core/workoutCsv';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistoryStorage } from '../../../context/HistoryContext';
import { usePreferences } from '../../../context/PreferencesContext';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { useTraining } from '../../../context/TrainingContext';

const MAX_FILE_MEGABYTES = 30;

interface CsvSource {
  name: string;
  text: string;
  options: WorkoutCsvOptions & { unit: WeightUnit };
}

export interface CsvPreview extends WorkoutCsv {
  /** The workouts that the history does not have. */
  newWorkouts: CsvWorkout[];
  matches: ExerciseMatch[];
}

/** Has either `preview` or `issue`. */
export interface CsvFile extends CsvSource {
  preview?: CsvPreview;
  issue?: CsvIssue<FileIssueReason>;
}

interface CsvPreviewState {
  file: CsvFile | null;
  isReading: boolean;
  pickFile(): void;
  /** Reads the file again with changed `options`, and against the current history. */
  rereadFile(options?: WorkoutCsvOptions): void;
  setMatch(key: string, exerciseId: string | null): void;
  clearFile(): void;
}

/** Picks a CSV file and works out what importing it would add. */
export function useCsvPreview(): CsvPreviewState {
  const { t } = useTranslation();
  const { documentPicker } = useServices();
  const { weightUnit } = usePreferences().preferences;
  const { exercises, archivedExercises } = useTraining();
  const { store } = useHistoryStorage();
  const { showToast, showError } = useToast();
  const [file, setFile] = useState<CsvFile | null>(null);
  const [chosenIds, setChosenIds] = useState<Record<string, string | null>>({});

  async function readSource({ name, text, options }: CsvSource): Promise<void> {
    const sessions = await store.loadAllSessions();
    try {
      const csv = readWorkoutCsv(text, options);
      const newWorkouts = selectNewWorkouts(csv.workouts, sessions);
      const matches = matchExercises(newWorkouts, [...exercises, ...archivedExercises]);
      setFile({ name, text, options, preview: { ...csv, newWorkouts, matches } });
    } catch (error) {
      if (!(error instanceof WorkoutCsvError)) throw error;
      setFile({ name, text, options, issue: error.issue });
    }
  }

  async function pickSource(): Promise<void> {
    const document = await documentPicker.pickCsv();
    if (!document) return;
    if ((document.sizeBytes ?? 0) > MAX_FILE_MEGABYTES * 1024 * 1024) {
      showToast({
        message: t('workoutImport.fileTooLarge', { count: MAX_FILE_MEGABYTES }),
        tone: 'error',
      });
      return;
    }
    const text = await document.readText().catch(() => null);
    if (text === null) {
      showToast({ message: t('workoutImport.fileUnreadable'), tone: 'error' });
      return;
    }
    setChosenIds({});
    await readSource({ name: document.name, text, options: { unit: weightUnit } });
  }

  const pickMutation = useMutation({ mutationFn: pickSource, onError: error => showError(error) });
  const readMutation = useMutation({ mutationFn: readSource, onError: error => showError(error) });

  function applyChoice(match: ExerciseMatch): ExerciseMatch {
    const exerciseId = chosenIds[match.key];
    return exerciseId === undefined ? match : { ...match, exerciseId };
  }

  const preview = file?.preview && {
    ...file.preview,
    matches: file.preview.matches.map(applyChoice),
  };
  return {
    file: file && { ...file, preview },
    isReading: pickMutation.isPending || readMutation.isPending,
    pickFile: () => pickMutation.mutate(),
    rereadFile(options) {
      if (file) readMutation.mutate({ ...file, options: { ...file.options, ...options } });
    },
    setMatch: (key, exerciseId) => setChosenIds({ ...chosenIds, [key]: exerciseId }),
    clearFile: () => setFile(null),
  };
}
