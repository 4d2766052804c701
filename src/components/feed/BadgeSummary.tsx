import { findBadge } from '@traction/core/badges';
import type { ReactElement } from 'react';
import { useFormatters } from '../../i18n/format';
import { space } from '../../theme';
import { Column, Row } from '../Layout';
import { BadgeEmblem } from '../profile/BadgeEmblem';
import { Text } from '../Text';

interface Props {
  code: string;
}

/** The body of a badge's card. */
export function BadgeSummary({ code }: Props): ReactElement | null {
  const { localizeText } = useFormatters();
  const badge = findBadge(code);
  if (!badge) return null;
  return (
    <Row accessible $gap={space.x3}>
      <BadgeEmblem code={code} size={56} />
      <Column $fill $gap={2}>
        <Text variant="subheading">{localizeText(badge.name)}</Text>
        <Text variant="caption" color="quiet">
          {localizeText(badge.description)}
        </Text>
      </Column>
    </Row>
  );
}
