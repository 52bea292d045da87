import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import { type TokenPair, tokenPairSchema } from '@/domain/account/credentials';

import { isRejectedRequest, RequestFailure, sendRequest } from './client';

export type TokenStorage = { read(): Promise<TokenPair | null>; write(tokens: TokenPair): Promise<void> };

/** The server no longer takes this device's tokens. */
export class SessionOver extends Error {}

export type SignedInRequest = (request: AxiosRequestConfig) => Promise<unknown>;

const isUnauthorized = (error: unknown) => error instanceof RequestFailure && error.status === 401;

export const withToken = (request: AxiosRequestConfig, accessToken: string) => ({
  ...request,
  headers: { ...request.headers, Authorization: `Bearer ${accessToken}` },
});

/** Sends requests as one user. All that meet a 401 wait for the same refresh, and are repeated once. */
export function signedInRequests(http: AxiosInstance, vault: TokenStorage, signal?: AbortSignal): SignedInRequest {
  let renewal: Promise<TokenPair> | null = null;

  async function storedTokens() {
    const tokens = await vault.read();
    if (!tokens) throw new SessionOver();
    return tokens;
  }

  async function renew(refused: TokenPair) {
    const stored = await storedTokens();
    if (stored.accessToken !== refused.accessToken) return stored;
    const data = { refreshToken: stored.refreshToken };
    const answer = await sendRequest(http, { method: 'POST', url: '/auth/refresh', data, signal }).catch(
      (error: unknown) => {
        // An objection to the refresh says nothing about the records that were waiting for it.
        throw isRejectedRequest(error) ? new RequestFailure(null) : error;
      },
    );
    const tokens = tokenPairSchema.parse(answer);
    await vault.write(tokens);
    return tokens;
  }

  return async (request) => {
    const sendWith = ({ accessToken }: TokenPair) => sendRequest(http, withToken({ ...request, signal }, accessToken));
    const tokens = await storedTokens();
    try {
      return await sendWith(tokens);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
    }
    renewal ??= renew(tokens).finally(() => (renewal = null));
    return renewal.then(sendWith).catch((error: unknown) => {
      throw isUnauthorized(error) ? new SessionOver() : error;
    });
  };
}
