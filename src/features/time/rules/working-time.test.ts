import { buildTimeEntry } from '@/testing/time-builders';

import { listWorkingTimeHints } from './working-time';

describe('listWorkingTimeHints', () => {
  it('requires no break for exactly 6 hours', () => {
    expect(listWorkingTimeHints([buildTimeEntry('01-14 08:00', '01-14 14:00')], [])).toEqual([]);
  });

  it('does not count a gap below 15 minutes as break', () => {
    const entries = [
      buildTimeEntry('01-14 08:00', '01-14 12:00', { breakMin: 20 }),
      buildTimeEntry('01-14 12:14', '01-14 15:00'),
    ];

    expect(listWorkingTimeHints(entries, [])).toEqual([
      { kind: 'short_break', aboveMinutes: 360, requiredMinutes: 30 },
    ]);
  });

  it('adds a gap of 15 minutes to the booked break', () => {
    const entries = [
      buildTimeEntry('01-14 08:00', '01-14 12:00', { breakMin: 15 }),
      buildTimeEntry('01-14 12:15', '01-14 15:00'),
    ];

    expect(listWorkingTimeHints(entries, [])).toEqual([]);
  });

  it('requires 45 minutes above 9 hours', () => {
    const actual = listWorkingTimeHints([buildTimeEntry('01-14 08:00', '01-14 17:31', { breakMin: 30 })], []);

    expect(actual).toEqual([{ kind: 'short_break', aboveMinutes: 540, requiredMinutes: 45 }]);
  });

  it('warns above 10 hours', () => {
    expect(
      listWorkingTimeHints([buildTimeEntry('01-14 08:00', '01-14 18:46', { breakMin: 45 })], []),
    ).toEqual([{ kind: 'long_day' }]);
  });

  it('warns below 11 hours of rest', () => {
    const actual = listWorkingTimeHints(
      [buildTimeEntry('01-14 07:00', '01-14 08:00')],
      [buildTimeEntry('01-13 19:00', '01-13 21:00')],
    );

    expect(actual).toEqual([{ kind: 'short_rest', restMinutes: 600 }]);
  });

  it('measures rest from the end of work that continued past midnight', () => {
    const entries = [
      buildTimeEntry('01-14 00:00', '01-14 01:00'),
      buildTimeEntry('01-14 12:00', '01-14 13:00'),
    ];

    expect(listWorkingTimeHints(entries, [buildTimeEntry('01-13 22:00', '01-14 00:00')])).toEqual([]);
  });
});
