import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { radius, space } from '../theme';
import { CheckIcon } from './icons/CheckIcon';
import type { Icon } from './icons/IconFrame';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: Icon;
  trailing?: ReactNode;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

/** A large option with an explanation. */
export function ChoiceCard({
  title,
  subtitle,
  icon,
  trailing,
  role = 'radio',
  isSelected,
  onPress,
}: Props): ReactElement {
  return (
    <Container role={role} aria-checked={isSelected} onPress={onPress} $isSelected={isSelected}>
      {icon && <IconTile icon={icon} />}
      <Column $fill $gap={2}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="quiet">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
      <Indicator $isSelected={isSelected} $isRound={role === 'radio'}>
        {isSelected && <CheckIcon size={15} color="onAction" />}
      </Indicator>
    </Container>
  );
}

const Container = styled(Touchable)<{ $isSelected: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: ${space.x3}px;
  padding: 14px ${space.x4}px;
  border-radius: ${radius.card}px;
  border: 1.5px solid
    ${({ theme: { colors }, $isSelected }) => ($isSelected ? colors.action : colors.hairline)};
  background-color: ${({ theme }) => theme.colors.card};
`;

const Indicator = styled.View<{ $isSelected: boolean; $isRound: boolean }>`
  width: 24px;
  height: 24px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ $isRound }) => ($isRound ? radius.full : 7)}px;
  border: 1.5px solid
    ${({ theme: { colors }, $isSelected }) => ($isSelected ? colors.action : colors.quiet)};
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.action : 'transparent')};
`;
