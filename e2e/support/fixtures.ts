import { randomUUID } from 'node:crypto';

import { test as base, type BrowserContext } from '@playwright/test';

import type { Client, ClientInput, Role, UserInput } from '@/api/schema';
import { getDay, getInstant, type ClockTime, type Day } from '@/lib/dates';

import { queryDatabase } from '../../dev/scripts/backend';
import { createOrganisation, signInToApi, TEST_PASSWORD, withId, type Api } from '../../dev/seed/api';
import { TIME_ZONE } from '../../dev/seed/context';
import { Phone } from './phone';

export { expect } from '@playwright/test';
export { withId };

export interface Login {
  organisationCode: string;
  username: string;
}

export interface TestUser extends Login {
  id: string;
  displayName: string;
  /** Signs in to the API on first use, to arrange or check records without the screens. */
  getApi(): Promise<Api>;
}

export interface TestOrganisation {
  platform: Api;
  createUser(role?: Role, overrides?: Partial<UserInput>): Promise<TestUser>;
  /** Mia Özdemir, unless overridden. */
  createClient(assignedUsers: TestUser[], overrides?: Partial<ClientInput>): Promise<Client>;
}

/** The server runs on the real clock, so tests use days relative to this one. */
export function getToday(): Day {
  return getDay(new Date(), TIME_ZONE);
}

export function getTimestamp(day: Day, time: ClockTime): string {
  return getInstant(day, time, TIME_ZONE).toISOString();
}

export function queryServerDatabase<Row extends object>(sql: string, parameters?: unknown[]): Promise<Row[]> {
  return queryDatabase(process.env.E2E_DATABASE_URL!, sql, parameters);
}

async function createTestOrganisation(): Promise<TestOrganisation> {
  const apiUrl = process.env.E2E_API_URL!;
  const organisationCode = `org-${randomUUID().slice(0, 8)}`;
  const platform = await createOrganisation(
    apiUrl,
    process.env.E2E_DATABASE_URL!,
    organisationCode,
    'Lindenhof Jugendhilfe',
  );
  let recordCount = 0;
  return {
    platform,
    async createUser(role = 'caseworker', overrides = {}) {
      const id = randomUUID();
      const body = {
        username: `user${++recordCount}`,
        displayName: 'Jana Weber',
        role,
        active: true,
        password: TEST_PASSWORD,
        ...overrides,
      };
      await platform.PUT('/admin/users/{id}', { ...withId(id), body });
      let signIn: ReturnType<typeof signInToApi> | undefined;
      const getApi = async () =>
        (await (signIn ??= signInToApi(apiUrl, organisationCode, body.username))).api;
      return { id, organisationCode, username: body.username, displayName: body.displayName, getApi };
    },
    async createClient(assignedUsers, overrides = {}) {
      const body: ClientInput = {
        fileNumber: `27-010${++recordCount}`,
        firstName: 'Mia',
        lastName: 'Özdemir',
        birthDate: '2019-05-04',
        street: 'Gartenstraße 12',
        postcode: '34127',
        town: 'Kassel',
        status: 'active',
        assignedUserIds: assignedUsers.map((user) => user.id),
        ...overrides,
      };
      return (await platform.PUT('/admin/clients/{id}', { ...withId(randomUUID()), body })).data!;
    },
  };
}

interface Fixtures {
  /** A new, empty organisation for this test. */
  organisation: TestOrganisation;
  /** Opens another phone. With a login it signs in and waits for the first sync. */
  openPhone(login?: Login): Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  organisation: async ({}, use) => use(await createTestOrganisation()),
  async openPhone({ browser }, use) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await use(async (login) => {
      const context = await browser.newContext();
      contexts.push(context);
      const phone = new Phone(await context.newPage());
      phone.page.on('pageerror', (error) => pageErrors.push(error));
      await phone.open();
      if (login) {
        await phone.submitSignIn(login.organisationCode, login.username);
        await phone.waitForFirstSync();
        phone.tapCount = 0;
      }
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
    if (pageErrors[0]) throw pageErrors[0];
  },
});
