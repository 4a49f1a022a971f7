import { useTranslation } from 'react-i18next';

import type { Vehicle, VehicleEquipment } from '@/api/schema';
import { Chip, ChipRow } from '@/components/chip';

import type { VehicleFilter } from './availability';
import { EQUIPMENT, toggleEquipment } from './vehicle-rules';

interface VehicleFilterChipsProps {
  /** Sorted by seats. */
  vehicles: Vehicle[];
  filter: VehicleFilter;
  onChange(filter: VehicleFilter): void;
}

/** Offers only what the fleet has. */
export function VehicleFilterChips({ vehicles, filter, onChange }: VehicleFilterChipsProps) {
  const { t } = useTranslation();
  const seatCounts = [...new Set(vehicles.map((vehicle) => vehicle.seats))].slice(1);
  const isInFleet = (item: VehicleEquipment) => vehicles.some((vehicle) => vehicle.equipment.includes(item));
  const equipment = EQUIPMENT.filter(isInFleet);
  if (seatCounts.length + equipment.length === 0) return null;
  return (
    <ChipRow>
      {equipment.map((item) => (
        <Chip
          key={item}
          label={t(`fleet.equipment.${item}`)}
          isSelected={filter.equipment.includes(item)}
          onPress={() => onChange({ ...filter, equipment: toggleEquipment(filter.equipment, item) })}
        />
      ))}
      {seatCounts.map((count) => (
        <Chip
          key={count}
          label={t('fleet.find.minimumSeats', { count })}
          isSelected={filter.minimumSeats === count}
          onPress={() =>
            onChange({ ...filter, minimumSeats: filter.minimumSeats === count ? undefined : count })
          }
        />
      ))}
    </ChipRow>
  );
}
