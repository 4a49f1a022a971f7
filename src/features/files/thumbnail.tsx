import { Image } from 'expo-image';

import { IconTile } from '@/components/icon';
import { radii } from '@/theme/tokens';

import { isImage } from './file-type';
import type { PreparedFile } from './prepare-file';
import { useThumbnailUri } from './queries';

export const THUMBNAIL_SIZE = 52;

export function Thumbnail({ file }: { file: PreparedFile }) {
  const uri = useThumbnailUri(file);
  if (!isImage(file)) return <IconTile icon="document-text-outline" tone="violet" size={THUMBNAIL_SIZE} />;
  if (!uri) return <IconTile icon="image-outline" tone="info" size={THUMBNAIL_SIZE} />;
  return (
    <Image
      alt=""
      source={{ uri }}
      recyclingKey={file.id}
      cachePolicy="none"
      style={{ width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.control }}
    />
  );
}
