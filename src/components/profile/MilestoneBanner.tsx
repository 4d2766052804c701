import { findBadge } from '@traction/core/badges';
import type { Milestone } from '@traction/core/milestones';
import { findSkill } from '@traction/core/skills/index';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, useAnimatedValue } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useFormatters } from '../../i18n/format';
import { space, type ColorName } from '../../theme';
import { useReducedMotion } from '../../utils/useReducedMotion';
import { TierEmblem } from '../arena/TierEmblem';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { BadgeEmblem } from './BadgeEmblem';
import { LevelDisc } from './LevelProgress';

const EMBLEM_SIZE = 46;

interface MilestoneContent {
  title: string;
  color: ColorName;
  emblem: ReactElement;
}

function useMilestoneContent(milestone: Milestone): MilestoneContent {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  switch (milestone.kind) {
    case 'tier':
      return {
        title: `${t(`common.tiers.${milestone.tier}`)} · ${findSkill(milestone.skillId)?.name[locale] ?? ''}`,
        color: milestone.tier,
        emblem: <TierEmblem tier={milestone.tier} size={EMBLEM_SIZE} />,
      };
    case 'level':
      return {
        title: t('common.xpLevel', { level: milestone.xpLevel }),
        color: 'action',
        emblem: <LevelDisc xpLevel={milestone.xpLevel} size={EMBLEM_SIZE} />,
      };
    case 'badge':
      return {
        title: findBadge(milestone.code)?.name[locale] ?? '',
        color: 'action',
        emblem: <BadgeEmblem code={milestone.code} size={EMBLEM_SIZE} />,
      };
  }
}

interface Props {
  milestone: Milestone;
}

/** Drops in over the header while its emblem pops. Touches pass through it. */
export function MilestoneBanner({ milestone }: Props): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { title, color, emblem } = useMilestoneContent(milestone);
  const eyebrow = t(`profile.celebration.${milestone.kind}`);
  const progress = useAnimatedValue(useReducedMotion() ? 1 : 0);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${eyebrow}, ${title}`);
    Animated.spring(progress, { toValue: 1, friction: 5, useNativeDriver: true }).start();
  }, [progress, eyebrow, title]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [-40, 0] });
  const rotate = progress.interpolate({ inputRange: [0, 1], outputRange: ['-90deg', '0deg'] });
  return (
    <Container style={{ top: top + space.x1, transform: [{ translateY }] }}>
      <Card glowColor={color} padding={space.x2}>
        <Row $gap={space.x3}>
          <Animated.View style={{ transform: [{ scale: progress }, { rotate }] }}>
            {emblem}
          </Animated.View>
          <Column $fill>
            <Text variant="eyebrow" color={color} maxFontSizeMultiplier={1.3}>
              {eyebrow}
            </Text>
            <Text variant="subheading" maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
          </Column>
        </Row>
      </Card>
    </Container>
  );
}

const Container = styled(Animated.View)`
  position: absolute;
  left: ${space.x3}px;
  right: ${space.x3}px;
  pointer-events: none;
`;
