import type { Coordinates } from '@traction/core/geo';
import { Linking, Platform } from 'react-native';

export async function openDirections({ lat, lon }: Coordinates, label: string): Promise<void> {
  // Fixed notation, because a longitude near 0 would otherwise print with an exponent.
  const destination = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  if (Platform.OS === 'ios') {
    await Linking.openURL(`https://maps.apple.com/?daddr=${destination}`);
    return;
  }
  // Parentheses delimit the label of a geo: URI.
  const encodedLabel = encodeURIComponent(label.replace(/[()]/g, ''));
  try {
    await Linking.openURL(`geo:${destination}?q=${destination}(${encodedLabel})`);
  } catch {
    // No maps app is installed.
    await Linking.openURL(`https://www.google.com/maps/dir/?api=1&destination=${destination}`);
  }
}
