import type { TFunction } from 'i18next';
import { z } from 'zod';

export const MAX_GROUP_NAME_LENGTH = 200;

export function createGroupSchema(t: TFunction) {
  return z.object({
    title: z.string().trim().min(1, t('common.required')),
    memberIds: z.array(z.string()).min(1, t('messages.membersRequired')),
  });
}

export function toggleId(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
}
