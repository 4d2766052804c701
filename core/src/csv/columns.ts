import type { WeightUnit } from '../profile';
import { foldText } from '../text';
import { parseWeightUnit } from './numbers';

/** Header names after `foldText`, without their unit. Strong translates its headers. */
const COLUMN_PATTERNS = {
  workoutNumber: /^(workout number)$/,
  start: /^(date|start time|datum|fecha|data|дата)$/,
  end: /^(end time)$/,
  title:
    /^(title|workout name|nom de l entrainement|nombre del? entrenamiento|nome do treino|nome (dell )?allenamento)$/,
  duration: /^((workout )?duration|duree( de l entrainement)?|dauer|duracion|duracao|durata)$/,
  exerciseName:
    /^(exercise( name| title)?|(nom de l )?exercice|name der ubung|nombre del? ejercicio|nome do exercicio|nome (dell )?esercizio)$/,
  exerciseId: /^(exercise id)$/,
  setOrder:
    /^(set order|ordre de la serie|reihenfolge festlegen|orden de (la )?serie|ordem da serie|ordine (della )?serie)$/,
  weight: /^(weight|poids|gewicht|peso)$/,
  weightUnit: /^(weight unit|unite de poids|gewichtseinheit|unidade? de peso|unita di peso)$/,
  reps: /^(reps?|repetitions|wiederh(olungen)?|repeticiones|repeticoes|ripetizioni)$/,
  distance: /^(distance|entfernung|distancia|distanza)$/,
  seconds: /^(seconds|duration seconds|secondes|sekunden|segundos|secondi)$/,
  rest: /^(rest)$/,
};

export type Column = keyof typeof COLUMN_PATTERNS;

export interface ColumnLayout {
  indexes: Partial<Record<Column, number>>;
  /** Set when the weight header names its unit. */
  weightUnit?: WeightUnit;
}

const COLUMNS = Object.keys(COLUMN_PATTERNS) as Column[];
const UNIT_SUFFIX_PATTERN = / (kgs?|kilograms|lbs?|pounds|sec|s|meters|m|km|miles)$/;

/** Strong keeps this column order in every language. */
export const STRONG_LAYOUT: ColumnLayout = {
  indexes: {
    start: 0,
    title: 1,
    duration: 2,
    exerciseName: 3,
    setOrder: 4,
    weight: 5,
    reps: 6,
    distance: 7,
    seconds: 8,
  },
};

/** Maps the known names in `headerCells` to their indexes. The first of two equal names wins. */
export function readColumnLayout(headerCells: string[]): ColumnLayout {
  const layout: ColumnLayout = { indexes: {} };
  headerCells.forEach((cell, index) => {
    const header = foldText(cell.replace('#', ' number'));
    const name = header.replace(UNIT_SUFFIX_PATTERN, '');
    const column = COLUMNS.find(candidate => COLUMN_PATTERNS[candidate].test(name));
    if (column === undefined || column in layout.indexes) return;
    layout.indexes[column] = index;
    if (column === 'weight') layout.weightUnit = parseWeightUnit(header.slice(name.length));
  });
  return layout;
}
