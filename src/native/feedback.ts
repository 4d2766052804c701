import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { trigger } from 'react-native-haptic-feedback';
import type { Haptics, KeepAwake } from '../services/feedback';

const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  alert: 'notificationWarning',
} as const;

export const haptics: Haptics = {
  trigger(pattern) {
    // The end of a timer must be felt even where touch feedback is off or unsupported.
    const isAlert = pattern === 'alert';
    trigger(FEEDBACK_TYPES[pattern], {
      enableVibrateFallback: isAlert,
      ignoreAndroidSystemSettings: isAlert,
    });
  },
};

export const keepAwake: KeepAwake = {
  activate: activateKeepAwake,
  deactivate: deactivateKeepAwake,
};
