import { decodeJwt } from 'jose/jwt/decode';

import type { ApiRequest, SendRequest } from './client';
import { ApiError } from './errors';
import type { TokenPair } from './schema';

/** A large upload should not be sent twice just to learn that its token has expired. */
const EXPIRY_MARGIN_SECONDS = 30;

interface AuthorisedSenderOptions {
  send: SendRequest;
  tokens: TokenPair;
  /** The phone's clock, corrected by its known difference from the server's. */
  getServerNow(): Date;
  storeTokens(tokens: TokenPair): Promise<void>;
  /** Called when the refresh endpoint answers 401 or 403, with its problem code. */
  onSessionEnded(code: string): void;
}

/** Adds the access token, and refreshes it once for all requests that find it expired. */
export function createAuthorisedSender(options: AuthorisedSenderOptions): SendRequest {
  let tokens = options.tokens;
  let runningRefresh: Promise<void> | undefined;

  async function requestTokens(): Promise<void> {
    try {
      const response = await options.send({
        method: 'POST',
        path: '/auth/refresh',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ refreshToken: tokens.refreshToken }),
      });
      const newTokens = JSON.parse(response.body as string) as TokenPair;
      // The old refresh token stays valid until the new one is used, so store the new one first.
      await options.storeTokens(newTokens);
      tokens = newTokens;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const hasEnded = [401, 403].includes(error.status) && error.code !== 'unexpected_response';
      if (hasEnded) options.onSessionEnded(error.code);
      // The original request was not refused, so its caller must not see a refusal.
      throw new ApiError({ status: 401, code: error.code, detail: `refresh answered ${error.status}` });
    }
  }

  async function refreshTokens(expiredAccessToken: string): Promise<void> {
    if (tokens.accessToken !== expiredAccessToken) return;
    runningRefresh ??= requestTokens().finally(() => (runningRefresh = undefined));
    await runningRefresh;
  }

  function sendWithToken(request: ApiRequest, accessToken: string) {
    return options.send({
      ...request,
      headers: { ...request.headers, Authorization: `Bearer ${accessToken}` },
    });
  }

  return async (request) => {
    const expirySeconds = decodeJwt(tokens.accessToken).exp ?? 0;
    if (options.getServerNow().getTime() / 1000 > expirySeconds - EXPIRY_MARGIN_SECONDS) {
      await refreshTokens(tokens.accessToken);
    }
    const { accessToken } = tokens;
    try {
      return await sendWithToken(request, accessToken);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== 401) throw error;
      await refreshTokens(accessToken);
      return sendWithToken(request, tokens.accessToken);
    }
  };
}
