import { openSocket, sendRequest } from '@/device/http';
import type { NetworkService } from '@/device/types';

/** The key `preview.offline` cuts the signal and survives a reload, which the browser's offline mode would block. */
function isConnected(): boolean {
  return navigator.onLine && localStorage.getItem('preview.offline') === null;
}

export const network: NetworkService = {
  send: (request) =>
    isConnected() ? sendRequest(request) : Promise.reject(new Error('the preview is offline')),
  openSocket,
  subscribeToConnectivity(listener) {
    const controller = new AbortController();
    for (const type of ['online', 'offline']) {
      window.addEventListener(type, () => listener(isConnected()), { signal: controller.signal });
    }
    return () => controller.abort();
  },
};
