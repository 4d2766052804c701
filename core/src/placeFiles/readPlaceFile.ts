import { readDataEsCsv } from './dataEs';
import { readGeoJson } from './geoJson';
import { readOverpassJson } from './overpass';
import { cleanText, PlaceFileError, type PlaceFile } from './placeFile';

function parseJson(text: string): object {
  try {
    return JSON.parse(text) as object;
  } catch (cause) {
    throw new PlaceFileError(`Invalid JSON: ${cleanText((cause as Error).message)}.`, { cause });
  }
}

/** Detects the format from the content. Throws `PlaceFileError` for a file that it cannot read. */
export function readPlaceFile(text: string): PlaceFile {
  if (text.trim() === '') throw new PlaceFileError('The file is empty.');
  if (!/^\s*[{[]/.test(text)) return readDataEsCsv(text);

  const document = parseJson(text);
  if ('elements' in document) return readOverpassJson(document);
  if ('features' in document) return readGeoJson(document);
  if ('geometry' in document) return readGeoJson({ features: [document] });
  throw new PlaceFileError('Expected Overpass JSON with "elements", or GeoJSON with "features".');
}
