import { updateAccountEndpoint } from '@wardroom/contracts/account';
import {
  DISCOVER_PAGE_SIZE,
  discoverProfilesEndpoint,
  setBioEndpoint,
} from '@wardroom/contracts/discovery';
import { beforeEach, expect, it } from 'vitest';
import { createBlock } from '../../../../../test/factories/discovery';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { users } from '../account/tables';

const server = await setUpTestServer();
const viewer = await server.createUser();

const createProfile = (displayName, fields) =>
  server.createUser({ displayName, discoverable: true, ...fields });
const fetchPage = query => viewer.request(discoverProfilesEndpoint, { query });
const encodeCursor = value => Buffer.from(JSON.stringify(value)).toString('base64url');

async function searchNames(search, caller = viewer) {
  const { profiles } = await caller.request(discoverProfilesEndpoint, { query: { search } });
  return profiles.map(profile => profile.displayName);
}

function insertUsersWithName(count, displayName = 'Sam Okafor') {
  const fields = { displayName, discoverable: true, createdAt: server.clock.now() };
  return server.database.insert(users).values(Array(count).fill(fields)).returning();
}

beforeEach(async () => {
  await server.database.update(users).set({ discoverable: false });
});

it('returns only the id, name and avatar', async () => {
  const { id } = await createProfile('Léa Fontaine');

  expect(await fetchPage({})).toEqual({
    profiles: [{ id, displayName: 'Léa Fontaine', avatarId: null }],
    nextCursor: null,
  });
});

it('includes a bio as one line', async () => {
  const user = await createProfile('Léa Fontaine');

  await user.request(setBioEndpoint, { body: { bio: ' Animator\nin Lyon ' } });

  expect((await fetchPage({})).profiles).toMatchObject([{ bio: 'Animator in Lyon' }]);
});

it('does not search bios', async () => {
  const user = await createProfile('Léa Fontaine');

  await user.request(setBioEndpoint, { body: { bio: 'Animator' } });

  expect(await searchNames('animator')).toEqual([]);
});

it('requires every word of the search', async () => {
  await createProfile('Béa Brandt');
  await createProfile('Isabel Brandt');

  expect(await searchNames('brandt be')).toEqual(['Béa Brandt']);
});

it('omits a user who is not discoverable', async () => {
  await createProfile('Léa Fontaine', { discoverable: false });

  expect(await searchNames('Léa Fontaine')).toEqual([]);
});

it('omits a user who has not finished Profile setup', async () => {
  await createProfile('');

  expect(await searchNames('')).toEqual([]);
});

it('omits the caller', async () => {
  const caller = await createProfile('Léa Fontaine');

  expect(await searchNames('', caller)).toEqual([]);
});

it('hides both users of a block from each other', async () => {
  const blocker = await createProfile('Léa Fontaine');
  const blockedUser = await createProfile('Sam Okafor');

  await createBlock(server, blocker, blockedUser);

  expect(await searchNames('', blocker)).toEqual([]);
  expect(await searchNames('', blockedUser)).toEqual([]);
});

it.each(['lea', 'LÉA', 'Le\u0301a', ' léa   font ', 'taine'])(
  'finds Léa Fontaine by %j',
  async search => {
    await createProfile('Léa Fontaine');
    await createProfile('Sam Okafor');

    expect(await searchNames(search)).toEqual(['Léa Fontaine']);
  },
);

it.each([
  ['ольга', 'Ольга Петрова'],
  ['soren', 'Søren Holm'],
  ['nguyen', 'Nguyễn An'],
  ['田中', '田中 花子'],
  ['lu', 'Jean-Luc Moreau'],
  ['jean luc', 'Jean-Luc Moreau'],
  ['br', 'Ada O’Brien'],
  ['brandt bea', 'Béa Brandt'],
  ['Brandt, B', 'Béa Brandt'],
])('finds by %s the name %s', async (search, displayName) => {
  await createProfile(displayName);

  expect(await searchNames(search)).toEqual([displayName]);
});

it.each(['%', '_', '\\', '!', '％'])('treats %s as a literal character', async character => {
  await createProfile(`Sam ${character}`);
  await createProfile('Sam Okafor');

  expect(await searchNames(character)).toEqual([`Sam ${character}`]);
});

it('ranks the start of a name, then the start of a word, then the inside of a word', async () => {
  await createProfile('Ada Balsam');
  await createProfile('Ada Samuels');
  await createProfile('Sam Okafor');

  expect(await searchNames('sam')).toEqual(['Sam Okafor', 'Ada Samuels', 'Ada Balsam']);
});

it('lists a name once when it contains the search several times', async () => {
  await createProfile('Anna Annan-Joanna');

  expect(await searchNames('anna')).toEqual(['Anna Annan-Joanna']);
});

it('finds no name by an accent alone', async () => {
  await createProfile('Sam Okafor');

  expect(await searchNames('\u0301')).toEqual([]);
});

it.each([
  ['fontaine', []],
  ['moreau', ['Léa Moreau']],
])('after a change of name, finds by %s the names %j', async (search, expectedNames) => {
  const user = await createProfile('Léa Fontaine');

  await user.request(updateAccountEndpoint, { body: { displayName: 'Léa Moreau' } });

  expect(await searchNames(search)).toEqual(expectedNames);
});

it.each([
  [true, ['Léa Fontaine']],
  [false, []],
])('after a change of discoverable to %s, lists %j', async (discoverable, expectedNames) => {
  const user = await createProfile('Léa Fontaine', { discoverable: !discoverable });

  await user.request(updateAccountEndpoint, { body: { discoverable } });

  expect(await searchNames('fontaine')).toEqual(expectedNames);
});

it('matches two letters only at the start of a word', async () => {
  await createProfile('Sam Okafor');
  await createProfile('Yoko Mori');

  expect(await searchNames('ok')).toEqual(['Sam Okafor']);
});

it.each([DISCOVER_PAGE_SIZE - 1, DISCOVER_PAGE_SIZE, DISCOVER_PAGE_SIZE + 1])(
  'returns each match once when %i names start with the search',
  async prefixCount => {
    const rows = [
      ...(await insertUsersWithName(prefixCount)),
      ...(await insertUsersWithName(2, 'Ada Samuels')),
    ];

    const firstPage = await fetchPage({ search: 'sam' });
    const secondPage = await fetchPage({ search: 'sam', cursor: firstPage.nextCursor });

    const ids = [...firstPage.profiles, ...secondPage.profiles].map(profile => profile.id);
    expect(ids.sort()).toEqual(rows.map(row => row.id).sort());
  },
);

it('does not search e-mail addresses', async () => {
  const { email } = await createProfile('Léa Fontaine');

  expect(await searchNames(email)).toEqual([]);
});

it('returns each of many equal names once, when an earlier name appears between pages', async () => {
  const rows = await insertUsersWithName(DISCOVER_PAGE_SIZE + 1);
  const firstPage = await fetchPage({});
  await createProfile('Amara Diallo');

  const secondPage = await fetchPage({ cursor: firstPage.nextCursor });

  const ids = [...firstPage.profiles, ...secondPage.profiles].map(profile => profile.id);
  expect(ids).toEqual(rows.map(row => row.id).sort());
});

it('returns no cursor when the last page is exactly full', async () => {
  await insertUsersWithName(DISCOVER_PAGE_SIZE);

  expect(await fetchPage({})).toMatchObject({ nextCursor: null });
});

it.each([
  ['is not JSON', 'garbage'],
  ['has a malformed id', encodeCursor({ rank: 0, suffix: 'a', searchName: 'a', userId: '1' })],
  ['contains NUL', encodeCursor({ rank: 0, suffix: 'a', searchName: '\0', userId: viewer.id })],
])('rejects a cursor that %s', async (_description, cursor) => {
  await expect(fetchPage({ cursor })).rejects.toMatchObject({ code: 'invalid_request' });
});
