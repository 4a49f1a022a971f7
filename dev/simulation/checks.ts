import assert from 'node:assert/strict';

import type { Session } from '@/session/session';
import { countUnsentRecords } from '@/sync/outbox-items';

import { queryDatabase, runCommand } from '../scripts/backend';
import { sendWithFaults } from './faulty-network';
import { ignoreExpectedFailure } from './operations';
import { createPhone } from './phone';
import { reviewRejections } from './user-actions';
import { listTokens, ORGANISATION_CODE, type World } from './world';

const MAX_DRAIN_ROUNDS = 10;

/** Turns the faults off and syncs until no phone has an unsent change. */
export async function replayOutboxes(world: World): Promise<void> {
  await Promise.all(world.runningSyncs);
  world.network.faultRate = 0;
  for (const phone of world.phones) {
    phone.isOffline = false;
    for (let round = 0, unsentCount = 1; unsentCount > 0; round++) {
      assert(
        round < MAX_DRAIN_ROUNDS,
        `${unsentCount} changes are still unsent after ${round} rounds without faults`,
      );
      // The first sync can find that the session has ended.
      await (await phone.getSession()).sync.syncNow().catch(ignoreExpectedFailure);
      const session = await phone.getSession();
      await session.sync.sendRequests();
      await session.sync.sendUploads();
      await reviewRejections(world, session);
      ({ unsentCount } = await countUnsentRecords(session.database));
    }
  }
}

/** Each save is on the server exactly once, or the user saw it as rejected. A refused request was not applied. */
export async function checkLedger({ server, ledger }: World): Promise<void> {
  const rows = await queryDatabase<{ text: string }>(
    server.databaseUrl,
    `SELECT body_html AS text FROM documentation UNION ALL SELECT note FROM time_entries
     UNION ALL SELECT signer_name FROM signatures UNION ALL SELECT name FROM files`,
  );
  const countsByToken = new Map<string, number>();
  for (const token of rows.flatMap((row) => listTokens(row.text)))
    countsByToken.set(token, (countsByToken.get(token) ?? 0) + 1);

  const savedTokens = [...ledger.savedTokens];
  const lostTokens = savedTokens.filter(
    (token) => !countsByToken.has(token) && !ledger.shownAsRejectedTokens.has(token),
  );
  assert.deepEqual(lostTokens, [], 'saves were lost');
  assert.deepEqual(
    savedTokens.filter((token) => (countsByToken.get(token) ?? 0) > 1),
    [],
    'saves were stored twice',
  );
  assert.deepEqual(
    [...ledger.refusedTokens].filter((token) => countsByToken.has(token)),
    [],
    'saves were stored and also shown as rejected',
  );
}

async function readCache(session: Session): Promise<Map<string, unknown>> {
  await session.sync.syncNow();
  const rows = await session.database.query<{ key: string; data: string }>(
    "SELECT entity || ' ' || id AS key, data FROM records",
  );
  return new Map(rows.map((row) => [row.key, JSON.parse(row.data)]));
}

/** Each cache equals a new phone's, and holds exactly the assigned clients. */
export async function checkCaches(world: World): Promise<void> {
  for (const phone of world.phones) {
    const newPhone = createPhone(world.server.apiUrl, phone.account, (request) =>
      sendWithFaults(request, world.network, world.random),
    );
    const expected = await readCache(await newPhone.getSession());
    const actual = await readCache(await phone.getSession());
    for (const key of new Set([...expected.keys(), ...actual.keys()]))
      assert.deepEqual({ [key]: actual.get(key) }, { [key]: expected.get(key) });
    for (const [clientId, userIds] of world.assignedUserIdsByClientId)
      assert.equal(actual.has(`client ${clientId}`), userIds.includes(phone.account.id));
  }
}

export async function checkAuditChain({ server }: World): Promise<void> {
  await runCommand(server.environment, 'verify-audit', '--organisation', ORGANISATION_CODE);
}
