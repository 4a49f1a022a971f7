import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { Pressable } from 'react-native';

import { ListGroup } from '@/components/card';
import { radii } from '@/theme/tokens';

import { FileRow, PlaceholderFileRow, PreparedFileRow } from './file-row';
import type { PreparedFile } from './prepare-file';
import { useFiles, useThumbnailUri, type ListedFile } from './queries';

interface AttachmentListProps {
  fileIds: string[];
  /** The files among `fileIds` that are not queued yet. */
  preparedFiles?: PreparedFile[];
  onRemove?(fileId: string): void;
}

/** A card with one row per id, in that order. It renders nothing without ids. */
export function AttachmentList({ fileIds, preparedFiles, onRemove }: AttachmentListProps) {
  const files = useFiles({ ids: fileIds }).data;
  if (!files || fileIds.length === 0) return null;
  return (
    <ListGroup>
      {fileIds.map((id) => {
        const file = files.find((candidate) => candidate.id === id);
        const preparedFile = preparedFiles?.find((candidate) => candidate.id === id);
        const remove = onRemove && (() => onRemove(id));
        if (file) return <FileRow key={id} file={file} onRemove={remove} />;
        if (preparedFile) return <PreparedFileRow key={id} file={preparedFile} onRemove={remove} />;
        return <PlaceholderFileRow key={id} onRemove={remove} />;
      })}
    </ListGroup>
  );
}

/** For a conversation: an uploaded photo is shown large, anything else as a row. It fills its parent's width. */
export function AttachmentPreview({ fileId }: { fileId: string }) {
  const files = useFiles({ ids: [fileId] }).data;
  const file = files?.find((candidate) => candidate.id === fileId);
  return file ? (
    <FilePreview file={file} />
  ) : (
    <ListGroup>
      <PlaceholderFileRow />
    </ListGroup>
  );
}

function FilePreview({ file }: { file: ListedFile }) {
  const { navigate } = useNavigation();
  const uri = useThumbnailUri(file);
  if (!uri || file.uploadState !== 'done')
    return (
      <ListGroup>
        <FileRow file={file} />
      </ListGroup>
    );
  return (
    <Pressable
      role="button"
      aria-label={file.name}
      onPress={() => navigate('FileViewer', { id: file.id })}
      className="active:opacity-70"
    >
      <Image
        alt=""
        source={{ uri }}
        recyclingKey={file.id}
        cachePolicy="none"
        style={{ width: '100%', aspectRatio: 4 / 3, borderRadius: radii.control }}
      />
    </Pressable>
  );
}
