import type { Vehicle } from '@/api/schema';
import type { Database } from '@/database/database';
import {
  listRecords,
  parseRecordRow,
  type Cached,
  type RecordFilter,
  type RecordRow,
} from '@/database/read-records';
import { normaliseTime } from '@/database/record-columns';
import { getEpochMs, type Instant } from '@/lib/dates';
import { useCacheQuery } from '@/session/queries';
import { useAccount } from '@/session/session-context';

export interface BookingWithVehicle {
  id: string;
  booking: Cached<'vehicle_booking'>;
  vehicle: Vehicle;
}

/** The smallest come first, so that the default choice leaves the large ones free. */
async function listVehicles(database: Database, filter?: RecordFilter) {
  const vehicles = await listRecords(database, 'vehicle', filter);
  return vehicles.sort((a, b) => a.seats - b.seats || a.label.localeCompare(b.label));
}

/** Retired ones included. */
export function useVehicles() {
  return useCacheQuery({ key: ['vehicles'], topics: ['vehicle'], read: listVehicles });
}

/** Reads by end, because a maintenance block can have started at any earlier time. */
async function listBookingsEndingAfter(database: Database, from: Instant) {
  const rows = await database.query<RecordRow>(
    "SELECT data, is_pending FROM records WHERE entity = 'vehicle_booking' AND status = 'booked' AND end_at > ?",
    [normaliseTime(from)],
  );
  const bookings = rows.map((row) => parseRecordRow<'vehicle_booking'>(row));
  return bookings.sort((a, b) => getEpochMs(a.start) - getEpochMs(b.start));
}

/** The vehicles in service, each with its bookings and blocks that end after `from`, by start. */
export function useVehicleSchedules(from: Instant) {
  return useCacheQuery({
    key: ['vehicleSchedules', from],
    topics: ['vehicle', 'vehicle_booking'],
    keepsPreviousData: true,
    async read(database) {
      const vehicles = await listVehicles(database, { status: 'active' });
      const bookings = await listBookingsEndingAfter(database, from);
      return vehicles.map((vehicle) => ({
        vehicle,
        bookings: bookings.filter((booking) => booking.vehicleId === vehicle.id),
      }));
    },
  });
}

/** Trips with their vehicles. Maintenance blocks are left out. */
export async function listTrips(database: Database, filter: RecordFilter): Promise<BookingWithVehicle[]> {
  const vehicles = await listRecords(database, 'vehicle');
  const vehiclesById = new Map(vehicles.map((vehicle) => [vehicle.id, vehicle]));
  return (await listRecords(database, 'vehicle_booking', filter)).flatMap((booking) => {
    const vehicle = vehiclesById.get(booking.vehicleId);
    return vehicle && booking.kind === 'trip' ? [{ id: booking.id, booking, vehicle }] : [];
  });
}

export function useTrips(filter: RecordFilter) {
  return useCacheQuery({
    key: ['trips', filter],
    topics: ['vehicle', 'vehicle_booking'],
    keepsPreviousData: true,
    read: (database) => listTrips(database, filter),
  });
}

/** The user's trips that overlap a range, by start, without the cancelled ones. */
export function useOwnBookings(from: Instant, until: Instant) {
  const userId = useAccount().user.id;
  return useTrips({ userId, status: 'booked', endsAfter: from, startsBefore: until });
}
