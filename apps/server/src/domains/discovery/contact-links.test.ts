import { deleteAccountEndpoint } from '@wardroom/contracts/account';
import {
  lookUpContactLinkEndpoint,
  revokeContactLinkEndpoint,
  sendChatRequestEndpoint,
} from '@wardroom/contracts/discovery';
import { describe, expect, it } from 'vitest';
import { createBlock, createContactToken } from '../../../../../test/factories/discovery';
import { setUpTestServer } from '../../../../../test/server/test-server';

const UNAVAILABLE = { code: 'recipient_unavailable' };

const server = await setUpTestServer();

const sendRequest = (sender, { id: toId }, contactToken) =>
  sender.request(sendChatRequestEndpoint, { body: { toId, contactToken } });
const lookUpToken = (caller, token) =>
  caller.request(lookUpContactLinkEndpoint, { body: { token } });

/** `owner` is not discoverable. */
async function createLink(displayName = 'Maya Lindqvist') {
  const owner = await server.createUser({ displayName });
  return { owner, sender: await server.createUser(), token: await createContactToken(owner) };
}

it('returns the same link on every call', async () => {
  const { owner, token } = await createLink();

  expect(await createContactToken(owner)).toBe(token);
});

it('returns a new link after a revocation', async () => {
  const { owner, token } = await createLink();

  await owner.request(revokeContactLinkEndpoint);

  expect(await createContactToken(owner)).not.toBe(token);
});

it("resolves a token to its owner's public profile", async () => {
  const { owner, sender, token } = await createLink();

  expect(await lookUpToken(sender, token)).toEqual({
    id: owner.id,
    displayName: 'Maya Lindqvist',
    avatarId: null,
  });
});

it("invalidates the link with its owner's account", async () => {
  const { owner, sender, token } = await createLink();

  await owner.request(deleteAccountEndpoint);

  await expect(lookUpToken(sender, token)).rejects.toMatchObject({ code: 'contact_link_invalid' });
});

describe('a request with a token', () => {
  it('reaches an owner who is not discoverable', async () => {
    const { owner, sender, token } = await createLink();

    expect(await sendRequest(sender, owner, token)).toMatchObject({ state: 'pending' });
  });

  it('is rejected after a revocation', async () => {
    const { owner, sender, token } = await createLink();

    await owner.request(revokeContactLinkEndpoint);

    await expect(sendRequest(sender, owner, token)).rejects.toMatchObject(UNAVAILABLE);
  });

  it('is rejected for another recipient', async () => {
    const { sender, token } = await createLink();

    await expect(sendRequest(sender, await server.createUser(), token)).rejects.toMatchObject(
      UNAVAILABLE,
    );
  });

  it('is rejected from a blocked sender', async () => {
    const { owner, sender, token } = await createLink();

    await createBlock(server, owner, sender);

    await expect(sendRequest(sender, owner, token)).rejects.toMatchObject(UNAVAILABLE);
  });
});

describe('the web page', () => {
  const fetchPage = token => fetch(`${server.url}/contact/${token}`);

  it('links to the app', async () => {
    const { token } = await createLink();

    expect(await (await fetchPage(token)).text()).toContain(`href="wardroom://contact/${token}"`);
  });

  it("escapes the owner's name", async () => {
    const { token } = await createLink('<b>Maya</b>');

    expect(await (await fetchPage(token)).text()).toContain('Chat with &lt;b&gt;Maya&lt;/b&gt;');
  });

  it('returns 410 for an unknown token', async () => {
    expect((await fetchPage('unknown')).status).toBe(410);
  });
});
