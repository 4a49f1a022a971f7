import { BERLIN, buildTimeEntry, buildTimer } from '@/testing/time-builders';

import { getWeek, summariseWeek } from './week';

describe('getWeek', () => {
  it('puts Sunday 3 January 2027 in week 53 of the year before', () => {
    expect(getWeek('2027-01-03')).toEqual({ firstDay: '2026-12-28', lastDay: '2027-01-03', weekNumber: 53 });
  });
});

describe('summariseWeek', () => {
  const week = getWeek('2027-01-14');

  it('sums the stopped entries of the week only', () => {
    const entries = [
      buildTimeEntry('01-10 09:00', '01-10 10:00', { billableMinutes: 60 }),
      buildTimeEntry('01-11 09:00', '01-11 09:20', { billableMinutes: 30 }),
      buildTimeEntry('01-11 10:00', '01-11 10:20'),
      buildTimeEntry('01-17 23:40', '01-18 00:00'),
      buildTimer('01-14 09:00'),
    ];

    expect(summariseWeek(week, entries, BERLIN)).toMatchObject({ workedMinutes: 60, billableMinutes: 30 });
  });

  it("groups by the organisation's day, not by the UTC day", () => {
    const { days } = summariseWeek(week, [buildTimeEntry('01-12 00:30', '01-12 01:00')], BERLIN);

    expect(days.map((day) => day.workedMinutes)).toEqual([0, 30, 0, 0, 0, 0, 0]);
  });
});
