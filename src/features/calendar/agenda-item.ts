import { useNavigation } from '@react-navigation/native';

import type { IconName } from '@/components/icon';
import type { Instant } from '@/lib/dates';
import type { Tone } from '@/theme/tokens';

export interface TimeRange {
  start: Instant;
  end: Instant;
}

export type AgendaKind = 'assignment' | 'pooled' | 'appointment' | 'shift' | 'booking' | 'absence';

/** A record of any entity as the calendar shows it. */
export interface AgendaItem {
  id: string;
  entity: 'assignment' | 'calendar_item' | 'vehicle_booking' | 'absence';
  kind: AgendaKind;
  /** The client's name for an assignment. */
  title: string;
  /** Translated, such as "Home visit" or "Shift". */
  kindLabel: string;
  start: string;
  end: string;
  userId?: string;
  clientId?: string;
  isDone?: boolean;
  isPending?: boolean;
}

/** Items of one kind with the same times, for marking days. */
export interface AgendaSlot extends Pick<AgendaItem, 'kind' | 'start' | 'end'> {
  /** The default is 1. */
  itemCount?: number;
}

export const agendaStyles: Record<AgendaKind, { tone: Tone; icon: IconName }> = {
  assignment: { tone: 'primary', icon: 'home-outline' },
  pooled: { tone: 'danger', icon: 'swap-horizontal' },
  appointment: { tone: 'info', icon: 'people-outline' },
  shift: { tone: 'violet', icon: 'time-outline' },
  booking: { tone: 'neutral', icon: 'car-outline' },
  absence: { tone: 'warning', icon: 'remove-circle-outline' },
};

const routesByEntity = {
  assignment: 'Assignment',
  calendar_item: 'CalendarItem',
  vehicle_booking: 'VehicleBooking',
  absence: 'Absence',
} as const;

export function useOpenAgendaItem(): (item: Pick<AgendaItem, 'entity' | 'id'>) => void {
  const { navigate } = useNavigation();
  return ({ entity, id }) => navigate(routesByEntity[entity], { id });
}

/** Earlier items first, and the longer of two that start together. */
export function compareAgendaItems(a: AgendaItem, b: AgendaItem): number {
  return Date.parse(a.start) - Date.parse(b.start) || Date.parse(b.end) - Date.parse(a.end);
}
