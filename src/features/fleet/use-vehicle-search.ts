import { useState } from 'react';

import { useDevice } from '@/device/device-context';
import { useAccount } from '@/session/session-context';

import { listAvailabilities, matchesFilter, type VehicleFilter } from './availability';
import { useVehicleSchedules } from './queries';
import { getDefaultSlot, getSlotErrorCode } from './slot';
import { getEarliestScaleStart } from './timeline-scale';

export type VehicleSearch = ReturnType<typeof useVehicleSearch>;

/** Until the user selects a vehicle, the first result is selected. */
export function useVehicleSearch() {
  const device = useDevice();
  const { timeZone } = useAccount();
  const [slot, setSlot] = useState(() => getDefaultSlot(device.getNow(), timeZone));
  const [filter, setFilter] = useState<VehicleFilter>({ equipment: [] });
  const [selectedId, setSelectedId] = useState<string>();
  const query = useVehicleSchedules(getEarliestScaleStart(slot, timeZone));
  const schedules = query.data ?? [];
  const slotErrorCode = getSlotErrorCode(slot, timeZone);
  const results = slotErrorCode
    ? []
    : listAvailabilities(
        schedules.filter(({ vehicle }) => matchesFilter(vehicle, filter)),
        slot,
      );
  return {
    query,
    vehicles: schedules.map(({ vehicle }) => vehicle),
    slot,
    slotErrorCode,
    filter,
    results,
    selected: results.find(({ id }) => id === selectedId) ?? results[0],
    setSlot,
    setFilter,
    setSelectedId,
  };
}
