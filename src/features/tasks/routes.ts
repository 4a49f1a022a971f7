import type { ScreenDefinitions } from '@/components/screen-definitions';

import { TaskEditorScreen } from './task-editor-screen';
import { TasksScreen } from './tasks-screen';

export type TasksRoutes = {
  Tasks: undefined;
  TaskEditor: { id?: string; clientId?: string } | undefined;
};

export const tasksScreens: ScreenDefinitions<TasksRoutes> = {
  Tasks: { component: TasksScreen },
  TaskEditor: { component: TaskEditorScreen, presentation: 'form' },
};
