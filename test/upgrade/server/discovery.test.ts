import {
  discoverProfilesEndpoint,
  listChatRequestsEndpoint,
  unblockUserEndpoint,
} from '@wardroom/contracts/discovery';
import { expect, it } from 'vitest';
import { setUpUpgradedServer } from './upgraded-server';

const MAYA_ID = 'a0000000-0000-4000-8000-000000000003';
const SAM_ID = 'a0000000-0000-4000-8000-000000000006';

const { maya } = await setUpUpgradedServer(
  '1.0.0',
  `INSERT INTO users (display_name, discoverable, created_at) VALUES ('Jean-Luc Moreau', true, now());
  INSERT INTO blocks VALUES ('${MAYA_ID}', '${SAM_ID}', now());
  UPDATE chat_requests SET state = 'declined' WHERE from_id = '${SAM_ID}';`,
);

it('finds an indexed name by the word after its hyphen', async () => {
  const { profiles } = await maya.request(discoverProfilesEndpoint, { query: { search: 'lu' } });

  expect(profiles).toMatchObject([{ displayName: 'Jean-Luc Moreau' }]);
});

it('restores on unblock the request that the block had declined', async () => {
  await maya.request(unblockUserEndpoint, { params: { userId: SAM_ID } });

  const { incoming } = await maya.request(listChatRequestsEndpoint);
  expect(incoming.map(request => request.peer.id)).toContain(SAM_ID);
});
