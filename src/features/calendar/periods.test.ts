import { getLoadedDays, shiftPeriod } from './periods';

describe('shiftPeriod', () => {
  it('moves from 31 January to the last day of February', () => {
    expect(shiftPeriod('month', '2027-01-31', 1)).toBe('2027-02-28');
  });
});

describe('getLoadedDays', () => {
  it('starts the week of Sunday 3 January on 28 December', () => {
    expect(getLoadedDays('week', '2027-01-03')).toEqual({ firstDay: '2026-12-28', lastDay: '2027-01-03' });
  });

  it('extends a month to whole weeks', () => {
    expect(getLoadedDays('month', '2027-04-14')).toEqual({ firstDay: '2027-03-29', lastDay: '2027-05-02' });
  });
});
