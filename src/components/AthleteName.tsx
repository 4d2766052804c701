import type { Athlete } from '@traction/core/api/users';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { space, type TextVariant } from '../theme';
import { Row } from './Layout';
import { ProBadge } from './ProBadge';
import { Text } from './Text';

interface Props {
  athlete: Pick<Athlete, 'displayName' | 'isPro'>;
  variant?: TextVariant;
  numberOfLines?: number;
}

/** An athlete's name with the Pro badge. Use it wherever a name shows. */
export function AthleteName({
  athlete,
  variant = 'bodyStrong',
  numberOfLines = 1,
}: Props): ReactElement {
  return (
    <Container $gap={space.x2}>
      <Text variant={variant} numberOfLines={numberOfLines}>
        {athlete.displayName}
      </Text>
      {athlete.isPro && <ProBadge />}
    </Container>
  );
}

const Container = styled(Row)`
  flex-shrink: 1;
  max-width: 100%;
`;
