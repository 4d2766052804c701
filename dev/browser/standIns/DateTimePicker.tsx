import { format, isValid, parse } from 'date-fns';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import type { DateTimePickerProps } from '../../../src/services/dateTimePicker';
import { fonts, radius } from '../../../src/theme';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The browser's own date or time input. */
export function DateTimePicker({
  mode,
  label,
  value,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  const parts = { date: format(value, PATTERNS.date), time: format(value, PATTERNS.time) };
  const style = {
    minHeight: 46,
    minWidth: 0,
    padding: '0 12px',
    border: `1px solid ${colors.hairline}`,
    borderRadius: radius.control,
    background: colors.raised,
    color: colors.text,
    colorScheme: scheme,
    font: `15px ${fonts.semibold}`,
  };

  function applyInput(text: string): void {
    const dateTimeText = mode === 'date' ? `${text} ${parts.time}` : `${parts.date} ${text}`;
    const nextValue = parse(dateTimeText, `${PATTERNS.date} ${PATTERNS.time}`, value);
    if (isValid(nextValue)) onChange(nextValue);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={parts[mode]}
      onChange={event => applyInput(event.target.value)}
      style={style}
    />
  );
}
