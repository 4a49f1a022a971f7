import { randomUUID } from 'node:crypto';

import { addDays, getWeekStart } from '@/lib/dates';

import { openAbsences } from '../support/absences';
import { getTimestamp, getToday, test, withId } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { captureScreen, getEmptyLogin, getSeedLogin } from '../support/screenshots';

const dayLabelFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

/** Moves the form's calendar forward until it shows `day`. */
async function tapDay(phone: Phone, day: string) {
  const button = phone.getButton(new RegExp(`^${dayLabelFormat.format(new Date(day))}`));
  await phone.getButton('Next month').waitFor();
  while ((await button.count()) === 0) await phone.tap('Next month');
  await phone.tap(button);
}

test('own absences', async ({ openPhone }) => {
  const phone = await openPhone(getSeedLogin('jana'));
  await openAbsences(phone);
  await captureScreen(phone, 'absences-list');
  await phone.tap('Report sick');
  await phone.tap('Tomorrow');
  await captureScreen(phone, 'absences-report-sick');
  await phone.tap('Close');
  await phone.tap(/Requested/);
  await captureScreen(phone, 'absences-detail-requested');
  await phone.tap('Back');
  await phone.tap(/Rejected/);
  await captureScreen(phone, 'absences-detail-rejected');
  await phone.tap('Back');
  await phone.tap(/^Vacation.*Approved/);
  await captureScreen(phone, 'absences-detail-approved');
  await phone.tap(/^End early/);
  await captureScreen(phone, 'absences-end-early');
});

test('request form', async ({ openPhone }) => {
  const phone = await openPhone(getSeedLogin('jana'));
  const nextMonday = addDays(getWeekStart(getToday()), 7);
  await openAbsences(phone);
  await phone.tap('Request');
  await phone.tap('Send request');
  await captureScreen(phone, 'absences-form-without-dates');
  await tapDay(phone, nextMonday);
  await captureScreen(phone, 'absences-form-one-day');
  await tapDay(phone, addDays(nextMonday, 4));
  await phone.pickOption('Ask a colleague to cover', /Aylin/);
  await captureScreen(phone, 'absences-form-cover');
  await tapDay(phone, addDays(nextMonday, 8));
  await captureScreen(phone, 'absences-form-overlap');
  const christmasEve = `${addDays(getToday(), 120).slice(0, 4)}-12-24`;
  await tapDay(phone, addDays(christmasEve, -45));
  await tapDay(phone, addDays(christmasEve, -45));
  await tapDay(phone, addDays(christmasEve, 4));
  await captureScreen(phone, 'absences-form-over-balance');
});

test('empty and offline', async ({ organisation, openPhone }) => {
  const user = await organisation.createUser();
  const vehicleId = randomUUID();
  const tomorrow = addDays(getToday(), 1);
  await organisation.platform.PUT('/admin/vehicles/{id}', {
    ...withId(vehicleId),
    body: { label: 'Polo', plate: 'KS-LH 204', seats: 5, active: true },
  });
  await (
    await user.getApi()
  ).PUT('/vehicle-bookings/{id}', {
    ...withId(randomUUID()),
    body: {
      vehicleId,
      start: getTimestamp(tomorrow, '09:00'),
      end: getTimestamp(tomorrow, '12:00'),
      purpose: 'Hausbesuch',
    },
  });
  const phone = await openPhone(user);
  await openAbsences(phone);
  await captureScreen(phone, 'absences-empty');
  await phone.setOffline(true);
  await phone.tap('Report sick');
  await phone.tap('Tomorrow');
  await phone.tap(/^Report sick until/);
  await phone.getText(/Polo/).waitFor();
  await captureScreen(phone, 'absences-pending-with-booking');
});

test('approvals', async ({ openPhone }) => {
  const phone = await openPhone(getSeedLogin('marek'));
  await phone.tapTab('Staff');
  await phone.tap(/^Approvals/);
  await captureScreen(phone, 'absences-approvals');
  await phone.tap('Reject');
  await phone.tap('Reject request');
  await captureScreen(phone, 'absences-reject');
  await phone.tap('Close');
  await phone.tap(/Jana Weber/);
  await captureScreen(phone, 'absences-detail-approver');
  await phone.tap('Back');
  await phone.setOffline(true);
  await captureScreen(phone, 'absences-approvals-offline');
  await phone.tapTab('Decided');
  await captureScreen(phone, 'absences-approvals-decided');
  await phone.tap('Team absences');
  await captureScreen(phone, 'absences-team');
});

test('no approvals', async ({ openPhone }) => {
  const phone = await openPhone(getEmptyLogin('marek'));
  await phone.tapTab('Staff');
  await phone.tap(/^Approvals/);
  await captureScreen(phone, 'absences-approvals-empty');
  await phone.tap('Team absences');
  await captureScreen(phone, 'absences-team-empty');
});
