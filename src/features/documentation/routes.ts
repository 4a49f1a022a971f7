import type { ScreenDefinitions } from '@/components/screen-definitions';

import { DocumentationEditorScreen, DocumentationScreen } from './documentation-screen';

export type DocumentationRoutes = {
  /** Any entry. The user's own draft opens in the editor. */
  Documentation: { id: string };
  /** `id` continues a draft or a rejected change. Otherwise `clientId` or `timeEntryId` starts a new one. */
  DocumentationEditor: { id?: string; clientId?: string; assignmentId?: string; timeEntryId?: string };
};

export const documentationScreens: ScreenDefinitions<DocumentationRoutes> = {
  Documentation: { component: DocumentationScreen },
  DocumentationEditor: { component: DocumentationEditorScreen, presentation: 'form' },
};
