import { onlineManager } from '@tanstack/react-query';
import {
  SECOND_MS,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@wardroom/contracts/common';
import { ApiError, hasErrorCode } from './api-error';
import type { RequestOptions, SendRequest } from './http';
import type { TokenManager } from './token-manager';

export interface ApiClient {
  /** Rejects with an `ApiError`, for which `isOutcomeUnknown` tells whether the server may have acted. */
  request: <E extends Endpoint>(
    endpoint: E,
    input?: EndpointInput<E>,
    options?: RequestOptions,
  ) => Promise<EndpointResponse<E>>;
  /** Runs `operation`, and once more with a refreshed token when it throws `unauthenticated`. */
  runAuthenticated: <Result>(
    operation: (accessToken: string) => Promise<Result>,
  ) => Promise<Result>;
}

const MAX_THROTTLED_ATTEMPTS = 10;

/** Repeats a request that the server's request limit rejected, which it does before any work. */
async function retryWhileThrottled<Result>(operation: () => Promise<Result>): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await operation();
    } catch (error) {
      const isThrottled = error instanceof ApiError && error.code === 'rate_limited';
      const delaySeconds = isThrottled ? error.details.retryAfterSeconds : undefined;
      if (typeof delaySeconds !== 'number' || attemptCount === MAX_THROTTLED_ATTEMPTS) throw error;
      await new Promise<void>(resolve => setTimeout(resolve, delaySeconds * SECOND_MS));
    }
  }
}

export function createApiClient(sendRequest: SendRequest, tokens: TokenManager): ApiClient {
  async function runAuthenticated<Result>(
    operation: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const { generation } = tokens;
    // A request that outlives its user's sign-out must neither be repeated nor reach the caches.
    function requireSameUser(): void {
      if (tokens.generation !== generation)
        throw new ApiError('unauthenticated', 'the user signed out during the request');
    }

    function runOperation(accessToken: string): Promise<Result> {
      return retryWhileThrottled(() => {
        requireSameUser();
        return operation(accessToken);
      });
    }

    const accessToken = tokens.getAccessToken();
    const result = await runOperation(accessToken).catch(async (error: unknown) => {
      if (!hasErrorCode(error, 'unauthenticated')) throw error;
      await tokens.refreshTokens(accessToken);
      return runOperation(tokens.getAccessToken());
    });
    requireSameUser();
    return result;
  }

  return {
    runAuthenticated,
    async request(endpoint, input, options) {
      const isWrite = endpoint.method !== 'get' && !endpoint.isReadOnly;
      const canChangeServerState = isWrite && onlineManager.isOnline();
      try {
        if (endpoint.isPublic) return await sendRequest(endpoint, input, options);
        return await runAuthenticated(accessToken =>
          sendRequest(endpoint, input, { ...options, accessToken }),
        );
      } catch (error) {
        if (!canChangeServerState || !hasErrorCode(error, 'network_error')) throw error;
        throw new ApiError('network_error', `no response from ${endpoint.path}`, {
          isUnconfirmed: true,
        });
      }
    },
  };
}
