import type { Vehicle, VehicleBooking } from '@/api/schema';
import { getEpochMs } from '@/lib/dates';

const MAX_DISTANCE_KM = 10_000;

/** The readings of the trips before and after a trip. */
export interface OdometerBounds {
  previousKm?: number;
  nextKm?: number;
}

/** `vehicleBookings` are the cached bookings of the trip's vehicle, by start. */
export function getOdometerBounds(
  vehicle: Vehicle,
  vehicleBookings: VehicleBooking[],
  trip: VehicleBooking,
): OdometerBounds {
  const readings = vehicleBookings.filter((booking) => booking.odometerKm !== undefined);
  const startMs = getEpochMs(trip.start);
  const previous = readings.filter((booking) => getEpochMs(booking.start) < startMs).at(-1);
  const next = readings.find((booking) => getEpochMs(booking.start) > startMs);
  // The cache omits old bookings. The vehicle's own reading stands in for them, unless it stems from this trip or a later one.
  const isLatestReadingEarlier = readings.every((booking) => getEpochMs(booking.start) < startMs);
  const knownKms = [previous?.odometerKm, isLatestReadingEarlier ? vehicle.odometerKm : undefined].filter(
    (km) => km !== undefined,
  );
  return { previousKm: knownKms.length > 0 ? Math.max(...knownKms) : undefined, nextKm: next?.odometerKm };
}

export function getOdometerErrorCode(odometerKm: number, { previousKm, nextKm }: OdometerBounds) {
  if (previousKm !== undefined && odometerKm < previousKm) return 'odometer_below_previous';
  if (nextKm !== undefined && odometerKm > nextKm) return 'odometer_above_next';
  if (previousKm !== undefined && odometerKm > previousKm + MAX_DISTANCE_KM) return 'odometer_implausible';
  return null;
}

/** Accepts thousands separators, as in "48.042". Undefined for decimals and anything above 7 digits. */
export function parseKilometres(text: string): number | undefined {
  const isWholeNumber = /^(\d{1,7}|\d{1,3}[., ]\d{3}|\d([., ]\d{3}){2})$/.test(text.trim());
  return isWholeNumber ? Number(text.replace(/\D/g, '')) : undefined;
}
