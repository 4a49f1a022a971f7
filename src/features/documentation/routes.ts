import type { ScreenDefinitions } from '@/components/screen-definitions';

export type DocumentationRoutes = {
  Documentation: { id: string };
  DocumentationEditor: { id?: string; clientId?: string; assignmentId?: string; timeEntryId?: string };
};

export const documentationScreens: ScreenDefinitions<DocumentationRoutes> = {};
