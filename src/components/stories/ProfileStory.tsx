import type { BadgeStatus } from '@traction/core/api/badges';
import type { SkillBest } from '@traction/core/api/records';
import { findSkill } from '@traction/core/skills/index';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBadges } from '../../api/badges';
import { useOwnBests } from '../../api/records';
import { useUser } from '../../context/AuthContext';
import { useHistory } from '../../context/HistoryContext';
import { useFormatters } from '../../i18n/format';
import { QueryView } from '../QueryView';
import type { Story } from './story';
import { StoryPreview } from './StoryPreview';
import { useStoryFigures } from './useStoryFigures';

const MAX_EMBLEM_COUNT = 3;

/** The story of the athlete's level and three best tiers. */
export function ProfileStory(): ReactElement {
  const { t } = useTranslation();
  const { localizeText, formatNumber, formatDate } = useFormatters();
  const { buildCount } = useStoryFigures();
  const user = useUser();
  const bestsQuery = useOwnBests();
  const badgesQuery = useBadges(user.id);
  const months = Object.values(useHistory().digest.months);

  function buildStory(bests: SkillBest[], badges: BadgeStatus[]): Story {
    const rankedBests = bests.flatMap(({ skillId, tier, value }) => {
      const skill = findSkill(skillId);
      return skill && tier
        ? [
            {
              tier,
              label: localizeText(skill.name),
              value: t(`common.${skill.unit}`, { count: value }),
            },
          ]
        : [];
    });
    return {
      color: 'action',
      eyebrow: t('stories.profile'),
      title: user.displayName,
      artwork:
        rankedBests.length > 0
          ? { kind: 'bests', bests: rankedBests.slice(0, MAX_EMBLEM_COUNT) }
          : { kind: 'emblem', tier: null },
      mainFigure: { value: formatNumber(user.xp), label: 'XP' },
      figures: [
        buildCount(
          'workouts',
          months.reduce((total, month) => total + month.sessionCount, 0),
        ),
        buildCount('records', bests.length),
        buildCount('badges', badges.filter(({ at }) => at).length),
      ],
      byline: t('common.xpLevel', { level: user.xpLevel }),
      footnote: t('profile.memberSince', { date: formatDate(user.createdAt, 'monthYear') }),
    };
  }

  return (
    <QueryView query={bestsQuery} skeletonHeights={[480]}>
      {bests => <StoryPreview story={buildStory(bests.items, badgesQuery.data?.items ?? [])} />}
    </QueryView>
  );
}
