import { SOCKET_CLOSE_CODES } from '@wardroom/contracts/common';
import { discoverProfilesEndpoint, reportUserEndpoint } from '@wardroom/contracts/discovery';
import { describe, expect, it } from 'vitest';
import { exchangeToken, getAccessStatus, signInByEmail } from '../../../../../test/factories/auth';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { listReports } from './reports';
import { runDeleteCommand, runRestoreCommand, runSuspendCommand } from './user-commands';

const server = await setUpTestServer();

async function createSuspendedUser(fields) {
  const user = await server.createUser(fields);
  await runSuspendCommand(server, [user.email.toUpperCase()]);
  return user;
}

describe('suspend', () => {
  it("closes the user's sockets", async () => {
    const user = await server.createUser();
    const socket = await user.connectSocket();

    await runSuspendCommand(server, [user.id]);

    expect(await socket.waitForClose()).toBe(SOCKET_CLOSE_CODES.unauthenticated);
  });

  it('names the suspension when a device refreshes its token', async () => {
    const { signInResult } = await createSuspendedUser();

    await expect(exchangeToken(server, signInResult)).rejects.toMatchObject({
      details: { reason: 'account_suspended' },
    });
  });

  it('rejects a sign-in', async () => {
    const { email } = await createSuspendedUser();

    await expect(signInByEmail(server, email)).rejects.toMatchObject({ code: 'account_suspended' });
  });

  it('removes the user from Discover', async () => {
    await createSuspendedUser({ displayName: 'Zora Quist', discoverable: true });
    const searcher = await server.createUser();

    const page = await searcher.request(discoverProfilesEndpoint, { query: { search: 'zora' } });

    expect(page.profiles).toEqual([]);
  });

  it.each([
    [['nobody@example.com'], 'No account has the e-mail address or id nobody@example.com'],
    [[], 'received 0 arguments'],
    [['one@example.com', 'two@example.com'], 'received 2 arguments'],
  ])('rejects the arguments %j', async (commandArguments, expectedMessage) => {
    await expect(runSuspendCommand(server, commandArguments)).rejects.toThrow(expectedMessage);
  });
});

it('lets a restored user sign in to the same account', async () => {
  const { id, email } = await createSuspendedUser();

  await runRestoreCommand(server, [email]);

  await expect(signInByEmail(server, email)).resolves.toMatchObject({ account: { id } });
});

describe('delete', () => {
  it('keeps the account without --yes', async () => {
    const user = await server.createUser();

    await expect(runDeleteCommand(server, [user.email])).rejects.toThrow('Add --yes to confirm');

    expect(await getAccessStatus(server, user.signInResult)).toBe(200);
  });

  it('deletes the account with --yes', async () => {
    const user = await server.createUser();

    await runDeleteCommand(server, [user.email, '--yes']);

    await expect(exchangeToken(server, user.signInResult)).rejects.toMatchObject({
      details: { reason: 'account_deleted' },
    });
  });
});

describe('reports', () => {
  async function createReport(comment) {
    const [reporter, reportedUser] = [await server.createUser(), await server.createUser()];
    await reporter.request(reportUserEndpoint, {
      body: { reportedId: reportedUser.id, reason: 'spam', comment },
    });
    return reportedUser;
  }

  it("escapes a comment's line breaks and terminal codes", async () => {
    await createReport('Ads\n\u001B[2Jagain');

    expect(await listReports(server, [])).toContain("Comment:  'Ads\\n\\x1B[2Jagain'");
  });

  it('lists only the reports about the given user', async () => {
    await createReport('About someone else');
    const { email } = await createReport('Sends ads');

    const output = await listReports(server, [email]);

    expect(output).toContain(`Reported: ${email}`);
    expect(output).toContain('Listed 1 of 1');
  });
});
