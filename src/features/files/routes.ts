import type { ScreenDefinitions } from '@/components/screen-definitions';

export type FilesRoutes = {
  FileViewer: { id: string };
};

export const filesScreens: ScreenDefinitions<FilesRoutes> = {};
