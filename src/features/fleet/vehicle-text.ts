import type { TFunction } from 'i18next';

import type { Vehicle } from '@/api/schema';
import { joinParts } from '@/i18n/format';

import { EQUIPMENT } from './vehicle-rules';

export function getVehicleName(vehicle: Vehicle): string {
  return joinParts(vehicle.label, vehicle.plate);
}

/** "5 seats · Child seat · Automatic" */
export function describeVehicle(t: TFunction, vehicle: Vehicle): string {
  const equipment = EQUIPMENT.filter((item) => vehicle.equipment.includes(item));
  return joinParts(
    t('fleet.seatCount', { count: vehicle.seats }),
    ...equipment.map((item) => t(`fleet.equipment.${item}`)),
  );
}
