import type { ScreenDefinitions } from '@/components/screen-definitions';

export type MessagesRoutes = {
  Messages: undefined;
  /** With `colleagueId`, a direct thread that does not exist yet opens empty. */
  Thread: { id: string; colleagueId?: string };
  NewThread: undefined;
  /** Without `id`, it creates a group. With it, it adds members. */
  GroupMembers: { id?: string } | undefined;
  GroupDetails: { id: string };
};

export const messagesScreens: ScreenDefinitions<MessagesRoutes> = {};
