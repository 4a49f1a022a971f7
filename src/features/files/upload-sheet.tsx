import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { useConfirm } from '@/components/confirm';
import { Sheet } from '@/components/sheet';
import { TextField } from '@/components/text-field';
import { useAction } from '@/components/use-action';
import { useSession } from '@/session/session-context';

import { removeExtension, setExtension } from './file-type';
import { discardAttachment, queueUploads, type FileParent } from './mutations';
import type { PreparedFile } from './prepare-file';
import { Thumbnail } from './thumbnail';

const MAX_NAME_LENGTH = 200;

interface UploadSheetProps {
  title: string;
  files: PreparedFile[];
  parent: FileParent;
  onClose(): void;
}

/** Lets the user name picked files, and check where they go, before they are queued. */
export function UploadSheet({ title, files, parent, onClose }: UploadSheetProps) {
  const { t } = useTranslation();
  const session = useSession();
  const confirm = useConfirm();
  const [typedNamesById, setTypedNamesById] = useState<Record<string, string>>({});

  const upload = useAction(
    async () => {
      const namedFiles = files.map((file) => ({
        ...file,
        name: setExtension(typedNamesById[file.id]?.trim() || file.name, file.mime),
      }));
      await queueUploads(session, namedFiles, parent);
      onClose();
    },
    { showsErrorInPlace: true },
  );
  // A photo that was just taken exists nowhere else.
  const discarding = useAction(async () => {
    const labels = { confirmLabel: t('common.discard'), cancelLabel: t('common.keepEditing') };
    if (
      !(await confirm({
        title: t('files.discardTitle', { count: files.length }),
        ...labels,
        isDestructive: true,
      }))
    )
      return;
    onClose();
    for (const file of files) await discardAttachment(session, file.id);
  });

  return (
    <Sheet
      title={title}
      onClose={discarding.run}
      footer={
        <Button
          label={t('files.upload')}
          icon="cloud-upload-outline"
          isLoading={upload.isRunning}
          onPress={upload.run}
          className="flex-1"
        />
      }
    >
      <ErrorBanner error={upload.error} />
      {files.map((file) => (
        <View key={file.id} className="flex-row items-end gap-3">
          <Thumbnail file={file} />
          <TextField
            label={t('files.name')}
            defaultValue={removeExtension(file.name)}
            maxLength={MAX_NAME_LENGTH}
            selectTextOnFocus
            onChangeText={(name) => setTypedNamesById((names) => ({ ...names, [file.id]: name }))}
            className="flex-1"
          />
        </View>
      ))}
    </Sheet>
  );
}
