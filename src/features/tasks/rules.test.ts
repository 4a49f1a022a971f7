import { buildTask } from '@/testing/task-builders';

import { getDefaultDueTime, getDueGroup, sortByDueDate } from './rules';

const TIME_ZONE = 'Europe/Berlin';

describe('getDueGroup', () => {
  it.each([
    ['2027-01-13T22:59:00Z', 'overdue'],
    ['2027-01-13T23:00:00Z', 'today'],
    ['2027-01-14T23:00:00Z', 'tomorrow'],
    ['2027-01-20T08:00:00Z', 'nextDays'],
    ['2027-01-21T08:00:00Z', 'later'],
    [undefined, 'undated'],
  ])('puts %s into %s by the organisation’s day', (dueAt, expected) => {
    expect(getDueGroup({ dueAt }, '2027-01-14', TIME_ZONE)).toBe(expected);
  });
});

describe('sortByDueDate', () => {
  it('puts undated tasks last', () => {
    const [undated, late, early] = [undefined, '2027-02-01T08:00:00Z', '2027-01-15T08:00:00Z'].map((dueAt) =>
      buildTask({ dueAt }),
    );

    expect(sortByDueDate([undated!, late!, early!])).toEqual([early, late, undated]);
  });
});

describe('getDefaultDueTime', () => {
  it.each([
    ['2027-01-15', '2027-01-14T11:20:00Z', '09:00'],
    ['2027-01-14', '2027-01-14T06:20:00Z', '09:00'],
    ['2027-01-14', '2027-01-14T11:20:00Z', '13:00'],
    ['2027-01-14', '2027-01-14T22:20:00Z', '23:59'],
  ])('for %s at %s is %s', (day, now, expected) => {
    expect(getDefaultDueTime(day, new Date(now), TIME_ZONE)).toBe(expected);
  });
});
