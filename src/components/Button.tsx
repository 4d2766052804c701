import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { MIN_TARGET_SIZE, radius, space, type ColorName } from '../theme';
import type { Icon } from './icons/IconFrame';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { background: 'action', foreground: 'onAction' },
  secondary: { background: 'raised', foreground: 'text' },
  plain: { background: null, foreground: 'action' },
  destructive: { background: 'raised', foreground: 'destructive' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface Props extends TouchableProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: Icon;
  isLoading?: boolean;
  isCompact?: boolean;
  /** Shares the width of a row with its siblings. Use it in a `Row` with `$wrap`. */
  fill?: boolean;
}

/** A labelled button. */
export function Button({
  label,
  variant = 'primary',
  icon: ButtonIcon,
  isLoading = false,
  isCompact = false,
  fill = false,
  disabled,
  ...props
}: Props): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Container
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      $background={background}
      $isCompact={isCompact}
      $fill={fill}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {ButtonIcon && !isLoading && <ButtonIcon size={isCompact ? 18 : 20} color={foreground} />}
      <Text variant={isCompact ? 'captionStrong' : 'bodyStrong'} color={foreground} align="center">
        {label}
      </Text>
    </Container>
  );
}

const Container = styled(Touchable)<{
  $background: ColorName | null;
  $isCompact: boolean;
  $fill: boolean;
}>`
  flex-direction: row;
  flex-grow: ${({ $fill }) => ($fill ? 1 : 0)};
  align-items: center;
  justify-content: center;
  gap: ${space.x2}px;
  max-width: 100%;
  min-height: ${({ $isCompact }) => ($isCompact ? MIN_TARGET_SIZE : 52)}px;
  padding: ${space.x2}px ${space.x4}px;
  border-radius: ${({ $isCompact }) => ($isCompact ? radius.full : radius.button)}px;
  border: 1px solid
    ${({ theme, $background }) => ($background === 'raised' ? theme.colors.hairline : 'transparent')};
  background-color: ${({ theme, $background }) => ($background ? theme.colors[$background] : 'transparent')};
`;
