import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { MAX_UTC_OFFSET_MIN } from '../api/sessions';
import { DAY_MS, SECOND_MS } from '../duration';
import { getUtcOffsetMin } from '../history/calendar';
import { foldText } from '../text';
import { findMonthNumber } from './monthNames';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface ZonedTime {
  timeMs: number;
  utcOffsetMin: number;
}

/** The time that a text means under each order, or null where it is not a date. */
export type DateReadings = Record<DateOrder, ZonedTime | null>;

const MIN_YEAR = 1980;
const MAX_YEAR = 2099;
const MAX_DATE_LENGTH = 80;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);
const SPREADSHEET_SERIAL_PATTERN = /^\d{5}([.,]\d+)?$/;
/** Groups: hour, minute, second, the "a" or "p" of AM or PM, time zone. */
const TIME_PATTERN =
  /(\d\d?)[:h](\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\b\.?)?\s*(?:(?:utc|gmt)(?=[+-]))?(z\b|utc|gmt|[+-]\d\d(?::?\d\d)?)?/i;
const DOTTED_DATE_PATTERN = /\d\.\s?\d\d?\.\s?\d/;
const CJK_MONTH_PATTERN = /(\d\d?)\s?[月월]/;

function padNumber(value: number | string): string {
  return String(value).padStart(2, '0');
}

function convertSpreadsheetSerial(text: string): string {
  const elapsedSec = Math.round((Number(text.replace(',', '.')) * DAY_MS) / SECOND_MS);
  return new Date(SPREADSHEET_EPOCH_MS + elapsedSec * SECOND_MS).toISOString().slice(0, 19);
}

function findNamedMonth(dateText: string): number | undefined {
  const [, cjkMonth] = CJK_MONTH_PATTERN.exec(dateText) ?? [];
  if (cjkMonth) return Number(cjkMonth);
  // The last match, because "mar." before the day is Tuesday in French and Spanish.
  const words = foldText(dateText).match(/\p{L}+/gu) ?? [];
  return words.map(findMonthNumber).filter(Boolean).at(-1);
}

/** Returns `[year, month, day]`, or fewer items when `dateText` is not a date. */
function readDateParts(dateText: string, order: DateOrder): number[] {
  const numbers = (dateText.replace(CJK_MONTH_PATTERN, ' ').match(/\d+/g) ?? []).map(Number);
  const [first = 0, second = 0, third = 0] = numbers;
  const namedMonth = findNamedMonth(dateText);
  const isYearFirst = first >= MIN_YEAR;
  if (numbers.length !== (namedMonth ? 2 : 3)) return [];
  if (namedMonth) return isYearFirst ? [first, namedMonth, second] : [second, namedMonth, first];
  if (isYearFirst) return numbers;
  const isDayFirst = order === 'dayFirst' || DOTTED_DATE_PATTERN.test(dateText);
  return isDayFirst ? [third, second, first] : [third, first, second];
}

function readIsoDay(dateText: string, order: DateOrder): string | null {
  const [year, month, day] = readDateParts(dateText, order);
  if (year === undefined || !month || !day) return null;
  const fullYear = year < 100 ? 2000 + year : year;
  if (fullYear < MIN_YEAR || fullYear > MAX_YEAR) return null;
  return `${fullYear}-${padNumber(month)}-${padNumber(day)}`;
}

function parseOffsetMin(zone: string): number | null {
  const [, sign, hours, minutes = 0] = /^([+-])(\d\d):?(\d\d)?$/.exec(zone) ?? [];
  if (!sign) return null;
  const offsetMin = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? 0 - offsetMin : offsetMin;
}

function parseDate(text: string, order: DateOrder): ZonedTime | null {
  if (text.length > MAX_DATE_LENGTH) return null;
  const [, hour = '0', minute = '00', second = '00', meridiem, zone = ''] =
    TIME_PATTERN.exec(text) ?? [];
  const day = readIsoDay(text.replace(TIME_PATTERN, ' '), order);
  if (day === null) return null;

  const hour24 = meridiem ? (Number(hour) % 12) + (/p/i.test(meridiem) ? 12 : 0) : hour;
  const statedOffsetMin = parseOffsetMin(zone);
  const isoZone = zone && statedOffsetMin === null ? 'Z' : zone;
  const date = parseISO(`${day}T${padNumber(hour24)}:${minute}:${second}${isoZone}`);
  const utcOffsetMin = statedOffsetMin ?? getUtcOffsetMin(date);
  if (!isValid(date) || Math.abs(utcOffsetMin) > MAX_UTC_OFFSET_MIN) return null;
  return { timeMs: date.getTime(), utcOffsetMin };
}

/** A time without an offset is read in the device's time zone. */
export function parseDateReadings(text: string): DateReadings {
  const dateText = SPREADSHEET_SERIAL_PATTERN.test(text) ? convertSpreadsheetSerial(text) : text;
  return {
    dayFirst: parseDate(dateText, 'dayFirst'),
    monthFirst: parseDate(dateText, 'monthFirst'),
  };
}

/** Returns the order that dates such as 25/03/2026 prove, unless others prove the opposite. */
export function inferDateOrder(allReadings: DateReadings[]): DateOrder | undefined {
  const hasDayFirst = allReadings.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const hasMonthFirst = allReadings.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  if (hasDayFirst === hasMonthFirst) return undefined;
  return hasDayFirst ? 'dayFirst' : 'monthFirst';
}
