import { expect, test } from '../support/fixtures';
import { bookTimeIntoSubmittedMonth } from '../support/rejections';
import { captureScreen, getSeedLogin } from '../support/screenshots';

test('outbox', async ({ organisation, openPhone }) => {
  const [user] = await Promise.all([organisation.createUser(), organisation.createUser('manager')]);
  await organisation.createClient([user]);
  const phone = await openPhone(user);
  await phone.tap('Synced');
  await captureScreen(phone, 'sync-all-sent');
  await phone.tap('Back');

  await bookTimeIntoSubmittedMonth(phone, user);
  await phone.tap('Pending 1');
  await captureScreen(phone, 'sync-waiting');
  await phone.setOffline(false);
  await expect(phone.getText('1 change was not saved')).toBeVisible();
  await captureScreen(phone, 'sync-rejected');
  await phone.tap('Back');
  await captureScreen(phone, 'sync-conflict-banner');
  await phone.tapTab('Clients');
  await captureScreen(phone, 'sync-conflict-bar');
});

test('first sync', async ({ openPhone }) => {
  const phone = await openPhone();
  const { organisationCode, username } = getSeedLogin('jana');
  await phone.page.route('**/sync*', () => undefined);
  await phone.submitSignIn(organisationCode, username);
  await phone.tapTab('Clients');
  await captureScreen(phone, 'sync-first');
});

test('wrong clock', async ({ openPhone }) => {
  const phone = await openPhone(getSeedLogin('jana'));
  await phone.page.clock.setSystemTime(Date.now() + 24 * 60 * 60 * 1000);
  await phone.setOffline(false);
  await expect(phone.getText('Your phone’s clock is wrong')).toBeVisible();
  await captureScreen(phone, 'sync-clock-warning');
});
