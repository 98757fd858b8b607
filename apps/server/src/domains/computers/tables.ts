import type {
  ActionKind,
  ActionOutcome,
  ComputerErrorReason,
  ComputerState,
  CpuSample,
  ExternalChangeKind,
  LinkFailureReason,
} from '@wardroom/contracts/computers';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import { bytea, timestamptz } from '../../infrastructure/database/columns';
import { teams } from '../teams/tables';
import type { ReportedState } from './providers/provider';

export const providerLinks = pgTable(
  'provider_links',
  {
    /** Changes when the link is replaced, so one id always means the same credentials. */
    id: uuid().primaryKey(),
    teamId: uuid()
      .notNull()
      .unique('provider_links_team_id_unique')
      .references(() => teams.id, { onDelete: 'cascade' }),
    endpoint: text().notNull(),
    encryptedToken: bytea().notNull(),
    pinnedFingerprint: text(),
    /** Null while the link's status is `ok`. */
    failureReason: text().$type<LinkFailureReason>(),
    untrustedFingerprint: text(),
    lastSuccessAt: timestamptz().notNull(),
    lastViewedAt: timestamptz().notNull(),
    isRefreshRequested: boolean().notNull(),
    isPolling: boolean().notNull(),
    pollStartedAt: timestamptz().notNull(),
    nextPollAt: timestamptz().notNull(),
  },
  table => [index().on(table.nextPollAt)],
);
export type ProviderLinkRow = typeof providerLinks.$inferSelect;

/** A cache of the provider's computers, and the state of the actions on them. */
export const computers = pgTable(
  'computers',
  {
    id: uuid().primaryKey(),
    teamId: uuid()
      .notNull()
      .references(() => providerLinks.teamId, { onDelete: 'cascade' }),
    providerComputerId: text().notNull(),
    providerPath: text().notNull(),
    name: text(),
    state: text().$type<ComputerState>().notNull(),
    errorReason: text().$type<ComputerErrorReason>(),
    /** The provider's state when `state` was last settled: before an action, or at its timeout. */
    reportedState: text().$type<ReportedState>().notNull(),
    vcpus: doublePrecision(),
    memoryGb: doublePrecision(),
    cpuPct: doublePrecision(),
    memPct: doublePrecision(),
    uptimeSeconds: integer(),
    /** When the state last came from the live status, which is newer than any listing. */
    liveObservedAt: timestamptz(),
    /** Not a foreign key: it matches no row once retention has deleted the action. */
    lastActionId: uuid(),
    revision: integer().notNull(),
    updatedAt: timestamptz().notNull(),
  },
  table => [uniqueIndex().on(table.teamId, table.providerComputerId)],
);
export type ComputerRow = typeof computers.$inferSelect;

export const computerActions = pgTable(
  'computer_actions',
  {
    id: uuid().primaryKey().defaultRandom(),
    computerId: uuid()
      .notNull()
      .references(() => computers.id, { onDelete: 'cascade' }),
    actorId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text().$type<ActionKind>().notNull(),
    outcome: text().$type<ActionOutcome>().notNull(),
    failureReason: text(),
    /** Null when the provider's response to the request was lost. */
    providerTaskId: text(),
    startedAt: timestamptz().notNull(),
    finishedAt: timestamptz(),
    /** Null once the action has finished. */
    nextCheckAt: timestamptz(),
  },
  table => [
    index().on(table.computerId, table.startedAt),
    index().on(table.actorId),
    index().on(table.finishedAt),
    index()
      .on(table.nextCheckAt)
      .where(sql`next_check_at IS NOT NULL`),
  ],
);
export type ComputerActionRow = typeof computerActions.$inferSelect;

/** State changes that a listing revealed and no action explains. */
export const externalChanges = pgTable(
  'external_changes',
  {
    id: uuid().primaryKey().defaultRandom(),
    computerId: uuid()
      .notNull()
      .references(() => computers.id, { onDelete: 'cascade' }),
    kind: text().$type<ExternalChangeKind>().notNull(),
    observedAt: timestamptz().notNull(),
  },
  table => [index().on(table.computerId, table.observedAt), index().on(table.observedAt)],
);

export const cpuHistories = pgTable('cpu_histories', {
  computerId: uuid()
    .primaryKey()
    .references(() => computers.id, { onDelete: 'cascade' }),
  samples: jsonb().$type<CpuSample[]>().notNull(),
  fetchedAt: timestamptz().notNull(),
});
