import { expect, getTimestamp, getToday, queryServerDatabase, test, type TestUser } from './support/fixtures';
import type { Phone } from './support/phone';
import { bookTime } from './support/time';

function listStoredEntries(user: TestUser) {
  const sql =
    'SELECT activity, worked_minutes, break_min FROM time_entries WHERE user_id = $1 ORDER BY start_at';
  return queryServerDatabase(sql, [user.id]);
}

function setPhoneTime(phone: Phone, time: string): Promise<void> {
  return phone.page.clock.setSystemTime(getTimestamp(getToday(), time));
}

async function startTimerForMia(phone: Phone): Promise<void> {
  await phone.tapTab('Time');
  await phone.tap('Start');
  await phone.pickOption('Client', /Mia Özdemir/);
  await phone.tap('Start timer');
  await expect(phone.getButton('Stop')).toBeVisible();
}

test('acceptance check 3: a timer books about 2 minutes and blocks a second Start', async ({
  organisation,
  openPhone,
}) => {
  const user = await organisation.createUser();
  await organisation.createClient([user]);
  await organisation.createClient([user], { firstName: 'Leon', lastName: 'Brandt' });
  const phone = await openPhone(user);
  await setPhoneTime(phone, '09:00');
  await startTimerForMia(phone);

  await phone.tapTab('Clients');
  await phone.tap(/Leon Brandt/);
  await expect(phone.getButton('Start timer')).toBeDisabled();
  await expect(phone.getText('A timer is already running')).toBeVisible();
  await phone.tap('Back');
  await setPhoneTime(phone, '09:02');
  await phone.tap('Stop timer');
  await phone.tapTab('Time');

  await expect(phone.getButton(/Mia Özdemir.*09:00–09:02.*0:02/)).toBeVisible();
  await expect.poll(() => listStoredEntries(user)).toMatchObject([{ worked_minutes: 2 }]);
});

test('acceptance check 4: an overlapping manual entry is refused', async ({ organisation, openPhone }) => {
  const user = await organisation.createUser();
  await bookTime(user, await organisation.createClient([user]), getToday(), '09:00', '10:00');
  const phone = await openPhone(user);
  await phone.tap('Add time');
  await phone.pickOption('Client', /Mia Özdemir/);
  await phone.pickDateTime('Date', getToday());
  await phone.pickDateTime('Start', '09:30');
  await phone.pickDateTime('End', '11:00');

  await expect(phone.getText('Overlaps an existing entry')).toBeVisible();
  await expect(phone.getText('Mia Özdemir, 09:00–10:00')).toBeVisible();
  await expect(phone.getButton('Save 1:30 h')).toBeDisabled();

  await phone.tap('Start at 10:00');
  await phone.tap('Save 1:00 h');
  await expect
    .poll(() => listStoredEntries(user))
    .toMatchObject([{ worked_minutes: 60 }, { worked_minutes: 60 }]);
});

test('a timer is paused, switched and stopped offline across a restart', async ({
  organisation,
  openPhone,
}) => {
  const user = await organisation.createUser();
  await organisation.createClient([user]);
  const phone = await openPhone(user);
  await setPhoneTime(phone, '09:00');
  await startTimerForMia(phone);
  await phone.setOffline(true);

  await setPhoneTime(phone, '09:30');
  await phone.tap('Pause');
  await expect(phone.getButton('Resume')).toBeVisible();
  await phone.restart();
  await setPhoneTime(phone, '09:40');
  await phone.tap('Resume');
  await expect(phone.getButton('Pause')).toBeVisible();
  await setPhoneTime(phone, '10:00');
  await phone.tap('Switch timer');
  await phone.tap('Switch now');
  await expect(phone.getText('Mia Özdemir · Travel')).toBeVisible();
  await setPhoneTime(phone, '10:20');
  await phone.tap('Stop');
  await phone.setOffline(false);

  await expect
    .poll(() => listStoredEntries(user))
    .toEqual([
      { activity: 'direct_contact', worked_minutes: 50, break_min: 10 },
      { activity: 'travel', worked_minutes: 20, break_min: 0 },
    ]);
});
