import { createContext, use } from 'react';

import type { ClockTime, Day } from '@/lib/dates';

import type { AgendaItem, AgendaSlot } from './agenda-item';

export interface CalendarState {
  selectedDay: Day;
  itemsByDay: Map<Day, AgendaItem[]>;
  /** Covers every day of the week strip or month grid. The team's `itemsByDay` covers only the listed days. */
  slotsByDay: Map<Day, AgendaSlot[]>;
  /** `itemsByDay` is empty or still belongs to the previous period. */
  isLoading: boolean;
  /** Public holidays and the organisation's extra days off. */
  holidayNamesByDay: Map<Day, string>;
  /** Everyone's items are shown, so each names its user. */
  isTeam: boolean;
  selectDay(day: Day): void;
  addEntry(day: Day, startTime?: ClockTime): void;
}

/** react-native-calendars memoises its day cells, so they read the state from here instead of from props. */
export const CalendarStateContext = createContext<CalendarState | null>(null);

export function useCalendarState(): CalendarState {
  const state = use(CalendarStateContext);
  if (!state) throw new Error('useCalendarState requires a CalendarStateContext above it');
  return state;
}
