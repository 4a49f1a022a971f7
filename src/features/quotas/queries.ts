import type { ServiceQuota } from '@/api/schema';
import type { Database } from '@/database/database';
import { listRecords } from '@/database/read-records';
import { useOwnClientIds } from '@/features/clients/queries';
import { useFormat } from '@/i18n/use-format';
import {
  addDays,
  getFirstDayOfMonth,
  getLastDayOfMonth,
  getMonthOfDay,
  type Day,
  type Month,
} from '@/lib/dates';
import { useCacheQuery } from '@/session/queries';

import { getApprovedMinutes, getCurrentUsage, type QuotaTerms, type QuotaUsage } from './usage';

export interface QuotaWarning extends QuotaUsage {
  clientId: string;
  kind: 'over' | 'nearly_used' | 'ending';
}

const warningKinds: QuotaWarning['kind'][] = ['over', 'nearly_used', 'ending'];

async function loadUsageByClient(
  database: Database,
  clientId: string | string[],
  today: Day,
): Promise<Map<string, QuotaUsage>> {
  const quotasByClient = new Map<string, ServiceQuota[]>();
  for (const quota of await listRecords(database, 'service_quota', {
    clientId,
    endsAfter: addDays(today, -1),
  })) {
    quotasByClient.set(quota.clientId, [...(quotasByClient.get(quota.clientId) ?? []), quota]);
  }
  const usageByClient = new Map<string, QuotaUsage>();
  for (const [clientId, quotas] of quotasByClient) {
    const usage = getCurrentUsage(quotas, today);
    if (usage) usageByClient.set(clientId, usage);
  }
  return usageByClient;
}

/** Undefined while loading and without a current quota. A quota holds years of usage, so a list reads only its visible rows'. */
export function useCurrentUsage(clientId: string): QuotaUsage | undefined {
  const { today } = useFormat();
  const { data } = useCacheQuery({
    key: ['quotaUsage', clientId, today],
    topics: ['service_quota'],
    read: (database) => loadUsageByClient(database, clientId, today),
  });
  return data?.get(clientId);
}

/** The most urgent warning of each active client of the user, the most urgent first. */
export function useQuotaWarnings() {
  const { today } = useFormat();
  const clientIds = useOwnClientIds();
  return useCacheQuery({
    key: ['quotaWarnings', clientIds, today],
    topics: ['service_quota'],
    async read(database) {
      const usageByClient = await loadUsageByClient(database, clientIds, today);
      const warnings = [...usageByClient].flatMap(([clientId, usage]): QuotaWarning[] => {
        if (usage.level !== 'normal') return [{ ...usage, clientId, kind: usage.level }];
        return usage.isEnding ? [{ ...usage, clientId, kind: 'ending' }] : [];
      });
      return warnings.sort((a, b) => warningKinds.indexOf(a.kind) - warningKinds.indexOf(b.kind));
    },
  });
}

/** The quotas that touch `month`, each with only that month of its usage. */
export function listMonthQuotas(database: Database, month: Month) {
  return database.query<QuotaTerms & { usedMinutes: number }>(
    `SELECT start_at AS validFrom, end_at AS validUntil,
       data ->> 'quotaPeriod' AS quotaPeriod, data ->> 'quotaMinutes' AS quotaMinutes,
       coalesce(data ->> ?, 0) AS usedMinutes
     FROM records WHERE entity = 'service_quota' AND start_at <= ? AND end_at >= ?`,
    [`$.usedMinutesByMonth."${month}"`, getLastDayOfMonth(month), getFirstDayOfMonth(month)],
  );
}

/** This month's billable and approved minutes across all clients that the user reads. */
export function useMonthBillingSummary() {
  const month = getMonthOfDay(useFormat().today);
  return useCacheQuery({
    key: ['monthBillingSummary', month],
    topics: ['service_quota'],
    async read(database) {
      const quotas = await listMonthQuotas(database, month);
      return {
        billableMinutes: quotas.reduce((sum, quota) => sum + quota.usedMinutes, 0),
        approvedMinutes: quotas.reduce((sum, quota) => sum + getApprovedMinutes(quota, month), 0),
      };
    },
  });
}
