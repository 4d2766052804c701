import type { Coordinates } from '@traction/core/geo';
import { AddPlaceScreen } from '../../screens/places/AddPlaceScreen';
import { FavoritesScreen } from '../../screens/places/FavoritesScreen';
import { PlacePhotosScreen } from '../../screens/places/PlacePhotosScreen';
import { PlaceScreen } from '../../screens/places/PlaceScreen';
import { SubmissionsScreen } from '../../screens/places/SubmissionsScreen';
import { SuggestCorrectionScreen } from '../../screens/places/SuggestCorrectionScreen';
import type { ScreenRegistry } from '../screenRegistry';

export type PlacesParams = {
  Place: { placeId: string };
  PlacePhotos: { placeId: string; initialIndex: number };
  AddPlace: { position?: Coordinates } | undefined;
  SuggestCorrection: { placeId: string };
  Submissions: undefined;
  Favorites: undefined;
};

export const placesScreens: ScreenRegistry<PlacesParams> = {
  Place: { component: PlaceScreen, linkPath: 'places/:placeId', allowsGuest: true },
  PlacePhotos: { component: PlacePhotosScreen, hidesTabBar: true, allowsGuest: true },
  AddPlace: { component: AddPlaceScreen, hidesTabBar: true },
  SuggestCorrection: { component: SuggestCorrectionScreen, hidesTabBar: true },
  Submissions: { component: SubmissionsScreen, linkPath: 'submissions' },
  Favorites: { component: FavoritesScreen, linkPath: 'favorites' },
};
