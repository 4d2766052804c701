import type { Coordinates } from '../geo';
import { foldText } from '../text';
import { mapDataEsRows, type DataEsColumn, type DataEsRow } from './dataEsTable';
import {
  assertValidPosition,
  cleanText,
  PlaceFileError,
  type PlaceFeature,
  type PlaceFile,
  type SkipReason,
} from './placeFile';

// Matched against equip_type_name after foldText.
const PARK_KIND_PATTERN = /street ?workout|aire de fitness|parcours (sportif|de sante)/;
const WEIGHTS_ROOM_PATTERN = /salle de musculation/;

const AMENITY_COLUMNS = ['lighting', 'wheelchair', 'restrooms'] as const;
const TRUE_VALUES = ['true', 'vrai', 'oui', 'yes', '1'];
const FALSE_VALUES = ['false', 'faux', 'non', 'no', '0'];
const MISSING_VALUES = ['', 'na', 'n a', 'nan', 'null', 'none'];

const NUMBER_PATTERN = /^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?$/i;
const FRENCH_PARTICLES = [
  'à',
  'au',
  'aux',
  'd',
  'de',
  'des',
  'du',
  'en',
  'et',
  'l',
  'la',
  'le',
  'les',
  'sur',
];

function isMissing(cell: string): boolean {
  return MISSING_VALUES.includes(foldText(cell));
}

function readBoolean(row: DataEsRow, column: DataEsColumn): boolean | null {
  const cell = row.getCell(column);
  if (isMissing(cell)) return null;
  if (TRUE_VALUES.includes(foldText(cell))) return true;
  if (FALSE_VALUES.includes(foldText(cell))) return false;
  throw new PlaceFileError(`${row.location}: expected true or false, found "${cell}".`);
}

/** Splits `{'lon': 5.36, 'lat': 43.42}` or `43.42, 5.36` into latitude and longitude. */
function splitPosition(cell: string): (string | undefined)[] {
  if (!cell.startsWith('{')) return cell.split(/, ?/);
  return [/lat['"]: ?([^,} ]+)/i.exec(cell)?.[1], /lon['"]: ?([^,} ]+)/i.exec(cell)?.[1]];
}

function readPosition(row: DataEsRow): Coordinates | null {
  const cell = row.getCell('position');
  const axisCells = [row.getCell('lat'), row.getCell('lon')];
  if (isMissing(cell) && axisCells.some(isMissing)) return null;

  const parts = isMissing(cell) ? axisCells : splitPosition(cell);
  if (parts.length !== 2 || !parts.every(part => NUMBER_PATTERN.test(part ?? ''))) {
    throw new PlaceFileError(
      `${row.location}: cannot read the position "${cell || parts.join(' ')}".`,
    );
  }
  const [lat = 0, lon = 0] = parts.map(part => Number(part?.replace(',', '.')));
  assertValidPosition({ lat, lon }, row.location);
  return lat === 0 && lon === 0 ? null : { lat, lon };
}

/** Much of the register is typed in capitals. */
function toTitleCase(text: string): string {
  if (text !== text.toUpperCase()) return text;
  return text.toLowerCase().replace(/[\p{L}\d]+/gu, (word, offset: number) => {
    if (offset > 0 && FRENCH_PARTICLES.includes(word)) return word;
    return word.charAt(0).toUpperCase() + word.slice(1);
  });
}

/** "Parcours de santé · Stade des Pins", unless one of the two names repeats the other. */
function buildName(row: DataEsRow): string {
  const name = toTitleCase(row.getCell('name'));
  const siteName = toTitleCase(row.getCell('siteName'));
  if (foldText(name).includes(foldText(siteName))) return name;
  const [firstWord = ''] = foldText(name).split(' ');
  return foldText(siteName).includes(firstWord) ? siteName : cleanText(`${name} · ${siteName}`);
}

function readRow(row: DataEsRow): PlaceFeature | SkipReason {
  const kind = foldText(row.getCell('kind'));
  if (WEIGHTS_ROOM_PATTERN.test(kind)) return 'weightsRoom';
  if (!PARK_KIND_PATTERN.test(kind)) return 'unrelated';
  if (readBoolean(row, 'isOpenAccess') === false) return 'notPublic';
  if (readBoolean(row, 'isOutOfService')) return 'disused';
  const position = readPosition(row);
  if (!position) return 'noPosition';
  if (!row.getCell('id')) throw new PlaceFileError(`${row.location}: equip_numero is empty.`);

  return {
    ...position,
    externalId: row.getCell('id'),
    type: 'park',
    role: 'site',
    name: buildName(row),
    street: toTitleCase(row.getCell('street')),
    town: row.getCell('town').replace(/ \d+(er|e) Arrondissement$/i, ''),
    equipment: [],
    amenities: AMENITY_COLUMNS.filter(amenity => readBoolean(row, amenity)),
  };
}

/** Reads the French register of sports facilities. It lists no apparatus. */
export function readDataEsCsv(text: string): PlaceFile {
  return { source: 'data-es', entries: mapDataEsRows(text, readRow) };
}
