import { useTranslation } from 'react-i18next';

import type { Absence } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Text } from '@/components/text';
import { getIsoWeekday, listDays } from '@/lib/dates';

import { calculateBalance, getYear } from './balance';
import { useHolidays } from './holidays';
import { useEmployment, useWorkCalendar } from './queries';
import { useAbsenceTexts } from './use-absence-texts';

/** The holidays that a request skips, and for a vacation the balance that it leaves in each of its years. */
export function BalanceEffect({ absence, ownerAbsences }: { absence: Absence; ownerAbsences: Absence[] }) {
  const { t } = useTranslation();
  const { getDayValues } = useAbsenceTexts();
  const holidays = useHolidays();
  const employment = useEmployment(absence.userId);
  const calendar = useWorkCalendar(absence.userId);
  if (!employment || !calendar || absence.kind !== 'vacation') return null;

  const days = listDays(absence.startDate, absence.endDate);
  const workingWeekdays = days.filter((day) => calendar.workingWeekdays.includes(getIsoWeekday(day)));
  const holidayNames = [...new Set(workingWeekdays.flatMap((day) => holidays.get(day) ?? []))];
  const absences = [...ownerAbsences.filter(({ id }) => id !== absence.id), absence];
  const balances = [...new Set(days.map(getYear))].map((year) => ({
    year,
    ...calculateBalance(absences, employment, calendar, year),
  }));
  const sentences = [
    ...(holidayNames.length > 0
      ? [t('absences.balance.holidays', { holidays: holidayNames.join(', ') })]
      : []),
    ...balances
      .filter(({ remainingDays }) => remainingDays >= 0)
      .map(({ year, remainingDays }) =>
        t('absences.balance.remaining', { ...getDayValues(remainingDays), year }),
      ),
  ];
  return (
    <>
      {sentences.length > 0 && (
        <Text variant="caption" color="foreground-muted">
          {sentences.join(' ')}
        </Text>
      )}
      {balances
        .filter(({ remainingDays }) => remainingDays < 0)
        .map(({ year, remainingDays }) => (
          <Banner
            key={year}
            title={t('absences.balance.exceeded', { ...getDayValues(-remainingDays), year })}
          />
        ))}
    </>
  );
}
