import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../theme';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  value: string;
  label: string;
  color?: ColorName;
  align?: 'flex-start' | 'center';
}

/** A figure above its label. Siblings share the width of a `Row` with `$wrap`. */
export function Metric({
  value,
  label,
  color = 'text',
  align = 'flex-start',
}: Props): ReactElement {
  return (
    <Container accessible $align={align} $gap={2}>
      <Text variant="heading" color={color} tabular>
        {value}
      </Text>
      <Text variant="micro" color="quiet">
        {label}
      </Text>
    </Container>
  );
}

const Container = styled(Column)`
  flex-grow: 1;
`;
