import { commonRefusals, RefusalError } from '@traction/core/refusal';
import { findSkill, type Skill } from '@traction/core/skills/index';
import { getTier, type Tier } from '@traction/core/tiers';

export function getSkill(skillId: string): Skill {
  const skill = findSkill(skillId);
  if (!skill) throw new RefusalError(commonRefusals.notFound);
  return skill;
}

export function getSkillTier(skillId: string, value: number): Tier | null {
  return getTier(getSkill(skillId).tierThresholds, value);
}
