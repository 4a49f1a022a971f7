import { randomUUID } from 'node:crypto';

import { addDays, addMonths, getMonthOfDay } from '@/lib/dates';

import { openAbsences } from './support/absences';
import {
  expect,
  getTimestamp,
  getToday,
  test,
  withId,
  type TestOrganisation,
  type TestUser,
} from './support/fixtures';

async function planVisit(organisation: TestOrganisation, user: TestUser, day: string) {
  const client = await organisation.createClient([user]);
  const body = {
    clientId: client.id,
    kind: 'home_visit',
    start: getTimestamp(day, '09:00'),
    end: getTimestamp(day, '10:30'),
  };
  await (await user.getApi()).PUT('/assignments/{id}', { ...withId(randomUUID()), body });
}

test('acceptance check 7: an approved vacation moves its assignment to the pool', async ({
  organisation,
  openPhone,
}) => {
  const caseworker = await organisation.createUser();
  const coordinator = await organisation.createUser('coordinator', { displayName: 'Marek Hoffmann' });
  await planVisit(organisation, caseworker, `${addMonths(getMonthOfDay(getToday()), 1)}-16`);
  const [caseworkerPhone, coordinatorPhone] = await Promise.all([
    openPhone(caseworker),
    openPhone(coordinator),
  ]);
  await openAbsences(caseworkerPhone);
  await caseworkerPhone.tap('Request');
  await caseworkerPhone.tap('Next month');
  await caseworkerPhone.tap(/^15 /);
  await caseworkerPhone.tap(/^17 /);
  await caseworkerPhone.tap('Send request');
  await expect(caseworkerPhone.getText('Requested')).toBeVisible();

  await coordinatorPhone.tapTab('Staff');
  await coordinatorPhone.tap(/^Approvals/);
  await expect(coordinatorPhone.getText('1 assignment will move to the pool')).toBeVisible();
  await coordinatorPhone.tap('Approve');

  await expect(caseworkerPhone.getText('Approved')).toBeVisible();
  await coordinatorPhone.tap('Back');
  await coordinatorPhone.tap(/^Pool/);
  await expect(coordinatorPhone.getText(/Home visit.*09:00–10:30/)).toBeVisible();
  await expect(coordinatorPhone.getButton(/^Accept/)).toBeVisible();
});

test('acceptance check 12: a caseworker finds neither the staff overview nor approvals', async ({
  organisation,
  openPhone,
}) => {
  const caseworker = await organisation.createUser();
  const phone = await openPhone(caseworker);

  await expect(phone.page.getByRole('tab', { name: 'Staff' })).toHaveCount(0);
  await expect(phone.getText(/Staff|Approvals/)).toHaveCount(0);
  await openAbsences(phone);
  await expect(phone.getText('No absences yet')).toBeVisible();
  await expect(phone.page.getByText(/Staff|Approvals/)).toHaveCount(0);
  await expect((await caseworker.getApi()).GET('/staff')).rejects.toThrow('forbidden');
});

test('a sick report takes two taps offline and reaches the coordinator afterwards', async ({
  organisation,
  openPhone,
}) => {
  const caseworker = await organisation.createUser();
  const coordinator = await organisation.createUser('coordinator', { displayName: 'Marek Hoffmann' });
  const phone = await openPhone(caseworker);
  await openAbsences(phone);
  await phone.setOffline(true);

  await phone.tap('Report sick');
  await phone.tap('Report sick for today');
  await expect(phone.getText('Not sent')).toBeVisible();
  await phone.setOffline(false);

  await expect(phone.getText('Approved')).toBeVisible();
  const { data } = await (await coordinator.getApi()).GET('/staff');
  expect(data?.items).toContainEqual(expect.objectContaining({ userId: caseworker.id, status: 'absent' }));
});

test('extending a sick report pools the added day', async ({ organisation, openPhone }) => {
  const caseworker = await organisation.createUser();
  const today = getToday();
  await planVisit(organisation, caseworker, addDays(today, 1));
  const body = { kind: 'sick', startDate: today, endDate: today } as const;
  await (await caseworker.getApi()).PUT('/absences/{id}', { ...withId(randomUUID()), body });
  const phone = await openPhone(caseworker);
  await openAbsences(phone);

  await phone.tap(/^Sick/);
  await phone.tap(/^Extend/);
  await phone.tap('Save');

  await expect(phone.getText('1 assignment still needs cover')).toBeVisible();
});
