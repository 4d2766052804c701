import type { CheckInInput } from '@traction/core/api/checkIns';
import type { Place } from '@traction/core/api/places';
import { isFixReliable, isWithinCheckInRadius } from '@traction/core/checkIn';
import { computeDistanceMeters } from '@traction/core/geo';
import type { WhereaboutsAudience } from '@traction/core/profile';
import { useEffect, useEffectEvent, useState } from 'react';
import { useMyCheckIn } from '../../api/checkIns';
import { useAccount } from '../../context/AccountContext';
import { useUser } from '../../context/AuthContext';
import { useServices } from '../../context/ServicesContext';
import type { Location } from '../../services/location';
import { hasChosenAudience, markAudienceChosen } from '../../storage/checkInAudience';
import { createId } from '../../utils/createId';

export type CheckInFailure =
  | { reason: 'denied' | 'noFix' | 'unreliableFix' | 'unexpected' }
  | { reason: 'tooFar'; distanceMeters: number };

type CheckInStep =
  | { name: 'locating' | 'saving' | 'saved' | 'alreadyCheckedIn' }
  | { name: 'choosingAudience'; input: CheckInInput }
  | { name: 'failed'; failure: CheckInFailure };

interface CheckInFlow {
  step: CheckInStep;
  restartFlow(): void;
  saveCheckIn(input: CheckInInput, audience?: WhereaboutsAudience): Promise<void>;
}

const UNEXPECTED_FAILURE: CheckInStep = { name: 'failed', failure: { reason: 'unexpected' } };

/** Applies the server's distance rule on the phone, so that it also holds offline. */
async function locateAtPlace(
  location: Location,
  place: Place,
): Promise<CheckInInput | CheckInFailure> {
  if ((await location.requestPermission()) !== 'granted') return { reason: 'denied' };
  const fix = await location.getPosition({
    isHighAccuracy: true,
    maxAgeMs: 0,
    allowsPrompts: true,
  });
  if (!fix) return { reason: 'noFix' };
  if (!isFixReliable(fix, Date.now())) return { reason: 'unreliableFix' };
  if (!isWithinCheckInRadius(fix, place)) {
    return { reason: 'tooFar', distanceMeters: computeDistanceMeters(fix, place) };
  }
  return { id: createId(), lat: fix.lat, lon: fix.lon, at: new Date().toISOString() };
}

/** Starts a check-in on mount. Unmounting while it waits for a fix cancels it. */
export function useCheckInFlow(place: Place): CheckInFlow {
  const { location, haptics } = useServices();
  const { store } = useAccount();
  const { whereabouts } = useUser();
  const { isCheckedIn, queueCheckIn } = useMyCheckIn(place);
  const [step, setStep] = useState<CheckInStep>({
    name: isCheckedIn ? 'alreadyCheckedIn' : 'locating',
  });

  async function saveCheckIn(input: CheckInInput, audience?: WhereaboutsAudience): Promise<void> {
    setStep({ name: 'saving' });
    try {
      await queueCheckIn(input, audience);
      await markAudienceChosen(store);
      haptics.trigger('success');
      setStep({ name: 'saved' });
    } catch {
      setStep(UNEXPECTED_FAILURE);
    }
  }

  const locateAndContinue = useEffectEvent(async (signal: AbortSignal) => {
    const isAudienceKnown = whereabouts === 'private' || (await hasChosenAudience(store));
    const result = await locateAtPlace(location, place);
    if (signal.aborted) return;
    if ('reason' in result) setStep({ name: 'failed', failure: result });
    else if (isAudienceKnown) await saveCheckIn(result);
    else setStep({ name: 'choosingAudience', input: result });
  });

  useEffect(() => {
    if (step.name !== 'locating') return undefined;
    const controller = new AbortController();
    locateAndContinue(controller.signal).catch(() => setStep(UNEXPECTED_FAILURE));
    return () => controller.abort();
  }, [step.name]);

  return { step, saveCheckIn, restartFlow: () => setStep({ name: 'locating' }) };
}
