import {
  LINK_ATTEMPTS_PER_HOUR,
  removeProviderLinkEndpoint,
  trustCertificateEndpoint,
} from '@wardroom/contracts/computers';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  createComputersTeam,
  createLinkedTeam,
  createProxmoxTeam,
} from '../../../../../../test/factories/computers';
import { startFakeProxmox } from '../../../../../../test/fakes/proxmox-server';
import { startTestProvider } from '../../../../../../test/fakes/test-provider';
import {
  advanceAndRunJobs,
  setUpComputersServer,
} from '../../../../../../test/server/computers-server';
import { auditEvents } from '../../../infrastructure/audit/tables';
import { createLogger } from '../../../infrastructure/logger';
import { providerLinks } from '../tables';

const logLines = [];
const server = await setUpComputersServer({
  logger: createLogger('debug', { write: line => logLines.push(line) }),
});

function removeLink(team, user = team.owner) {
  return user.request(removeProviderLinkEndpoint, { params: { teamId: team.id } });
}

describe('linking', () => {
  it("lists the provider's computers at once", async () => {
    const { team } = await createLinkedTeam(server);

    expect((await team.listComputers()).computers).toHaveLength(8);
  });

  it('answers 403 to an admin', async () => {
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
    expect(await team.getLink()).toBeNull();
  });

  it.each(['', 'dev-a\r\nX-Header: 1', 'dev-é', 'dev-\0'])('rejects the token %j', async token => {
    const { credentials } = await startTestProvider(server);
    const team = await createComputersTeam(server);

    await expect(team.linkProvider({ ...credentials, token })).rejects.toMatchObject({
      status: 400,
    });
  });

  it.each([
    { privileges: [], missingPrivileges: ['VM.Audit', 'VM.PowerMgmt'] },
    { privileges: ['VM.Audit'], missingPrivileges: ['VM.PowerMgmt'] },
  ])(
    'names the missing privileges $missingPrivileges',
    async ({ privileges, missingPrivileges }) => {
      const proxmox = await startFakeProxmox();
      proxmox.cluster.privileges = privileges;
      const team = await createComputersTeam(server);

      await expect(team.linkProvider(proxmox.credentials)).rejects.toMatchObject({
        code: 'provider_privileges_missing',
        details: { missingPrivileges },
      });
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

    await team.owner.request(trustCertificateEndpoint, {
      params: { teamId: team.id },
      body: { fingerprint },
    });
    await advanceAndRunJobs(server);

    expect((await team.getLink()).status).toBe('ok');
  });
});

describe('replacing', () => {
  it('keeps the computers when only the token changes', async () => {
    const { team, provider } = await createLinkedTeam(server);
    const { id } = await team.getComputer('render-01');

    await team.linkProvider({ ...provider.credentials, token: 'dev-rotated' });

    expect((await team.getComputer('render-01')).id).toBe(id);
  });

  it('replaces the computers when the endpoint changes', async () => {
    const { team } = await createLinkedTeam(server);
    const { id } = await team.getComputer('render-01');

    await team.linkProvider((await startTestProvider(server)).credentials);

    expect((await team.getComputer('render-01')).id).not.toBe(id);
  });

  it('keeps the old link when the new one fails its test', async () => {
    const { team, provider } = await createLinkedTeam(server);

    await expect(
      team.linkProvider({ ...provider.credentials, token: 'invalid' }),
    ).rejects.toThrow();
    await advanceAndRunJobs(server);

    expect((await team.getLink()).status).toBe('ok');
  });
});

describe('removing', () => {
  it('deletes the link and its computers', async () => {
    const { team } = await createLinkedTeam(server);
    await team.runAction('render-02', 'start');

    await removeLink(team);

    expect(await team.listComputers()).toMatchObject({ link: null, computers: [] });
  });

  it('answers 403 to an admin', async () => {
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
