import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { space } from '../../theme';
import { Column } from '../Layout';
import { Text } from '../Text';

interface Props {
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

/** A form field made of wrapping pills. */
export function PillGroup({ label, role = 'group', children }: Props): ReactElement {
  return (
    <Column $gap={space.x1}>
      <Text variant="captionStrong" color="quiet">
        {label}
      </Text>
      <Pills role={role} aria-label={label}>
        {children}
      </Pills>
    </Column>
  );
}

const Pills = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  row-gap: 2px;
  column-gap: ${space.x2}px;
`;
