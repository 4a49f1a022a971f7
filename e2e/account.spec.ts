import { readFileSync } from 'node:fs';

import { TEST_PASSWORD } from '../dev/seed/api';
import { expect, test, withId } from './support/fixtures';

function findMailedCode(recipient: string): string | undefined {
  const mails = readFileSync(process.env.E2E_MAIL_PATH!, 'utf8').split('\n');
  return mails.find((mail) => mail.includes(recipient))?.match(/Code: (\w+-\w+)/)?.[1];
}

test('an invited user sets a password with the mailed code', async ({ organisation, openPhone }) => {
  const email = `${crypto.randomUUID()}@lindenhof.example`;
  const user = await organisation.createUser('caseworker', { email, password: undefined });
  const phone = await openPhone();
  await expect.poll(() => findMailedCode(email)).toBeDefined();

  await phone.fill('Organisation code', user.organisationCode);
  await phone.fill('Username', user.username);
  await phone.tap('Forgot password?');
  await phone.tap('I already have a code');
  await phone.fill('Code from the email', findMailedCode(email)!);
  await phone.fill('New password', TEST_PASSWORD);
  await phone.tap('Set password');

  await expect(phone.getText('Synced')).toBeVisible();
});

test('deactivation signs an open phone out at once', async ({ organisation, openPhone }) => {
  const user = await organisation.createUser();
  const phone = await openPhone(user);

  const body = {
    username: user.username,
    displayName: user.displayName,
    role: 'caseworker',
    active: false,
  } as const;
  await organisation.platform.PUT('/admin/users/{id}', { ...withId(user.id), body });

  await expect(phone.getText('Access revoked by your organisation')).toBeVisible();
});

test('the account password unlocks the app after a restart', async ({ organisation, openPhone }) => {
  const phone = await openPhone(await organisation.createUser());
  await phone.page.evaluate(() => localStorage.setItem('preview.biometricsFail', 'true'));
  await phone.restart();

  await phone.tap('Use password');
  await phone.fill('Password', TEST_PASSWORD);
  await phone.tap('Unlock');

  await expect(phone.getText('Synced')).toBeVisible();
});

test('a user signs a lost phone out from another', async ({ organisation, openPhone }) => {
  const user = await organisation.createUser();
  const [phone, lostPhone] = await Promise.all([openPhone(user), openPhone(user)]);

  await phone.tapTab('More');
  await phone.tap('Settings');
  await phone.tap('Signed-in devices');
  await phone.tap('Sign out Browser preview?');
  await phone.tap('Sign out');

  await expect(lostPhone.getText('This device was signed out.')).toBeVisible();
});
