import { downloadBytes } from '@/api/client';
import type { ServiceRecord } from '@/api/schema';
import type { SharedFile } from '@/device/types';
import type { Month } from '@/lib/dates';
import type { Session } from '@/session/session';

import { fetchServiceRecordSummaries } from './server-queries';

export const mimeTypes = {
  csv: 'text/csv',
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  zip: 'application/zip',
};

/** `expectedBytes` is 0 while it is unknown. */
export type ReportProgress = (receivedBytes: number, expectedBytes: number) => void;

export interface ExportOption {
  kind: 'entriesXlsx' | 'entriesCsv' | 'recordPdf' | 'recordCsv' | 'recordArchive';
  load(session: Session, reportProgress: ReportProgress): Promise<SharedFile>;
}

function createDownload(
  path: string,
  baseName: string,
  format: keyof typeof mimeTypes,
): ExportOption['load'] {
  const mimeType = mimeTypes[format];
  return async (session, onProgress) => ({
    name: `${baseName}.${format}`,
    mimeType,
    bytes: await downloadBytes(session.send, path, { mimeType, onProgress }),
  });
}

/** Without `userId`, the entries of all staff. */
export function listEntryExports(month: Month, userId?: string): ExportOption[] {
  const path = `/time-entry-exports/${month}${userId ? `?userId=${userId}` : ''}`;
  return [
    { kind: 'entriesXlsx', load: createDownload(path, `Zeiten_${month}`, 'xlsx') },
    { kind: 'entriesCsv', load: createDownload(path, `Zeiten_${month}`, 'csv') },
  ];
}

/** The PDF is the one that the user has previewed. File names carry no client name. */
export function listRecordExports(
  { clientId, month, fileNumber }: ServiceRecord,
  pdfBytes: Uint8Array,
): ExportOption[] {
  const baseName = `Leistungsnachweis_${month}_${fileNumber}`;
  return [
    {
      kind: 'recordPdf',
      load: async () => ({ name: `${baseName}.pdf`, mimeType: mimeTypes.pdf, bytes: pdfBytes }),
    },
    {
      kind: 'recordCsv',
      load: createDownload(`/clients/${clientId}/service-records/${month}`, baseName, 'csv'),
    },
  ];
}

/** The server streams the archive while it renders, so progress is measured against its estimate. */
export function getArchiveExport(month: Month): ExportOption {
  const download = createDownload(`/service-records/${month}/archive`, `Leistungsnachweise_${month}`, 'zip');
  return {
    kind: 'recordArchive',
    async load(session, reportProgress) {
      const { estimatedArchiveBytes } = await fetchServiceRecordSummaries(session, month);
      return download(session, (receivedBytes) => reportProgress(receivedBytes, estimatedArchiveBytes));
    },
  };
}
