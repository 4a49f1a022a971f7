import { randomUUID } from 'node:crypto';

import type { VehicleBookingInput, VehicleInput } from '@/api/schema';
import { addTravelTime } from '@/features/fleet/slot';
import { addDays, getDaysBetween, getWeekStart } from '@/lib/dates';

import { withId } from './api';
import type { SeedContext, SeedUser, SeedVisit } from './context';

const PAST_DAY_COUNT = 35;
const FUTURE_DAY_COUNT = 9;

export async function seedFleet(context: SeedContext): Promise<void> {
  const { users, clients, today, visits, getTimestamp } = context;

  async function createVehicle(input: Omit<VehicleInput, 'active'>, active = true) {
    const id = randomUUID();
    await context.platform.PUT('/admin/vehicles/{id}', {
      ...withId(id),
      body: { location: 'Hof', active, ...input },
    });
    return { id, odometerKm: input.initialOdometerKm ?? 0 };
  }
  const listVisits = (isIncluded: (visit: SeedVisit) => boolean) =>
    visits.filter((visit) => {
      const dayOffset = getDaysBetween(today, visit.day);
      return dayOffset >= -PAST_DAY_COUNT && dayOffset <= FUTURE_DAY_COUNT && isIncluded(visit);
    });

  const [polo, zoe, van] = await Promise.all([
    createVehicle({
      label: 'Polo',
      plate: 'KS-LH 204',
      seats: 5,
      equipment: ['child_seat'],
      nextInspectionOn: addDays(today, 240),
      initialOdometerKm: 47_820,
    }),
    createVehicle({
      label: 'Zoe',
      plate: 'KS-LH 88E',
      seats: 4,
      equipment: ['automatic', 'electric'],
      location: 'Ladesäule',
      nextInspectionOn: addDays(today, 410),
      initialOdometerKm: 21_305,
    }),
    createVehicle({
      label: 'Bus',
      plate: 'KS-LH 310',
      seats: 9,
      equipment: ['child_seat'],
      nextInspectionOn: addDays(today, 18),
      initialOdometerKm: 132_460,
    }),
    createVehicle({ label: 'Corsa', plate: 'KS-LH 117', seats: 5, initialOdometerKm: 201_930 }, false),
  ]);
  const janaClientIds = [clients.leon.id, clients.emilia.id];
  await Promise.all([
    seedTrips(
      context,
      polo,
      listVisits((visit) => janaClientIds.includes(visit.client.id)),
      'Kratzer an der Tür hinten rechts',
    ),
    seedTrips(
      context,
      zoe,
      listVisits((visit) => visit.user === users.aylin),
    ),
  ]);

  const nextMonday = addDays(getWeekStart(today), 7);
  const getSlot = (day: string, start: string, end: string) => ({
    vehicleId: van.id,
    start: getTimestamp(day, start),
    end: getTimestamp(day, end),
  });
  await bookVehicle(users.tobias, {
    ...getSlot(today, '09:30', '15:00'),
    purpose: 'Gruppenausflug zum Bergpark',
  });
  await bookVehicle(users.aylin, {
    ...getSlot(addDays(nextMonday, 1), '13:00', '18:00'),
    purpose: 'Umzug in die Wohngruppe',
  });
  await bookVehicle(users.marek, {
    ...getSlot(addDays(nextMonday, 3), '08:00', '16:00'),
    kind: 'maintenance',
    purpose: 'Hauptuntersuchung',
  });
}

async function bookVehicle(user: SeedUser, body: VehicleBookingInput): Promise<string> {
  const id = randomUUID();
  await user.api.PUT('/vehicle-bookings/{id}', { ...withId(id), body });
  return id;
}

/** Books the vehicle for each visit that it is free for, and returns the past trips. The last return reports `damageNote`. */
async function seedTrips(
  { now }: SeedContext,
  vehicle: { id: string; odometerKm: number },
  visits: SeedVisit[],
  damageNote?: string,
) {
  const trips: { visit: SeedVisit; start: string; end: string }[] = [];
  for (const visit of visits) {
    const slot = addTravelTime({ start: visit.start.toISOString(), end: visit.end.toISOString() });
    if (slot.start >= (trips.at(-1)?.end ?? '')) trips.push({ visit, ...slot });
  }
  const pastTripCount = trips.filter(({ end }) => new Date(end) < now).length;
  let { odometerKm } = vehicle;
  for (const [index, { visit, start, end }] of trips.entries()) {
    const purpose = `Einsatz bei Familie ${visit.client.lastName}`;
    const id = await bookVehicle(visit.user, {
      vehicleId: vehicle.id,
      start,
      end,
      purpose,
      assignmentId: visit.assignmentId,
    });
    if (index >= pastTripCount) continue;
    odometerKm += 9 + ((index * 7) % 23);
    const body = { odometerKm, returnedAt: end, ...(index === pastTripCount - 1 && { damageNote }) };
    await visit.user.api.POST('/vehicle-bookings/{id}/return', { ...withId(id), body });
  }
}
