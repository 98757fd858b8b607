import {
  COMPUTERS_PER_TEAM_MAX_COUNT,
  LINK_ATTEMPTS_PER_HOUR,
  linkProviderEndpoint,
  LINKS_PER_TEAM_MAX_COUNT,
  removeProviderLinkEndpoint,
} from '@wardroom/contracts/computers';
import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import {
  createComputersTeam,
  createLinkedTeam,
  createProxmoxTeam,
} from '../../../../../../test/factories/computers';
import { startFakeProxmox } from '../../../../../../test/fakes/proxmox-server';
import { startTestProvider } from '../../../../../../test/fakes/test-provider';
import { countBlockedQueries } from '../../../../../../test/server/blocked-queries';
import {
  advanceAndRunJobs,
  setUpComputersServer,
} from '../../../../../../test/server/computers-server';
import { auditEvents } from '../../../infrastructure/audit/tables';
import { createLogger } from '../../../infrastructure/logger';
import { raiseScheduleAlert } from '../alerts/raise-alert';
import { updateLink } from '../link-rows';
import { runWithComputerLock } from '../locked-computer';
import { providerLinks } from '../tables';

const logLines = [];
const server = await setUpComputersServer({
  logger: createLogger('debug', { write: line => logLines.push(line) }),
});

function removeLink(team, user = team.owner) {
  return user.request(removeProviderLinkEndpoint, {
    params: { teamId: team.id, linkId: team.linkId },
  });
}

describe('linking', () => {
  it("lists the provider's computers at once", async () => {
    const { team } = await createLinkedTeam(server);

    expect((await team.listComputers()).computers).toHaveLength(8);
  });

  it('returns 403 for an admin', async () => {
    const { team, provider } = await createLinkedTeam(server);

    await expect(team.linkProvider(provider.credentials, team.admin)).rejects.toMatchObject({
      status: 403,
    });
  });

  it('saves nothing when the provider rejects the token', async () => {
    const { credentials } = await startTestProvider(server);
    const team = await createComputersTeam(server);

    await expect(team.linkProvider({ ...credentials, token: 'invalid' })).rejects.toMatchObject({
      code: 'provider_token_rejected',
    });
    expect(await team.getLink()).toBeUndefined();
  });

  it.each(['', 'dev-a\r\nX-Header: 1', 'dev-é', 'dev-\0'])('rejects the token %j', async token => {
    const { credentials } = await startTestProvider(server);
    const team = await createComputersTeam(server);

    await expect(team.linkProvider({ ...credentials, token })).rejects.toMatchObject({
      status: 400,
    });
  });

  it('returns the privilege that viewing requires', async () => {
    const proxmox = await startFakeProxmox();
    proxmox.cluster.privileges = [];
    const team = await createComputersTeam(server);

    await expect(team.linkProvider(proxmox.credentials)).rejects.toMatchObject({
      code: 'provider_privileges_missing',
      details: { missingPrivileges: expect.arrayContaining(['VM.Audit']) },
    });
  });

  it.each(['proxmox', 'ec2', 'hetzner', 'digitalocean'])(
    'links read-only credentials of %s as view only',
    async kind => {
      const { team } = await createLinkedTeam(server, { kind, accountName: 'dev-view-only' });

      expect(await team.getLink()).toMatchObject({ kind, status: 'ok', isViewOnly: true });
    },
  );

  it('accepts a pasted console address and a token with its prefix', async () => {
    const { credentials, port, url } = await startFakeProxmox();
    const team = await createComputersTeam(server);

    const link = await team.linkProvider({
      ...credentials,
      endpoint: ` 127.0.0.1:${port}/#v1:0:18:4::::::: `,
      token: ` PVEAPIToken=${credentials.token}\n`,
    });

    expect(link).toMatchObject({ status: 'ok', endpoint: url });
  });

  it('never stores, returns or logs the token as plain text', async () => {
    const { team, provider } = await createLinkedTeam(server);
    const { token } = provider.credentials;

    const responses = [
      await team.linkProvider(provider.credentials),
      await team.listComputers(team.owner),
    ];

    const [row] = await server.database.select().from(providerLinks);
    expect(row.encryptedToken.includes(token)).toBe(false);
    expect(JSON.stringify([responses, logLines])).not.toContain(token);
  });

  it('limits the attempts per hour', async () => {
    const { credentials } = await startTestProvider(server);
    const team = await createComputersTeam(server);
    const invalidCredentials = { ...credentials, token: 'invalid' };
    await Promise.allSettled(
      Array.from({ length: LINK_ATTEMPTS_PER_HOUR }, () => team.linkProvider(invalidCredentials)),
    );

    await expect(team.linkProvider(credentials)).rejects.toMatchObject({ code: 'rate_limited' });
  });
});

describe('certificates', () => {
  it('returns the fingerprint of an untrusted certificate before it sends the token', async () => {
    const { credentials, fingerprint, traffic } = await startFakeProxmox();
    const team = await createComputersTeam(server);

    await expect(
      team.linkProvider({ ...credentials, fingerprint: undefined }),
    ).rejects.toMatchObject({ code: 'provider_certificate_untrusted', details: { fingerprint } });
    expect(traffic.requests).toEqual([]);
  });

  it('fails the link on a changed certificate, and shows its fingerprint to the owner alone', async () => {
    const { team, proxmox } = await createProxmoxTeam(server);

    const fingerprint = await proxmox.replaceCertificate();
    await advanceAndRunJobs(server);

    expect(await team.getLink(team.owner)).toMatchObject({
      failureReason: 'certificate_untrusted',
      untrustedFingerprint: fingerprint,
    });
    expect((await team.getLink(team.admin)).untrustedFingerprint).toBeNull();
  });

  it('fails an action at once on a changed certificate', async () => {
    const { team, proxmox } = await createProxmoxTeam(server);
    await proxmox.replaceCertificate();

    expect(await team.runAction('render-01', 'stop')).toMatchObject({
      state: 'running',
      lastAction: { outcome: 'failed' },
    });
  });

  it('recovers when the owner confirms the changed certificate', async () => {
    const { team, proxmox } = await createProxmoxTeam(server);
    const fingerprint = await proxmox.replaceCertificate();
    await advanceAndRunJobs(server);

    await team.linkProvider({ ...proxmox.credentials, token: undefined, fingerprint });
    await advanceAndRunJobs(server);

    expect((await team.getLink()).status).toBe('ok');
  });
});

describe('several links', () => {
  it('lists the computers of each, although their ids at the provider are equal', async () => {
    const { team, provider } = await createLinkedTeam(server);

    await team.addLink({ ...provider.credentials, name: 'Annex', token: 'dev-annex' });

    expect(await team.listComputers()).toMatchObject({
      links: [
        { name: 'Annex', computerCount: 8 },
        { name: 'Studio', computerCount: 8 },
      ],
      computers: { length: 16 },
    });
  });

  it("allows an action on one link's computer while another link is failing", async () => {
    const { team } = await createProxmoxTeam(server);
    const otherProvider = await startTestProvider(server, { accountName: 'dev-empty' });
    await team.addLink(otherProvider.credentials);
    otherProvider.account.isDown = true;
    await advanceAndRunJobs(server);

    const computer = await team.runAction('render-01', 'stop');

    expect(computer.state).toBe('stopping');
    expect((await team.listComputers()).links).toMatchObject([
      { status: 'failing' },
      { status: 'ok' },
    ]);
  });

  it('creates one link for a repeated request', async () => {
    const { credentials } = await startTestProvider(server);
    const team = await createComputersTeam(server);

    await Promise.all([team.linkProvider(credentials), team.linkProvider(credentials)]);

    expect(await team.listComputers()).toMatchObject({
      links: { length: 1 },
      computers: { length: 8 },
    });
  });

  it('rejects the link that exceeds the limit, of concurrent ones too', async () => {
    const { credentials } = await startTestProvider(server, { accountName: 'dev-empty' });
    const team = await createComputersTeam(server);

    const results = await Promise.allSettled(
      Array.from({ length: LINKS_PER_TEAM_MAX_COUNT + 1 }, () => team.addLink(credentials)),
    );

    expect(results.flatMap(result => result.reason?.code ?? [])).toEqual([
      'provider_link_limit_reached',
    ]);
  });

  it("rejects a link that exceeds the team's limit on computers", async () => {
    const { team, provider } = await createLinkedTeam(server);
    await updateLink(server.database, team.linkId, {
      computerCount: COMPUTERS_PER_TEAM_MAX_COUNT - 7,
    });

    await expect(team.addLink(provider.credentials)).rejects.toMatchObject({
      code: 'computer_limit_reached',
    });
  });

  it("returns 404 for the id of another team's link", async () => {
    const { team, provider } = await createLinkedTeam(server);
    const otherTeam = await createComputersTeam(server);
    const input = {
      params: { teamId: otherTeam.id, linkId: team.linkId },
      body: provider.credentials,
    };

    await expect(otherTeam.owner.request(linkProviderEndpoint, input)).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('removing', () => {
  it('deletes the link and its computers', async () => {
    const { team } = await createLinkedTeam(server);
    await team.runAction('render-02', 'start');

    await removeLink(team);

    expect(await team.listComputers()).toMatchObject({ links: [], computers: [] });
  });

  it("waits for an alert that is raised under a computer's lock, without a deadlock", async () => {
    const { team } = await createLinkedTeam(server);
    const { id } = await team.getComputer('render-02');
    let removal;

    await runWithComputerLock(server.context, id, async locked => {
      removal = removeLink(team);
      await vi.waitUntil(() => countBlockedQueries(server.database), 10_000);
      await raiseScheduleAlert(locked, 'start');
    });
    await removal;

    expect((await team.listComputers()).links).toEqual([]);
  });

  it('returns 403 for an admin', async () => {
    const { team } = await createLinkedTeam(server);

    await expect(removeLink(team, team.admin)).rejects.toMatchObject({ status: 403 });
  });
});

it('records an audit event for each change of the link', async () => {
  const { team } = await createLinkedTeam(server);

  await removeLink(team);

  const events = await server.database
    .select()
    .from(auditEvents)
    .where(eq(auditEvents.teamId, team.id))
    .orderBy(auditEvents.id);
  expect(events).toMatchObject([
    { action: 'provider_link.saved', actorId: team.owner.id },
    { action: 'provider_link.removed', actorId: team.owner.id },
  ]);
});
