import type { ReactElement } from 'react';
import { Column } from '../Layout';
import { Text } from '../Text';

interface Props {
  label: string;
  /** An empty value hides the field. */
  value: string | null;
}

/** A read-only labelled value on a moderation card. */
export function DetailField({ label, value }: Props): ReactElement | null {
  if (!value) return null;
  return (
    <Column $gap={2}>
      <Text variant="captionStrong" color="quiet">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </Column>
  );
}
