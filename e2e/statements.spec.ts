import { randomUUID } from 'node:crypto';

import type { Client } from '@/api/schema';
import { addMonths, getMonthOfDay } from '@/lib/dates';

import { getLatestMarch } from '../dev/seed/statements';
import { expect, getTimestamp, getToday, test, withId, type TestUser } from './support/fixtures';

async function bookVisit(user: TestUser, client: Client, day: string): Promise<void> {
  await (
    await user.getApi()
  ).PUT('/time-entries/{id}', {
    ...withId(randomUUID()),
    body: {
      clientId: client.id,
      start: getTimestamp(day, '09:00'),
      end: getTimestamp(day, '10:30'),
      source: 'manual',
    },
  });
}

test('acceptance check 5: an entry in a locked March is rejected', async ({ organisation, openPhone }) => {
  const march = getLatestMarch(getToday());
  const [jana, sara] = await Promise.all([organisation.createUser(), organisation.createUser('manager')]);
  const client = await organisation.createClient([jana]);
  await bookVisit(jana, client, `${march}-10`);
  const statement = { params: { path: { userId: jana.id, month: march } } };
  await (await jana.getApi()).POST('/statements/{userId}/{month}/submit', statement);
  await (await sara.getApi()).POST('/statements/{userId}/{month}/lock', statement);
  const phone = await openPhone(jana);

  await phone.tapTab('Time');
  await phone.tap('Add time');
  await phone.pickOption('Client', /Mia Özdemir/);
  await phone.pickDateTime('Date', `${march}-11`);

  await expect(phone.getText(/^March \d+ is .*locked/)).toBeVisible();
  await expect(phone.getButton(/^Save/)).toBeDisabled();
  await expect(bookVisit(jana, client, `${march}-11`)).rejects.toThrow('statement_not_open');
});

test('a month is submitted, reopened, locked and exported', async ({ organisation, openPhone }) => {
  const month = addMonths(getMonthOfDay(getToday()), -1);
  const [jana, sara] = await Promise.all([
    organisation.createUser(),
    organisation.createUser('manager', { displayName: 'Sara Ziegler' }),
  ]);
  await bookVisit(jana, await organisation.createClient([jana]), `${month}-10`);
  const [worker, manager] = await Promise.all([openPhone(jana), openPhone(sara)]);
  for (const phone of [worker, manager]) {
    await phone.tapTab(/^More/);
    await phone.tap(/^Statements/);
  }

  async function submitMonth() {
    await worker.tap('Submit month');
    await expect(worker.getText('No documentation')).toBeVisible();
    await worker.tap('Submit anyway');
    await expect(worker.getText('Submitted')).toBeVisible();
  }

  await submitMonth();
  await manager.tap(/Jana Weber/);
  await manager.tap('Reopen');
  await manager.fill('Reason', 'The travel time is missing.');
  await manager.tap('Reopen month');
  await expect(worker.getText('The travel time is missing.')).toBeVisible();

  await submitMonth();
  await manager.tap('Back');
  await manager.tap('Lock 1 submitted');
  await manager.tap('Lock permanently');
  await expect(worker.getText('Locked')).toBeVisible();

  await manager.tap('Export month');
  const download = manager.page.waitForEvent('download');
  await manager.tap(/^All service records/);
  expect((await download).suggestedFilename()).toBe(`Leistungsnachweise_${month}.zip`);
});

test('the check leads from a visit without booked time to its fix', async ({ organisation, openPhone }) => {
  const day = getToday().slice(0, 8) + '01';
  const jana = await organisation.createUser();
  const client = await organisation.createClient([jana]);
  const times = { occurredAt: getTimestamp(day, '09:00'), endedAt: getTimestamp(day, '10:30') };
  await (
    await jana.getApi()
  ).PUT('/documentation/{id}', {
    ...withId(randomUUID()),
    body: { ...times, clientId: client.id, type: 'home_visit', participants: '', bodyHtml: '<p>Besuch</p>' },
  });
  const phone = await openPhone(jana);
  await phone.tapTab(/^More/);
  await phone.tap(/^Statements/);
  await phone.tap('Review');
  await expect(phone.getText('Documented, but no time booked')).toBeVisible();

  await phone.tap(/^Mia Özdemir/);
  await phone.tap('Save 1:30 h');

  await expect(phone.getText('Documentation not final')).toBeVisible();
  await expect(phone.getText('Documented, but no time booked')).toBeHidden();
});
