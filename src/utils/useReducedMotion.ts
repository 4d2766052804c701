import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

// Read asynchronously, so the last known value seeds components that animate on mount.
let lastKnownValue = false;

export function useReducedMotion(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(lastKnownValue);
  useEffect(() => {
    function updateValue(value: boolean): void {
      lastKnownValue = value;
      setIsMotionReduced(value);
    }
    void AccessibilityInfo.isReduceMotionEnabled().then(updateValue);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', updateValue);
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}
