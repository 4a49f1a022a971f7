import type { ScreenDefinitions } from '@/components/screen-definitions';

import { ClientFileScreen } from './client-file-screen';
import { ContactEditorScreen } from './contact-editor-screen';

export type ClientsRoutes = {
  ClientFile: { id: string };
  ContactEditor: { clientId?: string; id?: string };
};

export const clientsScreens: ScreenDefinitions<ClientsRoutes> = {
  ClientFile: { component: ClientFileScreen },
  ContactEditor: { component: ContactEditorScreen, presentation: 'form' },
};
