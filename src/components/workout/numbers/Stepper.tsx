import { clampNumber } from '@traction/core/workout/setValues';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useServices } from '../../../context/ServicesContext';
import { radius, space } from '../../../theme';
import { AddIcon } from '../../icons/AddIcon';
import { SubtractIcon } from '../../icons/SubtractIcon';
import { Row } from '../../Layout';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { KeypadSheet, type KeypadSheetProps } from './KeypadSheet';

/** A function of the latest value, so that presses made while a save is pending all count. */
export type NumberUpdate = (value: number) => number;

interface Props extends Pick<KeypadSheetProps, 'range' | 'signLabels'> {
  label: string;
  /** Shown under the value. Defaults to `label`. */
  caption?: string;
  /** Shown under the keypad's display. Defaults to `label`. */
  unitLabel?: string;
  value: number;
  valueText?: string;
  step?: number;
  onChange(update: NumberUpdate): void;
}

/** A number between − and + buttons. Tapping it opens the keypad. Siblings share a `Row` with `$wrap`. */
export function Stepper({
  label,
  caption = label,
  unitLabel = label,
  value,
  valueText = String(value),
  step = 1,
  range,
  signLabels,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);

  function stepValue(delta: number): void {
    haptics.trigger('selection');
    onChange(currentValue => clampNumber(currentValue + delta, range.min, range.max));
  }

  return (
    <Container $align="stretch" $justify="space-between">
      <StepButton
        aria-label={t('workout.numbers.decrease', { label })}
        disabled={value <= range.min}
        onPress={() => stepValue(-step)}
      >
        <SubtractIcon size={20} />
      </StepButton>
      <ValueButton onPress={() => setIsKeypadOpen(true)}>
        <Text variant="heading" tabular maxFontSizeMultiplier={1.5}>
          {valueText}
        </Text>
        <Text variant="micro" color="quiet" align="center">
          {caption}
        </Text>
      </ValueButton>
      <StepButton
        aria-label={t('workout.numbers.increase', { label })}
        disabled={value >= range.max}
        onPress={() => stepValue(step)}
      >
        <AddIcon size={20} color="action" />
      </StepButton>
      {isKeypadOpen && (
        <KeypadSheet
          title={label}
          unitLabel={unitLabel}
          initialValue={value}
          range={range}
          signLabels={signLabels}
          onSubmit={typedValue => onChange(() => typedValue)}
          onClose={() => setIsKeypadOpen(false)}
        />
      )}
    </Container>
  );
}

const Container = styled(Row)`
  flex-grow: 1;
  min-width: 140px;
  border-radius: ${radius.button}px;
  border: 1px solid ${({ theme }) => theme.colors.hairline};
  background-color: ${({ theme }) => theme.colors.raised};
`;

const StepButton = styled(Touchable)`
  align-items: center;
  justify-content: center;
`;

// No flex-grow: Yoga would then widen the stepper to the whole row, and wrap or clip its sibling.
const ValueButton = styled(StepButton)`
  padding: ${space.x2}px 0;
`;
