import type { MediaService } from '@/device/media-types';

export function createTestMedia(): MediaService {
  return {};
}
