import NativePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps, DeviceServices } from './types';

// The picker runs in UTC, so its Date holds exactly the wall-clock value and no clock change applies.
function convertToDate({ mode, value }: DateTimePickerProps): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function DateTimePicker(props: DateTimePickerProps) {
  // Android reopens its dialog whenever a callback changes identity, which would reset the selection.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const handleDismiss = useCallback(() => latestProps.current.onClose(), []);
  const handleValueChange = useCallback((_event: unknown, date: Date) => {
    const { mode, onChange, onClose } = latestProps.current;
    if (Platform.OS === 'android') onClose();
    onChange(mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16));
  }, []);

  const commonProps = {
    mode: props.mode,
    value: convertToDate(props),
    timeZoneName: 'UTC',
    onValueChange: handleValueChange,
  };
  if (Platform.OS === 'android') {
    return <NativePicker {...commonProps} is24Hour firstDayOfWeek={1} onDismiss={handleDismiss} />;
  }
  return (
    <NativePicker
      {...commonProps}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      locale={props.language === 'de' ? 'de-DE' : 'en-GB'}
      themeVariant={props.theme}
      accessibilityLabel={props.label}
    />
  );
}

export const dateTimePicker: DeviceServices['dateTimePicker'] = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  Component: DateTimePicker,
};
