import type { Skill } from '@traction/core/skills/index';
import { getSkillStanding, type BestValue } from '@traction/core/skills/standing';
import { memo, type ReactElement } from 'react';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { ProgressBar } from '../ProgressBar';
import { EmblemRow } from './EmblemRow';
import { useSkillFormatters } from './useSkillFormatters';

interface Props {
  skill: Skill;
  bests: readonly BestValue[];
}

/** A skill with the athlete's tier and the distance to the next one. It opens the skill. */
export const SkillRow = memo(function SkillRowContent({ skill, bests }: Props): ReactElement {
  const navigation = useStackNavigation();
  const { formatSkillName, formatValue, formatTier, describeNextTier } = useSkillFormatters();
  const standing = getSkillStanding(skill, bests);
  const hasRecord = standing.value > 0;
  const nextTierText = describeNextTier(skill, standing);
  return (
    <EmblemRow
      tier={standing.tier}
      title={formatSkillName(skill.id)}
      value={hasRecord ? formatValue(skill, standing.value) : undefined}
      subtitle={standing.tier ? `${formatTier(standing.tier)} · ${nextTierText}` : nextTierText}
      onPress={() => navigation.navigate('Skill', { skillId: skill.id })}
    >
      {hasRecord && (
        <ProgressBar
          label={nextTierText}
          fraction={standing.fraction}
          color={skill.category}
          height={4}
        />
      )}
    </EmblemRow>
  );
});
