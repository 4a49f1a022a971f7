import { buildAssignment, buildRange } from '@/testing/planning-builders';
import { createTestSession } from '@/testing/test-session';

import { listTeamAgendaSlots } from './queries';

describe('listTeamAgendaSlots', () => {
  it('counts simultaneous assignments by kind, without the cancelled ones', async () => {
    const range = buildRange('2027-01-18 09:00', '2027-01-18 10:00');
    const statuses = ['scheduled', 'done', 'pooled', 'cancelled'] as const;
    const { database } = await createTestSession({
      records: { assignment: statuses.map((status) => buildAssignment({ ...range, status })) },
    });

    expect(await listTeamAgendaSlots(database, range)).toEqual([
      { ...range, kind: 'assignment', itemCount: 2 },
      { ...range, kind: 'pooled', itemCount: 1 },
    ]);
  });
});
