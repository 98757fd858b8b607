import type { Readable } from 'node:stream';
import type { Account } from '@wardroom/contracts/account';
import type { TaskList } from 'graphile-worker';
import type { Executor } from '../infrastructure/database/connection';
import type { EncryptedColumn } from '../infrastructure/database/encrypted-columns';
import type { Route } from '../infrastructure/http/route';
import type { BackgroundWorker } from '../infrastructure/jobs/periodic-task';
import type { EventHandler } from '../infrastructure/realtime/event-handler';
import type { Subscription } from '../infrastructure/realtime/topics';

/** One file of a user's data export. */
export type ExportEntry = { path: string } & ({ json: unknown } | { openStream: () => Readable });

/** A domain's part in profile changes, account deletion and data export. */
export interface UserDataHandler {
  /** Runs in the transaction that replaces `account.avatarId` with `avatarId`. */
  replaceAvatar?(transaction: Executor, account: Account, avatarId: string | null): Promise<void>;
  /** Runs in the transaction that changes the user's name or avatar, and notifies who can see them. */
  notifyProfileChanged?(transaction: Executor, userId: string): Promise<void>;
  /** Runs in the deletion's transaction, and removes the user from what others can see. */
  detachUser?(transaction: Executor, userId: string): Promise<void>;
  /** Runs later in a job that may be retried, and deletes the user's remaining rows and files. */
  purgeUser?(userId: string): Promise<void>;
  exportUser?(userId: string): Promise<ExportEntry[]>;
}

/** `actorId` made the change, and `userId` is the member whom it affects. */
export type TeamChange = { teamId: string; actorId: string } & (
  | { type: 'created' | 'renamed' | 'deleted' }
  | { type: 'member_joined' | 'role_changed'; userId: string }
  | { type: 'member_left'; userId: string; isAccountDeleted?: boolean }
);

/**
 * Runs in the change's transaction, under the team's lock. The change is already written, except
 * for `deleted`, which precedes the deletion of the team's rows.
 */
export type TeamChangeHandler = (transaction: Executor, change: TeamChange) => Promise<void>;

/** Resolves to true when the domain shows another user's attachment to `userId`. */
export type AttachmentAccessCheck = (
  executor: Executor,
  userId: string,
  attachmentId: string,
) => Promise<boolean>;

/** Everything that one domain adds to a server instance. */
export interface DomainModule {
  routes?: Route[];
  eventHandlers?: EventHandler[];
  subscriptions?: Subscription[];
  userData?: UserDataHandler;
  canSeeAttachment?: AttachmentAccessCheck;
  handleTeamChange?: TeamChangeHandler;
  /** For key rotation. A test fails when no module declares one of the schema's `bytea` columns. */
  encryptedColumns?: EncryptedColumn[];
  /** Job handlers for the runner that the domains share. */
  tasks?: TaskList;
  startWorker?(): Promise<BackgroundWorker>;
  /** Runs hourly. */
  deleteExpiredData?(): Promise<void>;
}
