import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Absence } from '@/api/schema';
import { Card } from '@/components/card';
import { Pill } from '@/components/pill';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import type { Day } from '@/lib/dates';

import { AssignmentsBanner } from './affected-assignments';
import { countWorkingDays, type WorkCalendar } from './balance';
import { BalanceEffect } from './balance-effect';
import { RangeCalendar } from './range-calendar';
import { includesDay } from './rules';
import type { AbsenceFormValues } from './use-absence-form';
import { useAbsenceTexts } from './use-absence-texts';

interface DatesFieldProps {
  control: Control<AbsenceFormValues>;
  draft: Absence | undefined;
  calendar: WorkCalendar;
  /** The user's other requested and approved absences. */
  otherAbsences: Absence[];
  /** The first day is given, so the first tap chooses the last. */
  startsWithLastDay: boolean;
}

const periods = ['fullDay', 'morning', 'afternoon'] as const;

/** One tap chooses a single day, and a second tap extends it to a range. */
export function DatesField({ control, draft, calendar, otherAbsences, startsWithLastDay }: DatesFieldProps) {
  const { t } = useTranslation();
  const { formatDates, getDayValues } = useAbsenceTexts();
  const { field: dates, fieldState } = useController({ control, name: 'dates' });
  const { field: period } = useController({ control, name: 'period' });
  const [isChoosingLastDay, setIsChoosingLastDay] = useState(startsWithLastDay);

  function chooseDay(day: Day) {
    const startDate = dates.value?.startDate;
    const completesRange = isChoosingLastDay && !!startDate && day >= startDate;
    dates.onChange({ startDate: completesRange ? startDate : day, endDate: day });
    setIsChoosingLastDay(!completesRange);
  }

  function getAbsenceLabel(day: Day) {
    const absence = otherAbsences.find((other) => includesDay(other, day));
    return absence && t(`absences.kinds.${absence.kind}`);
  }

  const hint = t(isChoosingLastDay ? 'absences.editor.chooseLastDay' : 'absences.editor.chooseFirstDay');
  return (
    <>
      <RangeCalendar
        selection={dates.value ?? undefined}
        calendar={calendar}
        getAbsenceLabel={getAbsenceLabel}
        onPressDay={chooseDay}
      />
      {(!draft || isChoosingLastDay) && (
        <Text
          role={fieldState.error && 'alert'}
          variant="caption"
          color={fieldState.error ? 'danger' : 'foreground-muted'}
          className="px-1"
        >
          {fieldState.error?.message ?? hint}
        </Text>
      )}
      {draft && (
        <Card className="gap-2.5">
          <View aria-live="polite" className="flex-row flex-wrap items-center justify-between gap-2">
            <Text variant="heading">{formatDates(draft)}</Text>
            <Pill
              tone="warning"
              label={t('absences.workingDayCount', getDayValues(countWorkingDays(draft, calendar)))}
            />
          </View>
          {draft.startDate === draft.endDate && (
            <SegmentedControl
              options={periods.map((value) => ({ value, label: t(`absences.periods.${value}`) }))}
              value={period.value}
              onChange={period.onChange}
            />
          )}
          <BalanceEffect absence={draft} ownerAbsences={otherAbsences} />
          <AssignmentsBanner absence={draft} />
        </Card>
      )}
    </>
  );
}
