import { useFocusEffect } from '@react-navigation/native';
import {
  billingRoutes,
  EARLY_ACCESS_FEATURES,
  type EarlyAccessFeature,
} from '@traction/core/api/billing';
import { useCallback, useRef } from 'react';
import { useApiQuery } from '../api/hooks';
import { useAuth } from '../context/AuthContext';
import { useStackNavigation } from './useStackNavigation';

interface ProGate {
  isPro: boolean;
  /** Runs `action` now, or opens the Paywall and runs it when the athlete returns with Pro. */
  runWithPro(action: () => void): void;
}

interface FeatureGate {
  isLocked: boolean;
  runWithAccess(action: () => void): void;
}

export function useProGate(): ProGate {
  const isPro = useAuth().user?.isPro ?? false;
  const navigation = useStackNavigation();
  const pendingAction = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const action = pendingAction.current;
      pendingAction.current = null;
      if (isPro) action?.();
    }, [isPro]),
  );

  function runWithPro(action: () => void): void {
    if (isPro) {
      action();
    } else {
      pendingAction.current = action;
      navigation.navigate('Paywall');
    }
  }

  return { isPro, runWithPro };
}

/** Gates `feature` behind Pro for as long as the server lists it as early access. */
export function useFeatureGate(feature: EarlyAccessFeature): FeatureGate {
  const { isPro, runWithPro } = useProGate();
  const { data } = useApiQuery(billingRoutes.getFeatures, {}, { persistence: 'pinned' });
  const isLocked = !isPro && (data?.earlyAccess ?? EARLY_ACCESS_FEATURES).includes(feature);
  return { isLocked, runWithAccess: action => (isLocked ? runWithPro(action) : action()) };
}
