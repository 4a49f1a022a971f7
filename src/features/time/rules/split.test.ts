import fc from 'fast-check';

import { addMinutes, getDay, getMonth } from '@/lib/dates';
import { BERLIN, buildTimeEntry, parseBerlinTime } from '@/testing/time-builders';

import { getWorkedMinutes, sumWorkedMinutes } from './duration';
import { splitTimeEntryAtMidnight } from './split';

describe('splitTimeEntryAtMidnight', () => {
  it('books each part in its own month', () => {
    const parts = splitTimeEntryAtMidnight(buildTimeEntry('03-31 22:30', '04-01 01:15'), BERLIN);

    expect(parts.map((part) => [getMonth(part.start, BERLIN), getWorkedMinutes(part)])).toEqual([
      ['2027-03', 90],
      ['2027-04', 75],
    ]);
  });

  it('splits at every midnight', () => {
    const parts = splitTimeEntryAtMidnight(buildTimeEntry('01-29 16:00', '02-01 08:00'), BERLIN);

    expect(parts.map(getWorkedMinutes)).toEqual([480, 1440, 1440, 480]);
  });

  it('creates no part for an end at midnight', () => {
    expect(splitTimeEntryAtMidnight(buildTimeEntry('01-14 22:00', '01-15 00:00'), BERLIN)).toHaveLength(1);
  });

  it('takes the break from the longest part', () => {
    const parts = splitTimeEntryAtMidnight(
      buildTimeEntry('01-14 23:00', '01-15 03:00', { breakMin: 30 }),
      BERLIN,
    );

    expect(parts.map((part) => part.breakMin)).toEqual([0, 30]);
  });

  it('drops a part that the break fills', () => {
    const parts = splitTimeEntryAtMidnight(
      buildTimeEntry('01-14 23:40', '01-15 00:30', { breakMin: 40 }),
      BERLIN,
    );

    expect(parts).toEqual([
      expect.objectContaining({ start: parseBerlinTime('01-14 23:40').toISOString(), breakMin: 10 }),
    ]);
  });
});

describe.each(['03-26', '10-29'])('splitTimeEntryAtMidnight around the clock change after %s', (firstDay) => {
  const options = { seed: 2027, numRuns: 200 };
  const threeDaysInMinutes = 3 * 24 * 60;
  const entries = fc
    .tuple(
      fc.nat(threeDaysInMinutes),
      fc.integer({ min: 1, max: threeDaysInMinutes }),
      fc.nat(threeDaysInMinutes),
    )
    .map(([startOffset, elapsedMinutes, breakSeed]) => {
      const start = addMinutes(parseBerlinTime(firstDay), startOffset);
      const end = addMinutes(start, elapsedMinutes);
      return { start: start.toISOString(), end: end.toISOString(), breakMin: breakSeed % elapsedMinutes };
    });

  it('preserves worked minutes', () => {
    const property = fc.property(entries, (entry) => {
      expect(sumWorkedMinutes(splitTimeEntryAtMidnight(entry, BERLIN))).toBe(getWorkedMinutes(entry));
    });

    fc.assert(property, options);
  });

  it('returns only non-empty parts within one day', () => {
    const property = fc.property(entries, (entry) => {
      for (const part of splitTimeEntryAtMidnight(entry, BERLIN)) {
        expect(getWorkedMinutes(part)).toBeGreaterThan(0);
        expect(getDay(addMinutes(part.end, -1), BERLIN)).toBe(getDay(part.start, BERLIN));
      }
    });

    fc.assert(property, options);
  });
});
