import { randomUUID } from 'node:crypto';

import type { Assignment } from '@/api/schema';
import type { AgendaItem } from '@/features/calendar/agenda-item';
import { getInstant } from '@/lib/dates';

import { TEST_USER_ID } from './builders';

/** Takes Berlin times such as `2027-01-18 09:00`. */
export function buildRange(start: string, end: string): { start: string; end: string } {
  const parseTime = (text: string) =>
    getInstant(text.slice(0, 10), text.slice(11), 'Europe/Berlin').toISOString();
  return { start: parseTime(start), end: parseTime(end) };
}

export function buildAssignment(overrides: Partial<Assignment> = {}): Assignment {
  return {
    id: randomUUID(),
    ownerId: TEST_USER_ID,
    kind: 'home_visit',
    status: 'scheduled',
    revision: 1,
    ...buildRange('2027-01-18 09:00', '2027-01-18 10:00'),
    ...overrides,
  };
}

export function buildAgendaItem(overrides: Partial<AgendaItem> = {}): AgendaItem {
  return {
    id: randomUUID(),
    entity: 'calendar_item',
    kind: 'appointment',
    title: 'Team meeting',
    kindLabel: 'Appointment',
    ...buildRange('2027-01-18 09:00', '2027-01-18 10:00'),
    ...overrides,
  };
}
