import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { space, type ColorName } from '../theme';
import { Button } from './Button';
import type { Icon } from './icons/IconFrame';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  icon: Icon;
  color?: ColorName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

/** Says why there is nothing to show, and what to do next. */
export function EmptyState({ icon, color, title, message, action }: Props): ReactElement {
  return (
    <Container $align="center" $gap={space.x4}>
      <IconTile icon={icon} color={color} size={64} />
      <Copy $gap={space.x1}>
        <Text variant="subheading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="quiet" align="center">
            {message}
          </Text>
        ) : null}
      </Copy>
      {action && <Button label={action.label} onPress={action.onPress} />}
    </Container>
  );
}

const Container = styled(Column)`
  padding: ${space.x8}px ${space.x4}px;
`;

const Copy = styled(Column)`
  align-self: stretch;
`;
