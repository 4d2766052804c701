import type { MapStyleElement } from 'react-native-maps';
import type { ColorScheme } from '../theme';
import { MAP_COLORS, type MapColors } from '../theme/mapColors';

const HIDDEN = [{ visibility: 'off' }];

function buildStyle(colors: MapColors): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.land }] },
    { elementType: 'labels.icon', stylers: HIDDEN },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.border }],
    },
    { featureType: 'poi.business', stylers: HIDDEN },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.mainRoad }] },
    { featureType: 'road.local', elementType: 'geometry', stylers: [{ color: colors.street }] },
    { featureType: 'transit.line', elementType: 'geometry', stylers: [{ color: colors.street }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
  ];
}

/** For Android. Apple Maps takes no custom style and follows `userInterfaceStyle`. */
export const GOOGLE_MAP_STYLES: Record<ColorScheme, MapStyleElement[]> = {
  dark: buildStyle(MAP_COLORS.dark),
  light: buildStyle(MAP_COLORS.light),
};
