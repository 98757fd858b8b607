import type { RunningServer } from '@wardroom/server/server';
import { createSignedInUser, type SignedInUser } from '../signed-in-user';
import { TEST_LOGINS, type TestLogin } from '../test-logins';

/** Fixed, because an id selects its avatar's tone. */
const COMMUNITY_USER_IDS = {
  amara: 'a0000000-0000-4000-8000-000000000005',
  sam: 'a0000000-0000-4000-8000-000000000006',
  ingrid: 'a0000000-0000-4000-8000-000000000007',
  jonas: 'a0000000-0000-4000-8000-000000000008',
  noor: 'a0000000-0000-4000-8000-000000000009',
  lea: 'a0000000-0000-4000-8000-000000000014',
};

type CommunityUserKey = keyof typeof COMMUNITY_USER_IDS;

/** The test logins, and discoverable users outside their team. */
export type SeedUsers = Record<keyof typeof TEST_LOGINS | CommunityUserKey, SignedInUser>;

export async function seedUsers(server: RunningServer): Promise<SeedUsers> {
  const createTeammate = ({ id, email, displayName }: TestLogin): Promise<SignedInUser> =>
    createSignedInUser(server, { id, email, displayName });
  const createCommunityUser = (key: CommunityUserKey, displayName: string): Promise<SignedInUser> =>
    createSignedInUser(server, {
      id: COMMUNITY_USER_IDS[key],
      email: `${key}@example.com`,
      displayName,
      discoverable: true,
    });

  return {
    maya: await createTeammate(TEST_LOGINS.maya),
    priya: await createTeammate(TEST_LOGINS.priya),
    tomas: await createTeammate(TEST_LOGINS.tomas),
    hana: await createTeammate(TEST_LOGINS.hana),
    jonas: await createCommunityUser('jonas', 'Jonas Berg'),
    amara: await createCommunityUser('amara', 'Amara Diallo'),
    lea: await createCommunityUser('lea', 'Léa Fontaine'),
    sam: await createCommunityUser('sam', 'Sam Okafor'),
    noor: await createCommunityUser('noor', 'Noor Haddad'),
    ingrid: await createCommunityUser('ingrid', 'Ingrid Lindqvist'),
  };
}
