import { useAction } from '@/components/use-action';
import { AttachmentButtons } from '@/features/files/attachment-buttons';
import { AttachmentList } from '@/features/files/attachment-list';
import { discardAttachment } from '@/features/files/mutations';
import type { PreparedFile } from '@/features/files/prepare-file';
import { useSession } from '@/session/session-context';

const MAX_PHOTO_COUNT = 10;

export function DamagePhotos({
  photos,
  onChange,
}: {
  photos: PreparedFile[];
  onChange(photos: PreparedFile[]): void;
}) {
  const session = useSession();
  const remove = useAction(async (fileId: string) => {
    onChange(photos.filter((photo) => photo.id !== fileId));
    await discardAttachment(session, fileId);
  });
  return (
    <>
      <AttachmentList
        fileIds={photos.map((photo) => photo.id)}
        preparedFiles={photos}
        onRemove={remove.run}
      />
      <AttachmentButtons
        maxCount={MAX_PHOTO_COUNT - photos.length}
        onPicked={(picked) => onChange([...photos, ...picked])}
      />
    </>
  );
}
