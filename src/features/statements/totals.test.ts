import fc from 'fast-check';

import { formatDuration } from '@/i18n/format';
import { addMinutes } from '@/lib/dates';
import { buildTimeEntry, buildTimer, parseBerlinTime } from '@/testing/time-builders';

import { listClientTotals, sumEntries } from './totals';

function buildEntry(workedMinutes: number, billableMinutes = 0, clientId?: string) {
  const end = addMinutes(parseBerlinTime('03-28 01:00'), workedMinutes).toISOString();
  return { ...buildTimer('03-28 01:00', { billableMinutes, clientId }), end };
}

describe('sumEntries', () => {
  it.each([
    [3, 20, '1:00'],
    [60, 50, '50:00'],
  ])('adds %i entries of %i minutes up to %s', (entryCount, minutes, expected) => {
    const entries = Array.from({ length: entryCount }, () => buildEntry(minutes));

    expect(formatDuration(sumEntries(entries).totalMinutes)).toBe(expected);
  });

  it('reports rounding apart from the worked minutes', () => {
    expect(sumEntries([buildEntry(50, 60), buildEntry(25)])).toEqual({
      totalMinutes: 75,
      billableMinutes: 60,
      otherMinutes: 25,
      roundingMinutes: 10,
    });
  });
});

describe('listClientTotals', () => {
  it('leaves out a running timer', () => {
    const entries = [
      buildTimer('01-14 11:00', { clientId: 'a' }),
      buildTimeEntry('01-14 09:00', '01-14 10:00', { clientId: 'b' }),
    ];

    expect(listClientTotals(entries).map(({ clientId }) => clientId)).toEqual(['b']);
  });

  it('adds up to the minutes of all entries', () => {
    const booking = fc.tuple(fc.integer({ min: 1, max: 720 }), fc.constantFrom('a', 'b', 'c', undefined));
    fc.assert(
      fc.property(fc.array(booking), (bookings) => {
        const totals = listClientTotals(
          bookings.map(([minutes, clientId]) => buildEntry(minutes, 0, clientId)),
        );

        expect(totals.reduce((sum, total) => sum + total.totalMinutes, 0)).toBe(
          bookings.reduce((sum, [minutes]) => sum + minutes, 0),
        );
      }),
      { seed: 2027 },
    );
  });
});
