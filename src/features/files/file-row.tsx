import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/button';
import { IconTile } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { useAction } from '@/components/use-action';
import { getErrorText } from '@/i18n/error-text';
import { joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { useIsOnline, useSession, useSyncStatus } from '@/session/session-context';

import { retryUpload } from './mutations';
import type { PreparedFile } from './prepare-file';
import type { ListedFile } from './queries';
import { Thumbnail, THUMBNAIL_SIZE } from './thumbnail';

/** The buttons stand beside the pressable part, because screen readers skip a button inside a button. */
function RowFrame({
  name,
  onRemove,
  action,
  children,
}: {
  name: string;
  onRemove?(): void;
  action?: ReactNode;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center">
      <View className="flex-1">{children}</View>
      {action}
      {onRemove && (
        <IconButton
          icon="close"
          variant="ghost"
          label={t('files.removeFile', { name })}
          onPress={onRemove}
          className="mr-1"
        />
      )}
    </View>
  );
}

/** Opens the viewer. An unsent file shows its progress, or why it failed and a retry button. */
export function FileRow({
  file,
  details,
  onRemove,
}: {
  file: ListedFile;
  details?: string;
  onRemove?(): void;
}) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const session = useSession();
  const isOnline = useIsOnline();
  const progress = useSyncStatus((status) => status.uploadProgress[file.id]);
  const retry = useAction(() => retryUpload(session, file.id));
  const hasFailed = file.uploadState === 'failed' && progress === undefined && (isOnline || !!file.rejection);

  function renderUploadState() {
    if (progress !== undefined) {
      return (
        <View className="pt-2">
          <ProgressBar fraction={progress} label={t('files.uploading')} height={6} />
        </View>
      );
    }
    const failureText = file.rejection ? getErrorText(t, file.rejection) : t('files.uploadFailed');
    return (
      <Text variant="caption" weight="bold" color={hasFailed ? 'danger' : 'warning'}>
        {hasFailed ? failureText : t(isOnline ? 'files.queued' : 'files.waitingForConnection')}
      </Text>
    );
  }

  const retryButton = hasFailed && (
    <IconButton
      icon="refresh"
      variant="secondary"
      label={t('files.retryUpload', { name: file.name })}
      onPress={retry.run}
      className={onRemove ? 'mr-0' : 'mr-3'}
    />
  );
  return (
    <RowFrame name={file.name} action={retryButton} onRemove={onRemove}>
      <ListItem
        title={file.name}
        subtitle={joinParts(details, useFormat().formatFileSize(file.sizeBytes))}
        leading={<Thumbnail file={file} />}
        hasChevron={false}
        onPress={() => navigate('FileViewer', { id: file.id })}
      >
        {file.uploadState !== 'done' && renderUploadState()}
      </ListItem>
    </RowFrame>
  );
}

/** A file that a form holds until it is saved. */
export function PreparedFileRow({ file, onRemove }: { file: PreparedFile; onRemove?(): void }) {
  return (
    <RowFrame name={file.name} onRemove={onRemove}>
      <ListItem
        title={file.name}
        subtitle={useFormat().formatFileSize(file.sizeBytes)}
        leading={<Thumbnail file={file} />}
      />
    </RowFrame>
  );
}

/** An attachment that its parent lists, but that has not arrived from the phone that added it. */
export function PlaceholderFileRow({ onRemove }: { onRemove?(): void }) {
  const { t } = useTranslation();
  return (
    <RowFrame name={t('files.attachment')} onRemove={onRemove}>
      <ListItem
        title={t('files.attachment')}
        subtitle={t('files.notArrived')}
        leading={<IconTile icon="hourglass-outline" tone="neutral" size={THUMBNAIL_SIZE} />}
      />
    </RowFrame>
  );
}
