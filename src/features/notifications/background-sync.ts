import { createI18n, resolveLanguage } from '@/i18n/i18n';
import { loadPreferences, usePreferences } from '@/session/preferences';
import type { SessionManager } from '@/session/session-manager';

import { raiseNotifications } from './raise-notifications';

/** The periodic task: sends the outbox, pulls and notifies. It does nothing while nobody is signed in. */
export async function syncInBackground(sessionManager: SessionManager): Promise<void> {
  await sessionManager.restore();
  const state = sessionManager.state.getState();
  if (state.name !== 'signedIn') return;
  const { session } = state;

  await loadPreferences(session.device.preferenceStorage);
  const language = resolveLanguage(usePreferences.getState().language, session.device.info.languageCode);
  try {
    await session.sync.syncNow();
  } finally {
    // The sync also rejects when its pull succeeded and one request has to be retried.
    const hasCompleteCache = session.status.getState().firstSyncProgress === null;
    if (hasCompleteCache) await raiseNotifications(session, createI18n(language).t, { isActive: false });
  }
  await session.sync.sendUploads();
}
