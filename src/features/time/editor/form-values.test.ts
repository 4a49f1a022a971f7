import { BERLIN, buildTimeEntry } from '@/testing/time-builders';

import { getWorkedMinutes } from '../rules/duration';
import { applyFormValues, findMissingClockTime, getFormValues } from './form-values';

const entry = buildTimeEntry('01-14 09:00', '01-14 10:00', {
  clientId: 'client',
  assignmentId: 'assignment',
  docId: 'doc',
});
const values = getFormValues(entry, BERLIN);

describe('getFormValues', () => {
  it("shows the organisation's day and time", () => {
    const actual = getFormValues(
      { ...entry, start: '2027-03-31T22:30:00Z', end: '2027-03-31T23:00:00Z' },
      BERLIN,
    );

    expect(actual).toMatchObject({ day: '2027-04-01', startTime: '00:30' });
  });
});

describe('applyFormValues', () => {
  it('counts 01:30–03:30 on 28 March as 60 minutes', () => {
    const actual = applyFormValues(
      entry,
      { ...values, day: '2027-03-28', startTime: '01:30', endTime: '03:30' },
      BERLIN,
    );

    expect(getWorkedMinutes(actual)).toBe(60);
  });

  it('reads an end of 00:00 as the end of the day', () => {
    expect(
      getWorkedMinutes(applyFormValues(entry, { ...values, startTime: '22:00', endTime: '00:00' }, BERLIN)),
    ).toBe(120);
  });

  it('keeps unchanged times in the repeated hour of 31 October', () => {
    const expected = { ...entry, start: '2027-10-31T00:30:00Z', end: '2027-10-31T01:15:00Z' };

    expect(applyFormValues(expected, getFormValues(expected, BERLIN), BERLIN)).toEqual(expected);
  });

  it('drops client, assignment and documentation for internal time', () => {
    const actual = applyFormValues(entry, { ...values, activity: 'internal' }, BERLIN);

    expect(actual).toMatchObject({ clientId: undefined, assignmentId: undefined, docId: undefined });
  });
});

describe('findMissingClockTime', () => {
  it('refuses a start at 02:30 on 28 March', () => {
    expect(findMissingClockTime({ ...values, day: '2027-03-28', startTime: '02:30' }, BERLIN)).toBe('start');
  });
});
