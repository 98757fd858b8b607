import type { Database } from '@nozbe/watermelondb';
import type { QueryClient } from '@tanstack/react-query';
import type { Account } from '@wardroom/contracts/account';
import type { SignInResult } from '@wardroom/contracts/auth';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { SignOutReason, TokenManager } from '../api/token-manager';
import { readPreference, writePreference, type Preference } from '../database/preferences';
import type { Capabilities } from '../native/capabilities';
import type { DeviceStorage } from './device-storage';
import { createStore, type ReadonlyStore } from '../state/store';
import type { RevocationQueue } from './revocation-queue';

export type SessionState =
  | { status: 'loading' }
  /** The keychain or the database failed. `restoreSession` can be retried. */
  | { status: 'storageUnavailable' }
  | { status: 'signedOut'; reason?: SignOutReason }
  /** `suggestedName` comes from a platform sign-in, and pre-fills Profile setup. */
  | { status: 'signedIn'; account: Account; suggestedName?: string };

export interface Session {
  state: ReadonlyStore<SessionState>;
  restoreSession: () => Promise<void>;
  /** Returns to `loading`, as in a new process. Stored data is kept. */
  suspendSession: () => void;
  startSession: (result: SignInResult, suggestedName?: string) => Promise<void>;
  saveAccount: (fields: Pick<Account, 'id'> & Partial<Account>) => Promise<void>;
  /** Removes everything that the user left on this device. It does not call the server. */
  endSession: (reason?: SignOutReason) => Promise<void>;
  /** Ends the session, then revokes the auth session on the server in the background. */
  signOut: () => Promise<void>;
}

interface SessionDependencies {
  capabilities: Capabilities;
  database: Database;
  deviceStorage: DeviceStorage;
  queryClient: QueryClient;
  revocations: RevocationQueue;
  tokens: TokenManager;
}

/** The account that owns the local database. */
const OWNER: Preference<Account | null> = {
  key: 'owner',
  schema: z.object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    avatarId: z.string().nullable(),
    discoverable: z.boolean(),
    hasAiConsent: z.boolean(),
    createdAt: z.string(),
    // A field that an earlier release did not store needs a default.
    readReceiptsEnabled: z.boolean().default(true),
    alertEmailsEnabled: z.boolean().default(true),
    unreadEmailsEnabled: z.boolean().default(true),
  }),
  defaultValue: null,
};

export function createSession({
  capabilities,
  database,
  deviceStorage,
  queryClient,
  revocations,
  tokens,
}: SessionDependencies): Session {
  const state = createStore<SessionState>({ status: 'loading' });
  const enqueueTask = pLimit(1);

  async function clearDevice(): Promise<void> {
    state.setValue({ status: 'loading' });
    // Once the tokens or the owner are gone, `restoreSession` finishes an interrupted clear.
    await Promise.all([tokens.clearTokens(), database.localStorage.remove(OWNER.key)]);
    await capabilities.deviceLock.disableLock();
    await capabilities.files.deleteAllFiles();
    await deviceStorage.resetDatabase();
    // Neither is storage, so their failure must not block sign-in.
    await capabilities.notifications.cancelAllNotifications().catch(capabilities.reportError);
    await capabilities.notifications.setBadgeCount(0).catch(capabilities.reportError);
    queryClient.clear();
  }

  /** Transitions run one at a time, because a database reset aborts every other database call. */
  function enqueueTransition(transition: () => Promise<SessionState>): Promise<void> {
    return enqueueTask(async () => {
      try {
        state.setValue(await transition());
        revocations.sendRevocations();
      } catch (error) {
        capabilities.reportError(error);
        state.setValue({ status: 'storageUnavailable' });
      }
    });
  }

  function endSession(reason?: SignOutReason): Promise<void> {
    return enqueueTransition(async () => {
      await clearDevice();
      return { status: 'signedOut', reason };
    });
  }

  tokens.signOutReason.subscribe(reason => {
    if (reason) void endSession(reason);
  });

  return {
    state,
    endSession,
    suspendSession: () => state.setValue({ status: 'loading' }),
    signOut: () =>
      enqueueTransition(async () => {
        const refreshToken = tokens.getRefreshToken();
        if (refreshToken) await revocations.addRevocation(refreshToken);
        await clearDevice();
        return { status: 'signedOut' };
      }),
    restoreSession: () =>
      enqueueTransition(async () => {
        const account = await readPreference(database, OWNER);
        if (account && (await tokens.loadTokens())) return { status: 'signedIn', account };
        // iOS keeps keychain items after an uninstall, so a database without an owner clears them.
        await clearDevice();
        return { status: 'signedOut' };
      }),
    startSession: ({ account, ...tokenPair }, suggestedName) =>
      enqueueTransition(async () => {
        await clearDevice();
        await deviceStorage.updateState(() => ({ emailDraft: '', codeRequest: null }));
        await tokens.saveTokens(tokenPair);
        await writePreference(database, OWNER, account);
        return { status: 'signedIn', account, suggestedName };
      }),
    async saveAccount(fields) {
      const current = state.getValue();
      if (current.status !== 'signedIn' || current.account.id !== fields.id) return;
      const account = { ...current.account, ...fields };
      state.setValue({ ...current, account });
      await writePreference(database, OWNER, account);
    },
  };
}
