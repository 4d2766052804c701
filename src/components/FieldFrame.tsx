import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { space } from '../theme';
import { Column } from './Layout';
import { Text } from './Text';

interface Props extends Pick<ComponentProps<typeof Column>, 'ref' | 'onLayout'> {
  label: string;
  hint?: string;
  error: string | undefined;
  children: ReactNode;
}

/** Puts a label above a form control, and its hint or error below. */
export function FieldFrame({ label, hint, error, children, ...viewProps }: Props): ReactElement {
  const note = error ?? hint;
  return (
    <Column $gap={space.x2} {...viewProps}>
      <Text variant="captionStrong" color="quiet">
        {label}
      </Text>
      {children}
      {note ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'destructive' : 'quiet'}
        >
          {note}
        </Text>
      ) : null}
    </Column>
  );
}
