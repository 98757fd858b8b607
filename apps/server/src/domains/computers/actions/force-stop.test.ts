import { SECOND_MS } from '@wardroom/contracts/common';
import {
  ACTION_TIMEOUT_MS,
  TIMEOUT_RECOVERY_MS,
  UNFINISHED_ACTION_WINDOW_MS,
} from '@wardroom/contracts/computers';
import { expect, it } from 'vitest';
import { createLinkedTeam, createProxmoxTeam } from '../../../../../../test/factories/computers';
import {
  advanceAndRunJobs,
  setUpComputersServer,
} from '../../../../../../test/server/computers-server';

const server = await setUpComputersServer();

async function createTeamWithFailedStop() {
  const { team, proxmox } = await createProxmoxTeam(server);
  await team.runAction('render-01', 'stop');
  proxmox.finishTask({ exitstatus: 'VM quit/powerdown failed - got timeout', changesGuest: false });
  await advanceAndRunJobs(server, SECOND_MS);
  return { team, proxmox };
}

async function createTeamWithTimedOutStop() {
  const { team, provider } = await createLinkedTeam(server, { kind: 'hetzner' });
  provider.account.computersById.get('render-01').ignoresShutdown = true;
  await team.runAction('render-01', 'stop');
  await advanceAndRunJobs(server, ACTION_TIMEOUT_MS);
  return team;
}

/** Resolves to the computer's state, or to the error code. */
function forceStop(team) {
  return team.runAction('render-01', 'force-stop').then(
    computer => computer.state,
    error => error.code,
  );
}

it('stops a computer that is in the error state after its Stop timed out', async () => {
  const team = await createTeamWithTimedOutStop();
  const { errorReason } = await team.getComputer('render-01');

  await forceStop(team);
  await advanceAndRunJobs(server);

  expect(errorReason).toBe('stop_timed_out');
  expect(await team.getComputer('render-01')).toMatchObject({
    state: 'stopped',
    forceStopUntil: null,
    lastAction: { kind: 'stop', isForced: true, outcome: 'succeeded' },
  });
});

it.each([
  { elapsedMs: UNFINISHED_ACTION_WINDOW_MS - 1, expected: 'stopping' },
  { elapsedMs: UNFINISHED_ACTION_WINDOW_MS, expected: 'invalid_computer_state' },
])(
  'returns $expected $elapsedMs ms after an accepted Stop failed',
  async ({ elapsedMs, expected }) => {
    const { team } = await createTeamWithFailedStop();

    await advanceAndRunJobs(server, elapsedMs);

    expect(await forceStop(team)).toBe(expected);
  },
);

it('stays available after a restart that was only requested', async () => {
  const team = await createTeamWithTimedOutStop();
  await advanceAndRunJobs(server, TIMEOUT_RECOVERY_MS);

  await team.runAction('render-01', 'restart');
  await advanceAndRunJobs(server);

  expect(await forceStop(team)).toBe('stopping');
});

it('is rejected without an earlier Stop', async () => {
  const { team } = await createLinkedTeam(server);

  expect(await forceStop(team)).toBe('invalid_computer_state');
});

it('is rejected after a Stop that the provider rejected', async () => {
  const { team, provider } = await createLinkedTeam(server);
  provider.overrides.set(
    'POST /computers/render-01/stop',
    () => new Response(null, { status: 409 }),
  );
  await team.runAction('render-01', 'stop');

  expect(await forceStop(team)).toBe('invalid_computer_state');
});

it.each([
  { cause: 'while the provider has the computer locked', change: { lock: 'backup' } },
  { cause: 'once the computer has restarted', change: { uptime: 5 } },
])('is rejected $cause', async ({ change }) => {
  const { team, proxmox } = await createTeamWithFailedStop();

  Object.assign(proxmox.cluster.guests[0], change);
  await advanceAndRunJobs(server);

  expect(await forceStop(team)).toBe('invalid_computer_state');
});

it('reaches the provider once for two concurrent requests', async () => {
  const { team, proxmox } = await createTeamWithFailedStop();

  await Promise.all([forceStop(team), forceStop(team)]);

  expect(proxmox.cluster.tasks.map(task => task.command)).toEqual(['shutdown', 'stop']);
});
