import { findVisitFormError, toVisitForm, toVisitTimes, type VisitForm } from './visit-times';

const BERLIN = 'Europe/Berlin';
const form: VisitForm = { day: '2027-01-14', start: '10:00', end: '11:30', endDayOffset: 0 };

describe('toVisitForm', () => {
  it('converts a visit that passes midnight and back', () => {
    const times = { occurredAt: '2027-01-14T22:30:00.000Z', endedAt: '2027-01-14T23:30:00.000Z' };

    expect(toVisitTimes(toVisitForm(times, BERLIN), BERLIN)).toEqual(times);
  });
});

describe('findVisitFormError', () => {
  it.each<[Partial<VisitForm>, string | undefined]>([
    [{}, undefined],
    [{ end: undefined }, undefined],
    [{ end: '10:00' }, 'invalid_time_range'],
    [{ end: '01:00', endDayOffset: 1 }, undefined],
    [{ day: '2027-03-28', start: '02:30' }, 'clock_time_missing'],
    [{ day: '2027-04-01' }, 'client_closed'],
  ])('answers %j with %s', (change, expectedCode) => {
    expect(findVisitFormError({ ...form, ...change }, BERLIN, '2027-03-31')?.code).toBe(expectedCode);
  });
});
