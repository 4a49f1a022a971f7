import type { ServiceQuota } from '@/api/schema';
import {
  addDays,
  getDaysBetween,
  getFirstDayOfMonth,
  getLastDayOfMonth,
  getMonthOfDay,
  getWeekStart,
  type Day,
  type Month,
} from '@/lib/dates';

const NEARLY_USED_PERCENT = 90;
const ENDING_DAY_COUNT = 28;
const DAYS_PER_WEEK = 7;

export type UsageLevel = 'normal' | 'nearly_used' | 'over';

export type QuotaTerms = Pick<ServiceQuota, 'validFrom' | 'validUntil' | 'quotaPeriod' | 'quotaMinutes'>;

export interface QuotaUsage {
  quota: ServiceQuota;
  /** The billable minutes of all staff in the current week, month or whole approval. */
  usedMinutes: number;
  /** Negative when over the quota. */
  remainingMinutes: number;
  level: UsageLevel;
  /** The approval ends within 4 weeks and none follows it without a gap. */
  isEnding: boolean;
}

function getUsedMinutes(quota: ServiceQuota, today: Day): number {
  switch (quota.quotaPeriod) {
    case 'week':
      return quota.usedMinutesByWeek[getWeekStart(today)] ?? 0;
    case 'month':
      return quota.usedMinutesByMonth[getMonthOfDay(today)] ?? 0;
    case 'total':
      return Object.values(quota.usedMinutesByMonth).reduce((sum, minutes) => sum + minutes, 0);
  }
}

function getLevel(usedMinutes: number, quotaMinutes: number): UsageLevel {
  if (usedMinutes > quotaMinutes) return 'over';
  return usedMinutes * 100 >= quotaMinutes * NEARLY_USED_PERCENT ? 'nearly_used' : 'normal';
}

/** Returns the usage of the one among a client's quotas that covers `today`. */
export function getCurrentUsage(quotas: ServiceQuota[], today: Day): QuotaUsage | undefined {
  const quota = quotas.find(({ validFrom, validUntil }) => validFrom <= today && today <= validUntil);
  if (!quota) return undefined;
  const usedMinutes = getUsedMinutes(quota, today);
  return {
    quota,
    usedMinutes,
    remainingMinutes: quota.quotaMinutes - usedMinutes,
    level: getLevel(usedMinutes, quota.quotaMinutes),
    isEnding:
      getDaysBetween(today, quota.validUntil) <= ENDING_DAY_COUNT &&
      !quotas.some(({ validFrom }) => validFrom === addDays(quota.validUntil, 1)),
  };
}

/** The share of a quota that falls into a month that it touches. Weekly and total quotas are divided by days. */
export function getApprovedMinutes(quota: QuotaTerms, month: Month): number {
  if (quota.quotaPeriod === 'month') return quota.quotaMinutes;
  const [monthStart, monthEnd] = [getFirstDayOfMonth(month), getLastDayOfMonth(month)];
  const firstDay = quota.validFrom > monthStart ? quota.validFrom : monthStart;
  const lastDay = quota.validUntil < monthEnd ? quota.validUntil : monthEnd;
  const periodDayCount =
    quota.quotaPeriod === 'week' ? DAYS_PER_WEEK : getDaysBetween(quota.validFrom, quota.validUntil) + 1;
  return Math.round((quota.quotaMinutes * (getDaysBetween(firstDay, lastDay) + 1)) / periodDayCount);
}
