import { MAX_LOAD_KG, MAX_REST_SEC, MIN_LOAD_KG } from '@traction/core/api/sessions';
import type { MeasureUnit } from '@traction/core/categories';
import {
  convertFromKg,
  convertToKg,
  LOAD_DECIMAL_COUNT,
  LOAD_STEPS,
} from '@traction/core/workout/load';
import { MAX_VALUES } from '@traction/core/workout/setValues';
import { REST_STEP_SEC } from '@traction/core/workout/timers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../../context/PreferencesContext';
import { formatClock, useFormatters } from '../../../i18n/format';
import type { NumberRange } from './KeypadSheet';
import { Stepper, type NumberUpdate } from './Stepper';

const REST_RANGE = { min: 0, max: MAX_REST_SEC };

interface Props {
  value: number;
  onChange(update: NumberUpdate): void;
}

/** Edits reps or seconds. */
export function ValueStepper({ unit, ...props }: Props & { unit: MeasureUnit }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stepper
      label={t(`training.units.${unit}`)}
      range={{ min: 1, max: MAX_VALUES[unit] }}
      {...props}
    />
  );
}

/** Edits a load in the athlete's unit. `value` and `onChange` use kilograms. */
export function LoadStepper({ value: loadKg, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { weightUnit: unit } = usePreferences().preferences;
  const load = convertFromKg(loadKg, unit);
  const magnitudeText = formatNumber(Math.abs(load), LOAD_DECIMAL_COUNT);
  const range = {
    min: Math.trunc(convertFromKg(MIN_LOAD_KG, unit)),
    max: Math.trunc(convertFromKg(MAX_LOAD_KG, unit)),
    decimalCount: LOAD_DECIMAL_COUNT,
  };
  return (
    <Stepper
      label={t('workout.numbers.load')}
      caption={t(load < 0 ? 'workout.numbers.assistIn' : 'workout.numbers.loadIn', { unit })}
      unitLabel={t(`workout.numbers.weightUnits.${unit}`)}
      value={load}
      valueText={load === 0 ? magnitudeText : `${load < 0 ? '−' : '+'}${magnitudeText}`}
      step={LOAD_STEPS[unit]}
      range={range}
      signLabels={{ positive: t('workout.numbers.added'), negative: t('workout.numbers.assisted') }}
      onChange={update =>
        onChange(currentKg => convertToKg(update(convertFromKg(currentKg, unit)), unit))
      }
    />
  );
}

interface DurationStepperProps extends Props {
  label: string;
  step: number;
  range: NumberRange;
}

/** Edits a duration in seconds, shown as a clock. */
export function DurationStepper(props: DurationStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stepper
      unitLabel={t('training.units.seconds')}
      valueText={formatClock(props.value)}
      {...props}
    />
  );
}

/** Edits the rest after a set. */
export function RestStepper(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <DurationStepper
      label={t('workout.rest.title')}
      step={REST_STEP_SEC}
      range={REST_RANGE}
      {...props}
    />
  );
}
