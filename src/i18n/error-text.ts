import type { TFunction } from 'i18next';

/** Translates anything with a problem `code`: an ApiError, a NetworkError, a rejection or a rule of the phone. */
export function getErrorText(t: TFunction, error: unknown): string {
  const code =
    typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : 'unknown';
  return t(`errors.${code}` as 'errors.unknown', { defaultValue: t('errors.unknown') });
}
