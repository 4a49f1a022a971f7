import { getMonth } from '@/lib/dates';
import { BERLIN, buildTimeEntry, parseBerlinTime } from '@/testing/time-builders';

import ruleCases from '../../../../server/testdata/rules/time-entries.json';
import { getWorkedMinutes } from './duration';
import {
  findViolation,
  findViolationAfterSplit,
  getNextFreeStart,
  type Candidate,
  type RuleContext,
} from './validation';

const morningEntry = buildTimeEntry('01-14 09:00', '01-14 10:00');
const context: RuleContext = {
  now: parseBerlinTime('11-01 12:00'),
  timeZone: BERLIN,
  closedMonths: ['2027-02'],
  otherEntries: [morningEntry],
};

describe('findViolation', () => {
  it.each(ruleCases)('$name', ({ expectedCode, expectedMinutes, expectedMonth, ...fields }) => {
    const entry = fields as Candidate;

    const violation = findViolation(entry, context);

    const actual = violation ? [violation.code] : [getWorkedMinutes(entry), getMonth(entry.start, BERLIN)];
    expect(actual).toEqual(expectedCode ? [expectedCode] : [expectedMinutes, expectedMonth]);
  });

  it('refuses to move an entry out of a closed month', () => {
    const actual = findViolation(buildTimeEntry('03-01 09:00', '03-01 10:00'), {
      ...context,
      storedMonth: '2027-02',
    });

    expect(actual).toEqual({ code: 'statement_not_open', month: '2027-02' });
  });

  it("refuses a day after the client's closing day", () => {
    const actual = findViolation(buildTimeEntry('01-13 09:00', '01-13 10:00'), {
      ...context,
      clientClosedOn: '2027-01-12',
    });

    expect(actual).toEqual({ code: 'client_closed' });
  });
});

describe('findViolationAfterSplit', () => {
  it('accepts a range across midnight', () => {
    expect(findViolationAfterSplit(buildTimeEntry('01-13 22:00', '01-14 09:00'), context)).toBeNull();
  });

  it('names an entry that a later part overlaps', () => {
    const actual = findViolationAfterSplit(buildTimeEntry('01-13 22:00', '01-14 09:01'), context);

    expect(actual).toEqual({ code: 'time_entry_overlap', otherEntry: morningEntry });
  });

  it('refuses a later part in a closed month', () => {
    const actual = findViolationAfterSplit(buildTimeEntry('01-31 22:00', '02-01 01:00'), context);

    expect(actual).toEqual({ code: 'statement_not_open', month: '2027-02' });
  });
});

describe('getNextFreeStart', () => {
  it('skips adjacent entries and stops at the first gap', () => {
    const adjacentEntry = buildTimeEntry('01-14 10:00', '01-14 10:30');
    const entries = [morningEntry, adjacentEntry, buildTimeEntry('01-14 11:00', '01-14 12:00')];

    expect(getNextFreeStart(morningEntry.start, entries)).toBe(adjacentEntry.end);
  });
});
