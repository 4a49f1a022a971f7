import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { getOpenThreadId } from '@/features/messages/open-thread';
import { useSession } from '@/session/session-context';

import { useOpenRecord } from './open-record';
import { raiseNotifications } from './raise-notifications';

/** A failed notification leaves the in-app counts, which show the same. */
const ignoreFailure = () => undefined;

/** Raises notifications after each pull, and opens the record of a tapped one. */
export function NotificationListener() {
  const { t } = useTranslation();
  const session = useSession();
  const handleTap = useEffectEvent(useOpenRecord());
  const handlePull = useEffectEvent(() => {
    const visibility = { isActive: AppState.currentState === 'active', openThreadId: getOpenThreadId() };
    raiseNotifications(session, t, visibility).catch(ignoreFailure);
  });

  useEffect(() => {
    // A pull may have finished before this component mounted.
    if (session.status.getState().firstSyncProgress === null) handlePull();
    return session.sync.subscribeToPulls(() => handlePull());
  }, [session]);
  useEffect(() => session.device.notifications.subscribeToTaps((target) => handleTap(target)), [session]);
  useEffect(() => void session.device.background.schedulePeriodicTask().catch(ignoreFailure), [session]);
  return null;
}
