import { randomUUID } from 'node:crypto';

import type { Absence } from '@/api/schema';

import { TEST_USER_ID } from './builders';

/** The test user's approved vacation from 12 to 16 July 2027, unless overridden. */
export function buildAbsence(overrides: Partial<Absence> = {}): Absence {
  return {
    id: randomUUID(),
    userId: TEST_USER_ID,
    kind: 'vacation',
    status: 'approved',
    startDate: '2027-07-12',
    endDate: '2027-07-16',
    halfDay: !!overrides.halfDayPeriod,
    revision: 1,
    ...overrides,
  };
}
