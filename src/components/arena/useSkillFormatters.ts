import { findSkill, type Skill } from '@traction/core/skills/index';
import type { SkillStanding } from '@traction/core/skills/standing';
import type { Tier } from '@traction/core/tiers';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';

export interface SkillFormatters {
  /** Falls back to the id for a skill that only a newer release of the app knows. */
  formatSkillName(skillId: string): string;
  /** For example "12 s" or "8 reps". */
  formatValue(skill: Skill | undefined, value: number): string;
  formatTier(tier: Tier | null): string;
  /** For example "8 s to Gold". */
  describeNextTier(skill: Skill, standing: SkillStanding): string;
}

export function useSkillFormatters(): SkillFormatters {
  const { t } = useTranslation();
  const { locale } = useFormatters();

  function formatValue(skill: Skill | undefined, count: number): string {
    if (!skill) return String(count);
    return skill.unit === 'reps' ? t('common.reps', { count }) : t('common.seconds', { count });
  }

  function formatTier(tier: Tier | null): string {
    return tier ? t(`common.tiers.${tier}`) : t('arena.noTier');
  }

  function describeNextTier(skill: Skill, { value, nextStep }: SkillStanding): string {
    if (!nextStep) return t('arena.topTier');
    return t(value === 0 ? 'arena.tierAt' : 'arena.toNextTier', {
      tier: formatTier(nextStep.tier),
      value: formatValue(skill, nextStep.minValue - value),
    });
  }

  return {
    formatSkillName: skillId => findSkill(skillId)?.name[locale] ?? skillId,
    formatValue,
    formatTier,
    describeNextTier,
  };
}
