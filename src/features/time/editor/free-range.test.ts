import { buildTimeEntry, parseBerlinTime } from '@/testing/time-builders';

import { findFreeRange } from './free-range';

function buildRange(start: string, end: string) {
  return { start: parseBerlinTime(start), end: parseBerlinTime(end) };
}

const day = buildRange('01-14 00:00', '01-15 00:00');
const preferred = buildRange('01-14 09:00', '01-14 10:00');

describe('findFreeRange', () => {
  it('starts after an entry that ends inside the range', () => {
    const actual = findFreeRange(preferred, day, [buildTimeEntry('01-14 08:00', '01-14 09:20')]);

    expect(actual).toEqual(buildRange('01-14 09:20', '01-14 10:00'));
  });

  it('moves to the first free hour after a booked range', () => {
    const entries = [
      buildTimeEntry('01-14 09:30', '01-14 11:00'),
      buildTimeEntry('01-14 11:30', '01-14 12:00'),
    ];

    expect(findFreeRange(preferred, day, entries)).toEqual(buildRange('01-14 12:00', '01-14 13:00'));
  });

  it('does not start before midnight', () => {
    expect(findFreeRange(buildRange('01-13 23:30', '01-14 00:30'), day, [])).toEqual(
      buildRange('01-14 00:00', '01-14 00:30'),
    );
  });
});
