import { BERLIN, buildTimeEntry, parseBerlinTime } from '@/testing/time-builders';

import { findViolation, type RuleContext } from '../rules/validation';
import { suggestCorrection } from './correction';

const context: RuleContext = {
  now: parseBerlinTime('01-14 12:00'),
  timeZone: BERLIN,
  closedMonths: [],
  otherEntries: [buildTimeEntry('01-14 09:00', '01-14 10:00')],
};

function getCorrection(startTime: string, endTime: string) {
  const entry = buildTimeEntry(`01-14 ${startTime}`, `01-14 ${endTime}`);
  return suggestCorrection(entry, findViolation(entry, context)!, context);
}

describe('suggestCorrection', () => {
  it.each([
    ['09:30', '11:00', 'startAt', '01-14 10:00', '01-14 11:00'],
    ['09:15', '09:45', 'startAt', '01-14 10:00', '01-14 10:30'],
    ['08:00', '09:30', 'endAt', '01-14 08:00', '01-14 09:00'],
    ['22:00', '02:00', 'endsNextDay', '01-14 22:00', '01-15 02:00'],
  ])('corrects %s–%s with %s', (startTime, endTime, kind, expectedStart, expectedEnd) => {
    const { start, end } = buildTimeEntry(expectedStart, expectedEnd);

    expect(getCorrection(startTime, endTime)).toEqual({ kind, start, end });
  });

  it('offers no next day that would exceed 12 hours', () => {
    expect(getCorrection('14:00', '13:00')).toBeNull();
  });
});
