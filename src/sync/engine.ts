import { MINUTE_MS } from '@/lib/dates';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { createSingleFlight } from '@/lib/single-flight';

import { pullChanges } from './pull';
import { purgeExpiredClients, runWithFileCleanup } from './purge';
import { replayOutbox } from './replay';
import { createRetrySchedule } from './retry';
import { connectSocket } from './socket';
import type { SyncContext } from './types';

/** Covers a socket that died without closing. */
const POLL_INTERVAL_MS = 5 * MINUTE_MS;

/** The promises reject with the failure, which the engine has also scheduled a retry for. */
export interface SyncEngine {
  /** Sends the queued requests, without uploads. */
  sendRequests(): Promise<void>;
  sendUploads(): Promise<void>;
  /** Sends the queued requests, then pulls. Uploads continue in the background. */
  syncNow(): Promise<void>;
  /** Syncs in the background, unless a failed attempt is waiting for its retry. */
  requestSync(): void;
  /** Called after each complete pull. */
  subscribeToPulls(listener: () => void): Unsubscribe;
  /** Syncs on its own from now on: on socket events, on reconnect and every 5 minutes. */
  start(): void;
  /** For the return to the foreground: a suspended app's socket can be dead without having closed. */
  resume(): void;
  /** Final. */
  stop(): void;
}

const ignoreFailure = () => undefined;

export function createSyncEngine(context: SyncContext): SyncEngine {
  const pulls = createEmitter();
  const syncRetry = createRetrySchedule(() => void syncNow().catch(ignoreFailure));
  const uploadRetry = createRetrySchedule(() => void sendUploads().catch(ignoreFailure));
  let state: 'manual' | 'started' | 'stopped' = 'manual';
  let cleanups: Unsubscribe[] = [];
  let disconnectSocket: Unsubscribe | undefined;

  const sendRequests = createSingleFlight(async () => {
    if (state !== 'stopped') await replayOutbox(context, 'requests');
  });

  const sendUploads = createSingleFlight(async () => {
    if (state === 'stopped') return;
    try {
      await replayOutbox(context, 'uploads');
      uploadRetry.reset();
    } catch (error) {
      if (state === 'started') uploadRetry.recordFailure();
      throw error;
    }
  });

  const syncNow = createSingleFlight(async () => {
    if (state === 'stopped') return;
    try {
      // One request that keeps failing must not stop the phone from receiving changes.
      const [sending] = await Promise.allSettled([sendRequests()]);
      if (sending.status === 'rejected' && !context.status.getState().isOnline) throw sending.reason;
      if (state === 'started' && !uploadRetry.isWaiting()) void sendUploads().catch(ignoreFailure);
      await pullChanges(context);
      pulls.emit();
      if (sending.status === 'rejected') throw sending.reason;
      syncRetry.reset();
    } catch (error) {
      if (state === 'started') syncRetry.recordFailure();
      throw error;
    }
  });

  function requestSync(): void {
    if (state === 'started' && !syncRetry.isWaiting()) void syncNow().catch(ignoreFailure);
  }

  function syncAtOnce(): void {
    syncRetry.reset();
    uploadRetry.reset();
    requestSync();
  }

  function reconnect(): void {
    disconnectSocket?.();
    disconnectSocket = connectSocket(context, syncAtOnce);
    syncAtOnce();
  }

  /** Online, the server's list of readable clients decides instead. */
  async function purgeWhileOffline(): Promise<void> {
    const { isOnline, clockOffsetMs } = context.status.getState();
    if (isOnline) return;
    const serverNow = new Date(context.device.getNow().getTime() + clockOffsetMs);
    await runWithFileCleanup(context, (transaction) =>
      purgeExpiredClients(transaction, context.userId, serverNow),
    );
  }

  const requestPurge = () => void purgeWhileOffline().catch(ignoreFailure);

  function resume(): void {
    if (state !== 'started') return;
    requestPurge();
    reconnect();
  }

  function start(): void {
    if (state !== 'manual') return;
    state = 'started';
    const pollTimer = setInterval(requestSync, POLL_INTERVAL_MS);
    const purgeTimer = setInterval(requestPurge, MINUTE_MS);
    cleanups = [
      () => clearInterval(pollTimer),
      () => clearInterval(purgeTimer),
      context.status.subscribe((status, previous) => {
        if (previous.isOnline && !status.isOnline) requestPurge();
      }),
      context.device.network.subscribeToConnectivity((isConnected) => {
        if (isConnected) reconnect();
        else context.status.setState({ isOnline: false });
      }),
    ];
    reconnect();
  }

  function stop(): void {
    state = 'stopped';
    [...cleanups, syncRetry.reset, uploadRetry.reset].forEach((cleanup) => cleanup());
    disconnectSocket?.();
  }

  return {
    sendRequests,
    sendUploads,
    syncNow,
    requestSync,
    subscribeToPulls: pulls.subscribe,
    start,
    resume,
    stop,
  };
}
