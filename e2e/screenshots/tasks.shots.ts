import { test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { captureScreen, getEmptyLogin, getSeedLogin } from '../support/screenshots';

async function openTasks(phone: Phone): Promise<void> {
  await phone.tapTab('More');
  await phone.tap(/^Tasks/);
}

test('caseworker', async ({ openPhone }) => {
  const phone = await openPhone(getSeedLogin('jana'));
  await openTasks(phone);
  await captureScreen(phone, 'tasks-open');
  await phone.tap(/^Entwicklungsbericht/);
  await captureScreen(phone, 'tasks-editor');
  await phone.tap('Close');
  await phone.tapTab('Done');
  await captureScreen(phone, 'tasks-done');
  await phone.setOffline(true);
  await phone.tapTab(/^Open/);
  await phone.tap(phone.page.getByRole('checkbox').first());
  await captureScreen(phone, 'tasks-undo');
});

test('coordinator', async ({ openPhone }) => {
  const phone = await openPhone(getSeedLogin('marek'));
  await openTasks(phone);
  await phone.tap(/^Schaden prüfen/);
  await captureScreen(phone, 'tasks-damage');
  await phone.tap('Close');
  await phone.tapTab(/^Assigned/);
  await captureScreen(phone, 'tasks-assigned');
  await phone.tap('New task');
  await phone.pickOption('Client', /Mia/);
  await phone.pickOption('Assigned to', /Tobias/);
  await phone.tap('Save');
  await captureScreen(phone, 'tasks-editor-errors');
});

test('empty', async ({ openPhone }) => {
  const phone = await openPhone(getEmptyLogin('jana'));
  await openTasks(phone);
  await captureScreen(phone, 'tasks-empty');
});
