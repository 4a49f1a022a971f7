import { format as formatDate } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import type { TFunction } from 'i18next';

import {
  getClockTime,
  getDay,
  getDayOfMonth,
  getDaysBetween,
  getFirstDayOfMonth,
  getMonthOfDay,
  type Day,
  type Instant,
  type Month,
} from '@/lib/dates';

import type { Language } from './resources';

/** Styles without a year get one when the day is not in the current year. */
const patternsByStyle = {
  short: { de: 'd. MMM', en: 'd MMM' },
  long: { de: 'd. MMMM yyyy', en: 'd MMMM yyyy' },
  numeric: { de: 'dd.MM.yyyy', en: 'dd/MM/yyyy' },
  weekdayShort: { de: 'EEEEEE, d. MMM', en: 'EEE, d MMM' },
  weekdayLong: { de: 'EEEEEE, d. MMMM', en: 'EEE, d MMMM' },
  weekday: { de: 'EEEE', en: 'EEEE' },
  weekdayAbbreviation: { de: 'EEEEEE', en: 'EEE' },
  weekdayInitial: { de: 'EEEEE', en: 'EEEEE' },
  monthName: { de: 'LLLL', en: 'LLLL' },
  monthAndYear: { de: 'LLLL yyyy', en: 'LLLL yyyy' },
  isoWeek: { de: 'I', en: 'I' },
};

export type DayStyle = keyof typeof patternsByStyle;

const stylesWithOptionalYear: DayStyle[] = ['short', 'weekdayShort', 'weekdayLong'];
const BYTES_PER_KILOBYTE = 1024;

/** Integer minutes as h:mm. */
export function formatDuration(minutes: number): string {
  const magnitude = Math.abs(minutes);
  return `${minutes < 0 ? '−' : ''}${Math.floor(magnitude / 60)}:${String(magnitude % 60).padStart(2, '0')}`;
}

/** Joins the parts of a subtitle and skips the missing ones. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

interface FormatOptions {
  t: TFunction;
  language: Language;
  timeZone: string;
  today: Day;
}

/** Formats in the organisation's time zone, whatever the phone's own. */
export function createFormat({ t, language, timeZone, today }: FormatOptions) {
  const locale = language === 'de' ? de : enGB;
  const numberFormat = new Intl.NumberFormat(locale.code, { maximumFractionDigits: 1 });

  function formatDay(day: Day, style: DayStyle = 'weekdayShort'): string {
    const needsYear = stylesWithOptionalYear.includes(style) && day.slice(0, 4) !== today.slice(0, 4);
    return formatDate(
      new Date(`${day}T12:00:00`),
      patternsByStyle[style][language] + (needsYear ? ' yyyy' : ''),
      { locale },
    );
  }

  /** Today, Yesterday, Tomorrow, or the day in `style`. */
  function formatRelativeDay(day: Day, style?: DayStyle): string {
    const key = (['common.yesterday', 'common.today', 'common.tomorrow'] as const)[
      getDaysBetween(today, day) + 1
    ];
    return key ? t(key) : formatDay(day, style);
  }

  function formatDayRange(firstDay: Day, lastDay: Day): string {
    if (firstDay === lastDay) return formatDay(firstDay, 'short');
    const isOneMonth = getMonthOfDay(firstDay) === getMonthOfDay(lastDay);
    const firstText = isOneMonth
      ? `${getDayOfMonth(firstDay)}${language === 'de' ? '.' : ''}`
      : formatDay(firstDay, 'short');
    return `${firstText}–${formatDay(lastDay, 'short')}`;
  }

  const formatTime = (instant: Instant) => getClockTime(instant, timeZone);
  const formatTimeRange = (start: Instant, end?: Instant) =>
    end ? `${formatTime(start)}–${formatTime(end)}` : formatTime(start);
  const formatDateTime = (instant: Instant) =>
    `${formatRelativeDay(getDay(instant, timeZone))}, ${formatTime(instant)}`;

  /** "Today, 10:00–11:30", or with both days for a range that passes midnight. */
  function formatDateTimeRange(start: Instant, end?: Instant): string {
    if (!end) return formatDateTime(start);
    const isOneDay = getDay(start, timeZone) === getDay(new Date(new Date(end).getTime() - 1), timeZone);
    return isOneDay
      ? `${formatDateTime(start)}–${formatTime(end)}`
      : `${formatDateTime(start)} – ${formatDateTime(end)}`;
  }

  function formatFileSize(byteCount: number): string {
    const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
    return kilobytes < BYTES_PER_KILOBYTE
      ? `${kilobytes} KB`
      : `${numberFormat.format(kilobytes / BYTES_PER_KILOBYTE)} MB`;
  }

  return {
    today,
    formatDay,
    formatRelativeDay,
    formatDayRange,
    formatMonth: (month: Month) => formatDay(getFirstDayOfMonth(month), 'monthAndYear'),
    formatTime,
    formatTimeRange,
    formatDateTime,
    formatDateTimeRange,
    formatNumber: (value: number) => numberFormat.format(value),
    formatFileSize,
  };
}

export type Format = ReturnType<typeof createFormat>;
