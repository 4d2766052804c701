import type { Athlete } from '@traction/core/api/users';
import { CATEGORIES } from '@traction/core/categories';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { applyAlpha, radius, type ColorName } from '../theme';
import { Text } from './Text';

interface Props {
  athlete: Pick<Athlete, 'id' | 'displayName' | 'avatarUrl'>;
  size?: number;
}

export function getInitials(displayName: string): string {
  const words = displayName.split(/\s+/).slice(0, 2);
  return words.map(word => Array.from(word)[0]?.toUpperCase()).join('');
}

/** An athlete's photo, over their initials until it loads. */
export function Avatar({ athlete, size = 40 }: Props): ReactElement {
  const color = CATEGORIES[parseInt(athlete.id.slice(0, 4), 16) % CATEGORIES.length] ?? 'data';
  const initialsStyle = { fontSize: Math.round(size * 0.36), lineHeight: Math.round(size * 0.5) };
  return (
    <Disc aria-hidden $size={size} $color={color}>
      <Text variant="subheading" allowFontScaling={false} style={initialsStyle}>
        {getInitials(athlete.displayName)}
      </Text>
      {athlete.avatarUrl ? (
        <Image source={{ uri: athlete.avatarUrl }} style={StyleSheet.absoluteFill} />
      ) : null}
    </Disc>
  );
}

const Disc = styled.View<{ $size: number; $color: ColorName }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: ${radius.full}px;
  background-color: ${({ theme, $color }) => applyAlpha(theme.colors[$color], 0.28)};
`;
