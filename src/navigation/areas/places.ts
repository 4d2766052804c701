import type { Coordinates } from '@traction/core/geo';
import type { ScreenRegistry } from '../screenRegistry';

export type PlacesParams = {
  Place: { placeId: string };
  AddPlace: { position?: Coordinates } | undefined;
  Submissions: undefined;
  Favorites: undefined;
};

export const placesScreens: ScreenRegistry<PlacesParams> = {};
