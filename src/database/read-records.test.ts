import type { SqlValue } from '@/device/types';
import { createTestSession } from '@/testing/test-session';

import { listRecords, type RecordFilter } from './read-records';

async function getQueryPlan(filter: RecordFilter): Promise<string> {
  const { database } = await createTestSession();
  let plan = '';
  async function explainQuery(sql: string, parameters?: SqlValue[]) {
    const steps = await database.query<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, parameters);
    plan = steps.map((step) => step.detail).join('\n');
    return [];
  }
  await listRecords({ query: explainQuery }, 'signature', filter);
  return plan;
}

describe('listRecords', () => {
  it.each([
    [{ parentId: ['a', 'b'] }, 'records_by_parent'],
    [{ clientId: ['a', 'b'] }, 'records_by_client'],
  ])('finds %j through %s', async (filter, indexName) => {
    expect(await getQueryPlan(filter)).toContain(`USING INDEX ${indexName}`);
  });
});
