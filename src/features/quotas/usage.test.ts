import { buildQuota } from '@/testing/billing-builders';

import { getApprovedMinutes, getCurrentUsage } from './usage';

describe('getCurrentUsage', () => {
  it.each([
    ['week', 80],
    ['month', 30],
    ['total', 230],
  ] as const)('counts the current %s', (quotaPeriod, expected) => {
    const quota = buildQuota({
      quotaPeriod,
      usedMinutesByMonth: { '2027-03': 200, '2027-04': 30 },
      usedMinutesByWeek: { '2027-03-22': 150, '2027-03-29': 80 },
    });

    expect(getCurrentUsage([quota], '2027-04-04')?.usedMinutes).toBe(expected);
  });

  it.each([
    [539, 'normal'],
    [540, 'nearly_used'],
    [600, 'nearly_used'],
    [601, 'over'],
  ])('rates %i of 600 minutes as %s', (usedMinutes, expected) => {
    const quota = buildQuota({ usedMinutesByMonth: { '2027-01': usedMinutes } });

    expect(getCurrentUsage([quota], '2027-01-14')?.level).toBe(expected);
  });

  it.each([
    ['2027-12-02', false],
    ['2027-12-03', true],
    ['2027-12-31', true],
  ])('on %s sets isEnding to %s for an approval until 31 December', (today, expected) => {
    expect(getCurrentUsage([buildQuota()], today)?.isEnding).toBe(expected);
  });

  it('does not set isEnding when the next approval follows without a gap', () => {
    const quotas = [buildQuota(), buildQuota({ validFrom: '2028-01-01', validUntil: '2028-06-30' })];

    expect(getCurrentUsage(quotas, '2027-12-20')?.isEnding).toBe(false);
  });

  it('returns undefined after the last day', () => {
    expect(getCurrentUsage([buildQuota()], '2028-01-01')).toBeUndefined();
  });
});

describe('getApprovedMinutes', () => {
  it.each([
    ['month', 590],
    ['week', 1180],
    ['total', 295],
  ] as const)(
    'gives February its share of a %s quota from 15 February to 14 March',
    (quotaPeriod, expected) => {
      const quota = buildQuota({
        quotaPeriod,
        quotaMinutes: 590,
        validFrom: '2027-02-15',
        validUntil: '2027-03-14',
      });

      expect(getApprovedMinutes(quota, '2027-02')).toBe(expected);
    },
  );
});
