import fc from 'fast-check';

import {
  addDays,
  doesClockTimeExist,
  getClockTime,
  getDay,
  getDayRange,
  getInstant,
  getMinutesBetween,
  getWeekStart,
} from './dates';

const BERLIN = 'Europe/Berlin';

it('agrees with Intl about the wall clock for any instant', () => {
  const reference = new Intl.DateTimeFormat('sv-SE', {
    timeZone: BERLIN,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const nearClockChange = (day: string) =>
    fc.integer({ min: -3000, max: 3000 }).map((minutes) => new Date(Date.parse(day) + minutes * 60_000));
  const instants = fc.oneof(nearClockChange('2027-03-28'), nearClockChange('2027-10-31'));

  fc.assert(
    fc.property(instants, (instant) => {
      expect(`${getDay(instant, BERLIN)} ${getClockTime(instant, BERLIN)}`).toBe(reference.format(instant));
    }),
    { seed: 2027, numRuns: 500 },
  );
});

it('converts any wall-clock time of a year to an instant and back', () => {
  const days = fc.integer({ min: 0, max: 364 }).map((dayCount) => addDays('2027-01-01', dayCount));
  const times = fc.constantFrom('00:00', '04:15', '12:00', '23:59');
  const timeZones = fc.constantFrom(BERLIN, 'America/Los_Angeles', 'Pacific/Auckland');

  fc.assert(
    fc.property(days, times, timeZones, (day, time, timeZone) => {
      const instant = getInstant(day, time, timeZone);
      expect([getDay(instant, timeZone), getClockTime(instant, timeZone)]).toEqual([day, time]);
    }),
    { seed: 2027, numRuns: 2000 },
  );
});

it('knows that 02:30 does not exist on the day of the spring clock change', () => {
  expect(doesClockTimeExist('2027-03-28', '02:30', BERLIN)).toBe(false);
});

it.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('gives %s %d hours', (day, expectedHours) => {
  const { start, end } = getDayRange(day, day, BERLIN);

  expect(getMinutesBetween(start, end)).toBe(expectedHours * 60);
});

it('starts the week of Sunday 3 January on 28 December', () => {
  expect(getWeekStart('2027-01-03')).toBe('2026-12-28');
});
