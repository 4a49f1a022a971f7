import type { ScreenDefinitions } from '@/components/screen-definitions';

import type { EditorParams } from './editor/draft';
import { TimeEntryEditorScreen } from './editor/time-entry-editor-screen';
import { TimeScreen } from './time-screen';

export type TimeRoutes = {
  TimeTracking: undefined;
  TimeEntryEditor: EditorParams | undefined;
};

export const timeScreens: ScreenDefinitions<TimeRoutes> = {
  TimeTracking: { component: TimeScreen },
  TimeEntryEditor: { component: TimeEntryEditorScreen, presentation: 'sheet' },
};
