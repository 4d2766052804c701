import { DAY_MS, HOUR_MS, MINUTE_MS } from '@traction/core/duration';
import type { PlaceType } from '@traction/core/equipment';
import { matchLocale, type Locale, type LocalizedText } from '@traction/core/locale';
import { translateReason } from '@traction/core/moderationReasons';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';

const DATE_STYLES = {
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  weekdayDate: { weekday: 'long', day: 'numeric', month: 'long' },
  weekday: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;
type Instant = Date | string | number;

export interface Formatters {
  locale: Locale;
  /** The BCP 47 tag for dates and times: the device's when its language is `locale`. */
  dateLocale: string;
  localizeText(text: LocalizedText): string;
  /** Translates a moderator's preset reason. Returns an empty string for null. */
  formatReason(reason: string | null): string;
  formatNumber(value: number, maxFractionDigits?: number): string;
  /** Uses the device's time zone, or the fixed offset `utcOffsetMin` when it is given. */
  formatDate(instant: Instant, style?: DateStyle, utcOffsetMin?: number): string;
  formatRelativeTime(instant: Instant): string;
  formatDistance(meters: number): string;
  /** For example "45 s", "12 min" or "1 h 05". */
  formatDuration(totalSec: number): string;
  formatPlaceName(place: { name: string; type: PlaceType; town: string }): string;
}

// Constructing an Intl formatter is slow on Hermes, so each is built once.
const numberFormats: Record<string, Intl.NumberFormat> = {};
const dateFormats: Record<string, Intl.DateTimeFormat> = {};

/** A running clock: "1:05", or "1:02:05" from one hour. */
export function formatClock(totalSec: number): string {
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = String(Math.floor(totalSec) % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

export function createFormatters(
  locale: Locale,
  t: TFunction,
  deviceLanguageTag: string = locale,
): Formatters {
  const dateLocale = deviceLanguageTag.startsWith(`${locale}-`) ? deviceLanguageTag : locale;

  function formatNumber(value: number, maximumFractionDigits = 0): string {
    const key = `${locale}:${maximumFractionDigits}`;
    numberFormats[key] ??= new Intl.NumberFormat(locale, { maximumFractionDigits });
    return numberFormats[key].format(value);
  }

  function formatDate(instant: Instant, style: DateStyle = 'date', utcOffsetMin?: number): string {
    const date = new Date(instant);
    const key = `${dateLocale}:${style}`;
    dateFormats[key] ??= new Intl.DateTimeFormat(dateLocale, {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    });
    const offsetMs = (utcOffsetMin ?? -date.getTimezoneOffset()) * MINUTE_MS;
    return dateFormats[key].format(date.getTime() + offsetMs);
  }

  function formatRelativeTime(instant: Instant): string {
    const elapsedMs = Date.now() - new Date(instant).getTime();
    if (elapsedMs < MINUTE_MS) return t('common.time.now');
    if (elapsedMs < HOUR_MS)
      return t('common.time.minutesAgo', { count: Math.floor(elapsedMs / MINUTE_MS) });
    if (elapsedMs < DAY_MS)
      return t('common.time.hoursAgo', { count: Math.floor(elapsedMs / HOUR_MS) });
    if (elapsedMs < 7 * DAY_MS)
      return t('common.time.daysAgo', { count: Math.floor(elapsedMs / DAY_MS) });
    return formatDate(instant);
  }

  function formatDistance(meters: number): string {
    if (meters < 995) return `${Math.round(meters / 10) * 10}\u00a0m`;
    return `${formatNumber(meters / 1000, meters < 10_000 ? 1 : 0)}\u00a0km`;
  }

  function formatDuration(totalSec: number): string {
    if (totalSec < 120) return `${Math.round(totalSec)}\u00a0s`;
    const minutes = Math.round(totalSec / 60);
    if (minutes < 60) return `${minutes}\u00a0min`;
    return `${Math.floor(minutes / 60)}\u00a0h\u00a0${String(minutes % 60).padStart(2, '0')}`;
  }

  return {
    locale,
    dateLocale,
    localizeText: text => text[locale],
    formatReason: reason => translateReason(reason ?? '')[locale],
    formatNumber,
    formatDate,
    formatRelativeTime,
    formatDistance,
    formatDuration,
    formatPlaceName: ({ name, type, town }) =>
      name || [t(`common.placeTypes.${type}`), town].filter(Boolean).join(' · '),
  };
}

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const { system } = useServices();
  return useMemo(
    () => createFormatters(matchLocale(i18n.language), t, system.getLanguageTag()),
    [i18n.language, t, system],
  );
}
