import type {
  ExpressionSpecification,
  LayerSpecification,
  SourceSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import type { MapColors } from '../../../src/theme/mapColors';
import { fonts } from '../../../src/theme/typography';
import { PARIS_SKETCH, type SketchKind } from './parisSketch';

/** Beyond this zoom the outlines are too coarse to tell land from sea, so everything is land. */
export const MAX_COUNTRIES_ZOOM = 9;
export const GRID_IMAGE_ID = 'grid';
const MIN_SKETCH_ZOOM = 9.5;

const EMPTY_SOURCE: SourceSpecification = {
  type: 'geojson',
  data: { type: 'FeatureCollection', features: [] },
};

function selectSketch(kind: SketchKind) {
  const filter: ExpressionSpecification = ['==', ['get', 'kind'], kind];
  return { id: kind, source: 'sketch', minzoom: MIN_SKETCH_ZOOM, filter };
}

/** `width` is in pixels at zoom 13, and follows the scale of the map. */
function buildLineLayer(kind: SketchKind, color: string, width: number): LayerSpecification {
  return {
    ...selectSketch(kind),
    type: 'line',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        10,
        width / 5,
        13,
        width,
        19,
        width * 40,
      ],
    },
  };
}

export function buildBaseStyle(colors: MapColors): StyleSpecification {
  const countries = { source: 'countries', maxzoom: MAX_COUNTRIES_ZOOM };
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      countries: EMPTY_SOURCE,
      towns: EMPTY_SOURCE,
      sketch: { type: 'geojson', data: PARIS_SKETCH },
    },
    layers: [
      {
        id: 'background',
        type: 'background',
        paint: {
          'background-color': [
            'interpolate',
            ['linear'],
            ['zoom'],
            MAX_COUNTRIES_ZOOM - 1,
            colors.water,
            MAX_COUNTRIES_ZOOM,
            colors.land,
          ],
        },
      },
      { ...countries, id: 'land', type: 'fill', paint: { 'fill-color': colors.land } },
      {
        ...countries,
        id: 'borders',
        type: 'line',
        paint: { 'line-color': colors.border, 'line-width': 0.7 },
      },
      {
        id: 'grid',
        type: 'background',
        minzoom: MAX_COUNTRIES_ZOOM,
        paint: { 'background-pattern': GRID_IMAGE_ID },
      },
      { ...selectSketch('park'), type: 'fill', paint: { 'fill-color': colors.park } },
      buildLineLayer('river', colors.water, 21),
      buildLineLayer('riverArm', colors.water, 12),
      buildLineLayer('canal', colors.water, 6),
      buildLineLayer('street', colors.street, 2),
      buildLineLayer('mainRoad', colors.mainRoad, 3.5),
      {
        id: 'towns',
        type: 'symbol',
        source: 'towns',
        layout: {
          'text-field': ['get', 'name'],
          'text-font': [fonts.regular],
          'text-size': ['step', ['get', 'population'], 12, 200_000, 14, 1_500_000, 16],
          'text-padding': 16,
          'symbol-sort-key': ['-', ['get', 'population']],
        },
        paint: {
          'text-color': colors.label,
          'text-halo-color': colors.land,
          'text-halo-width': 1.5,
        },
      },
    ],
  };
}
