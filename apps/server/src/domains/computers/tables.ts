import type {
  ActionKind,
  ActionOutcome,
  AlertKind,
  ComputerErrorReason,
  ComputerEventKind,
  ComputerState,
  CpuSample,
  ExternalChangeKind,
  LinkFailureReason,
  MissingMetricReason,
  ProviderKind,
} from '@wardroom/contracts/computers';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytea, timestamptz } from '../../infrastructure/database/columns';
import { users } from '../account/tables';
import { teams } from '../teams/tables';
import type { ComputerDetails, ReportedState } from './providers/provider';

export const providerLinks = pgTable(
  'provider_links',
  {
    id: uuid().primaryKey(),
    teamId: uuid()
      .notNull()
      .references(() => teams.id, { onDelete: 'cascade' }),
    kind: text().$type<ProviderKind>().notNull(),
    name: text().notNull(),
    endpoint: text().notNull(),
    region: text(),
    accessKeyId: text(),
    pinnedFingerprint: text(),
    /** Like `tokenOwnerId`, null once the user who entered it has left the team. */
    encryptedToken: bytea(),
    tokenOwnerId: uuid().references(() => users.id),
    /** Increases when the credentials change. 0 marks a link of 1.0.0 whose kind is not set yet. */
    credentialsVersion: integer().notNull(),
    isViewOnly: boolean().notNull().default(false),
    isMetricsEnabled: boolean().notNull().default(true),
    computerCount: integer().notNull().default(0),
    /** Null while the link's status is `ok`. */
    failureReason: text().$type<LinkFailureReason>(),
    untrustedFingerprint: text(),
    /** When a continuing failure raises its alert. Null once it has. */
    failureAlertAt: timestamptz(),
    lastSuccessAt: timestamptz().notNull(),
    isRefreshRequested: boolean().notNull().default(false),
    /** Null without a token. */
    nextPollAt: timestamptz(),
    /** For the next read of one computer. Null when the listing has everything. */
    nextReadAt: timestamptz(),
  },
  table => [index().on(table.teamId), index().on(table.nextPollAt), index().on(table.nextReadAt)],
);
export type ProviderLinkRow = typeof providerLinks.$inferSelect;

/** A failed or timed-out action that the provider may still complete. */
interface UnfinishedAction {
  id: string;
  kind: ActionKind;
  expiresAtMs: number;
}

/** A cache of the provider's computers, and the state of the actions on them. */
export const computers = pgTable(
  'computers',
  {
    id: uuid().primaryKey(),
    linkId: uuid()
      .notNull()
      .references(() => providerLinks.id, { onDelete: 'cascade' }),
    teamId: uuid().notNull(),
    providerComputerId: text().notNull(),
    providerPath: text().notNull(),
    name: text(),
    details: jsonb().$type<ComputerDetails>().notNull(),
    state: text().$type<ComputerState>().notNull(),
    errorReason: text().$type<ComputerErrorReason>(),
    /** The provider's state when `state` was last confirmed: before an action, or at its timeout. */
    reportedState: text().$type<ReportedState>().notNull(),
    stateChangedAt: timestamptz(),
    lock: text(),
    vcpus: doublePrecision(),
    memoryGb: doublePrecision(),
    cpuPct: doublePrecision(),
    memPct: doublePrecision(),
    uptimeSeconds: integer(),
    missingCpuReason: text().$type<MissingMetricReason>(),
    missingMemoryReason: text().$type<MissingMetricReason>(),
    /** When the state last came from the live status, which is newer than any listing. */
    liveObservedAt: timestamptz(),
    /** When the metrics or addresses that the listing lacks were last requested. */
    lastReadAt: timestamptz(),

    /** Not a foreign key: it matches no row once retention has deleted the action. */
    lastActionId: uuid(),
    isActionPending: boolean().notNull().default(false),
    unfinishedAction: jsonb().$type<UnfinishedAction>(),
    forceStopUntil: timestamptz(),
    /** When a timeout's error ends, unless the provider reports another state first. */
    recoversAt: timestamptz(),

    /** Set while it runs. Cleared by a Wardroom action that stops it, and by its alert. */
    isExpectedRunning: boolean().notNull().default(false),
    isSilenced: boolean().notNull().default(false),

    /** The end of the last stored average. `cpuSum` and `cpuCount` hold the listed values since. */
    cpuAveragedUntil: timestamptz(),
    cpuSum: doublePrecision().notNull().default(0),
    cpuCount: integer().notNull().default(0),
    /** The start of the unbroken series of low averages that ends at `cpuAveragedUntil`. */
    lowCpuSince: timestamptz(),
    idleSince: timestamptz(),

    /** Set while the provider does not list it. */
    hiddenAt: timestamptz(),
    revision: integer().notNull(),
    /** The last revision that changed more than the metrics. */
    publishedRevision: integer().notNull().default(0),
    createdAt: timestamptz().notNull().defaultNow(),
    updatedAt: timestamptz().notNull(),
  },
  table => [uniqueIndex().on(table.linkId, table.providerComputerId), index().on(table.teamId)],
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
    isForced: boolean().notNull().default(false),
    isScheduled: boolean().notNull().default(false),
    isUnconfirmed: boolean().notNull().default(false),
    isRequestedOnly: boolean().notNull().default(false),
    outcome: text().$type<ActionOutcome>().notNull(),
    failureReason: text(),
    /** Set when the provider accepts the request. */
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

/** State changes that no pending action explains. */
export const externalChanges = pgTable(
  'external_changes',
  {
    id: uuid().primaryKey().defaultRandom(),
    computerId: uuid()
      .notNull()
      .references(() => computers.id, { onDelete: 'cascade' }),
    kind: text().$type<ExternalChangeKind>().notNull(),
    /** The unfinished action that the change completed. Like `lastActionId`, not a foreign key. */
    lateActionId: uuid(),
    observedAt: timestamptz().notNull(),
  },
  table => [index().on(table.computerId, table.observedAt), index().on(table.observedAt)],
);

/** Activity that does not change a computer's state. */
export const computerEvents = pgTable(
  'computer_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    computerId: uuid()
      .notNull()
      .references(() => computers.id, { onDelete: 'cascade' }),
    kind: text().$type<ComputerEventKind>().notNull(),
    actorId: uuid().references(() => users.id),
    occurredAt: timestamptz().notNull(),
  },
  table => [index().on(table.computerId, table.occurredAt), index().on(table.actorId)],
);

/** The last copy of the provider's own history of the last hour. */
export const cpuHistories = pgTable('cpu_histories', {
  computerId: uuid()
    .primaryKey()
    .references(() => computers.id, { onDelete: 'cascade' }),
  samples: jsonb().$type<CpuSample[]>().notNull(),
  fetchedAt: timestamptz().notNull(),
});

/** One row for each UTC day, because a row for each average would take 40 times the space. */
export const cpuAverages = pgTable(
  'cpu_averages',
  {
    computerId: uuid()
      .notNull()
      .references(() => computers.id, { onDelete: 'cascade' }),
    dayStart: timestamptz().notNull(),
    /** Five-minute averages from `dayStart` on, in tenths of a percent. NULL is a gap. */
    cpuPermilles: smallint().array().notNull(),
  },
  table => [primaryKey({ columns: [table.computerId, table.dayStart] })],
);

export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey().defaultRandom(),
    linkId: uuid()
      .notNull()
      .references(() => providerLinks.id, { onDelete: 'cascade' }),
    kind: text().$type<AlertKind>().notNull(),
    node: text(),
    raisedAt: timestamptz().notNull(),
    acknowledgedAt: timestamptz(),
    acknowledgedById: uuid().references(() => users.id),
    resolvedAt: timestamptz(),
  },
  table => [index().on(table.linkId, table.resolvedAt), index().on(table.acknowledgedById)],
);

export const alertComputers = pgTable(
  'alert_computers',
  {
    alertId: uuid()
      .notNull()
      .references(() => alerts.id, { onDelete: 'cascade' }),
    computerId: uuid()
      .notNull()
      .references(() => computers.id, { onDelete: 'cascade' }),
    isResolved: boolean().notNull().default(false),
  },
  table => [
    primaryKey({ columns: [table.alertId, table.computerId] }),
    index().on(table.computerId),
  ],
);

/** One e-mail to one recipient. It collects the team's alerts until its first attempt. */
export const alertMails = pgTable(
  'alert_mails',
  {
    id: uuid().primaryKey().defaultRandom(),
    // Neither is a foreign key: an alert holds its link's lock, which comes after those of both.
    userId: uuid().notNull(),
    teamId: uuid().notNull(),
    alertIds: uuid().array().notNull(),
    createdAt: timestamptz().notNull(),
    attemptedAt: timestamptz(),
    /** Null once it is sent. */
    nextAttemptAt: timestamptz(),
  },
  table => [
    uniqueIndex()
      .on(table.userId, table.teamId)
      .where(sql`attempted_at IS NULL`),
    index().on(table.userId),
    index().on(table.nextAttemptAt),
  ],
);
export type AlertMailRow = typeof alertMails.$inferSelect;

/** Every change to a row, except a claim, holds its computer's lock. */
export const schedules = pgTable(
  'schedules',
  {
    computerId: uuid()
      .primaryKey()
      .references(() => computers.id, { onDelete: 'cascade' }),
    /** The actor of the schedule's actions. */
    updatedById: uuid()
      .notNull()
      .references(() => users.id),
    startTime: text(),
    stopTime: text(),
    weekdays: integer().array().notNull(),
    timeZone: text().notNull(),
    /** Like `nextStopAt`, the earliest occurrence that has neither run nor been skipped. */
    nextStartAt: timestamptz(),
    nextStopAt: timestamptz(),
    /** The time that the team was given for the stop at `nextStopAt`. Null before the warning. */
    warnedStopAt: timestamptz(),
    isStopPostponed: boolean().notNull(),
    nextCheckAt: timestamptz().notNull(),
  },
  table => [index().on(table.nextCheckAt), index().on(table.updatedById)],
);
export type ScheduleRow = typeof schedules.$inferSelect;
