import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { captureScreen, getEmptyLogin, getSeedLogin } from '../support/screenshots';

async function openStatements(phone: Phone): Promise<void> {
  await phone.tapTab(/^More/);
  await phone.tap(/^Statements/);
}

test('own statement', async ({ openPhone }) => {
  const phone = await openPhone(getSeedLogin('jana'));
  await openStatements(phone);
  await expect(phone.getButton('Review')).toBeVisible();
  await captureScreen(phone, 'statements-open');
  await phone.tap('Submit month');
  await captureScreen(phone, 'statements-check');
  await phone.tap('Back');
  await phone.tapTab('Entries');
  await captureScreen(phone, 'statements-entries');
  await phone.tapTab('Hours per client');
  await phone.tap('Previous month');
  await captureScreen(phone, 'statements-locked');
  await phone.tap(/^Mia Özdemir/);
  await expect(phone.getText(/^Page 1/)).toBeVisible();
  await captureScreen(phone, 'statements-service-record');
  await phone.setOffline(true);
  await phone.tap('Next month');
  await captureScreen(phone, 'statements-service-record-offline');
  await phone.tap('Back');
  await phone.tap(/^Month:/);
  await captureScreen(phone, 'statements-month-picker');
});

test('check with an unsent entry', async ({ openPhone }) => {
  const phone = await openPhone(getSeedLogin('aylin'));
  await phone.setOffline(true);
  await phone.tapTab('Time');
  await phone.tap('Add time');
  await phone.pickOption('Client', /Elif/);
  await phone.pickDateTime('Start', '04:00');
  await phone.pickDateTime('End', '05:00');
  await phone.tap(/^Save/);
  await openStatements(phone);
  await phone.tap('Submit month');
  await captureScreen(phone, 'statements-check-offline');
});

test('month end of a manager', async ({ openPhone }) => {
  const phone = await openPhone(getSeedLogin('sara'));
  await openStatements(phone);
  await expect(phone.getButton(/Aylin Demir/)).toBeVisible();
  await captureScreen(phone, 'statements-overview');
  await phone.tap(/^Lock all/);
  await captureScreen(phone, 'statements-lock-confirmation');
  await phone.tap('Cancel');
  await phone.tap(/Aylin Demir/);
  await captureScreen(phone, 'statements-submitted');
  await phone.tap('Reopen');
  await captureScreen(phone, 'statements-reopen');
  await phone.tap('Close');
  await phone.tap('Back');
  await phone.tapTab('Service records');
  await captureScreen(phone, 'statements-service-records');
  await phone.tap('Export month');
  await captureScreen(phone, 'statements-export');
  // Leaves the download unanswered.
  await phone.page.route('**/archive', () => undefined);
  await phone.tap(/^All service records/);
  await captureScreen(phone, 'statements-export-progress');
});

test('empty statements', async ({ openPhone }) => {
  const phone = await openPhone(getEmptyLogin('sara'));
  await openStatements(phone);
  await phone.tapTab('Service records');
  await captureScreen(phone, 'statements-service-records-empty');
  await phone.tapTab('Staff');
  await phone.tap(/Sara Ziegler/);
  await captureScreen(phone, 'statements-empty');
  await phone.tap('Submit month');
  await captureScreen(phone, 'statements-check-complete');
});

test('quotas', async ({ openPhone }) => {
  const phone = await openPhone(getSeedLogin('jana'));
  await phone.tapTab('Clients');
  await captureScreen(phone, 'quotas-clients');
  for (const [state, name] of Object.entries({ 'nearly-used': /Amir/, over: /Noah/, ending: /Lina/ })) {
    await phone.tap(name);
    await captureScreen(phone, `quotas-${state}`);
    await phone.tap('Back');
  }
  await phone.tap(/Emilia/);
  await phone.tap(/^Approved hours/);
  await captureScreen(phone, 'quotas-approval');
});
