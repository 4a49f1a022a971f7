import type { Vehicle, VehicleEquipment } from '@/api/schema';
import { getDaysBetween, type Day } from '@/lib/dates';

/** In the order of display. */
export const EQUIPMENT: VehicleEquipment[] = ['child_seat', 'automatic', 'electric'];

const INSPECTION_WARNING_DAYS = 30;

export function toggleEquipment(
  equipment: VehicleEquipment[],
  toggled: VehicleEquipment,
): VehicleEquipment[] {
  return EQUIPMENT.filter((item) => equipment.includes(item) !== (item === toggled));
}

export function getVehicleWarning({ active, nextInspectionOn }: Vehicle, today: Day) {
  if (!active) return 'retired';
  if (!nextInspectionOn) return null;
  if (nextInspectionOn < today) return 'inspectionOverdue';
  return getDaysBetween(today, nextInspectionOn) <= INSPECTION_WARNING_DAYS ? 'inspectionSoon' : null;
}
