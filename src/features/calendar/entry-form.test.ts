import { buildAssignment, buildRange } from '@/testing/planning-builders';

import type { Entry } from './entry';
import { getEntryValues, listOccurrences, type EntryValues } from './entry-form';
import { findTimesError, getEntryTimes, moveStart } from './entry-times';

const TIME_ZONE = 'Europe/Berlin';

function buildEntry(start: string, end: string): Entry {
  return { entity: 'assignment', record: buildAssignment(buildRange(start, end)) };
}

function buildValues(start: string, end: string, overrides: Partial<EntryValues> = {}): EntryValues {
  return { ...getEntryValues(buildEntry(start, end), TIME_ZONE), ...overrides };
}

describe('listOccurrences', () => {
  it('keeps the wall-clock time of a weekly series across the clock change', () => {
    const values = buildValues('2027-03-22 09:00', '2027-03-22 10:30', {
      repetition: 'weekly',
      repeatUntil: '2027-03-29',
    });

    expect(listOccurrences(values, [], TIME_ZONE)).toEqual([
      { start: '2027-03-22T08:00:00.000Z', end: '2027-03-22T09:30:00.000Z' },
      { start: '2027-03-29T07:00:00.000Z', end: '2027-03-29T08:30:00.000Z' },
    ]);
  });

  it('repeats an overnight item fortnightly up to the last day', () => {
    const values = buildValues('2027-06-14 23:00', '2027-06-15 01:00', {
      repetition: 'fortnightly',
      repeatUntil: '2027-07-11',
    });

    expect(listOccurrences(values, [], TIME_ZONE)).toEqual([
      buildRange('2027-06-14 23:00', '2027-06-15 01:00'),
      buildRange('2027-06-28 23:00', '2027-06-29 01:00'),
    ]);
  });

  it('keeps the duration of an occurrence whose start the clock change skips', () => {
    const values = buildValues('2027-03-21 02:30', '2027-03-21 03:00', {
      repetition: 'weekly',
      repeatUntil: '2027-03-28',
    });

    expect(listOccurrences(values, [], TIME_ZONE)[1]).toEqual(
      buildRange('2027-03-28 03:30', '2027-03-28 04:00'),
    );
  });

  it.each([
    [false, [buildRange('2027-03-23 14:00', '2027-03-23 15:00')]],
    [
      true,
      [
        buildRange('2027-03-23 14:00', '2027-03-23 15:00'),
        buildRange('2027-04-06 14:00', '2027-04-06 15:00'),
      ],
    ],
  ])('moves later entries along if changesFollowing is %s', (changesFollowing, expected) => {
    const originals = [
      buildEntry('2027-03-22 09:00', '2027-03-22 10:00'),
      buildEntry('2027-04-05 09:00', '2027-04-05 10:00'),
    ];
    const values = buildValues('2027-03-23 14:00', '2027-03-23 15:00', { changesFollowing });

    expect(listOccurrences(values, originals, TIME_ZONE)).toMatchObject(expected);
  });
});

describe('moveStart', () => {
  it('carries the end past midnight', () => {
    const times = getEntryTimes(buildRange('2027-01-18 09:00', '2027-01-18 10:30'), TIME_ZONE);

    expect(moveStart(times, '2027-01-20', '23:00')).toMatchObject({ endDay: '2027-01-21', endTime: '00:30' });
  });
});

describe('findTimesError', () => {
  it.each([
    ['02:30', '2027-03-28', '04:00', 'calendar.clockTimeMissing'],
    ['09:00', '2027-03-28', '09:00', 'errors.invalid_time_range'],
    ['09:00', '2027-04-28', '09:01', 'errors.item_too_long'],
    ['23:00', '2027-03-29', '01:00', undefined],
  ])('maps 28 March %s until %s %s to %s', (startTime, endDay, endTime, expected) => {
    expect(findTimesError({ startDay: '2027-03-28', startTime, endDay, endTime }, TIME_ZONE)).toBe(expected);
  });
});
