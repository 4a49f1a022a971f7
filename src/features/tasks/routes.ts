import type { ScreenDefinitions } from '@/components/screen-definitions';

export type TasksRoutes = {
  Tasks: undefined;
  TaskEditor: { id?: string; clientId?: string } | undefined;
};

export const tasksScreens: ScreenDefinitions<TasksRoutes> = {};
