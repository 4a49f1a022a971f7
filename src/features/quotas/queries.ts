import type { ServiceQuota } from '@/api/schema';
import type { Database } from '@/database/database';
import { listRecords } from '@/database/read-records';
import { useFormat } from '@/i18n/use-format';
import { addDays, addMonths, type Day } from '@/lib/dates';
import { useCacheQuery } from '@/session/queries';
import { useAccount } from '@/session/session-context';

import { getApprovedMinutes, getCurrentUsage, type QuotaUsage } from './usage';

export interface QuotaWarning extends QuotaUsage {
  clientId: string;
  kind: 'over' | 'nearly_used' | 'ending';
}

const warningKinds: QuotaWarning['kind'][] = ['over', 'nearly_used', 'ending'];

async function loadUsageByClient(database: Database, today: Day): Promise<Map<string, QuotaUsage>> {
  const quotasByClient = new Map<string, ServiceQuota[]>();
  for (const quota of await listRecords(database, 'service_quota', { endsAfter: addDays(today, -1) })) {
    quotasByClient.set(quota.clientId, [...(quotasByClient.get(quota.clientId) ?? []), quota]);
  }
  const usageByClient = new Map<string, QuotaUsage>();
  for (const [clientId, quotas] of quotasByClient) {
    const usage = getCurrentUsage(quotas, today);
    if (usage) usageByClient.set(clientId, usage);
  }
  return usageByClient;
}

/** One query serves all rows of a list. It is undefined while loading and without a current quota. */
export function useCurrentUsage(clientId: string): QuotaUsage | undefined {
  const { today } = useFormat();
  const { data } = useCacheQuery({
    key: ['quotaUsageByClient', today],
    topics: ['service_quota'],
    read: (database) => loadUsageByClient(database, today),
  });
  return data?.get(clientId);
}

/** The most urgent warning of each active client of the user, the most urgent first. */
export function useQuotaWarnings() {
  const { today } = useFormat();
  const userId = useAccount().user.id;
  return useCacheQuery({
    key: ['quotaWarnings', today],
    topics: ['service_quota', 'client'],
    async read(database) {
      const usageByClient = await loadUsageByClient(database, today);
      const warnings = [...usageByClient].flatMap(([clientId, usage]): QuotaWarning[] => {
        if (usage.level !== 'normal') return [{ ...usage, clientId, kind: usage.level }];
        return usage.isEnding ? [{ ...usage, clientId, kind: 'ending' }] : [];
      });
      const clients = await listRecords(database, 'client', {
        ids: warnings.map(({ clientId }) => clientId),
      });
      const ownIds = new Set(
        clients
          .filter((client) => client.status === 'active' && client.permanentUserIds.includes(userId))
          .map((client) => client.id),
      );
      return warnings
        .filter((warning) => ownIds.has(warning.clientId))
        .sort((a, b) => warningKinds.indexOf(a.kind) - warningKinds.indexOf(b.kind));
    },
  });
}

/** This month's billable and approved minutes across all clients that the user reads. */
export function useMonthBillingSummary() {
  const month = useFormat().today.slice(0, 7);
  return useCacheQuery({
    key: ['monthBillingSummary', month],
    topics: ['service_quota'],
    async read(database) {
      const quotas = await listRecords(database, 'service_quota', {
        startsBefore: `${addMonths(month, 1)}-01`,
        endsAfter: addDays(`${month}-01`, -1),
      });
      return {
        billableMinutes: quotas.reduce((sum, quota) => sum + (quota.usedMinutesByMonth[month] ?? 0), 0),
        approvedMinutes: quotas.reduce((sum, quota) => sum + getApprovedMinutes(quota, month), 0),
      };
    },
  });
}
