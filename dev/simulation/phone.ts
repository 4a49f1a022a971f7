import { randomBytes, randomUUID } from 'node:crypto';

import type { DeviceServices, HttpRequest, HttpResponse } from '@/device/types';
import type { Session } from '@/session/session';
import { createSessionManager, type SessionManager } from '@/session/session-manager';
import { createTestNotifications } from '@/testing/test-notifications';
import { createTestStorage } from '@/testing/test-storage';
import { createTestVault } from '@/testing/test-vault';

export interface Account {
  id: string;
  organisationCode: string;
  username: string;
  password: string;
}

export interface SimulatedPhone {
  account: Account;
  isOffline: boolean;
  /** Signs in again if the session has ended. It rejects if that fails. */
  getSession(): Promise<Session>;
  /** Kills the app: requests in flight never get their answer. Storage stays. */
  restartApp(): Promise<void>;
}

/** The app's real session, outbox and cache, without screens. */
export function createPhone(
  apiUrl: string,
  account: Account,
  send: (request: HttpRequest) => Promise<HttpResponse>,
): SimulatedPhone {
  const storage = {
    secureStorage: createTestStorage(),
    vault: createTestVault(),
    notifications: createTestNotifications(),
  };

  function startApp(): SessionManager {
    const device = {
      ...storage,
      info: { deviceName: 'Simulated phone', appVersion: '', languageCode: 'de' },
      getNow: () => new Date(),
      generateId: () => randomUUID(),
      generateKey: () => randomBytes(32).toString('hex'),
      network: {
        async send(request: HttpRequest) {
          if (phone.isOffline || manager !== startedManager) throw new Error('the phone has no connection');
          const response = await send(request);
          if (manager !== startedManager) throw new Error('the app was killed');
          return response;
        },
      },
    };
    // Sync uses no other device service.
    const startedManager = createSessionManager(device as unknown as DeviceServices, apiUrl);
    return startedManager;
  }

  let manager = startApp();
  const phone: SimulatedPhone = {
    account,
    isOffline: false,
    async getSession() {
      await manager.restore();
      const { id: _id, ...credentials } = account;
      if (manager.state.getState().name === 'signedOut') await manager.signIn(credentials);
      const state = manager.state.getState();
      if (state.name !== 'signedIn') throw new Error(`the session is ${state.name}`);
      return state.session;
    },
    async restartApp() {
      const killedManager = manager;
      manager = startApp();
      // Waits for a wipe in progress, which a real process could not finish after its successor has started.
      await killedManager.restore();
      const state = killedManager.state.getState();
      if (state.name === 'signedIn') await state.session.database.close();
    },
  };
  return phone;
}
