import type { Tier } from '@traction/core/tiers';
import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { space } from '../../theme';
import { ChevronRightIcon } from '../icons/ChevronRightIcon';
import { Column, Row } from '../Layout';
import { ProBadge } from '../ProBadge';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { TierEmblem } from './TierEmblem';

interface Props {
  tier: Tier | null;
  title: string;
  subtitle: string;
  /** Shows the Pro badge, for a subtitle that ends with a subscriber's name. */
  hasProBadge?: boolean;
  value?: string;
  /** A decoration under the subtitle. */
  children?: ReactNode;
  onPress(): void;
}

/** One line of a `ListGroup`, led by a tier emblem. */
export function EmblemRow({
  tier,
  title,
  subtitle,
  hasProBadge = false,
  value,
  children,
  onPress,
}: Props): ReactElement {
  return (
    <Container aria-label={[title, value, subtitle].filter(Boolean).join(', ')} onPress={onPress}>
      <TierEmblem tier={tier} />
      <Column $fill $gap={space.x2}>
        <Column $gap={2}>
          <Row $wrap $justify="space-between" $gap={space.x1}>
            <Text variant="bodyStrong">{title}</Text>
            {value ? (
              <Text variant="subheading" tabular>
                {value}
              </Text>
            ) : null}
          </Row>
          <Row $gap={space.x2}>
            <Text variant="caption" color="quiet">
              {subtitle}
            </Text>
            {hasProBadge && <ProBadge />}
          </Row>
        </Column>
        {children}
      </Column>
      <ChevronRightIcon size={18} color="quiet" />
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${space.x3}px;
  padding: ${space.x3}px ${space.x4}px ${space.x3}px 14px;
`;
