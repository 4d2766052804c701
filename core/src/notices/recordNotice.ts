import { buildAppLink } from '../links';
import type { LocalizedText } from '../locale';
import { findSkill } from '../skills';
import type { Tier } from '../tiers';
import { appendReason, joinTexts, type NoticeContent, type PayloadOf } from './notice';

const TITLES: Record<PayloadOf<'record'>['outcome'], LocalizedText> = {
  validated: { en: 'Record validated', fr: 'Record validé' },
  lowered: { en: 'Record validated at a lower value', fr: 'Record validé, revu à la baisse' },
  rejected: { en: 'Record not validated', fr: 'Record refusé' },
  revoked: { en: 'Record revoked', fr: 'Record annulé' },
};

const TIER_NAMES: Record<Tier, LocalizedText> = {
  Bronze: { en: 'Bronze', fr: 'Bronze' },
  Silver: { en: 'Silver', fr: 'Argent' },
  Gold: { en: 'Gold', fr: 'Or' },
  Platinum: { en: 'Platinum', fr: 'Platine' },
  Diamond: { en: 'Diamond', fr: 'Diamant' },
};

function formatValue(value: number, unit: 'reps' | 'seconds'): string {
  if (unit === 'seconds') return `${value}\u00a0s`;
  return value === 1 ? '1\u00a0rep' : `${value}\u00a0reps`;
}

export function getEarnedTier({ outcome, tier }: PayloadOf<'record'>): Tier | null {
  return outcome === 'validated' || outcome === 'lowered' ? tier : null;
}

export function describeRecordNotice(payload: PayloadOf<'record'>): NoticeContent {
  const skill = findSkill(payload.skillId);
  const tier = getEarnedTier(payload);
  const performance = skill
    ? [skill.name, formatValue(payload.value, skill.unit)]
    : [String(payload.value)];
  return {
    title: TITLES[payload.outcome],
    body: appendReason(joinTexts([...performance, tier && TIER_NAMES[tier]]), payload.reason),
    link: buildAppLink('records', payload.recordId),
  };
}
