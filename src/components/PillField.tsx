import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { space } from '../theme';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  hint?: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

/** A labelled form field whose options are pills. */
export function PillField({ label, hint, role = 'group', children }: Props): ReactElement {
  return (
    <Column $gap={space.x1}>
      <Text variant="captionStrong" color="quiet">
        {label}
      </Text>
      {hint ? (
        <Text variant="caption" color="quiet">
          {hint}
        </Text>
      ) : null}
      <Options role={role} aria-label={label}>
        {children}
      </Options>
    </Column>
  );
}

const Options = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: ${space.x2}px;
`;
