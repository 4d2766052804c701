import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { textVariants, type ColorName, type TextVariant } from '../theme';

const LARGE_FONT_SIZE = 24;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Gives digits equal widths, for numbers that change. */
  tabular?: boolean;
  /** Takes the remaining width of a row, and wraps inside it. */
  fill?: boolean;
}

/** Text in one of the theme's variants and colors. */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  tabular,
  fill,
  style,
  ...props
}: Props): ReactElement {
  const { colors } = useTheme();
  const variantStyle = textVariants[variant];
  const propsStyle: TextStyle = {
    color: colors[color],
    textAlign: align,
    fontVariant: tabular ? ['tabular-nums'] : undefined,
    ...(fill ? { flex: 1 } : { flexShrink: 1 }),
  };
  return (
    <NativeText
      // Headings scale less, as in both systems' own apps, so that one word still fits a line.
      maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_FONT_SIZE ? 1.3 : 2}
      style={[variantStyle, propsStyle, style]}
      {...props}
    />
  );
}
