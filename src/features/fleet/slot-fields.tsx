import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { joinClasses } from '@/components/class-names';
import { DateTimePicker } from '@/components/date-time-field';
import { Field } from '@/components/field';
import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import { getClockTime, getDay, getEpochMs, getInstant } from '@/lib/dates';
import { useAccount } from '@/session/session-context';

import { moveSlot, type Slot } from './slot';

interface SlotFieldsProps {
  slot: Slot;
  error?: string;
  hint?: string;
  onChange(slot: Slot): void;
}

/** From and To. A new start keeps the duration. */
export function SlotFields({ slot, error, hint, onChange }: SlotFieldsProps) {
  const note = error ?? hint;
  const isOrdered = getEpochMs(slot.start) < getEpochMs(slot.end);
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-2">
        <InstantField
          name="start"
          value={slot.start}
          onChange={(start) => onChange(isOrdered ? moveSlot(slot, start) : { ...slot, start })}
        />
        <InstantField
          name="end"
          value={slot.end}
          isInvalid={!!error}
          onChange={(end) => onChange({ ...slot, end })}
        />
      </View>
      {!!note && (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'foreground-muted'}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

interface InstantFieldProps {
  name: keyof Slot;
  value: string;
  isInvalid?: boolean;
  onChange(value: string): void;
}

/** One frame with two targets, so that the date and the time each take one tap. */
function InstantField({ name, value, isInvalid, onChange }: InstantFieldProps) {
  const { t } = useTranslation();
  const { timeZone } = useAccount();
  const format = useFormat();
  const [openMode, setOpenMode] = useState<'date' | 'time'>();
  const parts = { date: getDay(value, timeZone), time: getClockTime(value, timeZone) };
  const texts = { date: format.formatRelativeDay(parts.date), time: parts.time };
  const labels = { date: t(`fleet.slot.${name}Day`), time: t(`fleet.slot.${name}Time`) };

  function changePart(mode: 'date' | 'time', part: string) {
    const changed = { ...parts, [mode]: part };
    onChange(getInstant(changed.date, changed.time, timeZone).toISOString());
  }

  return (
    <Field label={t(`fleet.slot.${name}`)} className="grow">
      <View
        className={joinClasses(
          'min-h-12 flex-row overflow-hidden rounded-control border bg-surface',
          isInvalid ? 'border-danger' : 'border-border-strong',
        )}
      >
        {(['date', 'time'] as const).map((mode) => (
          <Pressable
            key={mode}
            role="button"
            aria-label={`${labels[mode]}: ${texts[mode]}`}
            onPress={() => setOpenMode(mode)}
            className={joinClasses(
              'justify-center px-2.5 py-2 active:bg-surface-muted',
              mode === 'date' ? 'grow' : 'border-l border-border',
            )}
          >
            <Text weight={mode === 'date' ? 'medium' : 'bold'} isTabular={mode === 'time'}>
              {texts[mode]}
            </Text>
          </Pressable>
        ))}
      </View>
      {openMode && (
        <DateTimePicker
          mode={openMode}
          label={labels[openMode]}
          value={parts[openMode]}
          onChange={(part) => changePart(openMode, part)}
          onClose={() => setOpenMode(undefined)}
        />
      )}
    </Field>
  );
}
