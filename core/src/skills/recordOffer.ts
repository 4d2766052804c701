import type { WorkoutSet } from '../api/sessions';
import { getTier, getTierPoints, type Tier } from '../tiers';
import { SKILLS, type Skill } from './index';
import { getMaxRecordValue } from './recordLimits';
import { getSkillStanding, type BestValue } from './standing';

export interface SuggestedRecord {
  skill: Skill;
  value: number;
  tier: Tier;
}

/** Ignores assisted sets, and caps the result at the highest value that a video can prove. */
function getBestLoggedValue(skill: Skill, sets: readonly WorkoutSet[]): number {
  const values = sets
    .filter(set => set.exerciseId === skill.exerciseId && (set.loadKg ?? 0) >= 0)
    .map(set => Math.floor((skill.unit === 'reps' ? set.reps : set.holdSec) ?? 0));
  return Math.min(Math.max(0, ...values), getMaxRecordValue(skill.unit, null));
}

/** Lists the skills where one of `sets` would earn a higher tier than `bests`, highest tier first. */
export function listSuggestedRecords(
  sets: readonly WorkoutSet[],
  bests: readonly BestValue[],
): SuggestedRecord[] {
  return SKILLS.flatMap(skill => {
    const value = getBestLoggedValue(skill, sets);
    const tier = getTier(skill.tierThresholds, value);
    const validatedTier = getSkillStanding(skill, bests).tier;
    return tier && getTierPoints(tier) > getTierPoints(validatedTier)
      ? [{ skill, value, tier }]
      : [];
  }).sort((a, b) => getTierPoints(b.tier) - getTierPoints(a.tier));
}
