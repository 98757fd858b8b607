import { getAccountEndpoint } from '@wardroom/contracts/account';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { getUnsubscribeUrl } from './unsubscribe';

const server = await setUpTestServer();
const ONE_CLICK_REQUEST = {
  method: 'POST',
  body: new URLSearchParams('List-Unsubscribe=One-Click'),
};

function getLink(user) {
  const config = { ...server.context.config, PUBLIC_URL: server.url };
  return getUnsubscribeUrl(config, user.id, 'unreadEmailsEnabled');
}

it('turns off only the named kind of e-mail in one click', async () => {
  const user = await server.createUser();

  await fetch(getLink(user), ONE_CLICK_REQUEST);

  expect(await user.request(getAccountEndpoint)).toMatchObject({
    unreadEmailsEnabled: false,
    alertEmailsEnabled: true,
  });
});

it('changes nothing when the link is only opened', async () => {
  const user = await server.createUser();

  await fetch(getLink(user));

  expect(await user.request(getAccountEndpoint)).toMatchObject({ unreadEmailsEnabled: true });
});

it("returns 404 for another user's id in the link", async () => {
  const [user, otherUser] = [await server.createUser(), await server.createUser()];

  const response = await fetch(getLink(user).replace(user.id, otherUser.id), ONE_CLICK_REQUEST);

  expect(response.status).toBe(404);
});
