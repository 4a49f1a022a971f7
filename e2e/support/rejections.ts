import { addMonths, getMonthOfDay } from '@/lib/dates';

import { expect, getToday, type TestUser } from './fixtures';
import type { Phone } from './phone';

export const lastMonth = addMonths(getMonthOfDay(getToday()), -1);

/** Books an hour of last month offline, while that month is submitted from elsewhere. */
export async function bookTimeIntoSubmittedMonth(phone: Phone, user: TestUser): Promise<void> {
  await phone.setOffline(true);
  await phone.tap('Add time');
  await phone.pickOption('Client', /Mia Özdemir/);
  await phone.pickDateTime('Date', `${lastMonth}-15`);
  await phone.pickDateTime('Start', '14:00');
  await phone.pickDateTime('End', '15:00');
  await phone.fill('Note', 'Hausaufgabenplan besprochen');
  await phone.tap('Save 1:00 h');
  await expect(phone.getText('Pending 1')).toBeVisible();
  const api = await user.getApi();
  await api.POST('/statements/{userId}/{month}/submit', {
    params: { path: { userId: user.id, month: lastMonth } },
  });
}
