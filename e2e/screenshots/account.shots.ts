import { test } from '../support/fixtures';
import { captureScreen, getSeedLogin } from '../support/screenshots';

test('sign-in', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.fill('Organisation code', 'lindenhof');
  await captureScreen(phone, 'account-sign-in');
});

test('more', async ({ openPhone }) => {
  const phone = await openPhone(getSeedLogin('jana'));
  await phone.tapTab('Clients');
  await captureScreen(phone, 'clients-list');
  await phone.tapTab('More');
  await captureScreen(phone, 'account-more');
});
