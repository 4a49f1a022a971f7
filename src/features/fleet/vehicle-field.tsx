import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/icon';
import { SelectField } from '@/components/select-field';
import { joinParts } from '@/i18n/format';
import { useAccount } from '@/session/session-context';

import { isFree, type Availability } from './availability';
import type { Slot } from './slot';
import { Timeline, TimelineTicks } from './timeline';
import { getSlotScale } from './timeline-scale';
import { describeVehicle, getVehicleName } from './vehicle-text';

interface VehicleFieldProps {
  availabilities: Availability[];
  /** Undefined when the booking's vehicle was retired. */
  selected: Availability | undefined;
  /** Shown on the selected vehicle's timeline. */
  slot: Slot | undefined;
  onChange(vehicleId: string): void;
}

export function VehicleField({ availabilities, selected, slot, onChange }: VehicleFieldProps) {
  const { t } = useTranslation();
  const { timeZone } = useAccount();
  const scale = slot && getSlotScale(slot, timeZone);
  return (
    <>
      <SelectField
        label={t('fleet.editor.vehicle')}
        icon="car-outline"
        value={selected?.id}
        onChange={onChange}
        error={selected ? undefined : t('errors.vehicle_retired')}
        hint={selected && joinParts(describeVehicle(t, selected.vehicle), selected.vehicle.location)}
        options={availabilities.map((availability) => ({
          value: availability.id,
          label: getVehicleName(availability.vehicle),
          description: joinParts(
            t(isFree(availability) ? 'fleet.find.available' : 'fleet.find.taken'),
            describeVehicle(t, availability.vehicle),
          ),
          leading: <IconTile icon="car-outline" tone={isFree(availability) ? 'violet' : 'neutral'} />,
        }))}
      />
      {selected && scale && (
        <View className="gap-0.5 rounded-control border border-border bg-surface px-3.5 pb-2 pt-3">
          <Timeline scale={scale} bookings={selected.bookings} slot={slot} isSelected={isFree(selected)} />
          <TimelineTicks scale={scale} />
        </View>
      )}
    </>
  );
}
