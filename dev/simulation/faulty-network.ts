import type { HttpRequest, HttpResponse } from '@/device/types';

import type { Random } from './random';

export interface NetworkSettings {
  /** The probability of each of the four faults, per request. */
  faultRate: number;
  /** Off, the simulation must fail. That shows that its checks can find a duplicate. */
  sendsIdempotencyKeys: boolean;
}

async function forwardRequest(
  { url, method, headers, body }: HttpRequest,
  settings: NetworkSettings,
): Promise<HttpResponse> {
  const { 'Idempotency-Key': _key, ...headersWithoutKey } = headers;
  const response = await fetch(url, {
    method,
    headers: settings.sendsIdempotencyKeys ? headers : headersWithoutKey,
    body: typeof body === 'string' ? body : body?.slice(),
  });
  return { status: response.status, body: await response.text() };
}

/** Drops the request, duplicates it, loses the response, or replaces the response with a proxy's 502. */
export async function sendWithFaults(
  request: HttpRequest,
  settings: NetworkSettings,
  random: Random,
): Promise<HttpResponse> {
  const hasFault = () => random.isTrue(settings.faultRate);
  if (hasFault()) throw new Error('the request was dropped');
  if (hasFault()) await forwardRequest(request, settings);
  const response = await forwardRequest(request, settings);
  if (hasFault()) throw new Error('the response was lost');
  return hasFault() ? { status: 502, body: 'Bad Gateway' } : response;
}
