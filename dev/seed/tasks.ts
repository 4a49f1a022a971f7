import { randomUUID } from 'node:crypto';

import type { TaskInput } from '@/api/schema';
import { addDays } from '@/lib/dates';

import { withId } from './api';
import type { SeedContext, SeedUser } from './context';

export async function seedTasks({ users, clients, today, getTimestamp }: SeedContext): Promise<void> {
  const { jana, aylin, tobias, marek, sara } = users;
  const getDueAt = (dayOffset: number, time = '09:00') => getTimestamp(addDays(today, dayOffset), time);
  const tasks: [SeedUser, TaskInput][] = [
    [
      jana,
      {
        title: 'Entwicklungsbericht senden',
        clientId: clients.leon.id,
        dueAt: getDueAt(-2),
        note: 'An Frau Albrecht im Jugendamt, mit den Zielen aus dem Hilfeplan.',
      },
    ],
    [jana, { title: 'Schulsozialarbeit anrufen', clientId: clients.mia.id, dueAt: getDueAt(0, '13:00') }],
    [jana, { title: 'Hilfeplangespräch vorbereiten', clientId: clients.noah.id, dueAt: getDueAt(3) }],
    [jana, { title: 'Praktikumsplatz anfragen', clientId: clients.amir.id, dueAt: getDueAt(12) }],
    [jana, { title: 'Fortbildung Traumapädagogik buchen' }],
    [
      jana,
      {
        title: 'Schweigepflichtentbindung einholen',
        clientId: clients.mia.id,
        dueAt: getDueAt(-5),
        done: true,
      },
    ],
    [jana, { title: 'Fahrtkosten einreichen', done: true }],
    [
      marek,
      {
        title: 'Verlängerung der Hilfe beantragen',
        userId: jana.id,
        clientId: clients.emilia.id,
        dueAt: getDueAt(1),
      },
    ],
    [marek, { title: 'Führungszeugnis erneuern', userId: tobias.id, dueAt: getDueAt(20) }],
    [marek, { title: 'Teamsitzung vorbereiten', dueAt: getDueAt(2) }],
    [aylin, { title: 'Termin bei der Kinderärztin klären', clientId: clients.elif.id, dueAt: getDueAt(1) }],
    [sara, { title: 'Entgeltverhandlung vorbereiten', dueAt: getDueAt(9) }],
  ];
  await Promise.all(
    tasks.map(([user, body]) => user.api.PUT('/tasks/{id}', { ...withId(randomUUID()), body })),
  );
}
