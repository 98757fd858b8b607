import { MINUTE_MS, SECOND_MS } from '@wardroom/contracts/common';
import {
  acknowledgeAlertEndpoint,
  ACTION_TIMEOUT_MS,
  getAlertEndpoint,
  LINK_ALERT_DELAY_MS,
} from '@wardroom/contracts/computers';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createLinkedTeam, createProxmoxTeam } from '../../../../../../test/factories/computers';
import { createFleet } from '../../../../../../test/factories/providers';
import { createGuest } from '../../../../../../test/fakes/proxmox-server';
import { countBlockedQueries } from '../../../../../../test/server/blocked-queries';
import {
  advanceAndRunJobs,
  setUpComputersServer,
} from '../../../../../../test/server/computers-server';
import { fetchDataVersion } from '../../../../../../test/server/test-socket';
import { beginAction, sendAction } from '../actions/run-action';
import { createProviderCache } from '../links/provider-cache';
import { runWithComputerLock } from '../locked-computer';
import { lockTeamConversation } from '../notices/notices';
import { LISTING_MAX_LAG_MS } from '../providers/provider';
import { alerts } from '../tables';
import { raiseAlert } from './raise-alert';

const LISTING_INTERVAL_MS = 5 * SECOND_MS;

const server = await setUpComputersServer();

function runListing() {
  return advanceAndRunJobs(server, LISTING_INTERVAL_MS);
}

/** Includes the resolved ones, so that a false alert cannot pass by resolving itself. */
function countAlerts(team) {
  return server.database.$count(alerts, eq(alerts.linkId, team.linkId));
}

function getAlert(team, { id }) {
  return team.member.request(getAlertEndpoint, { params: { alertId: id } });
}

function acknowledgeAlert(user, { id }) {
  return user.request(acknowledgeAlertEndpoint, { params: { alertId: id } });
}

async function createTeamWithAlert() {
  const { team, provider } = await createLinkedTeam(server);
  provider.changeExternally('render-01', 'force_stop');
  await runListing();
  const [alert] = await team.listAlerts();
  return { team, provider, alert };
}

describe('a running computer', () => {
  it.each(['proxmox', 'ec2', 'hetzner', 'digitalocean', 'wardroom'])(
    'raises an alert at the first listing of %s that shows it stopped',
    async kind => {
      const { team, provider } = await createLinkedTeam(server, { kind });
      const socket = await team.member.connectSocket();

      provider.changeExternally('render-01', 'force_stop');
      await advanceAndRunJobs(server, 2 * LISTING_INTERVAL_MS);

      expect((await socket.waitForEvent('alert.raised')).alert).toMatchObject({
        kind: 'stopped',
        linkName: 'Studio',
        computers: [{ name: 'render-01', isResolved: false }],
        raisedAt: server.clock.now().toISOString(),
      });
    },
  );

  it.each([
    { change: { status: 'paused' }, kind: 'error' },
    { change: { status: 'io-error' }, kind: 'error' },
    { change: { status: 'stopped', lock: 'suspended' }, kind: 'stopped' },
    { change: { template: 1 }, kind: 'disappeared' },
  ])('raises $kind after the change $change', async ({ change, kind }) => {
    const { team, proxmox } = await createProxmoxTeam(server);

    Object.assign(proxmox.cluster.guests[0], change);
    await runListing();
    await advanceAndRunJobs(server, LISTING_MAX_LAG_MS);

    expect(await team.listAlerts()).toMatchObject([{ kind, computers: [{ name: 'render-01' }] }]);
  });

  it('raises an alert when it is still off after its backup', async () => {
    const { team, proxmox } = await createProxmoxTeam(server);
    Object.assign(proxmox.cluster.guests[0], { status: 'stopped', lock: 'backup' });
    await runListing();

    proxmox.cluster.guests[0].lock = undefined;
    await runListing();

    expect(await team.listAlerts()).toMatchObject([{ kind: 'stopped' }]);
  });

  it('raises an alert when it crashes just after a Wardroom start', async () => {
    const { team, provider } = await createLinkedTeam(server);
    await team.runAction('render-02', 'start');
    await runListing();

    provider.changeExternally('render-02', 'force_stop');
    await runListing();

    expect(await team.listAlerts()).toMatchObject([{ computers: [{ name: 'render-02' }] }]);
  });

  it('raises one alert with the 200 others that disappear in the same listing', async () => {
    const { team, provider } = await createLinkedTeam(server, { fleet: createFleet(201) });
    provider.setListing([]);

    await runListing();
    await advanceAndRunJobs(server, LISTING_MAX_LAG_MS);

    expect(await team.listAlerts()).toMatchObject([{ computers: { length: 201 } }]);
  });

  it('raises one alert with the other guests of its failed node', async () => {
    const guests = [101, 102, 103].map(vmid => createGuest({ vmid, name: `guest-${vmid}` }));
    guests[2].node = 'pve2';
    const { team, proxmox } = await createProxmoxTeam(server, guests);

    proxmox.cluster.offlineNodes = ['pve1'];
    await runListing();

    expect(await team.listAlerts()).toMatchObject([
      {
        kind: 'node_offline',
        node: 'pve1',
        computers: [{ name: 'guest-101' }, { name: 'guest-102' }],
      },
    ]);
  });
});

describe('no alert is raised', () => {
  it.each([
    { cause: 'stays off', changeCluster: () => {} },
    { cause: 'is deleted', changeCluster: cluster => (cluster.guests = []) },
    { cause: 'loses its node', changeCluster: cluster => (cluster.offlineNodes = ['pve1']) },
  ])('when a computer that was already off $cause', async ({ changeCluster }) => {
    const { team, proxmox } = await createProxmoxTeam(server, [createGuest({ status: 'stopped' })]);

    changeCluster(proxmox.cluster);
    await runListing();
    await advanceAndRunJobs(server);

    expect(await countAlerts(team)).toBe(0);
  });

  it.each([
    { operation: 'a stop-mode backup', lock: 'backup', finalNode: 'pve1' },
    { operation: 'a migration', lock: 'migrate', finalNode: 'pve2' },
  ])('for $operation', async ({ lock, finalNode }) => {
    const { team, proxmox } = await createProxmoxTeam(server, [createGuest()]);

    proxmox.cluster.guests = [createGuest({ status: 'stopped', lock })];
    await runListing();
    await advanceAndRunJobs(server, 30 * MINUTE_MS);
    proxmox.cluster.guests = [createGuest({ node: finalNode, uptime: 3 })];
    await runListing();

    expect(await countAlerts(team)).toBe(0);
  });

  it('while the listing shows a migrated guest as stopped on its old node', async () => {
    const { team, proxmox } = await createProxmoxTeam(server, [createGuest()]);
    proxmox.cluster.guests = [createGuest({ node: 'pve2' })];

    proxmox.cluster.staleGuests = [createGuest({ status: 'stopped' })];
    await runListing();
    await advanceAndRunJobs(server, LISTING_MAX_LAG_MS - 1);

    expect(await countAlerts(team)).toBe(0);
  });

  it.each([
    { listed: { status: 'stopped' }, live: {} },
    { listed: { status: 'unknown' }, live: {} },
    { listed: { status: 'stopped' }, live: { status: 'stopped', lock: 'backup' } },
  ])('when the listing has $listed and the live status $live', async ({ listed, live }) => {
    const { team, proxmox } = await createProxmoxTeam(server, [createGuest()]);

    proxmox.cluster.staleGuests = [createGuest(listed)];
    proxmox.cluster.guests = [createGuest(live)];
    await runListing();
    await advanceAndRunJobs(server);

    expect(await countAlerts(team)).toBe(0);
  });

  it('for one empty listing', async () => {
    const { team, provider } = await createLinkedTeam(server);

    provider.setListing([]);
    await runListing();
    provider.overrides.clear();
    await advanceAndRunJobs(server);

    expect(await countAlerts(team)).toBe(0);
  });

  it('for a Wardroom stop', async () => {
    const { team } = await createLinkedTeam(server);

    await team.runAction('render-01', 'stop');
    await runListing();
    await advanceAndRunJobs(server);

    expect(await countAlerts(team)).toBe(0);
  });

  it('when EC2 reads running once more just after a Wardroom stop', async () => {
    const { team, provider } = await createLinkedTeam(server, {
      kind: 'ec2',
      fleet: createFleet(1),
    });
    await team.runAction('render-01', 'stop');
    await runListing();

    provider.overrides.set('DescribeInstances', async handleRequest => {
      const xml = await (await handleRequest()).text();
      return new Response(xml.replaceAll('>stopped<', '>running<'));
    });
    await runListing();
    provider.overrides.clear();
    await advanceAndRunJobs(server);

    expect(await countAlerts(team)).toBe(0);
  });

  it('for a Wardroom stop that completes after its timeout', async () => {
    const { team } = await createLinkedTeam(server, { getTransitionMs: () => 10 * MINUTE_MS });
    await team.runAction('render-01', 'stop');
    await advanceAndRunJobs(server, ACTION_TIMEOUT_MS);

    await advanceAndRunJobs(server, 5 * MINUTE_MS);
    await advanceAndRunJobs(server);

    expect((await team.getComputer('render-01')).state).toBe('stopped');
    expect(await countAlerts(team)).toBe(0);
  });

  it('for a silenced computer, even when it is unsilenced afterwards', async () => {
    const { team, provider } = await createLinkedTeam(server);
    await team.silenceComputer('render-01');

    provider.changeExternally('render-01', 'force_stop');
    await runListing();
    await team.silenceComputer('render-01', false);
    await advanceAndRunJobs(server);

    expect(await countAlerts(team)).toBe(0);
  });

  it('a second time after a server restart', async () => {
    const { team } = await createTeamWithAlert();

    await server.restartServer();
    await advanceAndRunJobs(server);

    expect(await countAlerts(team)).toBe(1);
  });
});

describe('a failing link', () => {
  async function createTeamWithOutage(durationMs) {
    const { team, provider } = await createLinkedTeam(server);
    provider.account.isDown = true;
    await runListing();
    await advanceAndRunJobs(server, durationMs);
    return { team, provider };
  }

  it.each([
    { durationMs: LINK_ALERT_DELAY_MS - 1, expected: [] },
    { durationMs: LINK_ALERT_DELAY_MS, expected: [{ kind: 'link_failing', computers: [] }] },
  ])('has the alerts $expected after $durationMs ms', async ({ durationMs, expected }) => {
    const { team } = await createTeamWithOutage(durationMs);

    expect(await team.listAlerts()).toMatchObject(expected);
  });

  it('raises one alert however long it fails', async () => {
    const { team } = await createTeamWithOutage(LINK_ALERT_DELAY_MS);

    await advanceAndRunJobs(server, LINK_ALERT_DELAY_MS);
    await advanceAndRunJobs(server, LINK_ALERT_DELAY_MS);

    expect(await countAlerts(team)).toBe(1);
  });

  it('resolves its alert with the next successful listing', async () => {
    const { team, provider } = await createTeamWithOutage(LINK_ALERT_DELAY_MS);

    provider.account.isDown = false;
    await advanceAndRunJobs(server);

    expect(await team.listAlerts()).toEqual([]);
  });
});

it('raises an alert when a scheduled start times out', async () => {
  const { team } = await createLinkedTeam(server);
  const { id: computerId } = await team.getComputer('qa-windows');
  const request = { actorId: team.admin.id, command: 'start', isScheduled: true };
  const action = await runWithComputerLock(server.context, computerId, locked =>
    beginAction(locked, request),
  );
  await sendAction({ ...server.context, providers: createProviderCache(server.context) }, action);

  await advanceAndRunJobs(server, ACTION_TIMEOUT_MS);

  expect(await team.listAlerts()).toMatchObject([{ kind: 'scheduled_start_failed' }]);
});

it("does not deadlock with a scheduled action's alert, which locks the conversation first", async () => {
  const { team } = await createLinkedTeam(server);
  const { context, database } = server;
  const alert = { teamId: team.id, linkId: team.linkId, kind: 'link_failing' };
  let otherAlert;

  await database.transaction(async transaction => {
    await lockTeamConversation(transaction, team.id);
    otherAlert = database.transaction(other => raiseAlert(context, other, alert));
    await expect.poll(() => countBlockedQueries(database)).toBe(1);
    await raiseAlert(context, transaction, alert);
  });
  await otherAlert;

  expect(await countAlerts(team)).toBe(2);
});

describe('an open alert', () => {
  it('resolves when its computer runs again', async () => {
    const { team } = await createTeamWithAlert();
    const socket = await team.member.connectSocket();

    await team.runAction('render-01', 'start');
    await runListing();

    expect((await socket.waitForEvent('alert.updated')).alert.resolvedAt).toBe(
      server.clock.now().toISOString(),
    );
  });

  it('stays open while one of its computers is still off', async () => {
    const { team, provider } = await createLinkedTeam(server);
    provider.changeExternally('render-01', 'force_stop');
    provider.changeExternally('render-03', 'force_stop');
    await runListing();

    provider.changeExternally('render-01', 'start');
    await runListing();

    expect(await team.listAlerts()).toMatchObject([
      { computers: [{ isResolved: true }, { isResolved: false }] },
    ]);
  });

  it('closes for the whole team when an admin acknowledges it', async () => {
    const { team, alert } = await createTeamWithAlert();

    await acknowledgeAlert(team.admin, alert);

    expect(await team.listAlerts()).toEqual([]);
  });

  it("changes a teammate's data version when it is acknowledged", async () => {
    const { team, alert } = await createTeamWithAlert();
    const version = await fetchDataVersion(team.member);

    await acknowledgeAlert(team.admin, alert);

    expect(await fetchDataVersion(team.member)).not.toBe(version);
  });

  it('keeps the first of two acknowledgements', async () => {
    const { team, alert } = await createTeamWithAlert();
    await acknowledgeAlert(team.admin, alert);

    await acknowledgeAlert(team.owner, alert);

    expect((await getAlert(team, alert)).acknowledgedBy.id).toBe(team.admin.id);
  });

  it('is not listed for a non-member', async () => {
    const { team } = await createTeamWithAlert();

    expect(await team.listAlerts(await server.createUser())).toEqual([]);
  });
});

it('records silencing in the activity once for a repeated request', async () => {
  const { team } = await createLinkedTeam(server);

  await Promise.all([team.silenceComputer('render-01'), team.silenceComputer('render-01')]);

  expect((await team.listActivity('render-01')).activity).toMatchObject([
    { type: 'event', kind: 'silenced', actor: { id: team.admin.id } },
  ]);
});
