import type { TFunction } from 'i18next';

import { formatDuration } from '@/i18n/format';
import type { ColorName } from '@/theme/tokens';

import type { QuotaUsage, UsageLevel } from './usage';

export const colorsByLevel: Record<UsageLevel, { bar: ColorName; text: ColorName }> = {
  normal: { bar: 'primary', text: 'foreground-muted' },
  nearly_used: { bar: 'warning', text: 'warning' },
  over: { bar: 'danger', text: 'danger' },
};

export function formatRemainingTime(t: TFunction, { remainingMinutes }: QuotaUsage): string {
  const duration = formatDuration(Math.abs(remainingMinutes));
  return t(remainingMinutes < 0 ? 'quotas.over' : 'quotas.left', { duration });
}
