import type { Coordinates } from '../geo';
import { decodePlusCode } from './gridCodes';

const NUMBER = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
// A space alone separates decimals only: `12 14` is a street number.
const SEPARATOR = String.raw`(?: ?[,~_] ?| (?=-?\d+\.))`;
// The lookahead accepts a label, an altitude or a zoom after the pair, but not a street name.
const PAIR_PATTERN = new RegExp(`^${NUMBER}${SEPARATOR}${NUMBER}(?=$|[,;_/~]| ?\\()`);

const ANGLE = String.raw`([\d.]+) ?°? ?(?:([\d.]+) ?['′] ?)?(?:([\d.]+) ?(?:"|″|'') ?)?`;
const SEXAGESIMAL_PATTERN = new RegExp(`^${ANGLE}([NS]),? ?${ANGLE}([EWO])$`);
const MAX_SEXAGESIMAL_LENGTH = 48;

/** Returns null for values out of range, and for 0,0, which links use as a placeholder. */
function toCoordinates(lat: number, lon: number): Coordinates | null {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return isInRange && (lat !== 0 || lon !== 0) ? { lat, lon } : null;
}

function normalizeSpaces(text: string): string {
  return text.replace(/[+\s]+/g, ' ').trim();
}

function parseNumberPair(text: string): [number, number] {
  const [, first, second] = PAIR_PATTERN.exec(normalizeSpaces(text)) ?? [];
  return [Number(first), Number(second)];
}

function toDegrees([degrees, minutes = '0', seconds = '0', hemisphere]: string[]): number {
  const sign = hemisphere === 'N' || hemisphere === 'E' ? 1 : -1;
  return sign * (Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600);
}

function parseSexagesimal(text: string): Coordinates | null {
  if (text.length > MAX_SEXAGESIMAL_LENGTH) return null;
  const match = SEXAGESIMAL_PATTERN.exec(normalizeSpaces(text));
  return match && toCoordinates(toDegrees(match.slice(1, 5)), toDegrees(match.slice(5, 9)));
}

/** Reads `48.85,2.35`, `48°51'00"N 2°21'00"E` or a full plus code at the start of `text`. */
export function parseLatLon(text = ''): Coordinates | null {
  return toCoordinates(...parseNumberPair(text)) ?? parseSexagesimal(text) ?? decodePlusCode(text);
}

export function parseLonLat(text = ''): Coordinates | null {
  const [lon, lat] = parseNumberPair(text);
  return toCoordinates(lat, lon);
}
