import type { TFunction } from 'i18next';
import { z } from 'zod';

export const MAX_PHONE_LENGTH = 50;
export const MAX_EMAIL_LENGTH = 254;

/** The patterns of ContactInput in the API contract. An empty field is omitted. */
const PHONE_PATTERN = /^(\+?[ ()/.-]*[0-9][0-9 ()/.-]*)?$/;
const EMAIL_PATTERN = /^([^\s@]+@[^\s@]+\.[^\s@]+)?$/;

/** A number copied from the phone's address book carries direction marks, and typographic spaces and hyphens. */
function normalisePhone(phone: string): string {
  return phone
    .replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/\s/g, ' ')
    .trim();
}

export function createContactSchema(t: TFunction) {
  return z.object({
    name: z.string().trim().min(1, t('common.required')),
    relation: z.string().trim(),
    phone: z.string().overwrite(normalisePhone).regex(PHONE_PATTERN, t('clients.phoneInvalid')),
    email: z.string().trim().regex(EMAIL_PATTERN, t('clients.emailInvalid')),
  });
}

export type ContactValues = z.infer<ReturnType<typeof createContactSchema>>;
