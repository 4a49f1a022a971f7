import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateField, TimeField } from '@/components/date-time-field';
import { Field } from '@/components/field';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import { addDays, getDay, type ClockTime } from '@/lib/dates';
import { useAccount } from '@/session/session-context';

import { getDefaultSeriesEnd, type EntryValues, type Occurrence } from './entry-form';
import { findTimesError, moveStart, REPETITIONS, type Repetition } from './entry-times';

interface FieldsProps {
  control: Control<EntryValues>;
  values: EntryValues;
}

export function EntryTimeFields({ control, values }: FieldsProps) {
  const { t } = useTranslation();
  const { timeZone } = useAccount();
  const { onChange } = useController({ control, name: 'times' }).field;
  const { times } = values;
  const errorKey = findTimesError(times, timeZone);

  /** A shift that ends at or before its start time runs overnight. */
  function changeEndTime(endTime: ClockTime) {
    const isOvernight =
      values.kind === 'shift' && times.endDay === times.startDay && endTime <= times.startTime;
    onChange({ ...times, endTime, endDay: isOvernight ? addDays(times.startDay, 1) : times.endDay });
  }

  return (
    <>
      <View className="flex-row gap-2.5">
        <DateField
          isShort
          label={t('calendar.date')}
          value={times.startDay}
          onChange={(day) => onChange(moveStart(times, day, times.startTime))}
          className="flex-[2]"
        />
        <TimeField
          label={t('calendar.start')}
          value={times.startTime}
          onChange={(time) => onChange(moveStart(times, times.startDay, time))}
          className="flex-1"
        />
      </View>
      <View className="flex-row gap-2.5">
        <DateField
          isShort
          label={t('calendar.endDate')}
          value={times.endDay}
          isInvalid={!!errorKey}
          onChange={(endDay) => onChange({ ...times, endDay })}
          className="flex-[2]"
        />
        <TimeField
          label={t('calendar.end')}
          value={times.endTime}
          isInvalid={!!errorKey}
          onChange={changeEndTime}
          className="flex-1"
        />
      </View>
      {errorKey && (
        <Text role="alert" variant="caption" color="danger" className="-mt-1.5">
          {t(errorKey)}
        </Text>
      )}
    </>
  );
}

export function RepetitionFields({
  control,
  values,
  occurrences,
}: FieldsProps & { occurrences: Occurrence[] }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { timeZone } = useAccount();
  const repetition = useController({ control, name: 'repetition' });
  const until = useController({ control, name: 'repeatUntil' });
  const last = occurrences.at(-1);

  function changeRepetition(value: Repetition) {
    if (values.repetition === 'none') until.field.onChange(getDefaultSeriesEnd(values.times.startDay));
    repetition.field.onChange(value);
  }

  return (
    <>
      <Field label={t('calendar.repeat')}>
        <SegmentedControl
          options={REPETITIONS.map((value) => ({ value, label: t(`calendar.repetitions.${value}`) }))}
          value={values.repetition}
          onChange={changeRepetition}
        />
      </Field>
      {values.repetition !== 'none' && (
        <DateField
          label={t('calendar.repeatUntil')}
          value={values.repeatUntil}
          onChange={until.field.onChange}
          error={until.fieldState.error?.message}
          hint={
            last &&
            t('calendar.occurrenceCount', {
              count: occurrences.length,
              date: formatDay(getDay(last.start, timeZone)),
            })
          }
        />
      )}
    </>
  );
}
