import Papa from 'papaparse';
import { foldText } from '../text';
import { cleanText, PlaceFileError } from './placeFile';

// Data ES exports either field names or labels as headers. The first name that a file has wins.
const COLUMN_NAMES = {
  id: ['equip_numero', "Numéro de l'équipement sportif"],
  kind: ['equip_type_name', "Type d'équipement sportif"],
  name: ['equip_nom', "Nom de l'équipement sportif"],
  siteName: ['inst_nom', "Nom de l'installation sportive"],
  street: ['inst_adresse', 'Adresse', 'Numéro, type et nom de la voie'],
  town: ['new_name', 'inst_com_nom', 'Commune nom'],
  position: ['coordonnees', 'equip_coordonnees'],
  lat: ['equip_y', 'Latitude', 'Latitude (WGS84)'],
  lon: ['equip_x', 'Longitude', 'Longitude (WGS84)'],
  isOpenAccess: ['equip_acc_libre', "Equipement d'accès libre"],
  isOutOfService: ['inst_hs_bool', 'Installation hors-service'],
  lighting: ['equip_eclair', "Eclairage de l'aire d'évolution"],
  wheelchair: ['equip_pmr_aire', 'equip_pmr_acc'],
  restrooms: ['equip_sanit', 'Présence de sanitaires'],
};
export type DataEsColumn = keyof typeof COLUMN_NAMES;

const HEADER_PATTERN = /equip.type.name|type.d.{1,3}quipement.sportif/i;
const MAX_HEADER_LINE_NUMBER = 50;
// The comma is last, because a label can contain one.
const DELIMITERS = [';', '\t', '|', ','];

export interface DataEsRow {
  /** For example "line 12". */
  location: string;
  /** Empty when the file has no such column. */
  getCell(column: DataEsColumn): string;
}

interface CsvRecord {
  lineNumber: number;
  cells: string[];
}

interface Header {
  indexes: Map<string, number>;
  cellCount: number;
}

/** Returns the header line. Spreadsheets add title lines above it. */
function findHeaderLine(text: string): { line: string; lineNumber: number; offset: number } {
  const lines = text.split('\n', MAX_HEADER_LINE_NUMBER);
  const index = lines.findIndex(line => HEADER_PATTERN.test(line));
  const line = lines[index];
  if (line === undefined) {
    throw new PlaceFileError(
      'Expected Overpass JSON, GeoJSON, or a Data ES CSV file with the column equip_type_name, ' +
        `but line 1 is "${cleanText(lines[0])}".`,
    );
  }
  return { line, lineNumber: index + 1, offset: text.indexOf(line) };
}

/** Calls `onRecord` for the header and for each row that is not blank. */
function forEachRecord(fileText: string, onRecord: (record: CsvRecord) => void): void {
  const text = fileText.replace(/\r\r?\n|\r/g, '\n');
  const header = findHeaderLine(text);
  const csv = text.slice(header.offset);
  let { lineNumber } = header;
  let offset = 0;
  Papa.parse<string[]>(csv, {
    delimiter: DELIMITERS.find(delimiter => header.line.includes(delimiter)),
    newline: '\n',
    step({ data: cells, errors: [error], meta }) {
      if (error) throw new PlaceFileError(`line ${lineNumber}: ${error.message}.`);
      if (cells.some(cell => cell.trim() !== '')) onRecord({ lineNumber, cells });
      lineNumber += csv.slice(offset, meta.cursor).split('\n').length - 1;
      offset = meta.cursor;
    },
  });
}

function findColumnIndexes({ cells, lineNumber }: CsvRecord): Map<string, number> {
  const foldedCells = cells.map(foldText);
  const indexes = new Map<string, number>();
  for (const [column, names] of Object.entries(COLUMN_NAMES)) {
    const name = names.map(foldText).find(candidate => foldedCells.includes(candidate));
    if (name) indexes.set(column, foldedCells.indexOf(name));
  }

  const requiredColumns: DataEsColumn[] = ['id', 'kind', 'isOpenAccess'];
  if (!indexes.has('lat') || !indexes.has('lon')) requiredColumns.push('position');
  const missingColumn = requiredColumns.find(column => !indexes.has(column));
  if (missingColumn) {
    throw new PlaceFileError(
      `line ${lineNumber}: the column ${COLUMN_NAMES[missingColumn][0]} is missing.`,
    );
  }
  return indexes;
}

function toRow({ lineNumber, cells }: CsvRecord, { indexes, cellCount }: Header): DataEsRow {
  const location = `line ${lineNumber}`;
  // Spreadsheets drop or add empty cells at the end of a row, so the count may differ.
  const minCellCount = Math.max(indexes.get('id') ?? 0, indexes.get('kind') ?? 0) + 1;
  if (cells.length < minCellCount || cells.slice(cellCount).some(cell => cell.trim())) {
    throw new PlaceFileError(
      `${location}: ${cells.length} cells, but the header has ${cellCount}.`,
    );
  }
  return { location, getCell: column => cleanText(cells[indexes.get(column) ?? -1]) };
}

/** Keeps only the results of `readRow`: the national register has over 300,000 wide rows. */
export function mapDataEsRows<Result>(text: string, readRow: (row: DataEsRow) => Result): Result[] {
  const results: Result[] = [];
  let header: Header | undefined;
  forEachRecord(text, record => {
    if (header) results.push(readRow(toRow(record, header)));
    else header = { indexes: findColumnIndexes(record), cellCount: record.cells.length };
  });
  return results;
}
