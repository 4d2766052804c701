import { z } from 'zod';
import { TIERS, type Tier } from './tiers';

/** The highest level, the badges and each skill's tier points that an athlete has reached. */
export const standingSchema = z.object({
  xpLevel: z.int(),
  badgeCodes: z.array(z.string()),
  tierPointsBySkill: z.record(z.string(), z.int()),
});
export type Standing = z.output<typeof standingSchema>;

export type Milestone =
  | { kind: 'tier'; skillId: string; tier: Tier }
  | { kind: 'level'; xpLevel: number }
  | { kind: 'badge'; code: string };

/** Lists what `current` has gained over `previous`, the rarest kind first. */
export function listNewMilestones(previous: Standing, current: Standing): Milestone[] {
  const milestones: Milestone[] = [];
  for (const [skillId, tierPoints] of Object.entries(current.tierPointsBySkill)) {
    const tier = TIERS[tierPoints - 1];
    if (tier && tierPoints > (previous.tierPointsBySkill[skillId] ?? 0)) {
      milestones.push({ kind: 'tier', skillId, tier });
    }
  }
  if (current.xpLevel > previous.xpLevel)
    milestones.push({ kind: 'level', xpLevel: current.xpLevel });
  for (const code of current.badgeCodes) {
    if (!previous.badgeCodes.includes(code)) milestones.push({ kind: 'badge', code });
  }
  return milestones;
}

/** Keeps the best of both, so that a milestone that is lost and regained is not new twice. */
export function mergeStandings(previous: Standing, current: Standing): Standing {
  const tierPointsBySkill = { ...previous.tierPointsBySkill };
  for (const [skillId, tierPoints] of Object.entries(current.tierPointsBySkill)) {
    tierPointsBySkill[skillId] = Math.max(tierPoints, tierPointsBySkill[skillId] ?? 0);
  }
  return {
    xpLevel: Math.max(previous.xpLevel, current.xpLevel),
    badgeCodes: [...new Set([...previous.badgeCodes, ...current.badgeCodes])],
    tierPointsBySkill,
  };
}
