import { createStore, type StoreApi } from 'zustand';

import { createSender, createTypedApi, getData, type TypedApi } from '@/api/client';
import type { TokenPair } from '@/api/schema';
import { getRecord } from '@/database/read-records';
import { deleteRecordsWhere, storeRecords } from '@/database/write-records';
import type { DeviceServices } from '@/device/types';
import { countUnsentRecords } from '@/sync/outbox-items';
import { deleteOrphanedFiles } from '@/sync/purge';

import { openSession, type Session } from './session';

const CREDENTIALS_KEY = 'credentials';
const getVaultKeyName = (userId: string) => `vault-key.${userId}`;

/** Any other ending keeps the outbox for the same user's next sign-in. */
const CODES_THAT_DELETE_THE_OUTBOX = ['session_revoked', 'user_deactivated'];

interface Credentials extends TokenPair {
  userId: string;
}

export interface SignInInput {
  organisationCode: string;
  username: string;
  password: string;
}

export type SessionState =
  | { name: 'restoring' }
  /** The secure store or the database could not be read. Nothing was deleted. */
  | { name: 'unavailable' }
  | { name: 'signedOut'; endCode?: string; keptRecordCount?: number }
  | { name: 'signedIn'; session: Session; isRestored: boolean };

export interface SessionManager {
  state: StoreApi<SessionState>;
  /** For the operations that need no session. */
  publicApi: TypedApi;
  /** Opens the stored session, unless that has happened. It does not start syncing. */
  restore(): Promise<void>;
  signIn(input: SignInInput): Promise<void>;
  /** Deletes the user's data on the phone, unsent changes included. */
  signOut(): Promise<void>;
}

export function createSessionManager(device: DeviceServices, apiUrl: string): SessionManager {
  const { secureStorage, vault } = device;
  const state = createStore<SessionState>(() => ({ name: 'restoring' }));
  const publicApi = createTypedApi(createSender(device.network, apiUrl), apiUrl);
  let lastTransition: Promise<unknown> = Promise.resolve();

  /** Transitions run one at a time, so that a sign-in never meets a wipe that is still running. */
  function runTransition(transition: () => Promise<void>): Promise<void> {
    const result = lastTransition.then(transition);
    lastTransition = result.catch(() => undefined);
    return result;
  }

  function getCurrentSession(): Session | undefined {
    const current = state.getState();
    return current.name === 'signedIn' ? current.session : undefined;
  }

  async function readCredentials(): Promise<Credentials | null> {
    return JSON.parse((await secureStorage.get(CREDENTIALS_KEY)) ?? 'null');
  }

  async function openUserSession({ userId, ...tokens }: Credentials, vaultKey: string): Promise<Session> {
    // A late answer to an earlier session must not touch the current one.
    const runIfCurrent = (transition: () => Promise<void>) =>
      runTransition(async () => (getCurrentSession() === session ? transition() : undefined));
    const session: Session = await openSession({
      device,
      apiUrl,
      userId,
      vaultKey,
      tokens,
      storeTokens: (newTokens) =>
        runIfCurrent(() => secureStorage.set(CREDENTIALS_KEY, JSON.stringify({ userId, ...newTokens }))),
      onSessionEnded: (code) => void runIfCurrent(() => endSession(session, code)),
    });
    return session;
  }

  async function restoreSession(): Promise<SessionState> {
    const credentials = await readCredentials();
    const vaultKey = credentials && (await secureStorage.get(getVaultKeyName(credentials.userId)));
    if (!credentials || !vaultKey) return { name: 'signedOut' };
    const session = await openUserSession(credentials, vaultKey);
    if (await getRecord(session.database, 'user', credentials.userId))
      return { name: 'signedIn', session, isRestored: true };
    // iOS keeps the keychain when the app is reinstalled.
    await session.database.close();
    return { name: 'signedOut' };
  }

  async function getOrCreateVaultKey(userId: string): Promise<string> {
    const storedKey = await secureStorage.get(getVaultKeyName(userId));
    if (storedKey) return storedKey;
    // A database without its key can never be read again.
    await vault.delete(userId);
    const key = device.generateKey();
    await secureStorage.set(getVaultKeyName(userId), key);
    return key;
  }

  async function startSession(input: SignInInput): Promise<void> {
    const body = { ...input, deviceName: device.info.deviceName };
    const { user, organisation, ...tokens } = await getData(publicApi.POST('/auth/login', { body }));
    const credentials = { userId: user.id, ...tokens };
    const session = await openUserSession(credentials, await getOrCreateVaultKey(user.id));
    await session.database.runTransaction(async (transaction) => {
      await storeRecords(transaction, 'user', [user]);
      await storeRecords(transaction, 'organisation', [organisation]);
    });
    await secureStorage.set(CREDENTIALS_KEY, JSON.stringify(credentials));
    state.setState({ name: 'signedIn', session, isRestored: false }, true);
  }

  /** `endCode` is undefined for the user's own sign-out. */
  async function endSession(session: Session, endCode?: string): Promise<void> {
    const { database, files, userId } = session;
    session.sync.stop();
    const keepsOutbox = endCode !== undefined && !CODES_THAT_DELETE_THE_OUTBOX.includes(endCode);
    const keptRecordCount = keepsOutbox ? (await countUnsentRecords(database)).unsentCount : 0;
    state.setState({ name: 'signedOut', endCode, keptRecordCount }, true);

    if (keptRecordCount > 0) {
      await database.runTransaction(async (transaction) => {
        await deleteRecordsWhere(transaction, 'true');
        await transaction.query('DELETE FROM local_values');
      });
      await deleteOrphanedFiles(database, files, await files.list());
      await database.query('VACUUM');
      await database.close();
    } else {
      // The key goes first: without it, whatever an interrupted wipe leaves is unreadable.
      await secureStorage.remove(getVaultKeyName(userId));
      await database.close();
      await vault.delete(userId);
    }
    await secureStorage.remove(CREDENTIALS_KEY);
    await device.notifications.clearAll();
  }

  return {
    state,
    publicApi,
    restore: () =>
      runTransition(async () => {
        if (!['restoring', 'unavailable'].includes(state.getState().name)) return;
        state.setState(await restoreSession().catch((): SessionState => ({ name: 'unavailable' })), true);
      }),
    signIn: (input) => runTransition(() => startSession(input)),
    signOut: () =>
      runTransition(async () => {
        const session = getCurrentSession();
        const credentials = await readCredentials();
        if (session) await endSession(session);
        if (!credentials) return;
        // Offline, the server's session expires unused, because its tokens no longer exist.
        publicApi
          .POST('/auth/logout', { body: { refreshToken: credentials.refreshToken } })
          .catch(() => undefined);
      }),
  };
}
