import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TARGET_SIZE } from '../theme';

const TARGET_STYLE = { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE };
const PRESSED_STYLE = { opacity: 0.65 };
const DISABLED_STYLE = { opacity: 0.45 };

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button role, a 44-point target and pressed feedback. */
export function Touchable({ style, disabled, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        TARGET_STYLE,
        style,
        pressed && PRESSED_STYLE,
        disabled && DISABLED_STYLE,
      ]}
      {...props}
    />
  );
}
