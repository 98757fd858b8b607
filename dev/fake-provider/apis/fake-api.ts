import type { ProviderAction } from '@wardroom/server/domains/computers/providers/provider';
import { Hono, type Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { FakeAccount, FakeTask } from '../account';
import type { FakeComputer } from '../fake-computer';

interface FakeApiEnvironment {
  /** `account` is undefined when the request's credentials are not valid. */
  Bindings: { account: FakeAccount | undefined; nowMs: number };
  Variables: { account: FakeAccount };
}
export type FakeApiContext = Context<FakeApiEnvironment>;
type FakeApi = Hono<FakeApiEnvironment>;

export function throwApiError(status: ContentfulStatusCode, message: string): never {
  throw new HTTPException(status, { message });
}

export function throwNotFound(): never {
  throwApiError(404, 'The resource does not exist.');
}

/** Authenticates each request. `createErrorResponse` writes an error in the provider's own format. */
export function createFakeApi(
  createErrorResponse: (status: number, message: string) => Response,
): FakeApi {
  const api = new Hono<FakeApiEnvironment>();
  api.use(async (http, next) => {
    const account = http.env.account ?? throwApiError(401, 'The credentials are not valid.');
    if (account.isDown) throwApiError(503, 'The service is unavailable.');
    http.set('account', account);
    return next();
  });
  api.onError(error =>
    createErrorResponse(error instanceof HTTPException ? error.status : 500, error.message),
  );
  return api;
}

export function requireWriteAccess(http: FakeApiContext): void {
  if (http.var.account.isViewOnly) throwApiError(403, 'The credentials are read-only.');
}

export function beginTask(
  http: FakeApiContext,
  computer: FakeComputer,
  action: ProviderAction | undefined,
  rejectionStatus: ContentfulStatusCode,
): FakeTask {
  if (!action) throwNotFound();
  requireWriteAccess(http);
  const rejectionReason = computer.getRejectionReason(action, http.env.nowMs);
  if (rejectionReason) throwApiError(rejectionStatus, rejectionReason);
  return http.var.account.beginTask(computer, action, http.env.nowMs);
}
