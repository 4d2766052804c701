import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useFormatters } from '../i18n/format';
import { space } from '../theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  count?: number;
  action?: { label: string; onPress(): void };
}

/** The capital label above a list, with a count or an action on the right. */
export function SectionLabel({ title, count, action }: Props): ReactElement {
  const { formatNumber } = useFormatters();
  return (
    <Container $gap={space.x2}>
      <Text role="heading" variant="eyebrow" color="quiet" fill>
        {title}
      </Text>
      {count !== undefined && (
        <Text variant="micro" color="quiet" tabular>
          {formatNumber(count)}
        </Text>
      )}
      {action && (
        <Action onPress={action.onPress}>
          <Text variant="captionStrong" color="action">
            {action.label}
          </Text>
        </Action>
      )}
    </Container>
  );
}

const Container = styled(Row)`
  padding: ${space.x2}px 2px 0;
`;

const Action = styled(Touchable)`
  align-items: flex-end;
  justify-content: center;
  margin: -${space.x2}px 0;
`;
