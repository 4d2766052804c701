import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { applyAlpha, radius, space, type ColorName } from '../theme';
import type { Icon } from './icons/IconFrame';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  isSelected: boolean;
  onPress(): void;
  icon?: Icon;
  color?: ColorName;
  /** `radio` when selecting one pill clears the others. */
  role?: 'checkbox' | 'radio';
}

/** A filter or choice: tinted when idle, solid when selected. */
export function Pill({
  label,
  isSelected,
  onPress,
  icon: PillIcon,
  color = 'action',
  role = 'checkbox',
}: Props): ReactElement {
  return (
    <Target role={role} aria-checked={isSelected} aria-label={label} onPress={onPress}>
      <OpaqueBase>
        <Body $color={color} $isSelected={isSelected}>
          {PillIcon && <PillIcon size={16} color={isSelected ? 'onAction' : color} />}
          <Text variant="captionStrong" color={isSelected ? 'onAction' : 'text'}>
            {label}
          </Text>
        </Body>
      </OpaqueBase>
    </Target>
  );
}

const SCROLLER_STYLE = { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.x4 };
const SCROLLER_CONTENT_STYLE = { gap: space.x2, paddingHorizontal: space.x4 };

/** One line of pills that scrolls to the edges of a padded screen. */
export function PillScroller({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={SCROLLER_STYLE}
      contentContainerStyle={SCROLLER_CONTENT_STYLE}
    >
      {children}
    </ScrollView>
  );
}

const Target = styled(Touchable)`
  max-width: 100%;
  justify-content: center;
`;

// Keeps the tint readable over a map or a photo.
const OpaqueBase = styled.View`
  border-radius: ${radius.full}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Body = styled.View<{ $color: ColorName; $isSelected: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 36px;
  padding: ${space.x1}px 14px;
  border-radius: ${radius.full}px;
  background-color: ${({ theme: { colors }, $color, $isSelected }) => ($isSelected ? colors[$color] : applyAlpha(colors[$color]))};
`;
