import { useContext, useEffect, useRef, useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { AccessibilityInfo, type TextInputProps } from 'react-native';
import styled from 'styled-components/native';
import { fonts, radius, space, type ColorName } from '../theme';
import { FieldFrame } from './FieldFrame';
import { FormScrollerContext, type FieldView } from './FormScrollView';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A text input with its label above and its hint or error below. */
export function TextField({
  label,
  hint,
  error,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const scroller = useContext(FormScrollerContext);
  const fieldView = useRef<FieldView>(null);
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? 'action' : 'hairline';

  // VoiceOver does not announce `role="alert"`.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(`${label}, ${error}`);
  }, [label, error]);

  // A multiline input grows with its text.
  const onLayout = isFocused && inputProps.multiline ? scroller?.scrollToFocusedField : undefined;

  return (
    <FieldFrame ref={fieldView} onLayout={onLayout} label={label} hint={hint} error={error}>
      <BoxedInput
        aria-label={label}
        onFocus={event => {
          setIsFocused(true);
          scroller?.setFocusedField(fieldView.current);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          scroller?.setFocusedField(null);
          onBlur?.(event);
        }}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        $borderColor={error ? 'destructive' : idleBorderColor}
        {...inputProps}
      />
    </FieldFrame>
  );
}

interface FormTextFieldProps<Input extends FieldValues, Output> extends Props {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string | undefined>;
}

/** A `TextField` bound to a form from `useValidatedForm`. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** An input with the theme's font, colors and keyboard, and no box. */
export const ThemedInput = styled.TextInput.attrs(({ theme }) => ({
  placeholderTextColor: theme.colors.quiet,
  cursorColor: theme.colors.action,
  keyboardAppearance: theme.scheme,
  maxFontSizeMultiplier: 2,
}))`
  font-family: ${fonts.regular};
  font-size: 15px;
  color: ${({ theme }) => theme.colors.text};
`;

const BoxedInput = styled(ThemedInput)<{ $borderColor: ColorName }>`
  min-height: ${({ multiline }) => (multiline ? 104 : 48)}px;
  max-height: 160px;
  padding: ${space.x3}px 14px;
  border-radius: ${radius.control}px;
  border: 1px solid ${({ theme, $borderColor }) => theme.colors[$borderColor]};
  background-color: ${({ theme }) => theme.colors.raised};
`;
