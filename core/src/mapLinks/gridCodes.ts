import type { Coordinates } from '../geo';

/** A code whose bits alternately halve the longitude range and the latitude range. */
interface InterleavedFormat {
  alphabet: string;
  firstAxis: keyof Coordinates;
}

const ALPHANUMERICS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

export const GEOHASH: InterleavedFormat = {
  alphabet: '0123456789bcdefghjkmnpqrstuvwxyz',
  firstAxis: 'lon',
};
export const OSM_SHORT_LINK: InterleavedFormat = {
  alphabet: `${ALPHANUMERICS}_~`,
  firstAxis: 'lon',
};
export const GE0: InterleavedFormat = { alphabet: `${ALPHANUMERICS}-_`, firstAxis: 'lat' };

const PLUS_CODE_ALPHABET = '23456789CFGHJMPQRVWX';
const PLUS_CODE_PATTERN = /^[2-9C][2-9CFGHJMPQRV][2-9CFGHJMPQRVWX]{6}\+[2-9CFGHJMPQRVWX]{2,7}$/;
const PLUS_CODE_PAIR_COUNT = 5;

/** Returns the center of the cell. Every character of `code` must be in the format's alphabet. */
export function decodeInterleavedCode(
  format: InterleavedFormat,
  code: string | undefined,
): Coordinates | null {
  if (!code) return null;
  const bitsPerCharacter = Math.log2(format.alphabet.length);
  const bits = Array.from(code, character =>
    format.alphabet.indexOf(character).toString(2).padStart(bitsPerCharacter, '0'),
  ).join('');

  const center = { lat: 0, lon: 0 };
  const step = { lat: 45, lon: 90 };
  let axis = format.firstAxis;
  for (const bit of bits) {
    center[axis] += bit === '1' ? step[axis] : -step[axis];
    step[axis] /= 2;
    axis = axis === 'lat' ? 'lon' : 'lat';
  }
  return center;
}

/** Decodes a full Open Location Code to its 14 m cell. A short code needs a town, so it gives null. */
export function decodePlusCode(code: string): Coordinates | null {
  if (!PLUS_CODE_PATTERN.test(code)) return null;
  const digits = code.replace('+', '');
  const corner = { lat: -90, lon: -180 };
  let cellDegrees = 400;
  for (let pairIndex = 0; pairIndex < PLUS_CODE_PAIR_COUNT; pairIndex++) {
    cellDegrees /= PLUS_CODE_ALPHABET.length;
    corner.lat += cellDegrees * PLUS_CODE_ALPHABET.indexOf(digits.charAt(2 * pairIndex));
    corner.lon += cellDegrees * PLUS_CODE_ALPHABET.indexOf(digits.charAt(2 * pairIndex + 1));
  }
  return { lat: corner.lat + cellDegrees / 2, lon: corner.lon + cellDegrees / 2 };
}
