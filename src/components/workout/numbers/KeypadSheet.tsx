import { parseDecimal } from '@traction/core/workout/load';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useFormatters } from '../../../i18n/format';
import { fonts, textVariants } from '../../../theme';
import { Button } from '../../Button';
import { Column } from '../../Layout';
import { SegmentedControl } from '../../SegmentedControl';
import { Sheet } from '../../Sheet';
import { Text } from '../../Text';
import { ThemedInput } from '../../TextField';
import { Keypad } from './Keypad';

const MAX_TEXT_LENGTH = 7;

type Sign = 'positive' | 'negative';

export interface NumberRange {
  min: number;
  max: number;
  decimalCount?: number;
}

export interface KeypadSheetProps {
  title: string;
  unitLabel: string;
  /** Shown until the athlete types, and kept when they type nothing. */
  initialValue: number;
  range: NumberRange;
  /** Names the two signs, for a range that has negative values. */
  signLabels?: Record<Sign, string>;
  onSubmit(value: number): void;
  onClose(): void;
}

/** Asks for one number with the app's own keypad. */
export function KeypadSheet({
  title,
  unitLabel,
  initialValue,
  range,
  signLabels,
  onSubmit,
  onClose,
}: KeypadSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [text, setText] = useState('');
  const [sign, setSign] = useState<Sign>(initialValue < 0 ? 'negative' : 'positive');
  const [isErrorShown, setIsErrorShown] = useState(false);
  const { min, max, decimalCount = 0 } = range;
  const minMagnitude = Math.max(min, 0);
  const maxMagnitude = sign === 'negative' ? -min : max;

  function changeText(update: (currentText: string) => string): void {
    setIsErrorShown(false);
    setText(currentText => update(currentText).slice(0, MAX_TEXT_LENGTH));
  }

  function submitValue(): void {
    const magnitude = text === '' ? Math.abs(initialValue) : parseDecimal(text);
    if (magnitude === null || magnitude < minMagnitude || magnitude > maxMagnitude) {
      setIsErrorShown(true);
      return;
    }
    const roundedMagnitude = Number(magnitude.toFixed(decimalCount));
    onSubmit(sign === 'negative' ? -roundedMagnitude : roundedMagnitude);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('workout.numbers.confirm')} onPress={submitValue} />}
    >
      {signLabels && (
        <SegmentedControl<Sign>
          role="radio"
          label={title}
          options={[
            { value: 'positive', label: signLabels.positive },
            { value: 'negative', label: signLabels.negative },
          ]}
          value={sign}
          onChange={setSign}
        />
      )}
      <Column>
        {/* An input, so that hardware keyboards, braille displays and dictation also work. */}
        <Display
          aria-label={unitLabel}
          value={text}
          placeholder={formatNumber(Math.abs(initialValue), decimalCount)}
          inputMode="none"
          onChangeText={typedText => changeText(() => typedText)}
          onSubmitEditing={submitValue}
        />
        <Text
          role={isErrorShown ? 'alert' : undefined}
          variant="caption"
          color={isErrorShown ? 'destructive' : 'quiet'}
          align="center"
        >
          {isErrorShown
            ? t('workout.numbers.outOfRange', { min: minMagnitude, max: maxMagnitude })
            : unitLabel}
        </Text>
      </Column>
      <Keypad
        allowsDecimal={decimalCount > 0}
        onType={character => changeText(currentText => currentText + character)}
        onErase={() => changeText(currentText => currentText.slice(0, -1))}
      />
    </Sheet>
  );
}

const Display = styled(ThemedInput)`
  padding: 0;
  font-family: ${fonts.heavy};
  font-size: ${textVariants.display.fontSize}px;
  text-align: center;
`;
