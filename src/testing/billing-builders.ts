import { randomUUID } from 'node:crypto';

import type { MonthStatement, ServiceQuota } from '@/api/schema';

import { TEST_USER_ID } from './builders';

/** 10 unused hours a month, for 2027. */
export function buildQuota(overrides: Partial<ServiceQuota> = {}): ServiceQuota {
  return {
    id: randomUUID(),
    clientId: randomUUID(),
    payerName: 'Jugendamt Kassel',
    payerReference: '51.3-4711',
    legalBasis: '§ 31 SGB VIII',
    validFrom: '2027-01-01',
    validUntil: '2027-12-31',
    quotaMinutes: 600,
    quotaPeriod: 'month',
    billableActivities: ['direct_contact'],
    roundingMinutes: 1,
    usedMinutesByMonth: {},
    usedMinutesByWeek: {},
    ...overrides,
  };
}

export function buildStatement(overrides: Partial<MonthStatement> = {}): MonthStatement {
  return {
    id: randomUUID(),
    userId: TEST_USER_ID,
    month: '2026-12',
    totalMinutes: 0,
    status: 'open',
    ...overrides,
  };
}
