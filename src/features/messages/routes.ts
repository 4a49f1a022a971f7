import type { ScreenDefinitions } from '@/components/screen-definitions';

export type MessagesRoutes = {
  Messages: undefined;
  Thread: { id: string };
};

export const messagesScreens: ScreenDefinitions<MessagesRoutes> = {};
