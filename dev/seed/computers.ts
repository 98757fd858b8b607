import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@wardroom/contracts/common';
import {
  ACTION_TIMEOUT_MS,
  linkProviderEndpoint,
  type ActionKind,
  type ActionOutcome,
  type ExternalChangeKind,
} from '@wardroom/contracts/computers';
import { addMilliseconds } from '@wardroom/server/infrastructure/clock';
import {
  computerActions,
  computers,
  externalChanges,
  type ComputerRow,
} from '@wardroom/server/domains/computers/tables';
import type { ServerContext } from '@wardroom/server/domains/context';
import { getFirstRow } from '@wardroom/server/infrastructure/database/rows';
import type { RunningServer } from '@wardroom/server/server';
import { and, eq } from 'drizzle-orm';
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

/** Oldest first. The latest entries agree with the boot times of the fake provider's fleet. */
const ACTIONS_BY_COMPUTER: Record<string, SeedAction[]> = {
  'build-linux': [
    { actor: 'tomas', kind: 'restart', ageMs: 2 * DAY_MS + 5 * HOUR_MS },
    {
      actor: 'priya',
      kind: 'stop',
      ageMs: 20 * HOUR_MS,
      outcome: 'failed',
      failureReason: 'server is locked',
    },
  ],
  'design-priya': [{ actor: 'priya', kind: 'start', ageMs: 6 * HOUR_MS + 20 * MINUTE_MS }],
  'qa-windows': [
    { actor: 'tomas', kind: 'start', ageMs: 3 * DAY_MS },
    { actor: 'maya', kind: 'stop', ageMs: 2 * DAY_MS },
    { actor: 'tomas', kind: 'start', ageMs: 48 * MINUTE_MS, outcome: 'timed_out' },
  ],
  'render-01': [
    { actor: 'tomas', kind: 'restart', ageMs: 3 * DAY_MS },
    { actor: 'maya', kind: 'stop', ageMs: 13 * HOUR_MS + 12 * MINUTE_MS },
    { actor: 'priya', kind: 'start', ageMs: 3 * HOUR_MS + 12 * MINUTE_MS },
  ],
  'render-02': [
    { actor: 'maya', kind: 'start', ageMs: 30 * HOUR_MS },
    { actor: 'tomas', kind: 'stop', ageMs: 15 * HOUR_MS },
  ],
  'render-03': [{ actor: 'maya', kind: 'start', ageMs: 7 * HOUR_MS + 40 * MINUTE_MS }],
};

const EXTERNAL_CHANGES: { name: string; kind: ExternalChangeKind; ageMs: number }[] = [
  { name: 'design-priya', kind: 'stopped', ageMs: 10 * HOUR_MS + 20 * MINUTE_MS },
  { name: 'review-server', kind: 'restarted', ageMs: 19 * DAY_MS },
];

async function getComputer({ database }: ServerContext, name: string): Promise<ComputerRow> {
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
      ...(isTimedOut && { state: 'error', errorReason: `${kind}_timed_out` }),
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
    for (const fakeComputer of provider.getAccount(accountName).computers)
      await seedUsage(
        context,
        await getComputer(context, fakeComputer.definition.name),
        fakeComputer,
      );
  }
  for (const [name, actions] of Object.entries(ACTIONS_BY_COMPUTER)) {
    const computerId = (await getComputer(context, name)).id;
    for (const action of actions) await insertAction(context, computerId, action);
  }
  for (const { name, kind, ageMs } of EXTERNAL_CHANGES) {
    await context.database.insert(externalChanges).values({
      computerId: (await getComputer(context, name)).id,
      kind,
      observedAt: addMilliseconds(context.clock.now(), -ageMs),
    });
  }
}
