import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Absence } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { DateField } from '@/components/date-time-field';
import { Sheet } from '@/components/sheet';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useFormat } from '@/i18n/use-format';
import { addDays, type Day } from '@/lib/dates';
import { useSession } from '@/session/session-context';

import { AssignmentsBanner } from './affected-assignments';
import { ConflictNotice } from './conflict-notice';
import { saveAbsence, withEndDate } from './mutations';
import { useUserAbsences } from './queries';
import { findConflict } from './rules';

export type EndChange = 'extend' | 'endEarly';

interface LastDaySheetProps {
  absence: Absence;
  change: EndChange;
  earliestEndDate: Day;
  onClose(): void;
}

export function LastDaySheet({ absence: current, change, earliestEndDate, onClose }: LastDaySheetProps) {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const { today, formatDay } = useFormat();
  const [absence] = useState(current);
  const earliestDay = change === 'extend' ? addDays(absence.endDate, 1) : earliestEndDate;
  const latestDay = change === 'extend' ? undefined : addDays(absence.endDate, -1);
  // Whoever ends a running absence is usually back today.
  const yesterday = addDays(today, -1);
  const isRunning = !!latestDay && earliestDay <= yesterday && yesterday <= latestDay;
  const [endDate, setEndDate] = useState(isRunning ? yesterday : (latestDay ?? earliestDay));
  const changed = withEndDate(absence, endDate);
  const conflict = findConflict(changed, useUserAbsences(absence.userId).data ?? []);

  function getDateError(): string | undefined {
    if (endDate < earliestDay) return t('absences.detail.lastDayTooEarly', { day: formatDay(earliestDay) });
    if (latestDay && endDate > latestDay)
      return t('absences.detail.lastDayTooLate', { day: formatDay(latestDay) });
    return undefined;
  }

  const save = useAction(
    async () => {
      const isPending = (await saveAbsence(session, changed)) === 'pending';
      showToast({ message: t(isPending ? 'absences.savedOffline' : 'absences.saved') });
      onClose();
    },
    { showsErrorInPlace: true },
  );

  const dateError = getDateError();
  return (
    <Sheet
      title={t(`absences.detail.${change}`)}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          className="flex-1"
          isDisabled={!!dateError || !!conflict}
          isLoading={save.isRunning}
          onPress={save.run}
        />
      }
    >
      <DateField
        label={t('absences.detail.lastDay')}
        value={endDate}
        onChange={setEndDate}
        error={dateError}
        hint={latestDay && t('absences.detail.cancelMessage')}
      />
      {conflict ? (
        <ConflictNotice conflict={conflict} onOpen={onClose} />
      ) : (
        <AssignmentsBanner absence={changed} />
      )}
      <ErrorBanner error={save.error} />
    </Sheet>
  );
}
