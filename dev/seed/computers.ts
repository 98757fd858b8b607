import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@wardroom/contracts/common';
import {
  ACTION_TIMEOUT_MS,
  linkProviderEndpoint,
  type ActionKind,
  type ActionOutcome,
} from '@wardroom/contracts/computers';
import { addMilliseconds } from '@wardroom/server/infrastructure/clock';
import {
  computerActions,
  computers,
  type ComputerRow,
} from '@wardroom/server/domains/computers/tables';
import type { ServerContext } from '@wardroom/server/domains/context';
import { getFirstRow } from '@wardroom/server/infrastructure/database/rows';
import type { RunningServer } from '@wardroom/server/server';
import { and, eq } from 'drizzle-orm';
import type { FakeComputer } from '../fake-provider/fake-computer';
import type { FakeProvider } from '../fake-provider/server';
import { TEST_LOGINS } from '../test-logins';
import { NORTHLIGHT_TEAM_ID } from './teams';
import { seedUsage } from './usage';
import type { SeedUsers } from './users';

interface SeedAction {
  actor: keyof typeof TEST_LOGINS;
  kind: ActionKind;
  ageMs: number;
  outcome?: ActionOutcome;
  failureReason?: string;
}

const LINKS = [
  { name: 'AWS', kind: 'ec2', accountName: 'dev-northlight-aws' },
  { name: 'Studio rack', kind: 'proxmox', accountName: 'dev-northlight-rack' },
  { name: 'Hetzner', kind: 'hetzner', accountName: 'dev-northlight-hetzner' },
] as const;

const ACTION_DURATION_MS = 24 * SECOND_MS;

/** Who starts and stops each computer. Tomás runs the others. */
const OPERATORS: Record<string, SeedAction['actor']> = {
  'design-priya': 'priya',
  'render-01': 'priya',
  'render-03': 'maya',
};

const OTHER_ACTIONS: Record<string, SeedAction[]> = {
  'build-linux': [
    {
      actor: 'priya',
      kind: 'stop',
      ageMs: 20 * HOUR_MS,
      outcome: 'failed',
      failureReason: 'server is locked',
    },
  ],
  'qa-windows': [{ actor: 'tomas', kind: 'start', ageMs: ACTION_TIMEOUT_MS, outcome: 'timed_out' }],
  'render-01': [{ actor: 'tomas', kind: 'restart', ageMs: 3 * DAY_MS }],
};

/** Oldest first. The starts and stops are those of the fake computer, and so agree with its charts. */
function listActions(
  { definition: { name }, runPeriods }: FakeComputer,
  nowMs: number,
): SeedAction[] {
  const actor = OPERATORS[name] ?? 'tomas';
  return runPeriods
    .filter(({ startMs, endMs }) => endMs > startMs)
    .flatMap<SeedAction>(({ startMs, endMs }) => [
      { actor, kind: 'start', ageMs: nowMs - startMs },
      { actor, kind: 'stop', ageMs: nowMs - endMs },
    ])
    .concat(OTHER_ACTIONS[name] ?? [])
    .filter(({ ageMs }) => ageMs > 0)
    .sort((first, second) => second.ageMs - first.ageMs);
}

export async function getComputer({ database }: ServerContext, name: string): Promise<ComputerRow> {
  const rows = await database
    .select()
    .from(computers)
    .where(and(eq(computers.teamId, NORTHLIGHT_TEAM_ID), eq(computers.name, name)));
  return getFirstRow(rows);
}

async function insertAction(
  { database, clock }: ServerContext,
  computerId: string,
  { actor, kind, ageMs, outcome = 'succeeded', failureReason }: SeedAction,
): Promise<void> {
  const isTimedOut = outcome === 'timed_out';
  const startedAt = addMilliseconds(clock.now(), -ageMs);
  const finishedAt = addMilliseconds(
    startedAt,
    isTimedOut ? ACTION_TIMEOUT_MS : ACTION_DURATION_MS,
  );
  const actorId = TEST_LOGINS[actor].id;
  const action = await database
    .insert(computerActions)
    .values({ computerId, actorId, kind, outcome, failureReason, startedAt, finishedAt })
    .returning()
    .then(getFirstRow);
  await database
    .update(computers)
    .set({
      lastActionId: action.id,
      ...(outcome === 'succeeded' && { stateChangedAt: finishedAt }),
    })
    .where(eq(computers.id, computerId));
}

export async function seedComputers(
  { context }: RunningServer,
  { maya }: SeedUsers,
  provider: FakeProvider,
): Promise<void> {
  for (const { name, kind, accountName } of LINKS) {
    await maya.request(linkProviderEndpoint, {
      params: { teamId: NORTHLIGHT_TEAM_ID, linkId: randomUUID() },
      body: { ...provider.getLinkInput(kind, accountName), name },
    });
    for (const fakeComputer of provider.getAccount(accountName).computers) {
      const computer = await getComputer(context, fakeComputer.definition.name);
      await seedUsage(context, computer, fakeComputer);
      for (const action of listActions(fakeComputer, context.clock.now().getTime()))
        await insertAction(context, computer.id, action);
    }
  }
}
