import { randomUUID } from 'node:crypto';

import { addDays } from '@/lib/dates';

import {
  expect,
  getTimestamp,
  getToday,
  queryServerDatabase,
  test,
  withId,
  type TestOrganisation,
} from './support/fixtures';
import type { Phone } from './support/phone';

const tomorrow = addDays(getToday(), 1);

async function createVisit(organisation: TestOrganisation) {
  const owner = await organisation.createUser('caseworker', { displayName: 'Aylin Demir' });
  const client = await organisation.createClient([owner]);
  const api = await owner.getApi();
  const id = randomUUID();
  const range = { start: getTimestamp(tomorrow, '09:00'), end: getTimestamp(tomorrow, '10:30') };
  await api.PUT('/assignments/{id}', {
    ...withId(id),
    body: { clientId: client.id, kind: 'home_visit', ...range },
  });
  const release = (body: { handoverNote?: string; coverRecipientId?: string } = {}) =>
    api.POST('/assignments/{id}/release', { ...withId(id), body: { poolReason: 'Training', ...body } });
  return { id, release };
}

async function openPool(phone: Phone): Promise<void> {
  await phone.tapTab('More');
  await phone.tap(/^Pool/);
}

async function swipeLeft({ page }: Phone): Promise<void> {
  await page.mouse.move(320, 400);
  await page.mouse.down();
  await page.mouse.move(120, 400, { steps: 8 });
  await page.mouse.up();
}

test('acceptance check 8: of two users who accept together, one wins and the other sees "Already taken"', async ({
  organisation,
  openPhone,
}) => {
  const visit = await createVisit(organisation);
  await visit.release();
  const users = [await organisation.createUser(), await organisation.createUser()];
  const phones = await Promise.all(users.map((user) => openPhone(user)));
  // Neither request reaches the server until both phones have sent theirs.
  const heldRequests: (() => Promise<void>)[] = [];
  for (const phone of phones) {
    await phone.page.route('**/accept', (route) => void heldRequests.push(() => route.continue()));
    await openPool(phone);
    await phone.tap('Accept');
  }
  await expect.poll(() => heldRequests.length).toBe(2);

  await Promise.all(heldRequests.map((sendRequest) => sendRequest()));

  const getOwnerIndex = async () => {
    const [row] = await queryServerDatabase<{ owner_id: string }>(
      'SELECT owner_id FROM assignments WHERE id = $1',
      [visit.id],
    );
    return users.findIndex((user) => user.id === row?.owner_id);
  };
  await expect.poll(getOwnerIndex).not.toBe(-1);
  const winnerIndex = await getOwnerIndex();
  const [winner, loser] = [phones[winnerIndex]!, phones[1 - winnerIndex]!];
  await expect(winner.getText('Yours now')).toBeVisible();
  await expect(winner.getText(/Mia Özdemir/)).toBeVisible();
  await expect(loser.getText('Already taken').first()).toBeVisible();
  await expect(loser.getButton('Accept')).toHaveCount(0);
  await expect(loser.getText(/Mia Özdemir/)).toHaveCount(0);
});

test('a cover opens the client file offline and loses it on releasing the visit', async ({
  organisation,
  openPhone,
}) => {
  const visit = await createVisit(organisation);
  const cover = await organisation.createUser();
  await visit.release({ coverRecipientId: cover.id, handoverNote: 'Ring twice' });
  const phone = await openPhone(cover);
  await openPool(phone);

  await phone.tap('Accept');
  await phone.tap(/Mia Özdemir/);
  await phone.setOffline(true);
  await expect(phone.getText('Ring twice')).toBeVisible();
  await phone.tap(/Open file/);
  await expect(phone.page.getByRole('tab', { name: 'Contacts' })).toBeVisible();
  await phone.tap('Back');
  await phone.tap(/^Release to pool/);
  await phone.fill('Reason', 'Court hearing');
  await phone.tap('Release to pool');
  await phone.setOffline(false);

  await expect(phone.getText('34127 Kassel')).toBeVisible();
  await phone.restart();
  await phone.tapTab('Clients');
  await expect(phone.getText('No clients assigned')).toBeVisible();
});

test('a coordinator plans an overnight shift, which its user sees on both days', async ({
  organisation,
  openPhone,
}) => {
  const user = await organisation.createUser();
  const coordinator = await organisation.createUser('coordinator', { displayName: 'Marek Hoffmann' });
  const [planner, phone] = await Promise.all([openPhone(coordinator), openPhone(user)]);

  await planner.tapTab('Calendar');
  await planner.tap('New entry');
  await planner.tapTab('Shift');
  await planner.fill('Title', 'On call');
  await planner.pickOption('Staff member', 'Jana Weber');
  await planner.pickDateTime('Date', tomorrow);
  await planner.pickDateTime('Start', '22:00');
  await planner.pickDateTime('End', '06:00');
  await planner.tap('Save');

  await phone.tapTab('Calendar');
  await phone.pickDateTime('Go to date', tomorrow);
  await expect(phone.getText('Shift · 22:00–06:00')).toHaveCount(1);
  await swipeLeft(phone);
  await expect(phone.getButton(/, 1 entry$/).last()).toHaveAttribute('aria-selected', 'true');
  await expect(phone.getText('Shift · 22:00–06:00')).toHaveCount(1);
  await phone.tap('Next day');
  await expect(phone.getText('On call')).toHaveCount(0);
});
