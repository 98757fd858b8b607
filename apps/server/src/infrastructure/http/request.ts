import type { Endpoint } from '@wardroom/contracts/common';
import { AppError } from '../app-error';
import type { Caller } from './caller';
import { resolveClientAddress } from './client-address';
import type { HttpContext, ValidatedRequest } from './route';
import { parseJson, validateInput } from './validation';
import type { TransportContext } from './transport-context';

async function authenticateRequest(context: TransportContext, http: HttpContext): Promise<Caller> {
  const accessToken = http.req.header('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  if (!accessToken) throw new AppError('unauthenticated', 'Authorization has no bearer token');
  const caller = await context.authenticator.verifyAccessToken(accessToken);
  await context.authenticator.requireActiveAuthSession(caller);
  return caller;
}

export async function validateRequest(
  context: TransportContext,
  { isPublic, params, query, body }: Endpoint,
  http: HttpContext,
): Promise<ValidatedRequest> {
  const peerAddress = http.env.incoming.socket.remoteAddress;
  if (!peerAddress) throw new AppError('invalid_request', 'the connection is closed');
  // Read before authenticating, so that a slow body cannot carry a request past a revocation.
  const bodyText = body ? await http.req.text() : '';
  return {
    caller: isPublic ? undefined : await authenticateRequest(context, http),
    params: params && validateInput(params, http.req.param(), 'params'),
    query: query && validateInput(query, http.req.query(), 'query'),
    body: body && validateInput(body, parseJson(bodyText, 'body'), 'body'),
    clientAddress: resolveClientAddress(
      peerAddress,
      http.req.header('X-Forwarded-For'),
      context.config.TRUSTED_PROXY_CIDRS,
    ),
    http,
  };
}
