import type { Activity, ReactionType } from '@traction/core/api/feed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useReactionToggle } from '../../api/feed';
import { useFormatters } from '../../i18n/format';
import { applyAlpha, radius, space, type ColorName } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { REACTION_STYLES } from './reactionStyles';

interface Props {
  activity: Activity;
  type: ReactionType;
}

/** One reaction and its count. A tap sets or removes the viewer's own. */
export function ReactionChip({ activity, type }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const toggleReaction = useReactionToggle(activity, type);
  const { icon: ReactionIcon, color } = REACTION_STYLES[type];
  const count = activity.reactionCounts[type];
  const isSet = activity.myReactions.includes(type);
  return (
    <Target
      role="checkbox"
      aria-checked={isSet}
      aria-label={t('feed.reactions.chip', { name: t(`feed.reactions.types.${type}`), count })}
      onPress={toggleReaction}
    >
      <Body $color={color} $isSet={isSet}>
        <ReactionIcon size={20} color={isSet ? color : 'quiet'} />
        {count > 0 && (
          <Text variant="captionStrong" tabular maxFontSizeMultiplier={1.5}>
            {formatNumber(count)}
          </Text>
        )}
      </Body>
    </Target>
  );
}

const Target = styled(Touchable)`
  justify-content: center;
`;

const Body = styled.View<{ $color: ColorName; $isSet: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: 60px;
  min-height: 36px;
  padding: 0 ${space.x2}px;
  border-radius: ${radius.full}px;
  border: 1px solid
    ${({ theme: { colors }, $color, $isSet }) => ($isSet ? colors[$color] : 'transparent')};
  background-color: ${({ theme: { colors }, $color, $isSet }) => ($isSet ? applyAlpha(colors[$color]) : colors.raised)};
`;
