import { ApiError, NetworkError } from '@/api/errors';

import { queryDatabase } from '../scripts/backend';
import type { SimulatedPhone } from './phone';
import * as actions from './user-actions';
import { assignClient, saveAccount, type World } from './world';

type Operation = (world: World, phone: SimulatedPhone) => Promise<unknown>;

const MAX_RUNNING_SYNCS = 3;

/** Failures that the injected faults cause. Any other error ends the simulation. */
export function ignoreExpectedFailure(error: unknown): undefined {
  const isClosedByRestart = error instanceof Error && error.message === 'the connection is closed';
  if (error instanceof ApiError || error instanceof NetworkError || isClosedByRestart) return undefined;
  throw error;
}

function runAsUser(action: actions.UserAction): Operation {
  return async (world, phone) => action(world, await phone.getSession());
}

/** Leaves the sync running, so that later operations race with it. */
const startSync: Operation = async ({ runningSyncs }, phone) => {
  const { sync } = await phone.getSession();
  const running = sync
    .syncNow()
    .then(sync.sendUploads)
    .catch(ignoreExpectedFailure)
    .finally(() => runningSyncs.delete(running));
  runningSyncs.add(running);
  if (runningSyncs.size >= MAX_RUNNING_SYNCS) await Promise.race(runningSyncs);
};

const changeAssignment: Operation = (world) => {
  const clientId = world.random.pickItem([...world.assignedUserIdsByClientId.keys()])!;
  return assignClient(
    world,
    clientId,
    world.accounts.filter(() => world.random.isTrue(0.8)).map((account) => account.id),
  );
};

/** Ends the sessions of all of the user's phones, which keep their outboxes. */
const changePassword: Operation = async ({ platform, random }, { account }) => {
  account.password = `another password ${random.getIndex(1_000_000)}`;
  await saveAccount(platform, account);
};

/** What the server sees when PostgreSQL restarts: its open transactions and connections end. */
const cutDatabaseConnections: Operation = async ({ server }) => {
  await queryDatabase(
    server.databaseUrl,
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()',
  );
};

const weightedOperations: [weight: number, Operation][] = [
  [110, runAsUser(actions.writeDraft)],
  [250, runAsUser(actions.extendDraft)],
  [50, runAsUser(actions.signDraft)],
  [25, runAsUser(actions.finaliseEntry)],
  [110, runAsUser(actions.addTimeEntry)],
  [80, runAsUser(actions.extendTimeEntryNote)],
  [20, runAsUser(actions.uploadFile)],
  [50, runAsUser(actions.reviewRejections)],
  [240, startSync],
  [30, async ({ random }, phone) => (phone.isOffline = random.isTrue(0.3))],
  [20, (_world, phone) => phone.restartApp()],
  [8, changeAssignment],
  [2, changePassword],
  [2, ({ server }) => server.restart()],
  [2, cutDatabaseConnections],
];

const operations = weightedOperations.flatMap(([weight, operation]) =>
  Array<Operation>(weight).fill(operation),
);

export async function runRandomOperation(world: World): Promise<void> {
  const { random, phones } = world;
  await random.pickItem(operations)!(world, random.pickItem(phones)!).catch(ignoreExpectedFailure);
}
