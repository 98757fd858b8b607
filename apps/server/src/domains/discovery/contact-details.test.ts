import { getContactEndpoint, setBioEndpoint } from '@wardroom/contracts/discovery';
import { expect, it } from 'vitest';
import { createBlock } from '../../../../../test/factories/discovery';
import { createTeam } from '../../../../../test/factories/teams';
import { setUpTestServer } from '../../../../../test/server/test-server';

const EXPECTED_DETAILS = { bio: 'Colourist', sharedTeams: [{ name: 'Studio', role: 'owner' }] };

const server = await setUpTestServer();

const fetchDetails = (caller, { id }) =>
  caller.request(getContactEndpoint, { params: { userId: id } });

async function createTeammates() {
  const [viewer, contact] = [await server.createUser(), await server.createUser()];
  await createTeam(server, { name: 'Studio', owner: contact, members: [viewer] });
  await createTeam(server, { name: 'Unshared', owner: contact });
  await contact.request(setBioEndpoint, { body: { bio: 'Colourist' } });
  return { viewer, contact };
}

it('returns the bio and only the shared teams', async () => {
  const { viewer, contact } = await createTeammates();

  expect(await fetchDetails(viewer, contact)).toEqual(EXPECTED_DETAILS);
});

it('returns the same details to a blocked user', async () => {
  const { viewer, contact } = await createTeammates();

  await createBlock(server, contact, viewer);

  expect(await fetchDetails(viewer, contact)).toEqual(EXPECTED_DETAILS);
});

it('omits a bio that was cleared', async () => {
  const { viewer, contact } = await createTeammates();

  await contact.request(setBioEndpoint, { body: { bio: ' ' } });

  expect(await fetchDetails(viewer, contact)).not.toHaveProperty('bio');
});
