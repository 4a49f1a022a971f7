import { randomUUID } from 'node:crypto';

import type { Vehicle, VehicleBooking } from '@/api/schema';
import type { Slot } from '@/features/fleet/slot';
import { getInstant, type ClockTime } from '@/lib/dates';

import { TEST_ORG_ID, TEST_USER_ID } from './builders';

const TEST_VEHICLE_ID = '00000000-0000-4000-8000-000000000003';

/** Berlin times, by default on the day after the tests' today. */
export function buildSlot(start: ClockTime, end: ClockTime, day = '2027-01-15'): Slot {
  return {
    start: getInstant(day, start, 'Europe/Berlin').toISOString(),
    end: getInstant(day, end, 'Europe/Berlin').toISOString(),
  };
}

export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return {
    id: TEST_VEHICLE_ID,
    orgId: TEST_ORG_ID,
    label: 'Polo',
    plate: 'KS-LH 204',
    seats: 5,
    active: true,
    equipment: [],
    revision: 1,
    ...overrides,
  };
}

export function buildBooking(overrides: Partial<VehicleBooking> = {}): VehicleBooking {
  return {
    id: randomUUID(),
    vehicleId: TEST_VEHICLE_ID,
    userId: TEST_USER_ID,
    kind: 'trip',
    ...buildSlot('10:00', '12:00'),
    purpose: 'Home visit',
    status: 'booked',
    revision: 1,
    ...overrides,
  };
}
