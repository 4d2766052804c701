import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import styled, { css } from 'styled-components/native';
import { applyAlpha, radius, space, type ColorName, type Space } from '../theme';
import { Glow } from './Glow';
import { Touchable } from './Touchable';

interface Props {
  /** Draws a 3-point bar on the left edge, usually in a category's color. */
  barColor?: ColorName;
  /** Tints the border and the top left corner, for the main card of a screen. */
  glowColor?: ColorName;
  gap?: Space;
  padding?: Space;
  /** Makes the card one button, so it must not contain other controls. */
  onPress?(): void;
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The surface that groups related content. */
export function Card({
  barColor,
  glowColor,
  gap = space.x3,
  padding = space.x4,
  onPress,
  label,
  style,
  children,
}: Props): ReactElement {
  const surfaceProps = { style, $gap: gap, $padding: padding, $glowColor: glowColor };
  const content = (
    <>
      {glowColor && <Glow color={glowColor} opacity={0.2} />}
      {barColor && <Bar $color={barColor} />}
      {children}
    </>
  );
  if (!onPress) return <Surface {...surfaceProps}>{content}</Surface>;
  return (
    <TouchableSurface aria-label={label} onPress={onPress} {...surfaceProps}>
      {content}
    </TouchableSurface>
  );
}

interface SurfaceProps {
  $gap: Space;
  $padding: Space;
  $glowColor: ColorName | undefined;
}

const surfaceStyle = css<SurfaceProps>`
  gap: ${({ $gap }) => $gap}px;
  padding: ${({ $padding }) => $padding}px;
  overflow: hidden;
  border-radius: ${radius.card}px;
  border: 1px solid
    ${({ theme: { colors }, $glowColor }) => ($glowColor ? applyAlpha(colors[$glowColor], 0.3) : colors.hairline)};
  background-color: ${({ theme }) => theme.colors.card};
`;

const Surface = styled.View<SurfaceProps>`
  ${surfaceStyle}
`;

const TouchableSurface = styled(Touchable)<SurfaceProps>`
  ${surfaceStyle}
`;

const Bar = styled.View<{ $color: ColorName }>`
  position: absolute;
  top: ${space.x4}px;
  bottom: ${space.x4}px;
  left: 0;
  width: 3px;
  border-radius: 2px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;
