import { getData } from '@/api/client';
import type { Unsubscribe } from '@/lib/emitter';

import { createRetrySchedule } from './retry';
import type { SyncContext } from './types';

/**
 * Keeps one socket open until the returned function is called. `requestSync` runs for each event,
 * and after each connect, because events are not replayed. For `user.deactivated` too: that sync
 * fails its refresh, which ends the session.
 */
export function connectSocket(
  { api, apiUrl, device }: Pick<SyncContext, 'api' | 'apiUrl' | 'device'>,
  requestSync: () => void,
): Unsubscribe {
  let isStopped = false;
  let closeSocket: Unsubscribe | undefined;
  const retrySchedule = createRetrySchedule(() => void connect());

  async function connect(): Promise<void> {
    const result = await getData(api.POST('/auth/ws-token')).catch(() => null);
    if (isStopped) return;
    if (!result) return retrySchedule.recordFailure();
    closeSocket = device.network.openSocket(`${apiUrl.replace(/^http/, 'ws')}/ws?token=${result.token}`, {
      onOpen() {
        retrySchedule.reset();
        requestSync();
      },
      onMessage: requestSync,
      onClose: retrySchedule.recordFailure,
    });
  }

  void connect();
  return () => {
    isStopped = true;
    retrySchedule.reset();
    closeSocket?.();
  };
}
