import type { TFunction } from 'i18next';
import { z } from 'zod';

const MIN_PASSWORD_LENGTH = 12;

export function createRequiredText(t: TFunction) {
  return z.string().regex(/\S/, t('common.required'));
}

export function createNewPassword(t: TFunction) {
  return z.string().min(MIN_PASSWORD_LENGTH, t('errors.password_too_short'));
}
