import { randomUUID } from 'node:crypto';

import { addDays, getWeekStart } from '@/lib/dates';

import { expect, getTimestamp, getToday, test, withId } from '../support/fixtures';
import { captureScreen, getEmptyLogin, getSeedLogin } from '../support/screenshots';

const nextThursday = addDays(getWeekStart(getToday()), 10);

test('calendar of a caseworker', async ({ openPhone }) => {
  const phone = await openPhone(getSeedLogin('jana'));
  await phone.tapTab('Calendar');
  await expect(phone.getButton(/entries$/).first()).toBeAttached();
  await captureScreen(phone, 'calendar-today');
  await phone.tapTab('Week');
  await captureScreen(phone, 'calendar-week');
  await phone.tapTab('Month');
  await captureScreen(phone, 'calendar-month');
  await phone.tapTab('Day');
  await phone.pickDateTime('Go to date', nextThursday);
  await captureScreen(phone, 'calendar-day');

  await phone.tap(/^Teamsitzung/);
  await captureScreen(phone, 'calendar-appointment');
  await phone.tap('Back');
  await phone.tap(/^Mia Özdemir/);
  await captureScreen(phone, 'calendar-assignment');
  await phone.tap('Cancel assignment');
  await captureScreen(phone, 'calendar-cancel');
  await phone.tap('Keep it');
  await phone.tap('Edit');
  await captureScreen(phone, 'calendar-edit');
  await phone.tap('Close');
  await phone.tap('Back');
  await phone.tap('New entry');
  await phone.tapTab('Weekly');
  await phone.tap('Save');
  await captureScreen(phone, 'calendar-new');
});

test('calendar and pool of a coordinator', async ({ openPhone }) => {
  const phone = await openPhone(getSeedLogin('marek'));
  await phone.tapTab('Calendar');
  await phone.tap('Team');
  await phone.pickDateTime('Go to date', nextThursday);
  await expect(phone.getButton(/Jana Weber/).first()).toBeVisible();
  await captureScreen(phone, 'calendar-team');
  await phone.tap('New entry');
  await phone.tapTab('Shift');
  await captureScreen(phone, 'calendar-new-shift');
  await phone.restart();
  await phone.tapTab('More');
  await phone.tap(/^Pool/);
  await expect(phone.getText('Fits your calendar').first()).toBeVisible();
  await captureScreen(phone, 'pool-coordinator');
  await phone.tap('Assign');
  await phone.tap(/^Aylin Demir/);
  await captureScreen(phone, 'pool-assign');
});

test('calendar with a holiday and an absence', async ({ organisation, openPhone }) => {
  const user = await organisation.createUser();
  const year = Number(getToday().slice(0, 4)) + 1;
  const body = {
    kind: 'sick',
    startDate: `${year}-10-02`,
    endDate: `${year}-10-04`,
    halfDay: false,
  } as const;
  await (await user.getApi()).PUT('/absences/{id}', { ...withId(randomUUID()), body });
  const phone = await openPhone(user);
  await phone.tapTab('Calendar');
  await phone.pickDateTime('Go to date', `${year}-10-03`);
  await captureScreen(phone, 'calendar-holiday');
  await phone.tapTab('Week');
  await captureScreen(phone, 'calendar-holiday-week');
});

test('pool of a caseworker', async ({ openPhone }) => {
  const phone = await openPhone(getSeedLogin('jana'));
  await phone.tapTab('More');
  await phone.tap(/^Pool/);
  await expect(phone.getText('Fits your calendar').first()).toBeVisible();
  await captureScreen(phone, 'pool-open');
  await phone.tap(/asked for you/);
  await captureScreen(phone, 'pool-cover-request');
  await phone.tap('Back');
  await phone.setOffline(true);
  await captureScreen(phone, 'pool-offline');
  await phone.tapTab('My assignments');
  await phone.tap(phone.getButton('Release to pool').nth(1));
  await phone.tap('Release to pool');
  await captureScreen(phone, 'pool-release');
  await phone.fill('Reason', 'Court hearing');
  await phone.tap('Release to pool');
  await captureScreen(phone, 'pool-own');
});

test('pool after a cover', async ({ organisation, openPhone }) => {
  const [releaser, user] = [
    await organisation.createUser('caseworker', { displayName: 'Aylin Demir' }),
    await organisation.createUser(),
  ];
  const client = await organisation.createClient([releaser]);
  const api = await releaser.getApi();
  const ids = [randomUUID(), randomUUID()] as const;
  for (const [index, id] of ids.entries()) {
    const day = addDays(nextThursday, index);
    const body = {
      clientId: client.id,
      kind: 'home_visit',
      start: getTimestamp(day, '09:00'),
      end: getTimestamp(day, '10:30'),
    };
    await api.PUT('/assignments/{id}', { ...withId(id), body });
    const release = { poolReason: 'Training', handoverNote: 'Ring twice. The topic is the school report.' };
    await api.POST('/assignments/{id}/release', { ...withId(id), body: release });
  }
  const phone = await openPhone(user);
  await phone.tapTab('More');
  await phone.tap(/^Pool/);
  await phone.tap('Accept');
  await api.POST('/assignments/{id}/take-back', withId(ids[1]));
  await expect(phone.getText('Already taken')).toBeVisible();
  await captureScreen(phone, 'pool-taken');
  await phone.tap(/Mia Özdemir/);
  await captureScreen(phone, 'pool-cover');
});

test('empty pool and calendar', async ({ openPhone }) => {
  const phone = await openPhone(getEmptyLogin('jana'));
  await phone.tapTab('Calendar');
  await phone.tapTab('Month');
  await captureScreen(phone, 'calendar-empty');
  await phone.tapTab('More');
  await phone.tap(/^Pool/);
  await captureScreen(phone, 'pool-empty');
});
