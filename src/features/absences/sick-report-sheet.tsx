import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Absence } from '@/api/schema';
import { Banner, ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { DateTimePicker } from '@/components/date-time-field';
import { Field } from '@/components/field';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useFormat } from '@/i18n/use-format';
import { addDays, getIsoWeekday, type Day } from '@/lib/dates';
import { useAccount, useSession } from '@/session/session-context';
import { useUserName } from '@/session/users';

import { AssignmentsBanner } from './affected-assignments';
import { ConflictNotice } from './conflict-notice';
import { createAbsence, saveAbsence, withEndDate } from './mutations';
import { useUserAbsences } from './queries';
import { findConflict, includesDay } from './rules';

interface SickReportSheetProps {
  /** The signed-in user, or for a coordinator any colleague. */
  userId: string;
  onClose(): void;
}

const FRIDAY = 5;

/** Reports a user sick from today, or extends the sick report that covers today. */
export function SickReportSheet(props: SickReportSheetProps) {
  const absences = useUserAbsences(props.userId).data;
  return absences ? <SickReportForm {...props} absences={absences} /> : null;
}

function SickReportForm({ userId, onClose, absences }: SickReportSheetProps & { absences: Absence[] }) {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const { today, formatDay } = useFormat();
  const isOwn = useAccount().user.id === userId;
  const userName = useUserName()(userId);
  // Read once, because the saved report appears in `absences` before the server has answered.
  const [running] = useState(() =>
    absences.find(
      (other) => other.kind === 'sick' && other.status === 'approved' && includesDay(other, today),
    ),
  );
  const [base] = useState(
    () =>
      running ??
      createAbsence(session.device.generateId(), userId, { kind: 'sick', startDate: today, endDate: today }),
  );
  const earliestDay = running && !running.halfDay ? addDays(running.endDate, 1) : today;
  const [endDate, setEndDate] = useState(earliestDay);
  const report = { ...withEndDate(base, endDate), halfDayPeriod: undefined };
  const conflict = findConflict(report, absences);

  const save = useAction(
    async () => {
      const isPending = (await saveAbsence(session, report)) === 'pending';
      const doneKey = isOwn ? 'absences.sick.done' : 'absences.sick.colleagueDone';
      showToast({ message: t(isPending ? 'absences.sick.offline' : doneKey), isError: isPending });
      onClose();
    },
    { showsErrorInPlace: true },
  );

  const confirmLabel =
    endDate === today
      ? t('absences.sick.confirmToday')
      : t('absences.sick.confirmUntil', { day: formatDay(endDate) });
  return (
    <Sheet
      title={isOwn ? t('absences.reportSick') : t('absences.sick.colleagueTitle', { name: userName })}
      onClose={onClose}
      footer={
        <Button
          label={confirmLabel}
          className="flex-1"
          isDisabled={!!conflict}
          isLoading={save.isRunning}
          onPress={save.run}
        />
      }
    >
      {running && (
        <Banner
          tone="info"
          icon="medkit-outline"
          title={t('absences.sick.alreadyReported', { day: formatDay(running.endDate) })}
        />
      )}
      <LastDayChips earliestDay={earliestDay} value={endDate} onChange={setEndDate} />
      {conflict ? (
        <ConflictNotice conflict={conflict} onOpen={onClose} />
      ) : (
        <AssignmentsBanner absence={report} />
      )}
      <ErrorBanner error={save.error} />
      <Text variant="caption" color="foreground-muted">
        {t('absences.sick.privacy')}
      </Text>
    </Sheet>
  );
}

function LastDayChips({
  earliestDay,
  value,
  onChange,
}: {
  earliestDay: Day;
  value: Day;
  onChange(day: Day): void;
}) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const friday = addDays(earliestDay, (FRIDAY - getIsoWeekday(earliestDay) + 7) % 7);
  const days = [...new Set([earliestDay, addDays(earliestDay, 1), friday, value])].sort();
  const label = t('absences.sick.until');
  return (
    <Field label={label}>
      <View className="flex-row flex-wrap gap-x-2">
        {days.map((day) => (
          <Chip
            key={day}
            label={formatRelativeDay(day)}
            isSelected={day === value}
            onPress={() => onChange(day)}
          />
        ))}
        <Chip
          icon="calendar-outline"
          label={t('absences.sick.otherDay')}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          label={label}
          value={value}
          onChange={(day) => onChange(day < earliestDay ? earliestDay : day)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
