import { addMinutes, getMonthOfDay } from '@/lib/dates';

import { expect, getToday, test } from '../support/fixtures';
import { captureScreen, getEmptyLogin, getSeedLogin } from '../support/screenshots';
import { bookTime, startTimerAt } from '../support/time';

test('time: weeks and editor', async ({ openPhone }) => {
  const phone = await openPhone(getSeedLogin('jana'));
  await phone.tapTab('Time');
  await expect(phone.getButton('Previous week')).toBeVisible();
  await captureScreen(phone, 'time-this-week');
  await phone.tap('Start');
  await captureScreen(phone, 'time-start-sheet');
  await phone.tap('Close');
  await phone.tap('Previous week');
  await captureScreen(phone, 'time-earlier-week');
  await phone.tap('Add time');
  await captureScreen(phone, 'time-add');
});

test('time: empty', async ({ openPhone }) => {
  const phone = await openPhone(getEmptyLogin('jana'));
  await phone.tapTab('Time');
  await expect(phone.getButton('Previous week')).toBeVisible();
  await captureScreen(phone, 'time-empty');
});

test('time: hints, edit, overlap and pending', async ({ organisation, openPhone }) => {
  const user = await organisation.createUser();
  const client = await organisation.createClient([user], {
    firstName: 'Maximiliane',
    lastName: 'Schulze-Delitzsch',
  });
  await bookTime(user, client, getToday(), '06:00', '16:30');
  const phone = await openPhone(user);
  await phone.tapTab('Time');
  await phone.tap(/06:00–16:30/);
  await captureScreen(phone, 'time-edit');
  await phone.tap('Close');
  await phone.setOffline(true);
  await phone.tap('Add time');
  await phone.pickOption('Client', /Maximiliane/);
  await phone.pickDateTime('Date', getToday());
  await phone.pickDateTime('Start', '16:00');
  await phone.pickDateTime('End', '17:30');
  await captureScreen(phone, 'time-overlap');
  await phone.tap('Start at 16:30');
  await phone.tap('Save 1:00 h');
  await expect(phone.getButton(/16:30–17:30/)).toBeVisible();
  await captureScreen(phone, 'time-hints-pending');
});

test('time: running, switch, bar and paused', async ({ organisation, openPhone }) => {
  const user = await organisation.createUser();
  await startTimerAt(user, await organisation.createClient([user]), addMinutes(new Date(), -48));
  const phone = await openPhone(user);
  await phone.tapTab('Time');
  await expect(phone.getButton('Previous week')).toBeVisible();
  await captureScreen(phone, 'time-running');
  await phone.tap('Switch timer');
  await captureScreen(phone, 'time-switch');
  await phone.tap('Close');
  await phone.tap('Pause');
  await expect(phone.getButton('Resume')).toBeVisible();
  await captureScreen(phone, 'time-paused');
  await phone.tap('Resume');
  await phone.tapTab('Clients');
  await expect(phone.getButton(/^Timer running/)).toBeVisible();
  await captureScreen(phone, 'time-bar');
});

test('time: forgotten timer', async ({ organisation, openPhone }) => {
  const user = await organisation.createUser();
  await startTimerAt(user, await organisation.createClient([user]), addMinutes(new Date(), -26 * 60));
  const phone = await openPhone(user);
  await phone.tapTab('Time');
  await captureScreen(phone, 'time-forgotten');
  await phone.tap('Stop');
  await captureScreen(phone, 'time-confirm-end');
});

test('time: submitted month', async ({ organisation, openPhone }) => {
  const user = await organisation.createUser();
  await bookTime(user, await organisation.createClient([user]), getToday(), '06:00', '07:30');
  const path = { userId: user.id, month: getMonthOfDay(getToday()) };
  await (await user.getApi()).POST('/statements/{userId}/{month}/submit', { params: { path } });
  const phone = await openPhone(user);
  await phone.tapTab('Time');
  await phone.tap(/06:00–07:30/);
  await captureScreen(phone, 'time-read-only');
  await phone.tap('Close');
  await phone.tap('Add time');
  await captureScreen(phone, 'time-month-closed');
});
