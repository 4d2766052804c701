import type { Milestone } from '@traction/core/milestones';
import { getTierPoints } from '@traction/core/tiers';
import { useEffect, useState, type ReactElement } from 'react';
import { useBadges } from '../../api/badges';
import { useOwnBests } from '../../api/records';
import { useAccount } from '../../context/AccountContext';
import { useUser } from '../../context/AuthContext';
import { useServices } from '../../context/ServicesContext';
import { useToastState } from '../../context/ToastContext';
import { recordStanding } from '../../storage/standing';
import { MilestoneBanner } from './MilestoneBanner';

const CELEBRATION_DURATION_MS = 3200;

/** Celebrates each new tier, level and badge in turn, over whichever screen is open. */
export function Celebrations(): ReactElement | null {
  const { id, xpLevel } = useUser();
  const { store } = useAccount();
  const { haptics } = useServices();
  const badges = useBadges(id).data?.items;
  const bests = useOwnBests().data?.items;
  const { isSheetOpen } = useToastState();
  const [milestones, setMilestones] = useState<Milestone[]>([]);
  // A sheet's scrim would dim the banner, so celebrations wait until it closes.
  const milestone = isSheetOpen ? undefined : milestones[0];

  useEffect(() => {
    if (!badges || !bests) return;
    const badgeCodes = badges.filter(({ at }) => at).map(({ code }) => code);
    const tierPointsBySkill = Object.fromEntries(
      bests.map(({ skillId, tier }) => [skillId, getTierPoints(tier)]),
    );
    recordStanding(store, { xpLevel, badgeCodes, tierPointsBySkill }).then(
      newMilestones => setMilestones(waiting => [...waiting, ...newMilestones]),
      // The milestones stay new, and are celebrated after a later write succeeds.
      () => undefined,
    );
  }, [store, xpLevel, badges, bests]);

  useEffect(() => {
    if (!milestone) return undefined;
    haptics.trigger('success');
    const timer = setTimeout(
      () => setMilestones(waiting => waiting.slice(1)),
      CELEBRATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [milestone, haptics]);

  return milestone ? (
    <MilestoneBanner key={JSON.stringify(milestone)} milestone={milestone} />
  ) : null;
}
