export const XP_AWARDS = { session: 20, record: 50, place: 30, review: 5, checkin: 5 } as const;
export type XpCause = keyof typeof XP_AWARDS;

const XP_SCALE = 100;

export interface XpProgress {
  xpLevel: number;
  nextLevelXp: number;
  /** Position between the current level and the next, from 0 to 1. */
  fraction: number;
}

export function getXpLevel(xp: number): number {
  return Math.floor(Math.sqrt(xp / XP_SCALE)) + 1;
}

export function getXpProgress(xp: number): XpProgress {
  const xpLevel = getXpLevel(xp);
  const currentLevelXp = XP_SCALE * (xpLevel - 1) ** 2;
  const nextLevelXp = XP_SCALE * xpLevel ** 2;
  return { xpLevel, nextLevelXp, fraction: (xp - currentLevelXp) / (nextLevelXp - currentLevelXp) };
}
