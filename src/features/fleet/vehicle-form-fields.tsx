import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VehicleEquipment } from '@/api/schema';
import { IconButton } from '@/components/button';
import { Chip, ChipRow } from '@/components/chip';
import { DateTimePicker } from '@/components/date-time-field';
import { Field, PressableField } from '@/components/field';
import { useFormat } from '@/i18n/use-format';
import type { Day } from '@/lib/dates';

import { EQUIPMENT, toggleEquipment } from './vehicle-rules';

export function EquipmentField({
  value,
  onChange,
}: {
  value: VehicleEquipment[];
  onChange(value: VehicleEquipment[]): void;
}) {
  const { t } = useTranslation();
  return (
    <Field label={t('fleet.vehicle.equipment')}>
      <ChipRow>
        {EQUIPMENT.map((item) => (
          <Chip
            key={item}
            label={t(`fleet.equipment.${item}`)}
            isSelected={value.includes(item)}
            onPress={() => onChange(toggleEquipment(value, item))}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

/** An empty `value` means no date. */
export function InspectionField({ value, onChange }: { value: Day; onChange(value: Day): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('fleet.vehicle.inspection');
  return (
    <View className="flex-row items-end gap-2.5">
      <PressableField
        label={label}
        icon="calendar-outline"
        text={value ? format.formatDay(value, 'long') : undefined}
        placeholder={t('common.optional')}
        onPress={() => setIsOpen(true)}
        className="flex-1"
      />
      {!!value && (
        <IconButton
          icon="close"
          label={t('fleet.vehicle.removeInspection')}
          onPress={() => onChange('')}
          className="mb-0.5"
        />
      )}
      {isOpen && (
        <DateTimePicker
          mode="date"
          label={label}
          value={value || format.today}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
