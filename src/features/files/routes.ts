import type { ScreenDefinitions } from '@/components/screen-definitions';

import { FileViewerScreen } from './file-viewer-screen';

export type FilesRoutes = {
  FileViewer: { id: string };
};

export const filesScreens: ScreenDefinitions<FilesRoutes> = {
  FileViewer: { component: FileViewerScreen },
};
