import type { BoardEntry } from '@traction/core/api/skills';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { applyAlpha, radius, space, type ColorName } from '../../theme';
import { PlayIcon } from '../icons/PlayIcon';
import { Column, Row } from '../Layout';
import { ProBadge } from '../ProBadge';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { EntryAvatar } from './EntryAvatar';
import { useOpenEntry } from './useOpenEntry';

// From left to right.
const STEPS = [
  { rank: 2, color: 'Silver', height: 64, avatarSize: 48 },
  { rank: 1, color: 'Gold', height: 84, avatarSize: 60 },
  { rank: 3, color: 'Bronze', height: 48, avatarSize: 48 },
] as const;

const MAX_FONT_SCALE = 1.3;

interface Props {
  /** The entries of a board, from rank 1. */
  entries: BoardEntry[];
  formatValue(value: number): string;
}

interface StepProps extends Pick<Props, 'formatValue'> {
  step: (typeof STEPS)[number];
  entry: BoardEntry;
}

function OccupiedStep({ step, entry, formatValue }: StepProps): ReactElement {
  const { t } = useTranslation();
  const openEntry = useOpenEntry();
  const name = entry.athlete?.displayName ?? t('arena.board.hiddenAthlete');
  const value = formatValue(entry.value);
  const content = (
    <Column $align="center" $gap={space.x1}>
      <Ring $color={step.color}>
        <EntryAvatar athlete={entry.athlete} size={step.avatarSize} />
      </Ring>
      <Medal $color={step.color}>
        <Text variant="micro" color="onAction" allowFontScaling={false}>
          {step.rank}
        </Text>
      </Medal>
      <Name
        variant="captionStrong"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {name}
      </Name>
      {entry.athlete?.isPro && <ProBadge />}
      <Block $color={step.color} $height={step.height}>
        {entry.recordId ? <PlayIcon size={13} color={step.color} isFilled /> : null}
        <Text variant="subheading" tabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {value}
        </Text>
      </Block>
    </Column>
  );
  if (!entry.athlete) return content;
  return <Touchable onPress={() => openEntry(entry)}>{content}</Touchable>;
}

/** The first three positions of a board. */
export function Podium({ entries, formatValue }: Props): ReactElement {
  return (
    <Container $align="flex-end" $gap={space.x2}>
      {STEPS.map(step => {
        const entry = entries[step.rank - 1];
        return (
          <Column key={step.rank} $fill>
            {entry ? (
              <OccupiedStep step={step} entry={entry} formatValue={formatValue} />
            ) : (
              <Block $color="quiet" $height={step.height}>
                <Text variant="subheading" color="quiet">
                  –
                </Text>
              </Block>
            )}
          </Column>
        );
      })}
    </Container>
  );
}

const Container = styled(Row)`
  padding: ${space.x2}px 0 ${space.x1}px;
`;

const Ring = styled.View<{ $color: ColorName }>`
  padding: 3px;
  border-radius: ${radius.full}px;
  border: 2px solid ${({ theme, $color }) => theme.colors[$color]};
`;

const Medal = styled.View<{ $color: ColorName }>`
  width: 20px;
  height: 20px;
  align-items: center;
  justify-content: center;
  margin-top: -${space.x4}px;
  border-radius: ${radius.full}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

const Name = styled(Text)`
  align-self: stretch;
`;

const Block = styled.View<{ $color: ColorName; $height: number }>`
  flex-direction: row;
  align-self: stretch;
  align-items: center;
  justify-content: center;
  gap: ${space.x1}px;
  min-height: ${({ $height }) => $height}px;
  margin-top: ${space.x1}px;
  border-radius: ${radius.button}px;
  border: 1px solid ${({ theme, $color }) => applyAlpha(theme.colors[$color], 0.3)};
  background-color: ${({ theme, $color }) => applyAlpha(theme.colors[$color], 0.12)};
`;
