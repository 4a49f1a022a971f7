import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Day } from '@/lib/dates';
import { useAccount } from '@/session/session-context';

/** The server sends the German names. */
const englishNames: Record<string, string> = {
  Allerheiligen: 'All Saints’ Day',
  'Buß- und Bettag': 'Day of Repentance and Prayer',
  'Christi Himmelfahrt': 'Ascension Day',
  Frauentag: 'Women’s Day',
  Fronleichnam: 'Corpus Christi',
  'Heilige Drei Könige': 'Epiphany',
  'Jahrestag des 17. Juni 1953': 'Anniversary of 17 June 1953',
  Karfreitag: 'Good Friday',
  'Mariä Himmelfahrt': 'Assumption Day',
  Neujahrstag: 'New Year’s Day',
  Ostermontag: 'Easter Monday',
  Ostersonntag: 'Easter Sunday',
  Pfingstmontag: 'Whit Monday',
  Pfingstsonntag: 'Whit Sunday',
  Reformationstag: 'Reformation Day',
  'Tag der Arbeit': 'Labour Day',
  'Tag der Befreiung': 'Liberation Day',
  'Tag der Deutschen Einheit': 'German Unity Day',
  Weihnachtstag: 'Christmas Day',
  Weltkindertag: 'World Children’s Day',
  'Zweiter Weihnachtsfeiertag': 'Boxing Day',
};

/** The names of the public holidays and the organisation's extra days off, in the app's language. */
export function useHolidays(): Map<Day, string> {
  const { t, i18n } = useTranslation();
  const { holidays, extraDaysOff } = useAccount().organisation;
  const isEnglish = i18n.language === 'en';
  return useMemo(
    () =>
      new Map([
        ...extraDaysOff.map((day) => [day, t('absences.extraDayOff')] as const),
        ...holidays.map(({ date, name }) => [date, (isEnglish && englishNames[name]) || name] as const),
      ]),
    [holidays, extraDaysOff, isEnglish, t],
  );
}
