import Papa from 'papaparse';
import { foldText } from '../text';
import { cleanText, PlaceFileError } from './placeFile';

// The names of each column in the exports of Data ES, the usual one first.
const COLUMN_NAMES = {
  id: ['equip_numero'],
  kind: ['equip_type_name'],
  name: ['equip_nom'],
  siteName: ['inst_nom'],
  street: ['inst_adresse'],
  town: ['new_name', 'inst_com_nom'],
  position: ['coordonnees', 'equip_coordonnees'],
  lat: ['equip_y', 'latitude'],
  lon: ['equip_x', 'longitude'],
  isOpenAccess: ['equip_acc_libre'],
  lighting: ['equip_eclair'],
  wheelchair: ['equip_pmr_acc'],
  restrooms: ['equip_sanit'],
};
export type DataEsColumn = keyof typeof COLUMN_NAMES;

const HEADER_PATTERN = /equip[_ -]type[_ -]name/i;
const DELIMITERS = [';', ',', '\t', '|'];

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

/** Parses from the header on. Spreadsheets add title lines above it, and change the delimiter. */
function parseRecords(text: string): CsvRecord[] {
  const lines = text.split(/\r*\n|\r/);
  const headerIndex = lines.findIndex(line => HEADER_PATTERN.test(line));
  const headerLine = lines[headerIndex];
  if (headerLine === undefined) {
    throw new PlaceFileError(
      'Expected Overpass JSON, GeoJSON, or a Data ES CSV file with the column equip_type_name.',
    );
  }

  const csv = lines.slice(headerIndex).join('\n');
  const records: CsvRecord[] = [];
  let lineNumber = headerIndex + 1;
  let offset = 0;
  Papa.parse<string[]>(csv, {
    delimiter: DELIMITERS.find(delimiter => headerLine.includes(delimiter)),
    newline: '\n',
    step({ data: cells, errors: [error], meta }) {
      if (error) throw new PlaceFileError(`line ${lineNumber}: ${error.message}.`);
      if (cells.some(cell => cell.trim() !== '')) records.push({ lineNumber, cells });
      lineNumber += csv.slice(offset, meta.cursor).split('\n').length - 1;
      offset = meta.cursor;
    },
  });
  return records;
}

function findColumnIndexes({ cells, lineNumber }: CsvRecord): Map<string, number> {
  const foldedCells = cells.map(foldText);
  const indexes = new Map<string, number>();
  for (const [column, names] of Object.entries(COLUMN_NAMES)) {
    const index = foldedCells.findIndex(cell => names.map(foldText).includes(cell));
    if (index >= 0) indexes.set(column, index);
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

export function readDataEsRows(text: string): DataEsRow[] {
  const [header, ...records] = parseRecords(text);
  if (!header) return [];
  const indexes = findColumnIndexes(header);
  // Spreadsheets drop or add empty cells at the end of a row, so the count may differ.
  const minCellCount = Math.max(indexes.get('id') ?? 0, indexes.get('kind') ?? 0) + 1;

  return records.map(({ lineNumber, cells }) => {
    const location = `line ${lineNumber}`;
    if (cells.length < minCellCount || cells.slice(header.cells.length).some(cell => cell.trim())) {
      throw new PlaceFileError(
        `${location}: ${cells.length} cells, but the header has ${header.cells.length}.`,
      );
    }
    return { location, getCell: column => cleanText(cells[indexes.get(column) ?? -1]) };
  });
}
