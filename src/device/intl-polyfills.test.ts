import './intl-polyfills';

import { getClockTime, getInstant } from '@/lib/dates';

it.each([
  ['2027-01-14T09:00:00Z', '10:00'],
  ['2027-03-28T00:59:00Z', '01:59'],
  ['2027-03-28T01:00:00Z', '03:00'],
  ['2035-07-14T09:00:00Z', '11:00'],
])('shows %s as %s in Berlin', (timestamp, expected) => {
  expect(getClockTime(timestamp, 'Europe/Berlin')).toBe(expected);
});

it('converts a summer wall-clock time', () => {
  expect(getInstant('2027-07-12', '00:00', 'Europe/Berlin').toISOString()).toBe('2027-07-11T22:00:00.000Z');
});

it('formats German decimals', () => {
  expect(new Intl.NumberFormat('de').format(2.5)).toBe('2,5');
});
