import type { Category } from '../categories';
import { getNextTierStep, getTier, getTierPoints, TIERS, type Tier, type TierStep } from '../tiers';
import { SKILLS, type Skill } from './index';

export interface BestValue {
  skillId: string;
  value: number;
}

export interface SkillStanding {
  /** 0 without a validated record. */
  value: number;
  tier: Tier | null;
  nextStep: TierStep | null;
  /** `value` as a fraction of the next tier's threshold, or 1 at Diamond. */
  fraction: number;
}

export function getSkillStanding(skill: Skill, bests: readonly BestValue[]): SkillStanding {
  const value = bests.find(best => best.skillId === skill.id)?.value ?? 0;
  const nextStep = getNextTierStep(skill.tierThresholds, value);
  return {
    value,
    tier: getTier(skill.tierThresholds, value),
    nextStep,
    fraction: nextStep ? value / nextStep.minValue : 1,
  };
}

export function listCategorySkills(category: Category): Skill[] {
  return SKILLS.filter(skill => skill.category === category);
}

export function getCategoryPoints(
  category: Category,
  bests: readonly BestValue[],
): { points: number; maxPoints: number } {
  const skills = listCategorySkills(category);
  return {
    points: skills.reduce(
      (sum, skill) => sum + getTierPoints(getSkillStanding(skill, bests).tier),
      0,
    ),
    maxPoints: skills.length * TIERS.length,
  };
}

/** Returns the skill with a validated record that is closest to its next tier. */
export function findSkillNearestToNextTier(bests: readonly BestValue[]): Skill | undefined {
  return SKILLS.map(skill => ({ skill, ...getSkillStanding(skill, bests) }))
    .filter(({ value, nextStep }) => value > 0 && nextStep !== null)
    .sort((a, b) => b.fraction - a.fraction)[0]?.skill;
}
