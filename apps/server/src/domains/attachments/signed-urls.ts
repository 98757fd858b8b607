import { timingSafeEqual } from 'node:crypto';
import {
  SIGNED_URL_LIFETIME_MS,
  type AttachmentLink,
  type UrlSignature,
} from '@wardroom/contracts/attachments';
import { buildPath, type Endpoint } from '@wardroom/contracts/common';
import { AppError } from '../../infrastructure/app-error';
import { addMilliseconds } from '../../infrastructure/clock';
import type { ServerContext } from '../context';
import { computeKeyedHash } from '../../infrastructure/encryption/tokens';

type PathParams = Record<string, string>;

function computeSignature(
  { config }: ServerContext,
  { method, path }: Endpoint,
  params: PathParams,
  expires: string,
  userId = '',
): string {
  const signedText = `${method} ${buildPath(path, params)} ${userId} ${expires}`;
  return computeKeyedHash(config.TOKEN_SECRET, 'signed-url', signedText);
}

/** The signature covers the method, the path, `userId` and the expiry. */
export function signUrl(
  context: ServerContext,
  endpoint: Endpoint,
  params: PathParams,
  userId?: string,
): AttachmentLink {
  const expiresAt = addMilliseconds(context.clock.now(), SIGNED_URL_LIFETIME_MS);
  const expires = String(expiresAt.getTime());
  const signature = computeSignature(context, endpoint, params, expires, userId);
  const query = new URLSearchParams({ expires, ...(userId && { userId }), signature });
  return {
    url: `${buildPath(endpoint.path, params)}?${query.toString()}`,
    expiresAt: expiresAt.toISOString(),
  };
}

export function verifySignedUrl(
  context: ServerContext,
  endpoint: Endpoint,
  params: PathParams,
  { expires, userId, signature }: UrlSignature & { userId?: string },
): void {
  const expectedSignature = Buffer.from(
    computeSignature(context, endpoint, params, expires, userId),
  );
  const receivedSignature = Buffer.from(signature);
  const isAuthentic =
    receivedSignature.length === expectedSignature.length &&
    timingSafeEqual(receivedSignature, expectedSignature);
  if (!isAuthentic || Number(expires) <= context.clock.now().getTime()) {
    throw new AppError('attachment_link_invalid', 'signature is invalid or has expired');
  }
}
