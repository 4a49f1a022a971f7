import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { useAction } from '@/components/use-action';
import { useFormat } from '@/i18n/use-format';
import { useSession } from '@/session/session-context';

import { loadFileBytes } from './content';
import { isImage } from './file-type';
import type { ListedFile } from './queries';

/** Offers the documents that would not open offline. Photos arrive with their thumbnails. */
export function DownloadBanner({ files }: { files: ListedFile[] }) {
  const { t } = useTranslation();
  const session = useSession();
  const { formatFileSize } = useFormat();
  const documents = files.filter((file) => !isImage(file));
  const { data: missingFiles = [], refetch } = useQuery({
    queryKey: ['missingFiles', documents.map((file) => file.id)],
    async queryFn() {
      const storedNames = new Set(await session.files.list());
      return documents.filter((file) => !storedNames.has(file.id));
    },
    // It checks again on return from the viewer, which also stores a file.
    enabled: useIsFocused(),
  });
  const download = useAction(async () => {
    for (const file of missingFiles) {
      await loadFileBytes(session, file.id);
      await refetch();
    }
  });

  if (missingFiles.length === 0) return null;
  const size = formatFileSize(missingFiles.reduce((total, file) => total + file.sizeBytes, 0));
  return (
    <Banner
      tone="info"
      icon="cloud-download-outline"
      title={t('files.downloadTitle', { count: missingFiles.length })}
      message={t('files.downloadMessage', { size })}
      action={{
        label: t(download.isRunning ? 'files.downloading' : 'files.download'),
        onPress: download.run,
      }}
    />
  );
}
