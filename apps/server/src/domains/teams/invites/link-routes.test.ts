import { hash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createInvite, createTeam } from '../../../../../../test/factories/teams';
import { setUpTestServer } from '../../../../../../test/server/test-server';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';

const server = await setUpTestServer();
const configuredServer = await setUpTestServer({
  config: { APPLE_TEAM_ID: 'ABCDE12345', ANDROID_CERTIFICATE_SHA256: 'aa:01, BB:02' },
});

async function createInviteUrl({ teamName = 'Northlight', inviterName = 'Maya' } = {}) {
  const owner = await server.createUser({ displayName: inviterName });
  const team = await createTeam(server, { owner, name: teamName });
  const { token } = await createInvite(server, {
    team,
    inviter: owner,
    email: 'jonas@example.com',
  });
  return { token, url: `${server.url}/invites/${token}` };
}

describe('the invite page', () => {
  it('links to the app', async () => {
    const { token, url } = await createInviteUrl();

    const response = await fetch(url);

    expect(await response.text()).toContain(`href="wardroom://invites/${token}"`);
  });

  it('does not consume the invite', async () => {
    const { url } = await createInviteUrl();

    await fetch(url);

    expect((await fetch(url)).status).toBe(200);
  });

  it("escapes the team's and the inviter's names", async () => {
    const { url } = await createInviteUrl({ teamName: '<b>R&D</b>', inviterName: '<i>Maya</i>' });

    const page = await (await fetch(url)).text();

    expect(page).toContain('&lt;b&gt;R&amp;D&lt;/b&gt;');
    expect(page).not.toMatch(/<[bi]>/);
  });

  it('has a security policy that allows only its style sheet', async () => {
    const response = await fetch((await createInviteUrl()).url);

    const [, styleSheet] = (await response.text()).match(/<style>(.*)<\/style>/s);
    expect(response.headers.get('Content-Security-Policy')).toContain(
      `default-src 'none'; style-src 'sha256-${hash('sha256', styleSheet, 'base64')}';`,
    );
  });

  it('returns the invalid-invite page for an unknown token', async () => {
    const response = await fetch(`${server.url}/invites/unknown`);

    expect(response.status).toBe(410);
    expect(await response.text()).toContain('Invite no longer valid');
  });
});

describe('the app association files', () => {
  it('associate invite and contact links with the iOS app', async () => {
    const response = await fetch(configuredServer.url + APPLE_PATH);

    expect((await response.json()).applinks.details).toEqual([
      {
        appIDs: ['ABCDE12345.app.wardroom'],
        components: [{ '/': '/invites/*' }, { '/': '/contact/*' }],
      },
    ]);
  });

  it("list each of the Android app's certificates", async () => {
    const response = await fetch(configuredServer.url + ANDROID_PATH);

    expect(await response.json()).toMatchObject([
      { target: { package_name: 'app.wardroom', sha256_cert_fingerprints: ['AA:01', 'BB:02'] } },
    ]);
  });

  it.each([APPLE_PATH, ANDROID_PATH])('return 404 at %s until configured', async path => {
    expect((await fetch(server.url + path)).status).toBe(404);
  });
});
