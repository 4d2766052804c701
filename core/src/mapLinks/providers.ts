import type { Coordinates } from '../geo';
import { parseLatLon, parseLonLat } from './coordinateText';
import { decodeInterleavedCode, GE0, GEOHASH, OSM_SHORT_LINK } from './gridCodes';
import { readHerePlace } from './herePlace';
import { getParam, listPathSegments, type Link } from './link';

/** The positions that a link may hold, best first: the place, then the viewport. */
type Candidates = (Coordinates | null)[];

const DESTINATION_PARAMS = ['destination', 'daddr', 'to', 'endcoord', 'finish'];
const PLACE_PARAMS = ['coordinate', 'q', 'query', 'where1', 'pin', 'marker', 'markers', 'latlng'];
const VIEWPORT_PARAMS = ['viewpoint', 'cbll', 'll', 'center', 'cp', 'map', 'sll', 'near'];
const AXIS_PARAMS = [
  ['mlat', 'mlon'],
  ['lat', 'lon'],
  ['lat', 'lng'],
  ['latitude', 'longitude'],
] as const;

// What can precede a position in a parameter: `loc:`, `A to:`, `Name@`, `color:red|` or `ll.`.
const POSITION_PREFIX_PATTERN = /^(?:[^(]*[:@|]|ll\.)/;

function getLastPart(text: string, separator: string): string {
  return text.slice(text.lastIndexOf(separator) + 1);
}

function readParams(link: Link, names: string[]): Candidates {
  return names.map(name => parseLatLon(getParam(link, name).replace(POSITION_PREFIX_PATTERN, '')));
}

/** Returns the two groups of the last match of `pattern`, joined by a comma. */
function findLastPair(text: string, pattern: RegExp): string | undefined {
  return Array.from(text.matchAll(pattern)).at(-1)?.slice(1).join(',');
}

/** The conventions that most map apps share. */
function readCommonFormats(link: Link): Candidates {
  // The viewport of a route is centered between its ends, so it is no fallback for the destination.
  if (DESTINATION_PARAMS.some(name => getParam(link, name))) {
    return readParams(link, DESTINATION_PARAMS);
  }
  return [
    ...readParams(link, PLACE_PARAMS),
    ...AXIS_PARAMS.map(([lat, lon]) =>
      parseLatLon(`${getParam(link, lat)},${getParam(link, lon)}`),
    ),
    ...listPathSegments(link).map(segment => parseLatLon(segment.replace(/^@|^loc:/, ''))),
    ...readParams(link, VIEWPORT_PARAMS),
    parseLatLon(findLastPair(link.fragment, /(?:^|map=)[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/g)),
  ];
}

function readGoogleRoute(routePath: string): Candidates {
  const [stopsPath = ''] = routePath.split(/\/(?:@|data=|am=)/);
  const [, ...laterStops] = stopsPath.split('/');
  // In `data`, each stop starts with `!1m`. A position before the last one is an earlier stop.
  const finalStopData = routePath.split('!1m').at(-1) ?? '';
  return [
    parseLatLon(laterStops.filter(Boolean).at(-1)?.replace(/^'|'$/g, '')),
    parseLonLat(findLastPair(finalStopData, /!2m2!1d(-?[\d.]+)!2d(-?[\d.]+)/g)),
    parseLatLon(findLastPair(finalStopData, /!8m2!3d(-?[\d.]+)!4d(-?[\d.]+)/g)),
  ];
}

function readGoogle(link: Link): Candidates {
  const routePath = /^\/maps\/dir\/(.+)/.exec(link.path)?.[1];
  if (routePath) return readGoogleRoute(routePath);
  return [
    // Earlier pairs belong to the search that led to the place.
    parseLatLon(findLastPair(link.path + getParam(link, 'data'), /!3d(-?[\d.]+)!4d(-?[\d.]+)/g)),
    ...readCommonFormats(link),
    parseLonLat(findLastPair(getParam(link, 'pb'), /!2d(-?[\d.]+)!3d(-?[\d.]+)/g)),
  ];
}

function readOpenStreetMap(link: Link): Candidates {
  if (link.params.has('route')) return [parseLatLon(getLastPart(getParam(link, 'route'), ';'))];
  const shortCode = /^\/go\/([\w~]{5,12})[-=]*$/.exec(link.path)?.[1];
  return [decodeInterleavedCode(OSM_SHORT_LINK, shortCode), ...readCommonFormats(link)];
}

function readOrganicMaps(link: Link): Candidates {
  // The first character encodes the zoom.
  const code = /^\/[\w-]([\w-]{9})(?:\/|$)/.exec(link.path)?.[1];
  return [decodeInterleavedCode(GE0, code), ...readCommonFormats(link)];
}

function readWaze(link: Link): Candidates {
  const code = /^\/ul\/h(.+)/.exec(link.path)?.[1] ?? getParam(link, 'h');
  const geohash = /^[0-9b-hjkmnp-z]{6,12}$/.exec(code)?.[0];
  return [
    decodeInterleavedCode(GEOHASH, geohash),
    ...readCommonFormats(link),
    ...readParams(link, ['ll', 'latlng']),
  ];
}

function readBing(link: Link): Candidates {
  if (link.params.has('rtp')) {
    return [parseLatLon(getLastPart(getParam(link, 'rtp'), '~').replace(/^pos\./, ''))];
  }
  return [
    parseLatLon(getParam(link, 'sp').replace(/^point\./i, '')),
    parseLatLon(getParam(link, 'ppois')),
    ...readCommonFormats(link),
  ];
}

function readHere(link: Link): Candidates {
  const lastStop = parseLatLon(getLastPart(listPathSegments(link).at(-1) ?? '', ':'));
  const isRoute = /^\/(r|directions)\//.test(link.path);
  return isRoute ? [lastStop] : [lastStop, readHerePlace(link), ...readCommonFormats(link)];
}

function readYandex(link: Link): Candidates {
  // A route is the one Yandex format that puts the latitude first.
  if (link.params.has('rtext')) return [parseLatLon(getLastPart(getParam(link, 'rtext'), '~'))];
  return ['poi[point]', 'whatshere[point]', 'pt', 'll'].map(name =>
    parseLonLat(getParam(link, name)),
  );
}

function readMapy(link: Link): Candidates {
  // The stops of a route are in a proprietary encoding, and its viewport is not the destination.
  if (link.params.has('rc')) return [];
  return [
    ...['id', 'end', 'center'].map(name => parseLonLat(getParam(link, name))),
    parseLatLon(getParam(link, 'q')),
    parseLatLon(`${getParam(link, 'y')},${getParam(link, 'x')}`),
  ];
}

function readGeoportail(link: Link): Candidates {
  return [...['p', 'c'].map(name => parseLonLat(getParam(link, name))), ...readCommonFormats(link)];
}

function read2Gis(link: Link): Candidates {
  return [parseLonLat(listPathSegments(link).at(-1)), parseLonLat(getParam(link, 'm'))];
}

function readOtherHost(link: Link): Candidates {
  if (listPathSegments(link).includes('directions')) return readParams(link, DESTINATION_PARAMS);
  // On a site that may not be a map, two whole numbers are more likely a price or a page range.
  return readCommonFormats(link).filter(
    position => !Number.isInteger(position?.lat) || !Number.isInteger(position?.lon),
  );
}

const READERS: [hostPattern: RegExp, read: (link: Link) => Candidates][] = [
  [/^$|(^|\.)(apple\.com|osmand\.net)$/, readCommonFormats],
  [/(^|\.)google\./, readGoogle],
  [/(^|\.)(openstreetmap|osm)\./, readOpenStreetMap],
  [/^(omaps\.app|ge0\.me|comaps\.at)$/, readOrganicMaps],
  [/(^|\.)waze\.com$/, readWaze],
  [/(^|\.)bing\.com$/, readBing],
  [/(^|\.)here\.com$/, readHere],
  [/(^|\.)yandex\./, readYandex],
  [/(^|\.)mapy\.(com|cz)$/, readMapy],
  [/(^|\.)(geoportail|cartes)\.gouv\.fr$/, readGeoportail],
  [/(^|\.)(2gis|urbi(-\w\w)?)\./, read2Gis],
];

export function readLinkPosition(link: Link): Coordinates | null {
  const readCandidates = READERS.find(([pattern]) => pattern.test(link.host))?.[1] ?? readOtherHost;
  return readCandidates(link).find(position => position !== null) ?? null;
}
