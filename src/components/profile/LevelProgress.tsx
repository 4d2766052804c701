import { getXpProgress } from '@traction/core/xp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { radius, space } from '../../theme';
import { Column, Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

interface LevelDiscProps {
  xpLevel: number;
  size?: number;
}

/** The XP level in a filled circle. */
export function LevelDisc({ xpLevel, size = 48 }: LevelDiscProps): ReactElement {
  return (
    <Disc aria-hidden $size={size}>
      <Text
        variant={size > 60 ? 'display' : 'heading'}
        color="onAction"
        tabular
        allowFontScaling={false}
      >
        {xpLevel}
      </Text>
    </Disc>
  );
}

interface Props {
  xp: number;
}

/** The level disc beside the bar to the next level. It has no surface: put it in a `Card`. */
export function LevelProgress({ xp }: Props): ReactElement {
  const { t } = useTranslation();
  const { xpLevel, nextLevelXp, fraction } = getXpProgress(xp);
  const remainingText = t('profile.xpToNextLevel', { count: nextLevelXp - xp, level: xpLevel + 1 });
  return (
    <Row $gap={space.x3}>
      <LevelDisc xpLevel={xpLevel} />
      <Column $fill $gap={space.x1}>
        <Row $justify="space-between" $gap={space.x1} $wrap>
          <Text variant="bodyStrong">{t('common.xpLevel', { level: xpLevel })}</Text>
          <Text variant="captionStrong" color="action" tabular>
            {t('common.xp', { count: xp })}
          </Text>
        </Row>
        <ProgressBar label={remainingText} fraction={fraction} />
        <Text variant="caption" color="quiet" tabular>
          {remainingText}
        </Text>
      </Column>
    </Row>
  );
}

const Disc = styled.View<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.full}px;
  background-color: ${({ theme }) => theme.colors.action};
`;
