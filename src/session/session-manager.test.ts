import { waitFor } from '@testing-library/react-native';

import { listRecords } from '@/database/read-records';
import type { HttpResponse } from '@/device/types';
import { countUnsentRecords } from '@/sync/outbox-items';
import { saveChanges } from '@/sync/save';
import { buildClient, buildOrganisation, buildTokens, buildUser, TEST_USER_ID } from '@/testing/builders';
import { acceptTaskWrites, buildOutboxChange, listTaskWrites } from '@/testing/outbox-builders';
import { createTestDevice, type TestDevice } from '@/testing/test-device';
import { createJsonResponse, createProblemResponse, TEST_API_URL } from '@/testing/test-network';
import { storeTestRecords } from '@/testing/test-session';

import type { Session } from './session';
import { createSessionManager, type SessionManager } from './session-manager';

let device: TestDevice;
let manager: SessionManager;

beforeEach(() => {
  device = createTestDevice();
  manager = createSessionManager(device, TEST_API_URL);
});

const getStateName = () => manager.state.getState().name;

function getSession(): Session {
  const state = manager.state.getState();
  if (state.name !== 'signedIn') throw new Error(`expected the state signedIn, got ${state.name}`);
  return state.session;
}

async function signIn({ userId = TEST_USER_ID, tokens = buildTokens() } = {}): Promise<Session> {
  const result = { ...tokens, user: buildUser({ id: userId }), organisation: buildOrganisation() };
  device.network.respond('POST /auth/login', () => createJsonResponse(result));
  await manager.signIn({ organisationCode: 'test', username: 'jana', password: 'test password 2027' });
  return getSession();
}

async function restartApp(): Promise<void> {
  manager = createSessionManager(device, TEST_API_URL);
  await manager.restore();
}

async function endSessionOnServer(session: Session, code: string): Promise<void> {
  device.network.respond('GET /clients', () => createProblemResponse(401, code));
  device.network.respond('POST /auth/refresh', () =>
    createProblemResponse(code === 'user_deactivated' ? 403 : 401, code),
  );
  await expect(session.api.GET('/clients')).rejects.toThrow();
  // Transitions run in order, so this one resolves after the wipe.
  await manager.restore();
}

describe('token refresh', () => {
  it('keeps the session and its changes when the refresh gets no answer', async () => {
    const session = await signIn({ tokens: buildTokens('2027-01-01T00:00:00Z') });
    await saveChanges(session, [buildOutboxChange(), buildOutboxChange({ id: 'task-2' })]);

    await expect(session.sync.syncNow()).rejects.toThrow();

    expect(getStateName()).toBe('signedIn');
    expect(await countUnsentRecords(session.database)).toEqual({ unsentCount: 2, rejectedCount: 0 });
  });

  it('refreshes once for five concurrent 401 answers', async () => {
    const session = await signIn();
    const newTokens = buildTokens();
    device.network.respond('POST /auth/refresh', () => createJsonResponse(newTokens));
    device.network.respond('GET /clients', ({ headers }) =>
      headers.Authorization === `Bearer ${newTokens.accessToken}`
        ? createJsonResponse({})
        : createProblemResponse(401, 'unauthorized'),
    );

    await Promise.all(Array.from({ length: 5 }, () => session.api.GET('/clients')));

    expect(device.network.requests.filter((request) => request.path === '/auth/refresh')).toHaveLength(1);
  });

  it("keeps a new session when an old session's 401 arrives late", async () => {
    const oldSession = await signIn({ tokens: buildTokens('2027-01-01T00:00:00Z') });
    let answerRefresh: ((response: HttpResponse) => void) | undefined;
    device.network.respond('POST /auth/refresh', () => new Promise((resolve) => (answerRefresh = resolve)));
    const oldRequest = oldSession.api.GET('/clients');
    await waitFor(() => expect(answerRefresh).toBeDefined());
    await manager.signOut();
    const newSession = await signIn();

    answerRefresh?.(createProblemResponse(401, 'session_revoked'));
    await expect(oldRequest).rejects.toThrow();
    await manager.restore();

    expect(getSession()).toBe(newSession);
  });

  it('stays signed in with a clock that is a day ahead', async () => {
    device.setNow('2027-01-15T11:00:00Z');
    const session = await signIn({ tokens: buildTokens('2027-01-14T11:15:00Z') });
    device.network.respond('POST /auth/refresh', () =>
      createJsonResponse(buildTokens('2027-01-14T11:15:00Z')),
    );
    device.network.respond('GET /clients', () => createJsonResponse({}));

    await session.api.GET('/clients');

    expect(getStateName()).toBe('signedIn');
  });
});

describe('the end of a session', () => {
  it.each(['session_expired', 'password_changed'])(
    "after %s sends the outbox at the same user's next sign-in",
    async (code) => {
      const session = await signIn();
      await saveChanges(session, [buildOutboxChange()]);
      await endSessionOnServer(session, code);
      acceptTaskWrites(device.network);

      await (await signIn()).sync.sendRequests();

      expect(listTaskWrites(device.network)).toHaveLength(1);
    },
  );

  it('wipes the cache when it keeps the outbox', async () => {
    const session = await signIn();
    await storeTestRecords(session, { client: [buildClient()] });
    await saveChanges(session, [buildOutboxChange()]);

    await endSessionOnServer(session, 'session_expired');

    expect(await listRecords((await signIn()).database, 'client')).toEqual([]);
  });

  it('hides the kept outbox from another user', async () => {
    const session = await signIn();
    await saveChanges(session, [buildOutboxChange()]);
    await endSessionOnServer(session, 'session_expired');

    const otherSession = await signIn({ userId: 'other-user' });

    expect((await countUnsentRecords(otherSession.database)).unsentCount).toBe(0);
  });

  it.each(['session_revoked', 'user_deactivated'])('after %s deletes the data and its key', async (code) => {
    const session = await signIn();
    await saveChanges(session, [buildOutboxChange()]);

    await endSessionOnServer(session, code);

    expect(device.vault.hasData(TEST_USER_ID)).toBe(false);
    expect(await device.secureStorage.get(`vault-key.${TEST_USER_ID}`)).toBeNull();
  });

  it('deletes the data on an offline sign-out', async () => {
    await signIn();

    await manager.signOut();

    expect(device.vault.hasData(TEST_USER_ID)).toBe(false);
  });
});

describe('restore', () => {
  it('opens the unsent changes once a locked secure store is readable again', async () => {
    await saveChanges(await signIn(), [buildOutboxChange()]);
    jest.spyOn(device.secureStorage, 'get').mockRejectedValueOnce(new Error('the keychain is locked'));
    await restartApp();
    expect(getStateName()).toBe('unavailable');

    await manager.restore();

    expect((await countUnsentRecords(getSession().database)).unsentCount).toBe(1);
  });

  it('allows a clean sign-in when the database has lost its key', async () => {
    await signIn();
    await device.secureStorage.remove(`vault-key.${TEST_USER_ID}`);
    await restartApp();
    expect(getStateName()).toBe('signedOut');

    await signIn();

    expect(getStateName()).toBe('signedIn');
  });

  it('asks for a sign-in when the keychain has outlived the database', async () => {
    await signIn();
    await device.vault.delete(TEST_USER_ID);

    await restartApp();

    expect(getStateName()).toBe('signedOut');
  });
});
