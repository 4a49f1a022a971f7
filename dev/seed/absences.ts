import { randomUUID } from 'node:crypto';

import type { AbsenceInput } from '@/api/schema';
import { addDays, getWeekStart } from '@/lib/dates';

import { withId } from './api';
import type { SeedContext, SeedUser } from './context';

export async function seedAbsences({ users, today }: SeedContext): Promise<void> {
  const { jana, aylin, tobias, marek, sara } = users;

  /** ISO weekdays in the week that is `weekOffset` weeks from this one. */
  function getDates(weekOffset: number, firstWeekday: number, lastWeekday = firstWeekday) {
    const monday = addDays(getWeekStart(today), weekOffset * 7);
    return { startDate: addDays(monday, firstWeekday - 1), endDate: addDays(monday, lastWeekday - 1) };
  }

  async function createAbsence(owner: SeedUser, body: AbsenceInput) {
    const path = withId(randomUUID());
    await owner.api.PUT('/absences/{id}', { ...path, body });
    return path;
  }

  async function createApproved(owner: SeedUser, body: AbsenceInput) {
    const approver = owner === marek ? sara : marek;
    await approver.api.POST('/absences/{id}/approve', await createAbsence(owner, body));
  }

  async function createRejected(owner: SeedUser, body: AbsenceInput, reason: string) {
    await marek.api.POST('/absences/{id}/reject', {
      ...(await createAbsence(owner, body)),
      body: { reason },
    });
  }

  await Promise.all([
    // Past absences lie before the first planned visit.
    createAbsence(jana, { kind: 'sick', ...getDates(-15, 2, 3) }),
    createApproved(jana, { kind: 'vacation', ...getDates(-18, 1, 5) }),
    createApproved(jana, { kind: 'vacation', ...getDates(6, 1, 5) }),
    createAbsence(jana, {
      kind: 'vacation',
      ...getDates(2, 1, 5),
      handoverNote: 'Die Termine sind mit den Familien besprochen. Bitte am Vortag kurz anrufen.',
    }),
    createRejected(
      jana,
      {
        kind: 'other',
        ...getDates(8, 4),
        halfDay: true,
        halfDayPeriod: 'afternoon',
        note: 'Fachtag Kinderschutz',
      },
      'An diesem Nachmittag ist die Dienstbesprechung mit dem Jugendamt. Im Herbst gibt es einen zweiten Termin.',
    ),
    createAbsence(aylin, {
      kind: 'other',
      ...getDates(3, 4),
      halfDay: true,
      halfDayPeriod: 'afternoon',
      note: 'Fortbildung Traumapädagogik',
    }),
    createAbsence(tobias, { kind: 'sick', startDate: today, endDate: addDays(today, 1) }),
    createApproved(tobias, { kind: 'vacation', ...getDates(2, 3, 4) }),
    createApproved(marek, { kind: 'vacation', ...getDates(9, 1, 5) }),
  ]);
}
