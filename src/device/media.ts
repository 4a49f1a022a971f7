import type { MediaService } from './media-types';

export const media: MediaService = {};
