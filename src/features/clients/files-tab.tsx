import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '@/components/button';
import { CardList } from '@/components/card-list';
import { EmptyState } from '@/components/empty-state';
import { ListSkeleton, QueryFallback } from '@/components/query-state';
import { SectionHeader } from '@/components/section-header';
import { DownloadBanner } from '@/features/files/download-banner';
import { FileRow } from '@/features/files/file-row';
import type { PreparedFile } from '@/features/files/prepare-file';
import { useFiles, type ListedFile } from '@/features/files/queries';
import { UploadSheet } from '@/features/files/upload-sheet';
import { useFilePicker } from '@/features/files/use-file-picker';
import { useFormat } from '@/i18n/use-format';
import { getDay } from '@/lib/dates';
import { useAccount } from '@/session/session-context';

import { getClientName } from './client-name';
import type { ClientTabProps } from './contacts-tab';

export function FilesTab({ client, header, isFetching }: ClientTabProps) {
  const { t } = useTranslation();
  const query = useFiles({ clientId: client.id });
  const [pickedFiles, setPickedFiles] = useState<PreparedFile[]>();
  const picker = useFilePicker({ onPicked: setPickedFiles });

  const files = query.data ?? [];
  const ownFiles = files.filter((file) => !file.docId);
  const addFile = {
    label: t(picker.isPreparing ? 'files.preparing' : 'files.addFile'),
    onPress: picker.openSources,
  };
  const addButton = <LinkButton {...addFile} />;
  const sections = [
    {
      key: 'files',
      header: <SectionHeader variant="overline" title={t('files.filesSection')} trailing={addButton} />,
      items: ownFiles,
    },
    {
      key: 'attachments',
      header: (
        <SectionHeader
          variant="overline"
          title={t('files.attachmentsSection')}
          trailing={ownFiles.length === 0 && addButton}
        />
      ),
      items: files.filter((file) => file.docId),
    },
  ];

  return (
    <>
      <CardList
        header={header}
        footer={<DownloadBanner files={files} />}
        sections={sections}
        renderItem={(file) => <ClientFileRow file={file} />}
        empty={
          <QueryFallback query={query}>
            {isFetching ? (
              <ListSkeleton rowCount={2} />
            ) : (
              <EmptyState
                isCompact
                icon="folder-open-outline"
                title={t('files.emptyTitle')}
                message={t('files.emptyMessage')}
                action={{ ...addFile, icon: 'add', isLoading: picker.isPreparing }}
              />
            )}
          </QueryFallback>
        }
      />
      {picker.overlays}
      {pickedFiles && (
        <UploadSheet
          title={t('files.addToFile', { name: getClientName(client) })}
          files={pickedFiles}
          parent={{ clientId: client.id }}
          onClose={() => setPickedFiles(undefined)}
        />
      )}
    </>
  );
}

function ClientFileRow({ file }: { file: ListedFile }) {
  const { formatRelativeDay } = useFormat();
  const { timeZone } = useAccount();
  return <FileRow file={file} details={formatRelativeDay(getDay(file.createdAt, timeZone), 'short')} />;
}
