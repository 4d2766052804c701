import type { BoardEntry } from '@traction/core/api/skills';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useAccount } from '../../context/AccountContext';
import { useFormatters } from '../../i18n/format';
import { space } from '../../theme';
import { AthleteName } from '../AthleteName';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { EntryAvatar } from './EntryAvatar';
import { TierEmblem } from './TierEmblem';
import { useOpenEntry } from './useOpenEntry';

interface Props {
  entry: BoardEntry;
  valueText: string;
  /** The viewer's own row, fixed under the list. */
  isPinned?: boolean;
}

const MAX_FONT_SCALE = 1.3;

/** One position of a board. */
export const BoardRow = memo(function BoardRowContent({
  entry,
  valueText,
  isPinned = false,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { userId } = useAccount();
  const openEntry = useOpenEntry();
  const { athlete, rank } = entry;
  const name = athlete?.displayName ?? t('arena.board.hiddenAthlete');
  return (
    <Card
      padding={space.x2}
      glowColor={entry.userId === userId ? 'action' : undefined}

      onPress={athlete ? () => openEntry(entry) : undefined}
    >
      <Row $gap={space.x2}>
        <RankCell>
          <Text
            variant="bodyStrong"
            color={isPinned ? 'text' : 'quiet'}
            align="center"
            tabular
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {formatNumber(rank)}
          </Text>
        </RankCell>
        <EntryAvatar athlete={athlete} size={36} />
        <Column $fill>
          {athlete && !isPinned ? (
            <AthleteName athlete={athlete} numberOfLines={2} />
          ) : (
            <Text variant="bodyStrong" color={isPinned ? 'text' : 'quiet'}>
              {isPinned ? t('arena.board.you') : name}
            </Text>
          )}
        </Column>
        <ValueCell $gap={space.x2}>
          <Text variant="subheading" tabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {valueText}
          </Text>
          {entry.tier && <TierEmblem tier={entry.tier} size={24} />}
        </ValueCell>
      </Row>
    </Card>
  );
});

const RankCell = styled.View`
  min-width: 28px;
`;

const ValueCell = styled(Row)`
  padding-right: ${space.x2}px;
`;
