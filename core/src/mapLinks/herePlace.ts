import type { Coordinates } from '../geo';
import { parseLatLon } from './coordinateText';
import type { Link } from './link';

// A global in Hermes and Node, but not part of the ECMAScript library that `core` compiles against.
declare function atob(base64: string): string;

// Matches only valid Base64, because `atob` throws on anything else.
const PLACE_PATH_PATTERN = /^\/p\/[se]-((?:[a-z\d+/]{4})+(?:[a-z\d+/]{2,3})?)=*$/i;
const LATITUDE_PATTERN = /(?:\blat=|"latitude":)(-?[\d.]+)/;
const LONGITUDE_PATTERN = /(?:\blon=|"longitude":)(-?[\d.]+)/;

/** Reads a place shared from HERE WeGo, whose path holds `lat=…;lon=…` or JSON in Base64. */
export function readHerePlace({ path }: Link): Coordinates | null {
  const base64 = PLACE_PATH_PATTERN.exec(path)?.[1];
  if (!base64) return null;
  const payload = atob(base64);
  const lat = LATITUDE_PATTERN.exec(payload)?.[1];
  const lon = LONGITUDE_PATTERN.exec(payload)?.[1];
  return lat && lon ? parseLatLon(`${lat},${lon}`) : null;
}
