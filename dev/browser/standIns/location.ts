import type { Location } from '../../../src/services/location';
import { answerPermissionPrompt, locationPermissionControl, positionControl } from '../controls';

export const location: Location = {
  getPermission: async () => locationPermissionControl.get(),
  requestPermission: async () => answerPermissionPrompt(locationPermissionControl),
  async getPosition() {
    if (locationPermissionControl.get() !== 'granted') return null;
    const { lat, lon, accuracyMeters = 10, ageMs = 0 } = positionControl.get();
    return { lat, lon, accuracyMeters, timestampMs: Date.now() - ageMs };
  },
};
