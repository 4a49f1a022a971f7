import type { DateTimePickerProps, DeviceServices } from '@/device/types';

function DateTimeInput({ mode, value, label, theme, onChange }: DateTimePickerProps) {
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      onChange={(event) => event.target.value && onChange(event.target.value)}
      style={{
        colorScheme: theme,
        font: '28px sans-serif',
        padding: 16,
        margin: 24,
        borderRadius: 14,
        border: 0,
      }}
    />
  );
}

export const dateTimePicker: DeviceServices['dateTimePicker'] = {
  presentation: 'inline',
  Component: DateTimeInput,
};
