import type { Exercise, PlanItem } from '@traction/core/api/training';
import { getSetValue } from '@traction/core/history/totals';
import {
  EMOM_TIMING,
  fitItemToInterval,
  getCircuitDurationSec,
  MAX_CIRCUIT_EXERCISE_COUNT,
  MAX_CIRCUIT_PHASE_SEC,
  MAX_CIRCUIT_ROUND_COUNT,
  startCircuit,
} from '@traction/core/workout/circuit';
import { createTargetEntry } from '@traction/core/workout/createWorkout';
import { createPlanItem, updateItemValue } from '@traction/core/workout/planDays';
import { getMeasureUnit } from '@traction/core/workout/setValues';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/DiscardGuard';
import { IconButton } from '../../components/IconButton';
import { AddIcon } from '../../components/icons/AddIcon';
import { DeleteIcon } from '../../components/icons/DeleteIcon';
import { PlayIcon } from '../../components/icons/PlayIcon';
import { Row } from '../../components/Layout';
import { ScrollScreen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { ExerciseChoiceSheet } from '../../components/workout/ExerciseChoiceSheet';
import { DurationStepper, ValueStepper } from '../../components/workout/numbers/setSteppers';
import { Stepper, type NumberUpdate } from '../../components/workout/numbers/Stepper';
import { useExerciseText } from '../../components/workout/useExerciseText';
import { useTraining } from '../../context/TrainingContext';
import { usePrefillSource } from '../../context/useStartWorkout';
import { useUpsertWorkout } from '../../context/WorkoutContext';
import { formatClock } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';
import { createId } from '../../utils/createId';

const MODES = ['emom', 'intervals'] as const;
type Mode = (typeof MODES)[number];

const PHASE_STEP_SEC = 5;
const WORK_RANGE = { min: PHASE_STEP_SEC, max: MAX_CIRCUIT_PHASE_SEC };
const REST_RANGE = { min: 0, max: MAX_CIRCUIT_PHASE_SEC };
const ROUND_RANGE = { min: 1, max: MAX_CIRCUIT_ROUND_COUNT };

/** Sets up an EMOM or work/rest circuit, and starts it in the live workout or in a new one. */
export function CircuitScreen({ navigation }: ScreenProps<'Circuit'>): ReactElement {
  const { t } = useTranslation();
  const { getExercise } = useTraining();
  const { getExerciseName } = useExerciseText();
  const source = usePrefillSource();
  const upsertWorkout = useUpsertWorkout();
  const [mode, setMode] = useState<Mode>('emom');
  const [roundCount, setRoundCount] = useState(5);
  const [workSec, setWorkSec] = useState(30);
  const [restSec, setRestSec] = useState(15);
  const [items, setItems] = useState<PlanItem[]>([]);
  const [isPicking, setIsPicking] = useState(false);
  const [isStarting, setIsStarting] = useState(false);
  const timing =
    mode === 'emom' ? { roundCount, ...EMOM_TIMING } : { roundCount, workSec, restSec };

  function addItem(exercise: Exercise): void {
    setItems([...items, createPlanItem(exercise)]);
  }

  function changeItemValue(item: PlanItem, update: NumberUpdate): void {
    setItems(items.map(other => (other === item ? updateItemValue(item, update) : other)));
  }

  async function submitCircuit(): Promise<void> {
    setIsStarting(true);
    const entries = items.map(item =>
      createTargetEntry(createId(), fitItemToInterval(item, timing), source),
    );
    const isStarted = await upsertWorkout(
      workout => startCircuit(workout, entries, timing, Date.now()),
      { title: t(`workout.circuit.modes.${mode}`) },
    );
    if (isStarted) navigation.popTo('LiveWorkout');
    else setIsStarting(false);
  }

  const startLabel =
    items.length === 0
      ? t('training.plans.start')
      : t('workout.circuit.start', {
          duration: formatClock(getCircuitDurationSec(timing, items.length)),
        });

  return (
    <ScrollScreen
      title={t('workout.circuit.title')}
      footer={
        <Button
          label={startLabel}
          icon={PlayIcon}
          disabled={items.length === 0}
          isLoading={isStarting}
          onPress={submitCircuit}
        />
      }
    >
      <SegmentedControl<Mode>
        role="radio"
        label={t('workout.circuit.mode')}
        options={MODES.map(value => ({ value, label: t(`workout.circuit.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      <Text variant="caption" color="quiet">
        {t(`workout.circuit.hints.${mode}`)} {t('workout.circuit.autoLog')}
      </Text>
      <Row $gap={space.x2} $wrap>
        {mode === 'intervals' && (
          <>
            <DurationStepper
              label={t('workout.circuit.phases.work')}
              value={workSec}
              step={PHASE_STEP_SEC}
              range={WORK_RANGE}
              onChange={setWorkSec}
            />
            <DurationStepper
              label={t('workout.circuit.phases.rest')}
              value={restSec}
              step={PHASE_STEP_SEC}
              range={REST_RANGE}
              onChange={setRestSec}
            />
          </>
        )}
        <Stepper
          label={t('workout.circuit.rounds')}
          value={roundCount}
          range={ROUND_RANGE}
          onChange={setRoundCount}
        />
      </Row>
      <SectionLabel title={t('workout.circuit.eachRound')} count={items.length} />
      {items.map((item, index) => {
        const name = getExerciseName(item.exerciseId);
        return (
          <Card key={index} barColor={getExercise(item.exerciseId)?.category} gap={space.x2}>
            <Text variant="subheading">{name}</Text>
            <Row $gap={space.x2}>
              <ValueStepper
                unit={getMeasureUnit(item)}
                value={getSetValue(item)}
                onChange={update => changeItemValue(item, update)}
              />
              <IconButton
                icon={DeleteIcon}
                label={t('workout.circuit.removeExercise', { name })}
                variant="plain"
                color="quiet"
                onPress={() => setItems(items.filter(other => other !== item))}
              />
            </Row>
          </Card>
        );
      })}
      {items.length < MAX_CIRCUIT_EXERCISE_COUNT && (
        <Button
          label={t('training.addExercise')}
          icon={AddIcon}
          variant="secondary"
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking && <ExerciseChoiceSheet onSelect={addItem} onClose={() => setIsPicking(false)} />}
      <DiscardGuard hasUnsavedChanges={items.length > 0 && !isStarting} />
    </ScrollScreen>
  );
}
