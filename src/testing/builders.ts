import { randomUUID } from 'node:crypto';

import type { Client, Organisation, SyncPage, TokenPair, User } from '@/api/schema';

import { TEST_NOW } from './test-device';

export const TEST_USER_ID = '00000000-0000-4000-8000-000000000001';
export const TEST_ORG_ID = '00000000-0000-4000-8000-000000000002';

export function buildOrganisation(overrides: Partial<Organisation> = {}): Organisation {
  return {
    id: TEST_ORG_ID,
    code: 'test',
    name: 'Lindenhof Jugendhilfe',
    timeZone: 'Europe/Berlin',
    federalState: 'HE',
    extraDaysOff: [],
    holidays: [],
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: TEST_USER_ID,
    orgId: TEST_ORG_ID,
    displayName: 'Jana Weber',
    role: 'caseworker',
    active: true,
    employment: {
      username: 'jana',
      weeklyMinutes: 39 * 60,
      workingWeekdays: [1, 2, 3, 4, 5],
      annualLeaveDays: 30,
      leaveCarryOver: {},
    },
    ...overrides,
  };
}

export function buildClient(overrides: Partial<Client> = {}): Client {
  return {
    id: randomUUID(),
    orgId: TEST_ORG_ID,
    fileNumber: '25-0291',
    firstName: 'Mia',
    lastName: 'Özdemir',
    birthDate: '2019-05-04',
    assignedUserIds: [TEST_USER_ID],
    permanentUserIds: [TEST_USER_ID],
    status: 'active',
    ...overrides,
  };
}

export function buildSyncPage(overrides: Partial<SyncPage> = {}): SyncPage {
  return {
    changes: [],
    removals: [],
    clientIds: [],
    threadIds: [],
    cursor: 'cursor',
    hasMore: false,
    remainingChannelCount: 0,
    serverTime: TEST_NOW,
    ...overrides,
  };
}

export function buildTokens(expiresAt = '2100-01-01T00:00:00Z'): TokenPair {
  const payload = Buffer.from(JSON.stringify({ exp: Date.parse(expiresAt) / 1000 })).toString('base64url');
  return { accessToken: `header.${payload}.${randomUUID()}`, refreshToken: randomUUID() };
}
