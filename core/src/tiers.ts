export const TIERS = ['Bronze', 'Silver', 'Gold', 'Platinum', 'Diamond'] as const;
export type Tier = (typeof TIERS)[number];

/** Minimum values for Bronze, Silver, Gold and Diamond. */
export type TierThresholds = readonly [number, number, number, number];

export interface TierStep {
  tier: Tier;
  minValue: number;
}

export function listTierSteps([bronze, silver, gold, diamond]: TierThresholds): TierStep[] {
  return [
    { tier: 'Bronze', minValue: bronze },
    { tier: 'Silver', minValue: silver },
    { tier: 'Gold', minValue: gold },
    { tier: 'Platinum', minValue: Math.ceil((gold + diamond) / 2) },
    { tier: 'Diamond', minValue: diamond },
  ];
}

export function getTier(thresholds: TierThresholds, value: number): Tier | null {
  const reachedSteps = listTierSteps(thresholds).filter(step => value >= step.minValue);
  return reachedSteps.at(-1)?.tier ?? null;
}

export function getNextTierStep(thresholds: TierThresholds, value: number): TierStep | null {
  return listTierSteps(thresholds).find(step => value < step.minValue) ?? null;
}

export function getTierPoints(tier: Tier | null): number {
  return tier === null ? 0 : TIERS.indexOf(tier) + 1;
}
