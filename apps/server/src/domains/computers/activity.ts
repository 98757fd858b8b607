import {
  ACTIVITY_PAGE_SIZE,
  getActivityTime,
  type ActivityCursor,
  type ActivityEntry,
  type ActivityPage,
} from '@wardroom/contracts/computers';
import { and, desc, eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database/connection';
import { publicProfileColumns, users } from '../account/tables';
import { requireViewAccess, type ComputerRequest } from './computer-rows';
import { toComputerAction } from './computer-views';
import { computerActions, computerEvents, externalChanges } from './tables';

/** One more than a page, which shows whether another page follows. */
const QUERY_LIMIT = ACTIVITY_PAGE_SIZE + 1;

interface ActivityQuery {
  computerId: string;
  cursor?: ActivityCursor;
}

function matchPage(
  table: { id: Column; computerId: Column },
  timeColumn: Column,
  { computerId, cursor }: ActivityQuery,
): SQL | undefined {
  return and(
    eq(table.computerId, computerId),
    cursor && sql`(${timeColumn}, ${table.id}) < (${cursor.time}, ${cursor.id})`,
  );
}

async function loadActions(executor: Executor, query: ActivityQuery): Promise<ActivityEntry[]> {
  const rows = await executor
    .select({ action: computerActions, actor: publicProfileColumns })
    .from(computerActions)
    .innerJoin(users, eq(users.id, computerActions.actorId))
    .where(matchPage(computerActions, computerActions.startedAt, query))
    .orderBy(desc(computerActions.startedAt), desc(computerActions.id))
    .limit(QUERY_LIMIT);
  return rows.map(({ action, actor }) => ({ type: 'action', ...toComputerAction(action, actor) }));
}

async function loadChanges(executor: Executor, query: ActivityQuery): Promise<ActivityEntry[]> {
  const rows = await executor
    .select({ change: externalChanges, action: computerActions, actor: publicProfileColumns })
    .from(externalChanges)
    .leftJoin(computerActions, eq(computerActions.id, externalChanges.lateActionId))
    .leftJoin(users, eq(users.id, computerActions.actorId))
    .where(matchPage(externalChanges, externalChanges.observedAt, query))
    .orderBy(desc(externalChanges.observedAt), desc(externalChanges.id))
    .limit(QUERY_LIMIT);
  return rows.map(({ change, action, actor }) => ({
    type: 'external',
    id: change.id,
    kind: change.kind,
    observedAt: change.observedAt.toISOString(),
    lateAction: action && actor && toComputerAction(action, actor),
  }));
}

async function loadEvents(executor: Executor, query: ActivityQuery): Promise<ActivityEntry[]> {
  const rows = await executor
    .select({ event: computerEvents, actor: publicProfileColumns })
    .from(computerEvents)
    .leftJoin(users, eq(users.id, computerEvents.actorId))
    .where(matchPage(computerEvents, computerEvents.occurredAt, query))
    .orderBy(desc(computerEvents.occurredAt), desc(computerEvents.id))
    .limit(QUERY_LIMIT);
  return rows.map(({ event, actor }) => ({
    type: 'event',
    id: event.id,
    kind: event.kind,
    actor,
    occurredAt: event.occurredAt.toISOString(),
  }));
}

function getCursor(entry: ActivityEntry): string {
  return `${getActivityTime(entry)}_${entry.id}`;
}

function createPage(entries: ActivityEntry[]): ActivityPage {
  const activity = entries
    .toSorted((first, second) => (getCursor(first) < getCursor(second) ? 1 : -1))
    .slice(0, ACTIVITY_PAGE_SIZE);
  const lastEntry = entries.length > ACTIVITY_PAGE_SIZE && activity.at(-1);
  return { activity, nextCursor: lastEntry ? getCursor(lastEntry) : null };
}

/** Omits events, whose type a client of 1.0.0 cannot parse. */
export async function listRecentStateActivity(
  executor: Executor,
  computerId: string,
): Promise<ActivityEntry[]> {
  const actions = await loadActions(executor, { computerId });
  return createPage([...actions, ...(await loadChanges(executor, { computerId }))]).activity;
}

export async function listActivity(
  executor: Executor,
  request: ComputerRequest & ActivityQuery,
): Promise<ActivityPage> {
  await requireViewAccess(executor, request);
  return createPage([
    ...(await loadActions(executor, request)),
    ...(await loadChanges(executor, request)),
    ...(await loadEvents(executor, request)),
  ]);
}
