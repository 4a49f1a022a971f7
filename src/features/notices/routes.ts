import type { ScreenDefinitions } from '@/components/screen-definitions';

export type NoticesRoutes = {
  Notices: undefined;
  Notice: { id: string };
  NoticeEditor: { id?: string } | undefined;
};

export const noticesScreens: ScreenDefinitions<NoticesRoutes> = {};
