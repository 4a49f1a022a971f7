import type { HttpRequest, HttpResponse, NetworkService } from './types';

const INACTIVITY_TIMEOUT_MS = 15_000;

/** Uses XMLHttpRequest because fetch reports no upload progress. */
export function sendRequest(request: HttpRequest): Promise<HttpResponse> {
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const restartTimer = () => {
      clearTimeout(timer);
      timer = setTimeout(() => xhr.abort(), INACTIVITY_TIMEOUT_MS);
    };
    const reportProgress = (event: ProgressEvent) => {
      restartTimer();
      request.onProgress?.(event.loaded, Math.max(event.total, 0));
    };

    xhr.open(request.method, request.url);
    xhr.responseType = request.responseType === 'bytes' ? 'arraybuffer' : 'text';
    Object.entries(request.headers).forEach(([name, value]) => xhr.setRequestHeader(name, value));
    if (request.body instanceof Uint8Array) xhr.upload.onprogress = reportProgress;
    else xhr.onprogress = reportProgress;
    xhr.onloadend = () => {
      clearTimeout(timer);
      if (xhr.status === 0) reject(new Error(`${request.method} request failed or timed out`));
    };
    xhr.onerror = () => reject(new Error(`${request.method} request failed`));
    xhr.ontimeout = () => reject(new Error(`${request.method} request timed out`));
    xhr.onload = () => {
      const body = request.responseType === 'bytes' ? new Uint8Array(xhr.response) : xhr.responseText;
      resolve({ status: xhr.status, body });
    };
    // React Native encodes a binary body inside send(), which takes seconds for a large file.
    xhr.send(request.body as XMLHttpRequestBodyInit | undefined);
    restartTimer();
  });
}

export const openSocket: NetworkService['openSocket'] = (url, listeners) => {
  const socket = new WebSocket(url);
  socket.onopen = listeners.onOpen;
  socket.onmessage = (event) => listeners.onMessage(String(event.data));
  socket.onclose = listeners.onClose;
  return () => {
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
};
