import { expect, queryServerDatabase, test } from './support/fixtures';
import { bookTimeIntoSubmittedMonth, lastMonth } from './support/rejections';

test('an entry for a submitted month is kept, and accepted after the month is reopened', async ({
  organisation,
  openPhone,
}) => {
  const [user, manager] = await Promise.all([organisation.createUser(), organisation.createUser('manager')]);
  await organisation.createClient([user]);
  const phone = await openPhone(user);
  await bookTimeIntoSubmittedMonth(phone, user);

  await phone.setOffline(false);
  await phone.tap('Pending 1');
  await expect(phone.getText('1 change was not saved')).toBeVisible();
  await expect(phone.getText('Hausaufgabenplan besprochen')).toBeVisible();
  await (
    await manager.getApi()
  ).POST('/statements/{userId}/{month}/reopen', {
    params: { path: { userId: user.id, month: lastMonth } },
    body: { reason: 'Nachtrag' },
  });
  await phone.tap('Try again');

  await expect(phone.getText('Everything is sent')).toBeVisible();
  expect(await queryServerDatabase('SELECT note FROM time_entries WHERE user_id = $1', [user.id])).toEqual([
    { note: 'Hausaufgabenplan besprochen' },
  ]);
});

test('signing out names the unsent changes', async ({ organisation, openPhone }) => {
  const user = await organisation.createUser();
  await organisation.createClient([user]);
  const phone = await openPhone(user);
  await bookTimeIntoSubmittedMonth(phone, user);

  await phone.tapTab('More');
  await phone.tap('Settings');
  await phone.tap('Sign out');

  await expect(phone.getText(/^1 change has not been sent/)).toBeVisible();
});
