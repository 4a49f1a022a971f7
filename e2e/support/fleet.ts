import { randomUUID } from 'node:crypto';

import type { VehicleBookingInput, VehicleInput } from '@/api/schema';
import { addMinutes, truncateToMinute } from '@/lib/dates';

import { withId, type TestOrganisation, type TestUser } from './fixtures';
import type { Phone } from './phone';

/** A Polo with 5 seats, unless overridden. Returns its id. */
export async function createVehicle(
  organisation: TestOrganisation,
  overrides: Partial<VehicleInput> = {},
): Promise<string> {
  const id = randomUUID();
  const body = {
    label: 'Polo',
    plate: 'KS-LH 204',
    seats: 5,
    active: true,
    initialOdometerKm: 48_000,
    ...overrides,
  };
  await organisation.platform.PUT('/admin/vehicles/{id}', { ...withId(id), body });
  return id;
}

export async function createBooking(
  user: TestUser,
  input: Omit<VehicleBookingInput, 'purpose'>,
): Promise<string> {
  const id = randomUUID();
  const body = { purpose: 'Hausbesuch Familie Özdemir', ...input };
  await (await user.getApi()).PUT('/vehicle-bookings/{id}', { ...withId(id), body });
  return id;
}

/** From an hour ago until in an hour. */
export function getRunningSlot() {
  const now = truncateToMinute(new Date());
  return { start: addMinutes(now, -60).toISOString(), end: addMinutes(now, 60).toISOString() };
}

export async function openFleet(phone: Phone): Promise<void> {
  await phone.tapTab('More');
  await phone.tap(/^Fleet/);
}

/** Sets the start of the slot. Its duration stays two hours. */
export async function pickSlotStart(phone: Phone, day: string, time: string): Promise<void> {
  await phone.pickDateTime('Start date', day);
  await phone.pickDateTime('Start time', time);
}
