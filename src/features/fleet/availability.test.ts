import fc from 'fast-check';

import { addMinutes, doRangesOverlap } from '@/lib/dates';
import { buildBooking, buildSlot, buildVehicle } from '@/testing/fleet-builders';

import slotCases from '../../../server/testdata/rules/vehicle-booking-slot.json';
import { findFreeSlot, listAvailabilities, listExtensionMinutes, matchesFilter } from './availability';
import { getSlotErrorCode, moveSlot } from './slot';
import { getPercent, getSlotScale } from './timeline-scale';

const TIME_ZONE = 'Europe/Berlin';

describe('getSlotErrorCode', () => {
  it.each(slotCases)('agrees with the server for $name', (slotCase) => {
    expect(getSlotErrorCode(slotCase, TIME_ZONE)).toBe(slotCase.expectedCode);
  });
});

describe('findFreeSlot', () => {
  it('skips a gap that is too short', () => {
    const bookings = [buildSlot('10:00', '12:00'), buildSlot('13:00', '15:00')];

    expect(findFreeSlot(bookings, buildSlot('11:00', '13:00'))).toEqual(buildSlot('15:00', '17:00'));
  });

  it('returns the earliest slot without an overlap', () => {
    const getHour = (hour: number) => addMinutes('2027-01-15T00:00:00Z', hour * 60).toISOString();
    const bookedHours = fc.uniqueArray(fc.nat(23)).map((hours) => hours.sort((a, b) => a - b));
    fc.assert(
      fc.property(bookedHours, fc.nat(23), fc.integer({ min: 1, max: 5 }), (hours, startHour, hourCount) => {
        const bookings = hours.map((hour) => ({ start: getHour(hour), end: getHour(hour + 1) }));
        const slot = { start: getHour(startHour), end: getHour(startHour + hourCount) };
        const candidates = Array.from({ length: 25 }, (_, delay) =>
          moveSlot(slot, getHour(startHour + delay)),
        );
        const expected = candidates.find(
          (candidate) => !bookings.some((booking) => doRangesOverlap(booking, candidate)),
        );

        expect(findFreeSlot(bookings, slot)).toEqual(expected);
      }),
      { seed: 1 },
    );
  });
});

describe('listAvailabilities', () => {
  const booking = buildBooking();
  const polo = { vehicle: buildVehicle({ id: 'polo' }), bookings: [booking] };

  it('lists free vehicles first', () => {
    const schedules = [polo, { vehicle: buildVehicle({ id: 'bus' }), bookings: [] }];

    expect(listAvailabilities(schedules, booking).map(({ id }) => id)).toEqual(['bus', 'polo']);
  });

  it('lists taken vehicles by their next free time', () => {
    const bus = {
      vehicle: buildVehicle({ id: 'bus' }),
      bookings: [buildBooking(buildSlot('09:00', '11:00'))],
    };

    expect(listAvailabilities([polo, bus], booking).map(({ id }) => id)).toEqual(['bus', 'polo']);
  });

  it('ignores the edited booking', () => {
    expect(listAvailabilities([polo], booking, booking.id)).toMatchObject([{ conflicts: [] }]);
  });
});

describe('matchesFilter', () => {
  const vehicle = buildVehicle({ seats: 5, equipment: ['child_seat'] });

  it('requires all of the equipment', () => {
    expect(matchesFilter(vehicle, { equipment: ['child_seat'] })).toBe(true);
    expect(matchesFilter(vehicle, { equipment: ['child_seat', 'electric'] })).toBe(false);
  });

  it('requires the minimum of seats', () => {
    expect(matchesFilter(vehicle, { minimumSeats: 5, equipment: [] })).toBe(true);
    expect(matchesFilter(vehicle, { minimumSeats: 6, equipment: [] })).toBe(false);
  });
});

describe('listExtensionMinutes', () => {
  it('stops at the next booking', () => {
    expect(listExtensionMinutes(buildSlot('10:00', '12:00'), buildSlot('12:45', '14:00'), TIME_ZONE)).toEqual(
      [30, 45],
    );
  });

  it('stops at 7 days', () => {
    const slot = { start: '2027-01-15T09:00:00Z', end: '2027-01-22T08:00:00Z' };

    expect(listExtensionMinutes(slot, undefined, TIME_ZONE)).toEqual([30, 60]);
  });
});

describe('getSlotScale', () => {
  it('shows the whole day for an evening slot', () => {
    const slot = buildSlot('18:00', '21:00');

    expect(getPercent(getSlotScale(slot, TIME_ZONE), slot.start)).toBe(75);
  });

  it('shows each day of a slot that passes midnight', () => {
    const slot = { start: '2027-01-15T20:00:00Z', end: '2027-01-16T23:00:00Z' };

    expect(getSlotScale(slot, TIME_ZONE).ticks).toEqual({ days: ['2027-01-15', '2027-01-16'] });
  });
});
