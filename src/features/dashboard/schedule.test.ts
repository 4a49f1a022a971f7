import type { TimeEntry } from '@/api/schema';
import type { AgendaItem } from '@/features/calendar/agenda-item';
import { buildTimeEntry, buildTimer, parseBerlinTime } from '@/testing/time-builders';

import { buildSchedule } from './schedule';

function buildItem(start: string, end: string, fields: Partial<AgendaItem> = {}): AgendaItem {
  return {
    id: start,
    entity: 'assignment',
    kind: 'assignment',
    title: 'Mia Özdemir',
    kindLabel: 'Home visit',
    clientId: 'client',
    start: parseBerlinTime(start).toISOString(),
    end: parseBerlinTime(end).toISOString(),
    ...fields,
  };
}

const pastVisit = buildItem('01-14 08:00', '01-14 09:00');
const currentVisit = buildItem('01-14 11:30', '01-14 13:00');
const laterVisit = buildItem('01-14 15:00', '01-14 16:00');
const agenda = [pastVisit, currentVisit, laterVisit, buildItem('01-15 09:00', '01-15 10:00')];

function buildScheduleAtNoon(items: AgendaItem[], entries: TimeEntry[] = []) {
  return buildSchedule(items, entries, parseBerlinTime('01-14 12:00'), parseBerlinTime('01-15 00:00'));
}

describe('buildSchedule', () => {
  it('divides the agenda into past, next and the rest of today', () => {
    expect(buildScheduleAtNoon(agenda)).toEqual({
      unbookedItems: [pastVisit],
      nextItem: currentVisit,
      laterToday: [laterVisit],
    });
  });

  it('skips the assignment that the timer books', () => {
    const timer = buildTimer('01-14 11:35', { assignmentId: currentVisit.id });

    expect(buildScheduleAtNoon(agenda, [timer]).nextItem).toBe(laterVisit);
  });

  it('keeps the assignment next during travel to it', () => {
    const timer = buildTimer('01-14 11:35', { assignmentId: currentVisit.id, activity: 'travel' });

    expect(buildScheduleAtNoon(agenda, [timer]).nextItem).toBe(currentVisit);
  });

  it("counts the client's overlapping entry without assignmentId as booked", () => {
    const entry = buildTimeEntry('01-14 08:10', '01-14 09:10', { clientId: 'client' });

    expect(buildScheduleAtNoon(agenda, [entry]).unbookedItems).toEqual([]);
  });

  it('never makes a shift the next appointment', () => {
    const shift = buildItem('01-14 08:00', '01-14 17:00', { entity: 'calendar_item', kind: 'shift' });

    expect(buildScheduleAtNoon([shift, laterVisit])).toMatchObject({
      nextItem: laterVisit,
      laterToday: [shift],
    });
  });
});
