import { randomUUID } from 'node:crypto';

import type { TemporaryServer } from '../scripts/temporary-server';
import { createOrganisation, TEST_PASSWORD, withId, type Api } from '../seed/api';
import { sendWithFaults, type NetworkSettings } from './faulty-network';
import { createPhone, type Account, type SimulatedPhone } from './phone';
import type { Random } from './random';

export const ORGANISATION_CODE = 'simulation';
const CLIENT_COUNT = 4;

/** Every save writes one new token into its record's text, so the checks can follow it. */
export interface Ledger {
  savedTokens: Set<string>;
  /** The user saw these on the Sync screen, as part of a rejected record. */
  shownAsRejectedTokens: Set<string>;
  /** The tokens of the very requests that were rejected. */
  refusedTokens: Set<string>;
  rejectionCountByCode: Record<string, number>;
}

export interface World {
  random: Random;
  server: TemporaryServer;
  platform: Api;
  network: NetworkSettings;
  accounts: Account[];
  /** The first two belong to one user, so that their edits conflict. */
  phones: SimulatedPhone[];
  assignedUserIdsByClientId: Map<string, string[]>;
  ledger: Ledger;
  runningSyncs: Set<Promise<unknown>>;
}

/** The platform meets the same dead database connections as the phones, and repeats its request too. */
async function repeatUntilAccepted(send: () => Promise<unknown>, remainingAttempts = 20): Promise<unknown> {
  return remainingAttempts > 1
    ? send().catch(() => repeatUntilAccepted(send, remainingAttempts - 1))
    : send();
}

export async function saveAccount(platform: Api, { id, username, password }: Account): Promise<void> {
  await repeatUntilAccepted(() =>
    platform.PUT('/admin/users/{id}', {
      ...withId(id),
      body: { username, password, displayName: username, role: 'caseworker', active: true },
    }),
  );
}

export async function assignClient(world: World, clientId: string, assignedUserIds: string[]): Promise<void> {
  await repeatUntilAccepted(() =>
    world.platform.PUT('/admin/clients/{id}', {
      ...withId(clientId),
      body: {
        fileNumber: clientId,
        firstName: 'Mia',
        lastName: 'Özdemir',
        birthDate: '2019-05-04',
        status: 'active',
        assignedUserIds,
      },
    }),
  );
  world.assignedUserIdsByClientId.set(clientId, assignedUserIds);
}

export async function createWorld(
  server: TemporaryServer,
  random: Random,
  network: NetworkSettings,
): Promise<World> {
  const platform = await createOrganisation(
    server.apiUrl,
    server.databaseUrl,
    ORGANISATION_CODE,
    'Simulation',
  );
  const createAccount = (username: string) => ({
    id: randomUUID(),
    organisationCode: ORGANISATION_CODE,
    username,
    password: TEST_PASSWORD,
  });
  const [jana, aylin] = [createAccount('jana'), createAccount('aylin')];
  const world: World = {
    random,
    server,
    platform,
    network,
    accounts: [jana, aylin],
    phones: [jana, jana, aylin].map((account) =>
      createPhone(server.apiUrl, account, (request) => sendWithFaults(request, network, random)),
    ),
    assignedUserIdsByClientId: new Map(),
    ledger: {
      savedTokens: new Set(),
      shownAsRejectedTokens: new Set(),
      refusedTokens: new Set(),
      rejectionCountByCode: {},
    },
    runningSyncs: new Set(),
  };
  for (const account of world.accounts) await saveAccount(platform, account);
  for (let index = 0; index < CLIENT_COUNT; index++)
    await assignClient(world, randomUUID(), [jana.id, aylin.id]);
  return world;
}

export function listTokens(text: string): string[] {
  return text.match(/token\d+x/g) ?? [];
}
