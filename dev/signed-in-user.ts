import { randomUUID } from 'node:crypto';
import type { SignInResult } from '@wardroom/contracts/auth';
import { users } from '@wardroom/server/domains/account/tables';
import { signAccessToken, verifyAccessToken } from '@wardroom/server/domains/auth/access-tokens';
import { createAuthSession } from '@wardroom/server/domains/auth/sessions';
import { getFirstRow } from '@wardroom/server/infrastructure/database/rows';
import type { RunningServer } from '@wardroom/server/server';
import { createApiClient, type ApiClient } from './api-client';

export type UserFields = Partial<typeof users.$inferInsert>;

export interface SignedInUser extends ApiClient {
  id: string;
  email: string;
  displayName: string;
  authSessionId: string;
  signInResult: SignInResult;
  /** Signs a new token each time, so that requests keep working after a test advances the clock. */
  getAccessToken: () => Promise<string>;
}

export function getServerUrl({ port }: { port: number }): string {
  return `http://127.0.0.1:${port}`;
}

/** Inserts a user with a complete profile and one auth session. */
export async function createSignedInUser(
  server: RunningServer,
  fields: UserFields = {},
): Promise<SignedInUser> {
  const { context } = server;
  const user = await context.database
    .insert(users)
    .values({
      email: `user-${randomUUID().slice(0, 8)}@example.com`,
      displayName: 'Test User',
      createdAt: context.clock.now(),
      ...fields,
    })
    .returning()
    .then(getFirstRow);
  const signInResult = await createAuthSession(context, user.id, {
    name: 'iPhone',
    platform: 'ios',
  });
  const caller = await verifyAccessToken(context, signInResult.accessToken);
  const getAccessToken = (): Promise<string> => signAccessToken(context, caller);
  return {
    ...createApiClient(getServerUrl(server), getAccessToken),
    id: user.id,
    email: signInResult.account.email,
    displayName: user.displayName,
    authSessionId: caller.authSessionId,
    signInResult,
    getAccessToken,
  };
}
