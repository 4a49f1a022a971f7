import type { Vehicle, VehicleBooking, VehicleEquipment } from '@/api/schema';
import { addMinutes, doRangesOverlap, getEpochMs, getMinutesBetween } from '@/lib/dates';

import { getSlotErrorCode, moveSlot, type Slot } from './slot';

export interface VehicleSchedule {
  vehicle: Vehicle;
  /** By start, without cancelled ones. */
  bookings: VehicleBooking[];
}

export interface Availability extends VehicleSchedule {
  /** The vehicle's id. */
  id: string;
  conflicts: VehicleBooking[];
  /** The earliest slot of the same duration that is free: the requested one if there are no conflicts. */
  freeSlot: Slot;
}

export interface VehicleFilter {
  minimumSeats?: number;
  equipment: VehicleEquipment[];
}

/** `bookings` are sorted by start. */
export function findFreeSlot(bookings: Slot[], slot: Slot): Slot {
  let candidate = slot;
  for (const booking of bookings) {
    if (doRangesOverlap(booking, candidate)) candidate = moveSlot(candidate, booking.end);
  }
  return candidate;
}

/** The earliest free vehicle comes first. `editedBookingId` is ignored, since a booking does not overlap itself. */
export function listAvailabilities(
  schedules: VehicleSchedule[],
  slot: Slot,
  editedBookingId?: string,
): Availability[] {
  const availabilities = schedules.map(({ vehicle, bookings: allBookings }) => {
    const bookings = allBookings.filter((booking) => booking.id !== editedBookingId);
    const conflicts = bookings.filter((booking) => doRangesOverlap(booking, slot));
    return { id: vehicle.id, vehicle, bookings, conflicts, freeSlot: findFreeSlot(bookings, slot) };
  });
  return availabilities.sort((a, b) => getEpochMs(a.freeSlot.start) - getEpochMs(b.freeSlot.start));
}

export function isFree(availability: Availability): boolean {
  return availability.conflicts.length === 0;
}

export function matchesFilter(vehicle: Vehicle, { minimumSeats = 0, equipment }: VehicleFilter): boolean {
  return vehicle.seats >= minimumSeats && equipment.every((item) => vehicle.equipment.includes(item));
}

const EXTENSION_MINUTES = [30, 60, 120, 240];

/** The usual steps, cut off where the vehicle's next booking starts and at the length limit. */
export function listExtensionMinutes(
  booking: Slot,
  nextBooking: Slot | undefined,
  timeZone: string,
): number[] {
  const gapMinutes = nextBooking ? getMinutesBetween(booking.end, nextBooking.start) : Infinity;
  return [...new Set(EXTENSION_MINUTES.map((minutes) => Math.min(minutes, gapMinutes)))].filter((minutes) => {
    const end = addMinutes(booking.end, minutes).toISOString();
    return minutes > 0 && !getSlotErrorCode({ start: booking.start, end }, timeZone);
  });
}
