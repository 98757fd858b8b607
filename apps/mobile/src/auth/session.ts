import type { Database } from '@nozbe/watermelondb';
import type { QueryClient } from '@tanstack/react-query';
import { accountSchema, type Account } from '@wardroom/contracts/account';
import type { SignInResult } from '@wardroom/contracts/auth';
import type { TokenManager } from '../api/token-manager';
import { readPreference, writePreference, type Preference } from '../database/preferences';
import type { Capabilities } from '../native/capabilities';
import { createStore, type ReadonlyStore } from '../state/store';

export type SessionState =
  | { status: 'loading' | 'signedOut' }
  /** The keychain or the database failed. Stored data is intact, and `restoreSession` can be retried. */
  | { status: 'storageUnavailable' }
  | { status: 'signedIn'; account: Account };

export interface Session {
  state: ReadonlyStore<SessionState>;
  restoreSession: () => Promise<void>;
  startSession: (result: SignInResult) => Promise<void>;
  saveAccount: (account: Account) => Promise<void>;
  /** Removes everything that the user left on this device. It does not call the server. */
  endSession: () => Promise<void>;
}

interface SessionDependencies {
  capabilities: Capabilities;
  database: Database;
  queryClient: QueryClient;
  tokens: TokenManager;
}

/** The account that owns the local database. */
const OWNER: Preference<Account | null> = {
  key: 'owner',
  schema: accountSchema,
  defaultValue: null,
};

export function createSession({
  capabilities,
  database,
  queryClient,
  tokens,
}: SessionDependencies): Session {
  const state = createStore<SessionState>({ status: 'loading' });

  async function clearDevice(): Promise<void> {
    state.setValue({ status: 'loading' });
    await tokens.clearTokens();
    await capabilities.deviceLock.disableLock();
    await capabilities.files.deleteAllFiles();
    await database.write(() => database.unsafeResetDatabase());
    await capabilities.notifications.cancelAllNotifications();
    await capabilities.notifications.setBadgeCount(0);
    queryClient.clear();
  }

  /** Applies the state that `transition` resolves to, or `storageUnavailable` when it rejects. */
  async function runTransition(transition: () => Promise<SessionState>): Promise<void> {
    try {
      state.setValue(await transition());
    } catch (error) {
      capabilities.reportError(error);
      state.setValue({ status: 'storageUnavailable' });
    }
  }

  function endSession(): Promise<void> {
    return runTransition(async () => {
      await clearDevice();
      return { status: 'signedOut' };
    });
  }

  tokens.isRevoked.subscribe(isRevoked => {
    if (isRevoked) void endSession();
  });

  return {
    state,
    endSession,
    restoreSession: () =>
      runTransition(async () => {
        const account = await readPreference(database, OWNER);
        if (account && (await tokens.loadTokens())) return { status: 'signedIn', account };
        // iOS keeps keychain items after an uninstall, so a database without an owner clears them.
        await clearDevice();
        return { status: 'signedOut' };
      }),
    startSession: ({ account, ...tokenPair }) =>
      runTransition(async () => {
        await clearDevice();
        await tokens.saveTokens(tokenPair);
        await writePreference(database, OWNER, account);
        return { status: 'signedIn', account };
      }),
    async saveAccount(account) {
      const current = state.getValue();
      if (current.status !== 'signedIn' || current.account.id !== account.id) return;
      state.setValue({ status: 'signedIn', account });
      await writePreference(database, OWNER, account);
    },
  };
}
