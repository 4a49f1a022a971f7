import { savePreferences } from '@/session/preferences';
import { createSessionManager } from '@/session/session-manager';
import { buildOrganisation, buildSyncPage, buildTokens, buildUser } from '@/testing/builders';
import { buildAlert } from '@/testing/messages-builders';
import { createTestDevice } from '@/testing/test-device';
import { createJsonResponse, TEST_API_URL } from '@/testing/test-network';

import { syncInBackground } from './background-sync';

describe('syncInBackground', () => {
  it('restores the session, pulls and notifies in the user’s language', async () => {
    const device = createTestDevice();
    device.notifications.setPermission('granted');
    await savePreferences(device.preferenceStorage, { language: 'de' });
    device.network.respond('POST /auth/login', () =>
      createJsonResponse({ ...buildTokens(), user: buildUser(), organisation: buildOrganisation() }),
    );
    device.network.respond('GET /sync', () => createJsonResponse(buildSyncPage()));
    const foregroundManager = createSessionManager(device, TEST_API_URL);
    await foregroundManager.signIn({ organisationCode: 'test', username: 'jana', password: 'password' });
    await syncInBackground(foregroundManager);
    const alert = buildAlert({ kind: 'cover_requested' });
    device.network.respond('GET /sync', () =>
      createJsonResponse({ ...buildSyncPage(), changes: [{ entity: 'alert', id: alert.id, record: alert }] }),
    );

    await syncInBackground(createSessionManager(device, TEST_API_URL));

    expect([...device.notifications.shownById.values()]).toMatchObject([
      { title: 'Neue Vertretungsanfrage' },
    ]);
  });

  it('sends no request while nobody is signed in', async () => {
    const device = createTestDevice();

    await syncInBackground(createSessionManager(device, TEST_API_URL));

    expect(device.network.requests).toEqual([]);
  });
});
