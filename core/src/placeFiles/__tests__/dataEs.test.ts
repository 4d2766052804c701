import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { readPlaceFile } from '../readPlaceFile';

const ROW = {
  inst_nom: 'STADE DES LUTINS',
  inst_adresse: "3 RUE DE L'EXEMPLE",
  new_name: 'Exempleville 8e Arrondissement',
  coordonnees: "{'lon': 5.25, 'lat': 43.5}",
  equip_numero: 'E001I000000001',
  equip_nom: 'Street workout',
  equip_type_name: 'Aire de fitness/street workout',
  equip_acc_libre: 'true',
  equip_pmr_acc: 'true',
};

function readRow(cells = {}) {
  return readPlaceFile(Papa.unparse([{ ...ROW, ...cells }])).entries[0];
}

test('reads a street-workout area', () => {
  expect(readRow()).toEqual({
    externalId: 'E001I000000001',
    type: 'park',
    role: 'site',
    name: 'Street workout · Stade des Lutins',
    street: "3 Rue de l'Exemple",
    town: 'Exempleville',
    lat: 43.5,
    lon: 5.25,
    equipment: [],
    amenities: ['wheelchair'],
  });
});

test('reads an export with labels as headers', () => {
  const row = {
    "Numéro de l'équipement sportif": ROW.equip_numero,
    "Nom de l'installation sportive": ROW.inst_nom,
    "Nom de l'équipement sportif": ROW.equip_nom,
    "Type d'équipement sportif": ROW.equip_type_name,
    Adresse: ROW.inst_adresse,
    'Commune nom': ROW.new_name,
    "Equipement d'accès libre": 'true',
    "Eclairage de l'aire d'évolution": 'true',
    Longitude: '5.25',
    Latitude: '43.5',
  };

  expect(readPlaceFile(Papa.unparse([row], { delimiter: ';' })).entries).toEqual([
    { ...readRow(), amenities: ['lighting'] },
  ]);
});

test('prefers equip_pmr_aire to equip_pmr_acc for wheelchair access', () => {
  expect(readRow({ equip_pmr_aire: 'false' }).amenities).toEqual([]);
});

test('reads a fitness trail as a park', () => {
  expect(readRow({ equip_type_name: 'Parcours sportif/santé' }).type).toBe('park');
});

test.each([
  [{ equip_type_name: 'Salle de musculation/cardiotraining' }, 'weightsRoom'],
  [{ equip_type_name: 'Court de tennis' }, 'unrelated'],
  [{ equip_acc_libre: 'FAUX' }, 'notPublic'],
  [{ inst_hs_bool: 'Oui' }, 'disused'],
  [{ coordonnees: '' }, 'noPosition'],
])('skips %j as %s', (cells, reason) => {
  expect(readRow(cells)).toBe(reason);
});

test.each([{ coordonnees: '43.5, 5.25' }, { coordonnees: '', equip_y: '43,5', equip_x: '5,25' }])(
  'reads the position %j',
  cells => {
    expect(readRow(cells)).toMatchObject({ lat: 43.5, lon: 5.25 });
  },
);

test('reads a file that a spreadsheet saved with a title, semicolons and blank rows', () => {
  const text = `Export;;\r\n\r\n${Papa.unparse([ROW], { delimiter: ';' })}\r\n;;;\r\n`;

  expect(readPlaceFile(text).entries).toEqual([readRow()]);
});

test('names the line of an unreadable position, counting line breaks inside cells', () => {
  const text = Papa.unparse([
    { ...ROW, inst_adresse: 'Two\nlines' },
    { ...ROW, coordonnees: 'north' },
  ]);

  expect(() => readPlaceFile(text)).toThrow('line 4: cannot read the position "north"');
});

test('names a missing column', () => {
  expect(() => readPlaceFile('equip_numero,equip_type_name,equip_acc_libre')).toThrow(
    'the column coordonnees is missing',
  );
});

test('refuses a file that ends in the middle of a row', () => {
  expect(() => readPlaceFile(`${Papa.unparse([ROW])}\nSTADE,3 RUE`)).toThrow('line 3: 2 cells');
});
