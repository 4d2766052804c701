import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { applyAlpha, radius, space, type ColorName } from '../theme';
import type { Icon } from './icons/IconFrame';
import { Text } from './Text';

interface Props {
  label: string;
  icon?: Icon;
  /** Without a color, the tag is neutral. */
  color?: ColorName;
}

/** A small read-only label, such as a status or a logged set. Put it in a `Row`. */
export function Tag({ label, icon: TagIcon, color }: Props): ReactElement {
  return (
    <Body $color={color}>
      {TagIcon && <TagIcon size={13} color={color ?? 'quiet'} />}
      <Text variant="micro" color={color ?? 'text'}>
        {label}
      </Text>
    </Body>
  );
}

// Colored tags are outlined: on a tint of its own color, text falls under 4.5:1.
const Body = styled.View<{ $color: ColorName | undefined }>`
  flex-direction: row;
  align-items: center;
  gap: ${space.x1}px;
  max-width: 100%;
  padding: 3px ${space.x2}px;
  border-radius: ${radius.control}px;
  border: 1px solid
    ${({ theme: { colors }, $color }) => ($color ? applyAlpha(colors[$color], 0.4) : colors.hairline)};
  background-color: ${({ theme, $color }) => ($color ? 'transparent' : theme.colors.raised)};
`;
