import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/use-format';

import type { AbsenceDates } from './rules';

export function useAbsenceTexts() {
  const { t } = useTranslation();
  const { formatDayRange, formatNumber } = useFormat();

  /** The interpolation values of a text about a number of days, which can be fractional. */
  const getDayValues = (count: number) => ({ count, days: formatNumber(count) });

  function formatDates({ startDate, endDate, halfDayPeriod }: AbsenceDates): string {
    const range = formatDayRange(startDate, endDate);
    return halfDayPeriod ? `${range}, ${t(`absences.halfDays.${halfDayPeriod}`)}` : range;
  }

  function formatDayCount(count: number): string {
    return count === 0.5 ? t('absences.halfDay') : t('absences.dayCount', getDayValues(count));
  }

  return { getDayValues, formatDates, formatDayCount };
}
