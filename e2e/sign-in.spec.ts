import { expect, test } from './support/fixtures';

test('acceptance check 1: a deactivated account is told that access is revoked', async ({
  organisation,
  openPhone,
}) => {
  const user = await organisation.createUser('caseworker', { active: false });
  const phone = await openPhone();

  await phone.submitSignIn(user.organisationCode, user.username);

  await expect(phone.getText('Access revoked by your organisation')).toBeVisible();
});

test('a client added by the web platform appears on an open phone', async ({ organisation, openPhone }) => {
  const user = await organisation.createUser();
  const phone = await openPhone(user);
  await phone.tapTab('Clients');
  await expect(phone.getText('No clients assigned')).toBeVisible();

  await organisation.createClient([user]);

  await expect(phone.getText('Mia Özdemir')).toBeVisible();
});

test('the clients are readable after an offline restart', async ({ organisation, openPhone }) => {
  const user = await organisation.createUser();
  await organisation.createClient([user]);
  const phone = await openPhone(user);

  await phone.setOffline(true);
  await phone.restart();
  await phone.tapTab('Clients');

  await expect(phone.getText('Mia Özdemir')).toBeVisible();
  await expect(phone.getText('Offline')).toBeVisible();
});
