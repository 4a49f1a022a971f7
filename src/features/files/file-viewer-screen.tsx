import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/button';
import { useConfirm } from '@/components/confirm';
import { ProgressBar } from '@/components/progress-bar';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import { Text } from '@/components/text';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { useAccount, useSession } from '@/session/session-context';
import { useUserName } from '@/session/users';

import { loadFileBytes } from './content';
import { isImage, setExtension } from './file-type';
import { ImageViewer } from './image-viewer';
import { deleteFile } from './mutations';
import { PdfViewer } from './pdf-viewer';
import { useFiles, type ListedFile } from './queries';

export function FileViewerScreen({ route, navigation }: RouteProps<'FileViewer'>) {
  const { t } = useTranslation();
  const query = useFiles({ ids: [route.params.id] });
  const file = query.data?.[0];
  if (file) return <FileContent key={file.id} file={file} onDeleted={navigation.goBack} />;
  return (
    <Screen title={t('files.file')}>
      <QueryFallback query={query} />
    </Screen>
  );
}

function FileContent({ file, onDeleted }: { file: ListedFile; onDeleted(): void }) {
  const { t } = useTranslation();
  const session = useSession();
  const { user, isCoordinator } = useAccount();
  const confirm = useConfirm();
  const showToast = useToast();
  const caption = joinParts(useUserName()(file.uploadedBy), useFormat().formatDateTime(file.createdAt));
  const [progress, setProgress] = useState(0);
  const content = useQuery({
    queryKey: ['fileBytes', file.id],
    queryFn: () => loadFileBytes(session, file.id, setProgress),
    staleTime: Infinity,
    gcTime: 0,
  });
  const bytes = content.data;

  const sharing = useAction((sharedBytes: Uint8Array) =>
    session.device.shareFile({
      name: setExtension(file.name, file.mime),
      mimeType: file.mime,
      bytes: sharedBytes,
    }),
  );
  const deletion = useAction(async () => {
    const question = {
      title: t('files.deleteTitle'),
      message: t('files.deleteMessage', { name: file.name }),
    };
    if (!(await confirm({ ...question, confirmLabel: t('common.delete'), isDestructive: true }))) return;
    await deleteFile(session, file.id);
    onDeleted();
    showToast({ message: t('files.deleted') });
  });

  const canDelete = !file.docId && !file.messageId && (isCoordinator || file.uploadedBy === user.id);
  const actions = (
    <>
      {canDelete && <IconButton icon="trash-outline" label={t('common.delete')} onPress={deletion.run} />}
      {bytes && (
        <IconButton icon="share-outline" label={t('common.share')} onPress={() => sharing.run(bytes)} />
      )}
    </>
  );
  return (
    <Screen title={file.name} actions={actions} layout="fill">
      {bytes &&
        (isImage(file) ? (
          <ImageViewer file={file} bytes={bytes} caption={caption} />
        ) : (
          <PdfViewer bytes={bytes} />
        ))}
      {content.isError && <QueryFallback query={content} />}
      {content.isPending && (
        <View className="flex-1 items-center justify-center gap-3 px-12">
          <ProgressBar fraction={progress} label={t('common.loading')} />
          <Text color="foreground-muted">{t('common.loading')}</Text>
        </View>
      )}
    </Screen>
  );
}
