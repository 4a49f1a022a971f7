import type { Organisation, User } from '@/api/schema';
import type { Entity, RecordByEntity } from '@/database/entities';
import { storeRecords } from '@/database/write-records';
import { openSession, type Session } from '@/session/session';

import { buildOrganisation, buildTokens, buildUser } from './builders';
import { createTestDevice, type TestDevice } from './test-device';
import { TEST_API_URL } from './test-network';

export type TestSession = Session & { device: TestDevice };

export type RecordSet = { [E in Entity]?: RecordByEntity[E][] };

export interface TestSessionOptions {
  now?: string;
  user?: Partial<User>;
  organisation?: Partial<Organisation>;
  /** What the cache holds from the server. */
  records?: RecordSet;
  isOnline?: boolean;
}

export function storeTestRecords(session: Session, records: RecordSet): Promise<void> {
  return session.database.runTransaction(async (transaction) => {
    for (const [entity, entityRecords] of Object.entries(records))
      await storeRecords(transaction, entity as Entity, entityRecords);
  });
}

/** A signed-in session after its first sync. It syncs only when the test calls `session.sync`. */
export async function createTestSession(options: TestSessionOptions = {}): Promise<TestSession> {
  const device = createTestDevice(options.now);
  const user = buildUser(options.user);
  const session = await openSession({
    device,
    apiUrl: TEST_API_URL,
    userId: user.id,
    vaultKey: device.generateKey(),
    tokens: buildTokens(),
    storeTokens: async () => undefined,
    onSessionEnded: () => undefined,
  });
  session.status.setState({ firstSyncProgress: null, isOnline: options.isOnline ?? true });
  await storeTestRecords(session, { user: [user], organisation: [buildOrganisation(options.organisation)] });
  await storeTestRecords(session, options.records ?? {});
  return { ...session, device };
}
