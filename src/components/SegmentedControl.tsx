import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { applyAlpha, radius, space } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** `tab` when it switches the content below, `radio` when it sets a value. */
  role?: 'tab' | 'radio';
}

/** A row of mutually exclusive options. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  role = 'tab',
}: Props<Value>): ReactElement {
  return (
    <Track role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Segment
            key={option.value}
            role={role}
            aria-selected={role === 'tab' ? isSelected : undefined}
            aria-checked={role === 'radio' ? isSelected : undefined}
            onPress={() => onChange(option.value)}
            $isSelected={isSelected}
          >
            <Text variant="captionStrong" color={isSelected ? 'action' : 'quiet'} align="center">
              {option.label}
            </Text>
          </Segment>
        );
      })}
    </Track>
  );
}

const Track = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  padding: 2px;
  border-radius: ${radius.button}px;
  border: 1px solid ${({ theme }) => theme.colors.hairline};
  background-color: ${({ theme }) => theme.colors.card};
`;

const Segment = styled(Touchable)<{ $isSelected: boolean }>`
  flex-grow: 1;
  justify-content: center;
  padding: ${space.x1}px ${space.x2}px;
  border-radius: ${radius.button - 3}px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? applyAlpha(theme.colors.action) : 'transparent')};
`;
