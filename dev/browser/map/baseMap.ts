import type { Town } from '@traction/core/api/map';
import type { FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import type { GeoJSONSource, Map as LibreMap } from 'maplibre-gl';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import countriesUrl from 'world-atlas/countries-50m.json?url';
import type { MapColors } from '../../../src/theme/mapColors';
import { network } from '../standIns/network';
import { buildBaseStyle, GRID_IMAGE_ID, MAX_COUNTRIES_ZOOM } from './baseStyle';

const ANTARCTICA_ID = '010';
const GRID_SPACING = 16;

let countriesPromise: Promise<FeatureCollection> | undefined;

/** Keeps a ring that crosses the antimeridian from being drawn across the whole map. */
function unwrapRing(ring: Position[]): void {
  let previousLon = ring[0]?.[0] ?? 0;
  for (const position of ring) {
    const [lon = 0] = position;
    previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
    position[0] = previousLon;
  }
}

async function fetchCountries(): Promise<FeatureCollection> {
  const topology: Topology<{ countries: GeometryCollection }> = await (
    await fetch(countriesUrl)
  ).json();
  const { features } = feature(topology, topology.objects.countries) as FeatureCollection<
    Polygon | MultiPolygon
  >;
  for (const { geometry } of features) {
    const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
    rings.forEach(unwrapRing);
  }
  return { type: 'FeatureCollection', features: features.filter(({ id }) => id !== ANTARCTICA_ID) };
}

async function fetchTowns(map: LibreMap): Promise<FeatureCollection> {
  const [[west, south], [east, north]] = map.getBounds().toArray();
  const url = `${network.apiUrl}/dev/towns?west=${west}&south=${south}&east=${east}&north=${north}`;
  const towns = (await (await network.fetch(url, {})).json()) as Town[];
  return {
    type: 'FeatureCollection',
    features: towns.map(({ lat, lon, name, population }) => ({
      type: 'Feature',
      properties: { name, population },
      geometry: { type: 'Point', coordinates: [lon, lat] },
    })),
  };
}

/** A tile of dots, which shows that the map moves where it has nothing else to draw. */
function createGridImage(color: string): ImageData {
  const context = new OffscreenCanvas(GRID_SPACING, GRID_SPACING).getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.fillStyle = color;
  context.fillRect(7, 7, 1, 1);
  return context.getImageData(0, 0, GRID_SPACING, GRID_SPACING);
}

/** Draws the offline base map, loading only what the view needs. Returns the cleanup function. */
export function showBaseMap(map: LibreMap, colors: MapColors): () => void {
  let hasCountries = false;

  async function loadCountries(): Promise<void> {
    const source = map.getSource<GeoJSONSource>('countries');
    if (!source || hasCountries || map.getZoom() >= MAX_COUNTRIES_ZOOM) return;
    hasCountries = true;
    countriesPromise ??= fetchCountries();
    await source.setData(await countriesPromise);
  }

  async function loadTowns(): Promise<void> {
    const towns = await fetchTowns(map);
    await map.getSource<GeoJSONSource>('towns')?.setData(towns);
  }

  // Offline, the labels stay as they are, like the tiles of a real map.
  const loadLayers = () => void Promise.allSettled([loadCountries(), loadTowns()]);
  const subscriptions = [
    map.on('style.load', () => map.addImage(GRID_IMAGE_ID, createGridImage(colors.border))),
    map.on('style.load', loadLayers),
    map.on('moveend', loadLayers),
  ];
  map.setStyle(buildBaseStyle(colors), { diff: false });
  return () => subscriptions.forEach(subscription => subscription.unsubscribe());
}
