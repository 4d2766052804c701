import type { Month } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { nl } from 'date-fns/locale/nl';
import { pt } from 'date-fns/locale/pt';
import { ru } from 'date-fns/locale/ru';
import { tr } from 'date-fns/locale/tr';
import { foldText } from '../text';

const LOCALES = [enUS, fr, de, es, it, nl, pt, ru, tr];
const MIN_PREFIX_LENGTH = 3;

let namesByMonth: string[][] | undefined;

function listMonthNames(monthIndex: Month): string[] {
  return LOCALES.flatMap(({ localize }) => [
    localize.month(monthIndex, { width: 'wide', context: 'standalone' }),
    localize.month(monthIndex, { width: 'wide', context: 'formatting' }),
    localize.month(monthIndex, { width: 'abbreviated', context: 'formatting' }),
  ]).map(foldText);
}

/** Returns the month, from 1, that `foldedWord` names or abbreviates without ambiguity. */
export function findMonthNumber(foldedWord: string): number | undefined {
  if (foldedWord.length < MIN_PREFIX_LENGTH) return undefined;
  namesByMonth ??= Array.from({ length: 12 }, (_, index) => listMonthNames(index as Month));
  const monthNumbers = namesByMonth.flatMap((names, index) =>
    names.some(name => name.startsWith(foldedWord)) ? [index + 1] : [],
  );
  return monthNumbers.length === 1 ? monthNumbers[0] : undefined;
}
