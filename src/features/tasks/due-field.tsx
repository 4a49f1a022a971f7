import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/chip';
import { DateField, TimeField } from '@/components/date-time-field';
import { Field } from '@/components/field';
import { useDevice } from '@/device/device-context';
import { useFormat } from '@/i18n/use-format';
import {
  addDays,
  getClockTime,
  getDay,
  getInstant,
  getWeekStart,
  type ClockTime,
  type Day,
} from '@/lib/dates';
import { useAccount } from '@/session/session-context';

import { getDefaultDueTime } from './rules';

interface DueFieldProps {
  value: string | undefined;
  onChange(dueAt: string | undefined): void;
}

export function DueField({ value, onChange }: DueFieldProps) {
  const { t } = useTranslation();
  const device = useDevice();
  const { timeZone } = useAccount();
  const { today } = useFormat();
  const due = value && { day: getDay(value, timeZone), time: getClockTime(value, timeZone) };
  const shortcuts = [
    { label: t('common.today'), day: today },
    { label: t('common.tomorrow'), day: addDays(today, 1) },
    { label: t('tasks.nextWeek'), day: addDays(getWeekStart(today), 7) },
  ];
  const selectedShortcut = due && shortcuts.find(({ day }) => day === due.day);
  const setDue = (day: Day, time: ClockTime) => onChange(getInstant(day, time, timeZone).toISOString());

  return (
    <>
      <Field label={t('tasks.dueLabel')}>
        <ChipRow>
          <Chip label={t('tasks.due.undated')} isSelected={!due} onPress={() => onChange(undefined)} />
          {shortcuts.map((shortcut) => (
            <Chip
              key={shortcut.label}
              label={shortcut.label}
              isSelected={shortcut === selectedShortcut}
              onPress={() => setDue(shortcut.day, getDefaultDueTime(shortcut.day, device.getNow(), timeZone))}
            />
          ))}
        </ChipRow>
      </Field>
      {!!due && (
        <View className="flex-row gap-2.5">
          <DateField
            isShort
            label={t('tasks.date')}
            value={due.day}
            onChange={(day) => setDue(day, due.time)}
            className="flex-[3]"
          />
          <TimeField
            icon="notifications-outline"
            label={t('tasks.reminderTime')}
            value={due.time}
            onChange={(time) => setDue(due.day, time)}
            className="flex-[2]"
          />
        </View>
      )}
    </>
  );
}
