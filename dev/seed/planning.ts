import { randomUUID } from 'node:crypto';

import type { CalendarItemInput } from '@/api/schema';
import { addDays, getIsoWeekday, getWeekStart, listDays, type ClockTime, type Day } from '@/lib/dates';

import { withId } from './api';
import type { SeedContext, SeedUser } from './context';

const BATCH_SIZE = 8;
const WEEK_OFFSETS = [-2, -1, 0, 1, 2, 3, 4];

export async function seedPlanning(context: SeedContext): Promise<void> {
  await seedVisits(context);
  await Promise.all([seedAppointmentsAndShifts(context), seedPool(context)]);
}

/** The visits of one client on one weekday form a series. */
async function seedVisits({ visits, clients }: SeedContext): Promise<void> {
  const kindsBySeries: Record<string, string> = {
    [`${clients.mia.id} 2`]: 'parent_meeting',
    [`${clients.amir.id} 3`]: 'accompaniment',
    [`${clients.elif.id} 5`]: 'supervised_contact',
  };
  const seriesIds: Record<string, string> = {};
  for (let offset = 0; offset < visits.length; offset += BATCH_SIZE) {
    const requests = visits.slice(offset, offset + BATCH_SIZE).map((visit) => {
      const seriesKey = `${visit.client.id} ${getIsoWeekday(visit.day)}`;
      return visit.user.api.PUT('/assignments/{id}', {
        ...withId(visit.assignmentId),
        body: {
          clientId: visit.client.id,
          start: visit.start.toISOString(),
          end: visit.end.toISOString(),
          kind: kindsBySeries[seriesKey] ?? 'home_visit',
          seriesId: (seriesIds[seriesKey] ??= randomUUID()),
        },
      });
    });
    await Promise.all(requests);
  }
}

async function seedAppointmentsAndShifts({ users, clients, today, getTimestamp }: SeedContext) {
  const { jana, aylin, tobias, marek } = users;

  function createSeries(
    planner: SeedUser,
    item: Omit<CalendarItemInput, 'start' | 'end'>,
    [weekday, startTime, endTime]: [number, ClockTime, ClockTime],
    weekOffsets = WEEK_OFFSETS,
  ) {
    const seriesId = weekOffsets.length > 1 ? randomUUID() : undefined;
    return weekOffsets.map((weekOffset) => {
      const day = addDays(getWeekStart(today), weekOffset * 7 + weekday - 1);
      const start = getTimestamp(day, startTime);
      const end = getTimestamp(endTime > startTime ? day : addDays(day, 1), endTime);
      return planner.api.PUT('/calendar-items/{id}', {
        ...withId(randomUUID()),
        body: { ...item, start, end, seriesId },
      });
    });
  }

  const teamMeeting = { kind: 'appointment', title: 'Teamsitzung' } as const;
  const onCall = { kind: 'shift', title: 'Rufbereitschaft' } as const;
  const officeDuty = { kind: 'shift', title: 'Bürodienst' } as const;
  const schoolMeeting = {
    kind: 'appointment',
    title: 'Gespräch in der Schule',
    clientId: clients.leon.id,
  } as const;
  await Promise.all([
    ...[jana, aylin, tobias, marek].flatMap((user) =>
      createSeries(marek, { ...teamMeeting, userId: user.id }, [4, '12:30', '13:30']),
    ),
    ...createSeries(marek, { ...onCall, userId: jana.id }, [5, '18:00', '08:00'], [-2, 0, 2, 4]),
    ...createSeries(marek, { ...onCall, userId: aylin.id }, [5, '18:00', '08:00'], [-1, 1, 3]),
    ...createSeries(marek, { ...officeDuty, userId: jana.id }, [2, '12:00', '14:30']),
    ...createSeries(marek, { ...officeDuty, userId: tobias.id }, [3, '08:00', '12:00']),
    ...createSeries(jana, { kind: 'appointment', title: 'Supervision' }, [1, '12:15', '13:30'], [0, 2, 4]),
    ...createSeries(jana, schoolMeeting, [2, '13:00', '14:00'], [0]),
  ]);
}

/** Extra visits of Aylin and Tobias, so that the planned ones keep their owners. */
async function seedPool({ users, clients, today, getTimestamp }: SeedContext): Promise<void> {
  const [firstDay, secondDay, thirdDay] = listDays(addDays(today, 1), addDays(today, 7)).filter(
    (day) => getIsoWeekday(day) <= 4,
  ) as [Day, Day, Day];
  const releases = [
    {
      user: users.aylin,
      visit: { clientId: clients.elif.id, kind: 'home_visit' },
      slot: [firstDay, '18:00', '19:00'],
      release: {
        poolReason: 'Termin am Familiengericht',
        handoverNote:
          'Bitte zweimal klingeln. Thema ist das Praktikum, die Unterlagen liegen bei der Mutter.',
        coverRecipientId: users.jana.id,
      },
    },
    {
      user: users.tobias,
      visit: { clientId: clients.sofia.id, kind: 'supervised_contact' },
      slot: [secondDay, '13:30', '15:00'],
      release: { poolReason: 'Fortbildung', handoverNote: 'Der Umgang findet im Spielzimmer statt.' },
    },
    {
      user: users.aylin,
      visit: { clientId: clients.jonas.id, kind: 'home_visit' },
      slot: [thirdDay, '18:00', '19:30'],
      release: { poolReason: 'Überschneidung mit einem Hilfeplangespräch' },
    },
  ] as const;
  for (const { user, visit, slot, release } of releases) {
    const [day, startTime, endTime] = slot;
    const path = withId(randomUUID());
    const body = { ...visit, start: getTimestamp(day, startTime), end: getTimestamp(day, endTime) };
    await user.api.PUT('/assignments/{id}', { ...path, body });
    await user.api.POST('/assignments/{id}/release', { ...path, body: release });
  }
}
