import { expect, test } from '../support/fixtures';
import { captureScreen, getSeedLogin } from '../support/screenshots';

test('signed out', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.fill('Organisation code', 'lindenhof');
  await captureScreen(phone, 'account-sign-in');
  await phone.submitSignIn('lindenhof', 'j.weber', 'not the password');
  await expect(phone.getText('Invalid credentials')).toBeVisible();
  await captureScreen(phone, 'account-sign-in-refused');
  await phone.tap('Forgot password?');
  await captureScreen(phone, 'account-password-reset');
  await phone.tap('Send code');
  await expect(phone.getButton('Set password')).toBeVisible();
  await captureScreen(phone, 'account-password-code');
});

test('settings', async ({ openPhone }) => {
  const phone = await openPhone(getSeedLogin('jana'));
  await phone.tapTab('More');
  await captureScreen(phone, 'account-more');
  await phone.tap(/Jana Weber/);
  await captureScreen(phone, 'account-profile');
  await phone.tap('Back');
  await phone.tap('Settings');
  await captureScreen(phone, 'account-settings');
  for (const [row, name] of [
    ['Change password', 'change-password'],
    ['Signed-in devices', 'devices'],
    ['Licences', 'licences'],
  ] as const) {
    await phone.tap(row);
    await captureScreen(phone, `account-${name}`);
    await phone.tap('Back');
  }
  await phone.tap('Sign out');
  await captureScreen(phone, 'account-sign-out');
});

test('lock', async ({ openPhone }) => {
  const phone = await openPhone(getSeedLogin('jana'));
  await phone.page.evaluate(() => localStorage.setItem('preview.biometricsFail', 'true'));
  await phone.restart();
  await expect(phone.getText('Fallbuch is locked')).toBeVisible();
  await captureScreen(phone, 'account-lock');
  await phone.tap('Use password');
  await captureScreen(phone, 'account-lock-password');
});
