import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevice } from '@/device/device-context';
import type { DateTimePickerProps } from '@/device/types';
import { useFormat } from '@/i18n/use-format';
import type { ClockTime, Day } from '@/lib/dates';
import { useThemeName } from '@/theme/theme-provider';

import { Button } from './button';
import { PressableField, type PressableFieldProps } from './field';
import { Sheet } from './sheet';

type PickerProps = Omit<DateTimePickerProps, 'language' | 'theme'>;

/** The phone's own picker, open while it is rendered. */
export function DateTimePicker(props: PickerProps) {
  const { t, i18n } = useTranslation();
  const { presentation, Component } = useDevice().dateTimePicker;
  const [draftValue, setDraftValue] = useState(props.value);
  const appearance = { language: i18n.language, theme: useThemeName() };
  if (presentation === 'dialog') return <Component {...props} {...appearance} />;

  function confirmValue() {
    props.onClose();
    props.onChange(draftValue);
  }

  return (
    <Sheet
      title={props.label}
      onClose={props.onClose}
      footer={<Button label={t('common.done')} onPress={confirmValue} className="flex-1" />}
    >
      <View className="items-center">
        <Component {...props} {...appearance} value={draftValue} onChange={setDraftValue} />
      </View>
    </Sheet>
  );
}

interface PickerFieldProps<Value> extends PressableFieldProps {
  value: Value;
  onChange(value: Value): void;
}

function PickerField({
  mode,
  text,
  value,
  onChange,
  ...field
}: PickerFieldProps<string> & { mode: PickerProps['mode']; text: string }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PressableField {...field} text={text} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          label={field.label}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function DateField({ isShort, ...props }: PickerFieldProps<Day> & { isShort?: boolean }) {
  const text = useFormat().formatDay(props.value, isShort ? 'weekdayShort' : 'weekdayLong');
  return <PickerField icon="calendar-outline" {...props} mode="date" text={text} />;
}

export function TimeField(props: PickerFieldProps<ClockTime>) {
  return <PickerField {...props} mode="time" text={props.value} />;
}
