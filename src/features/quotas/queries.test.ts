import { buildQuota } from '@/testing/billing-builders';
import { createTestSession } from '@/testing/test-session';

import { listMonthQuotas } from './queries';

describe('listMonthQuotas', () => {
  it("lists the quotas that touch the month, with that month's usage", async () => {
    const usedMinutesByMonth = { '2026-12': 300, '2027-01': 90 };
    const quotas = [
      buildQuota({ validFrom: '2026-01-01', validUntil: '2026-12-31' }),
      buildQuota({ validFrom: '2026-02-01', validUntil: '2027-01-01', usedMinutesByMonth }),
      buildQuota({ validFrom: '2027-01-31', validUntil: '2027-12-31', usedMinutesByMonth: {} }),
      buildQuota({ validFrom: '2027-02-01', validUntil: '2027-12-31' }),
    ];
    const { database } = await createTestSession({ records: { service_quota: quotas } });

    expect(await listMonthQuotas(database, '2027-01')).toMatchObject([
      { validFrom: '2026-02-01', quotaMinutes: quotas[1]!.quotaMinutes, usedMinutes: 90 },
      { validFrom: '2027-01-31', quotaPeriod: quotas[2]!.quotaPeriod, usedMinutes: 0 },
    ]);
  });
});
