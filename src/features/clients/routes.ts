import type { ScreenDefinitions } from '@/components/screen-definitions';

export type ClientsRoutes = {
  ClientFile: { id: string };
  ContactEditor: { clientId: string; id?: string };
};

export const clientsScreens: ScreenDefinitions<ClientsRoutes> = {};
