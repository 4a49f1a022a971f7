import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LinkButton } from '@/components/button';
import { Card } from '@/components/card';
import { useAction } from '@/components/use-action';
import { AttachmentButtons } from '@/features/files/attachment-buttons';
import { AttachmentList } from '@/features/files/attachment-list';
import { buildUploadChange, discardAttachment } from '@/features/files/mutations';
import type { PreparedFile } from '@/features/files/prepare-file';
import { useSession } from '@/session/session-context';

import { RichText } from '../rich-text';
import { NotesInput } from './notes-input';
import type { DraftEditor } from './use-draft-editor';

/** The server's limit for `fileIds`. */
const MAX_ATTACHMENT_COUNT = 50;

/** The text and the attachments, which are read-only while a signature covers them. */
export function NotesSection({ editor }: { editor: DraftEditor }) {
  const { t, i18n } = useTranslation();
  const session = useSession();
  const { draft, writer } = editor;

  async function addFiles(files: PreparedFile[]) {
    writer.changeDraft({ fileIds: [...draft.fileIds, ...files.map((file) => file.id)] });
    const parent = { clientId: draft.clientId, docId: draft.id };
    await writer.saveDraft({ uploads: files.map((file) => buildUploadChange(session, file, parent)) });
  }

  const removal = useAction(async (fileId: string) => {
    await discardAttachment(session, fileId);
    writer.changeDraft({ fileIds: draft.fileIds.filter((id) => id !== fileId) });
    await writer.saveDraft();
  });

  if (editor.isTextLocked) {
    return (
      <>
        <Card className="gap-3">
          {!!draft.bodyHtml && <RichText bodyHtml={draft.bodyHtml} />}
          <View className="items-start">
            <LinkButton
              label={t('documentation.editor.editSignedNotes')}
              onPress={() => void editor.unlockText()}
            />
          </View>
        </Card>
        <AttachmentList fileIds={draft.fileIds} />
      </>
    );
  }
  return (
    <>
      {/* A changed placeholder resets the input to its first text, so a new language mounts a new one. */}
      <NotesInput
        key={i18n.language}
        type={draft.type}
        bodyHtml={draft.bodyHtml}
        onChange={(bodyHtml) => writer.changeDraft({ bodyHtml })}
      />
      <AttachmentList fileIds={draft.fileIds} onRemove={removal.run} />
      <AttachmentButtons onPicked={addFiles} maxCount={MAX_ATTACHMENT_COUNT - draft.fileIds.length} />
    </>
  );
}
