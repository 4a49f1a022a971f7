import type { ScreenDefinitions } from '@/components/screen-definitions';

import { AssignmentScreen } from './assignment-screen';
import { CalendarItemScreen } from './calendar-item-screen';
import { StaffCalendarScreen } from './calendar-screen';
import { EntryEditorScreen } from './entry-editor-screen';
import type { NewEntryParams } from './entry-form';

type EditorParams = ({ id?: string } & NewEntryParams) | undefined;

export type CalendarRoutes = {
  Assignment: { id: string };
  AssignmentEditor: EditorParams;
  CalendarItem: { id: string };
  CalendarItemEditor: EditorParams;
  StaffCalendar: { userId: string };
};

export const calendarScreens: ScreenDefinitions<CalendarRoutes> = {
  Assignment: { component: AssignmentScreen },
  AssignmentEditor: { component: EntryEditorScreen, presentation: 'form' },
  CalendarItem: { component: CalendarItemScreen },
  CalendarItemEditor: { component: EntryEditorScreen, presentation: 'form' },
  StaffCalendar: { component: StaffCalendarScreen, minimumRole: 'coordinator' },
};
