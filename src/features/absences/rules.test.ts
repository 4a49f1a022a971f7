import fc from 'fast-check';

import type { Absence } from '@/api/schema';
import { addDays, doRangesOverlap } from '@/lib/dates';
import { buildAbsence } from '@/testing/absences-builders';

import overlapCases from '../../../server/testdata/rules/absence-overlap.json';
import balanceCases from '../../../server/testdata/rules/vacation-balance.json';
import { calculateBalance } from './balance';
import { doDatesOverlap, findConflict, getAbsenceActions, getAbsenceRange } from './rules';

const TIME_ZONE = 'Europe/Berlin';

const buildFromRule = (fields: object) => buildAbsence(fields as Partial<Absence>);

describe('calculateBalance', () => {
  it.each(balanceCases)('$name', (rule) => {
    const employment = { annualLeaveDays: 30, leaveCarryOver: rule.leaveCarryOver ?? {} };
    const calendar = {
      workingWeekdays: rule.workingWeekdays ?? [1, 2, 3, 4, 5],
      daysOff: new Set([...(rule.holidays ?? []), ...(rule.extraDaysOff ?? [])]),
    };

    expect(calculateBalance(rule.absences.map(buildFromRule), employment, calendar, 2027)).toEqual(
      rule.expected,
    );
  });
});

describe('findConflict', () => {
  it.each(overlapCases)('$name', ({ first, second, expectedConflict }) => {
    expect(!!findConflict(buildFromRule(second), [buildFromRule(first)])).toBe(expectedConflict);
  });

  it('ignores the edited absence and cancelled ones', () => {
    const edited = buildAbsence();

    expect(findConflict(edited, [edited, buildAbsence({ status: 'cancelled' })])).toBeUndefined();
  });
});

describe('doDatesOverlap', () => {
  it('agrees with the time ranges, across the spring clock change', () => {
    const dates = fc
      .tuple(fc.nat(5), fc.nat(2), fc.constantFrom('morning' as const, 'afternoon' as const, undefined))
      .map(([offset, dayCount, halfDayPeriod]) => {
        const startDate = addDays('2027-03-25', offset);
        return { startDate, endDate: addDays(startDate, halfDayPeriod ? 0 : dayCount), halfDayPeriod };
      });

    fc.assert(
      fc.property(dates, dates, (a, b) => {
        expect(doDatesOverlap(a, b)).toBe(
          doRangesOverlap(getAbsenceRange(a, TIME_ZONE), getAbsenceRange(b, TIME_ZONE)),
        );
      }),
      { seed: 1 },
    );
  });
});

describe('getAbsenceActions', () => {
  const ownerOnThursday = { isOwner: true, isApprover: false, today: '2027-07-15' };

  it('lets the owner end a running vacation no earlier than yesterday', () => {
    expect(getAbsenceActions(buildAbsence(), ownerOnThursday)).toMatchObject({
      canCancel: false,
      canEndEarly: true,
      earliestEndDate: '2027-07-14',
    });
  });

  it('lets an approver cancel a running vacation', () => {
    expect(
      getAbsenceActions(buildAbsence(), { ...ownerOnThursday, isOwner: false, isApprover: true }).canCancel,
    ).toBe(true);
  });

  it('offers nothing for a rejected request', () => {
    expect(
      Object.values(getAbsenceActions(buildAbsence({ status: 'rejected' }), ownerOnThursday)),
    ).not.toContain(true);
  });
});
