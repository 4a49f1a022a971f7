import type { MediaService } from '@/device/media-types';

export const media: MediaService = {};
