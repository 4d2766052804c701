import type { WeightUnit } from '../profile';
import { foldText } from '../text';
import { parseWeightUnit } from './numbers';

/**
 * Header names after `foldText`, without their unit. Strong translates its headers, and its early
 * exports name the weight and distance columns by their unit alone.
 */
const COLUMN_PATTERNS = {
  workoutNumber: /^(workout number)$/,
  start: /^(date|start time|datum|data)$/,
  end: /^(end time)$/,
  title: /^(title|workout name|nom de l entrainement|nome do treino)$/,
  duration: /^((workout )?(duration|dauer)|duree( de l entrainement)?|duracao)$/,
  exerciseName: /^(exercise( name| title)?|(nom de l )?exercice|name der ubung|nome do exercicio)$/,
  exerciseId: /^(exercise id)$/,
  setOrder: /^(set order|set index|ordre de la serie|reihenfolge festlegen|ordem da serie)$/,
  setCount: /^(sets|series)$/,
  weight: /^(weight|poids|gewicht|peso|kg|lbs?)$/,
  weightUnit: /^(weight unit|unite de poids|gewichtseinheit|unidade de peso)$/,
  reps: /^(reps?|repetitions|wiederh(olungen)?|repeticoes)$/,
  distance: /^(distance|entfernung|distancia|km|mi)$/,
  seconds: /^(seconds|duration seconds|secondes|sekunden|segundos)$/,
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

/** Reads the unit that ends a weight header, such as "Weight (kg)" or "lb". */
export function parseHeaderUnit(headerCell = ''): WeightUnit | undefined {
  return parseWeightUnit(foldText(headerCell).split(' ').at(-1) ?? '');
}

/** Maps the known names in `headerCells` to their indexes. The first of two equal names wins. */
export function readColumnLayout(headerCells: string[]): ColumnLayout {
  const layout: ColumnLayout = { indexes: {} };
  headerCells.forEach((cell, index) => {
    const header = foldText(cell.replace('#', ' number'));
    const name = header.replace(UNIT_SUFFIX_PATTERN, '');
    const column = COLUMNS.find(candidate => COLUMN_PATTERNS[candidate].test(name));
    if (column === undefined || column in layout.indexes) return;
    layout.indexes[column] = index;
    if (column === 'weight') layout.weightUnit = parseHeaderUnit(cell);
  });
  return layout;
}
