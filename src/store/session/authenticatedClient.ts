import type { AxiosRequestConfig } from 'axios';
import { getFailure, type Failure } from '../../shared/api/failures';
import type { SendRequest } from '../../shared/api/httpClient';
import type { TokenPair } from '../../shared/api/types';

export interface AuthenticatedClient {
  sendRequest: SendRequest;
  getAccessToken(): string;
  getRefreshToken(): string;
  /** Cancels the requests in flight and refuses later ones. */
  abortRequests(): void;
}

interface ClientOptions {
  sendPublicRequest: SendRequest;
  tokens: TokenPair;
  saveTokens(tokens: TokenPair): Promise<void>;
  /** Called for every request that fails after any token refresh, before its caller sees the error. */
  onFailure(failure: Failure): void;
}

/** Sends requests as one user, and refreshes an expired access token once for all of them. */
export function createAuthenticatedClient({
  sendPublicRequest,
  saveTokens,
  onFailure,
  ...options
}: ClientOptions): AuthenticatedClient {
  const abortController = new AbortController();
  const { signal } = abortController;
  let { tokens } = options;
  let pendingRefresh: Promise<void> | null = null;

  async function refreshTokens(): Promise<void> {
    const nextTokens = await sendPublicRequest<TokenPair>({
      method: 'POST',
      url: '/auth/refresh',
      data: { refreshToken: tokens.refreshToken },
      signal,
    });
    // Saved before use: the stored token stays valid only until its successor is presented.
    await saveTokens(nextTokens);
    tokens = nextTokens;
  }

  function sendWithToken<Result>(config: AxiosRequestConfig): Promise<Result> {
    return sendPublicRequest<Result>({
      signal,
      ...config,
      headers: { ...config.headers, Authorization: `Bearer ${tokens.accessToken}` },
    });
  }

  async function sendWithRefresh<Result>(config: AxiosRequestConfig): Promise<Result> {
    const usedTokens = tokens;
    try {
      return await sendWithToken<Result>(config);
    } catch (error) {
      if (getFailure(error).code !== 'UNAUTHENTICATED') throw error;
      // Other tokens mean that a concurrent request has already refreshed them.
      if (tokens === usedTokens) {
        pendingRefresh ??= refreshTokens().finally(() => (pendingRefresh = null));
        await pendingRefresh;
      }
      return sendWithToken<Result>(config);
    }
  }

  return {
    sendRequest: <Result>(config: AxiosRequestConfig) =>
      sendWithRefresh<Result>(config).catch((error: unknown) => {
        onFailure(getFailure(error));
        throw error;
      }),
    getAccessToken: () => tokens.accessToken,
    getRefreshToken: () => tokens.refreshToken,
    abortRequests: () => abortController.abort(),
  };
}
