import type { Equipment } from '@traction/core/equipment';
import { MapScreen } from '../../screens/map/MapScreen';
import { NearbyParksScreen } from '../../screens/map/NearbyParksScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type MapParams = {
  Map: undefined;
  NearbyParks: { equipment: Equipment[]; title: string };
};

export const mapScreens: ScreenRegistry<MapParams> = {
  Map: { component: MapScreen, linkPath: 'map', allowsGuest: true },
  NearbyParks: { component: NearbyParksScreen },
};
