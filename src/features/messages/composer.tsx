import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Thread } from '@/api/schema';
import { IconButton } from '@/components/button';
import { Text } from '@/components/text';
import { Input } from '@/components/text-field';
import { useAction } from '@/components/use-action';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { AttachmentList } from '@/features/files/attachment-list';
import { discardAttachment } from '@/features/files/mutations';
import type { PreparedFile } from '@/features/files/prepare-file';
import { useFilePicker } from '@/features/files/use-file-picker';
import { useSession } from '@/session/session-context';

import { sendMessage } from './mutations';
import { useDraft } from './use-draft';

const MAX_MESSAGE_LENGTH = 10_000;
const MAX_FILE_COUNT = 10;

export function Composer({ thread, onSent }: { thread: Thread; onSent(): void }) {
  const { t } = useTranslation();
  const session = useSession();
  const [text, setText] = useDraft(thread.id);
  const [files, setFiles] = useState<PreparedFile[]>([]);
  useDiscardGuard(files.length > 0);
  const picker = useFilePicker({
    maxCount: MAX_FILE_COUNT - files.length,
    onPicked: (picked) => setFiles((current) => [...current, ...picked]),
  });

  const removal = useAction(async (fileId: string) => {
    setFiles((current) => current.filter((file) => file.id !== fileId));
    await discardAttachment(session, fileId);
  });

  const isTooLong = text.length > MAX_MESSAGE_LENGTH;
  const sending = useAction(async () => {
    await sendMessage(session, thread, text.trim(), files);
    // What was typed or attached during the save stays.
    setText((current) => (current.startsWith(text) ? current.slice(text.length) : current));
    setFiles((current) => current.filter((file) => !files.includes(file)));
    onSent();
  });

  return (
    <View className="gap-2">
      {files.length > 0 && (
        <ScrollView className="max-h-40" keyboardShouldPersistTaps="handled">
          <AttachmentList
            fileIds={files.map((file) => file.id)}
            preparedFiles={files}
            onRemove={removal.run}
          />
        </ScrollView>
      )}
      {isTooLong && (
        <Text role="alert" variant="caption" color="danger">
          {t('messages.tooLong', { count: text.length - MAX_MESSAGE_LENGTH })}
        </Text>
      )}
      <View className="flex-row items-end gap-2.5">
        <IconButton
          icon={picker.isPreparing ? 'hourglass-outline' : 'attach'}
          label={t('messages.attach')}
          isDisabled={picker.isPreparing || files.length >= MAX_FILE_COUNT}
          onPress={picker.openSources}
          className="mb-0.5"
        />
        <View className="flex-1">
          <Input
            aria-label={t('messages.message')}
            placeholder={t('messages.message')}
            multiline
            // Pasted text is never cut silently; the error above asks to shorten it.
            maxLength={undefined}
            isInvalid={isTooLong}
            value={text}
            onChangeText={setText}
            style={{ minHeight: 46, maxHeight: 132 }}
          />
        </View>
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t('messages.send')}
          isDisabled={isTooLong || picker.isPreparing || (!text.trim() && files.length === 0)}
          onPress={sending.run}
          className="mb-0.5"
        />
      </View>
      {picker.overlays}
    </View>
  );
}
