import type { ColorScheme } from './palette';

export type MapColors = Record<
  'land' | 'water' | 'park' | 'street' | 'mainRoad' | 'border' | 'label' | 'userDot',
  string
>;

/** The base map is quieter than the interface, so that pins stand out. */
export const MAP_COLORS: Record<ColorScheme, MapColors> = {
  dark: {
    land: '#292E34',
    water: '#172634',
    park: '#293F31',
    street: '#353B42',
    mainRoad: '#424851',
    border: '#4C535C',
    label: '#A9AEB5',
    userDot: '#5B9BF0',
  },
  light: {
    land: '#E6E9E3',
    water: '#B7D2E4',
    park: '#C9E0C3',
    street: '#F6F7F4',
    mainRoad: '#FFFFFF',
    border: '#A9B0B6',
    label: '#4E555D',
    userDot: '#1F6FD6',
  },
};
