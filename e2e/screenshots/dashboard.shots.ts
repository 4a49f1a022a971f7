import { randomUUID } from 'node:crypto';

import { addDays, addMinutes, addMonths, getMonthOfDay } from '@/lib/dates';

import {
  expect,
  getTimestamp,
  getToday,
  test,
  withId,
  type TestOrganisation,
  type TestUser,
} from '../support/fixtures';
import type { Phone } from '../support/phone';
import { captureScreen, getEmptyLogin, getSeedLogin } from '../support/screenshots';
import { bookTime, planVisit, startTimerAt } from '../support/time';

const staffKeysByRole = { caseworker: 'jana', coordinator: 'marek', manager: 'sara' } as const;
const lastNames = ['Schulze-Delitzsch', 'Brandt', 'Kowalski', 'Nasser', 'Schäfer', 'Richter'];

async function captureWholeDashboard(phone: Phone, name: string): Promise<void> {
  await expect(phone.getText('Open tasks')).toBeVisible();
  await captureScreen(phone, name);
  await phone.getText('Open tasks').evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await captureScreen(phone, `${name}-scrolled`);
}

/** Gives `user` something of nearly every kind, for six clients. */
async function createBacklog(organisation: TestOrganisation, user: TestUser): Promise<void> {
  const api = await user.getApi();
  const today = getToday();
  for (const [index, lastName] of lastNames.entries()) {
    const client = await organisation.createClient([user], { firstName: 'Maximiliane', lastName });
    await bookTime(user, client, addDays(today, index < 4 ? -1 - index : -30 - index), '09:00', '11:00');
    await planVisit(user, client, index * 70 - 120);
    const task = {
      title: `Entwicklungsbericht für das Hilfeplangespräch ${lastName}`,
      done: false,
      clientId: client.id,
    };
    await api.PUT('/tasks/{id}', {
      ...withId(randomUUID()),
      body: { ...task, dueAt: getTimestamp(addDays(today, index - 2), '09:00') },
    });
    if (index > 1) continue;
    const concern = {
      childProtectionConcern: true,
      concernSummary: 'Wiederholt allein zu Hause angetroffen.',
    };
    const visit = {
      type: 'home_visit',
      occurredAt: getTimestamp(addDays(today, -1), '15:00'),
      participants: '',
      bodyHtml: '',
    } as const;
    await api.PUT('/documentation/{id}', {
      ...withId(randomUUID()),
      body: { ...visit, ...concern, clientId: client.id },
    });
  }
}

/** Two colleagues who are sick with a visit ahead, ask for vacation and have submitted last month. */
async function createTeamBacklog(organisation: TestOrganisation): Promise<void> {
  const today = getToday();
  for (const displayName of ['Aylin Demir', 'Tobias Lang']) {
    const colleague = await organisation.createUser('caseworker', { displayName });
    const api = await colleague.getApi();
    await planVisit(colleague, await organisation.createClient([colleague]), 120);
    for (const [kind, offset] of [
      ['sick', 0],
      ['vacation', 30],
    ] as const) {
      const body = { kind, startDate: addDays(today, offset), endDate: addDays(today, offset + 4) };
      await api.PUT('/absences/{id}', { ...withId(randomUUID()), body });
    }
    const path = { userId: colleague.id, month: addMonths(getMonthOfDay(today), -1) };
    await api.POST('/statements/{userId}/{month}/submit', { params: { path } });
  }
}

for (const role of ['caseworker', 'coordinator', 'manager'] as const) {
  test(`dashboard: ${role}, empty and normal`, async ({ openPhone }) => {
    const phone = await openPhone(getEmptyLogin(staffKeysByRole[role]));
    await expect(phone.getText('No open tasks')).toBeVisible();
    await captureScreen(phone, `dashboard-${role}-empty`);
    await captureWholeDashboard(await openPhone(getSeedLogin(staffKeysByRole[role])), `dashboard-${role}`);
  });

  test(`dashboard: ${role}, overloaded`, async ({ organisation, openPhone }) => {
    const user = await organisation.createUser(role);
    await createBacklog(organisation, user);
    await createTeamBacklog(organisation);
    const phone = await openPhone(user);
    await captureWholeDashboard(phone, `dashboard-${role}-overloaded`);
    await phone.tap(/^\d+ more$/);
    await phone.tap(/visits not documented/);
    await captureScreen(phone, `dashboard-${role}-item-list`);
  });
}

test('dashboard: running timer, offline', async ({ organisation, openPhone }) => {
  const user = await organisation.createUser();
  const client = await organisation.createClient([user], { firstName: 'Leon', lastName: 'Brandt' });
  await bookTime(user, client, addDays(getToday(), -1), '09:00', '11:00');
  await startTimerAt(user, client, addMinutes(new Date(), -48));
  await planVisit(user, await organisation.createClient([user]), 19);
  const phone = await openPhone(user);
  await phone.setOffline(true);
  await expect(phone.getText('No open tasks')).toBeVisible();
  await captureScreen(phone, 'dashboard-timer');
  await phone.tap('Stop');
  await expect(phone.getButton('Start timer')).toBeEnabled();
  await captureScreen(phone, 'dashboard-timer-stopped');
});
