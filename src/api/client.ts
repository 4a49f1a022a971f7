import createClient, { type Client } from 'openapi-fetch';

import type { HttpRequest, HttpResponse, NetworkService } from '@/device/types';

import { NetworkError, parseApiError } from './errors';
import type { paths } from './schema';

export type ApiRequest = Omit<HttpRequest, 'url' | 'headers' | 'responseType'> & {
  path: string;
  headers?: Record<string, string>;
  responseType?: HttpRequest['responseType'];
};

/** Resolves for a 2xx status. Otherwise it rejects with ApiError or NetworkError. */
export type SendRequest = (request: ApiRequest) => Promise<HttpResponse>;

/** The typed operations. They reject like SendRequest, so read their result with `getData`. */
export type TypedApi = Client<paths>;

export function createSender(network: NetworkService, apiUrl: string): SendRequest {
  return async ({ path, headers = {}, responseType = 'text', ...request }) => {
    const response = await network
      .send({ ...request, url: apiUrl + path, headers, responseType })
      .catch((cause: unknown) => {
        throw new NetworkError(`${request.method} request got no response`, { cause });
      });
    if (response.status >= 200 && response.status < 300) return response;
    const body = typeof response.body === 'string' ? response.body : new TextDecoder().decode(response.body);
    throw parseApiError(response.status, body);
  };
}

export function createTypedApi(send: SendRequest, apiUrl: string): TypedApi {
  return createClient<paths>({
    baseUrl: apiUrl,
    async fetch(request) {
      const body = (await request.text()) || undefined;
      const response = await send({
        method: request.method,
        path: request.url.slice(apiUrl.length),
        headers: { Accept: 'application/json', ...(body && { 'Content-Type': 'application/json' }) },
        body,
      });
      return new Response((response.body as string) || null, { status: response.status });
    },
  });
}

/** Returns the body of a typed operation that has one. */
export async function getData<Data>(operation: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await operation;
  if (data === undefined) throw new Error('the response has no body');
  return data;
}

/** Downloads a file, a PDF or a spreadsheet. `mimeType` is sent as the Accept header. */
export async function downloadBytes(
  send: SendRequest,
  path: string,
  options: { mimeType?: string; onProgress?: HttpRequest['onProgress'] } = {},
): Promise<Uint8Array> {
  const headers = { Accept: options.mimeType ?? '*/*' };
  const response = await send({
    method: 'GET',
    path,
    headers,
    responseType: 'bytes',
    onProgress: options.onProgress,
  });
  return response.body as Uint8Array;
}
