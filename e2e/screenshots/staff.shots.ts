import { test } from '../support/fixtures';
import { captureScreen, getSeedLogin } from '../support/screenshots';

test('staff overview', async ({ openPhone }) => {
  const phone = await openPhone(getSeedLogin('marek'));
  await phone.tapTab('Staff');
  await phone
    .getText(/h this month/)
    .first()
    .waitFor();
  await captureScreen(phone, 'staff-overview');
  await phone.tap(/^Jana Weber/);
  await captureScreen(phone, 'staff-member');
  await phone.tap('Back');
  await phone.setOffline(true);
  await phone.tap(/^Absent:/);
  await captureScreen(phone, 'staff-filtered-offline');
  await phone.page.getByRole('searchbox').fill('Zimmer');
  await captureScreen(phone, 'staff-no-results');
});
