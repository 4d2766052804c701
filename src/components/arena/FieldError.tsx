import type { ReactElement } from 'react';
import { Text } from '../Text';

interface Props {
  message: string;
}

/** The error under a field that is not a text input. */
export function FieldError({ message }: Props): ReactElement {
  return (
    <Text role="alert" variant="caption" color="destructive">
      {message}
    </Text>
  );
}
