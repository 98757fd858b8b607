import { randomUUID } from 'node:crypto';
import {
  createTeamEndpoint,
  deleteTeamEndpoint,
  getTeamEndpoint,
  listTeamsEndpoint,
  OWNED_TEAMS_PER_USER,
} from '@wardroom/contracts/teams';
import { describe, expect, it } from 'vitest';
import { createTeamWithRoles } from '../../../../../test/factories/teams';
import { setUpTestServer } from '../../../../../test/server/test-server';

const server = await setUpTestServer();

describe('creating a team', () => {
  it('makes the caller its owner', async () => {
    const user = await server.createUser();

    const { id } = await user.request(createTeamEndpoint, { body: { name: ' Northlight ' } });

    expect(await user.request(listTeamsEndpoint)).toEqual([
      { id, name: 'Northlight', role: 'owner', memberCount: 1 },
    ]);
  });

  it('creates one team when a request with an id is repeated', async () => {
    const user = await server.createUser();
    const body = { id: randomUUID(), name: 'Northlight' };
    await user.request(createTeamEndpoint, { body });

    await user.request(createTeamEndpoint, { body });

    expect(await user.request(listTeamsEndpoint)).toMatchObject([body]);
  });

  it('applies the corrected name of a repeated request', async () => {
    const user = await server.createUser();
    const id = randomUUID();
    await user.request(createTeamEndpoint, { body: { id, name: 'Nortlight' } });

    const team = await user.request(createTeamEndpoint, { body: { id, name: 'Northlight' } });

    expect(team.name).toBe('Northlight');
  });

  it('rejects only the team beyond the limit, among concurrent requests', async () => {
    const user = await server.createUser();

    const results = await Promise.allSettled(
      Array.from({ length: OWNED_TEAMS_PER_USER + 1 }, () =>
        user.request(createTeamEndpoint, { body: { name: 'Northlight' } }),
      ),
    );

    expect(results.flatMap(result => result.reason?.code ?? [])).toEqual(['team_limit_reached']);
  });

  it("returns 404 for the id of another user's team", async () => {
    const { team, nonMember } = await createTeamWithRoles(server);

    const creation = nonMember.request(createTeamEndpoint, { body: { id: team.id, name: 'Mine' } });

    await expect(creation).rejects.toMatchObject({ status: 404 });
  });

  it('accepts a name of 60 code points', async () => {
    const user = await server.createUser();
    const name = '🎬'.repeat(60);

    expect(await user.request(createTeamEndpoint, { body: { name } })).toMatchObject({ name });
  });

  it.each([
    ['is blank', '  '],
    ['has 61 characters', 'a'.repeat(61)],
    ['contains NUL', 'a\0b'],
  ])('rejects a name that %s', async (_description, name) => {
    const user = await server.createUser();

    const creation = user.request(createTeamEndpoint, { body: { name } });

    await expect(creation).rejects.toMatchObject({ code: 'invalid_request' });
  });
});

describe('reading a team', () => {
  it("lists it with the caller's role and its member count", async () => {
    const { member } = await createTeamWithRoles(server);

    expect(await member.request(listTeamsEndpoint)).toMatchObject([
      { role: 'member', memberCount: 3 },
    ]);
  });

  it('returns its members in order of role', async () => {
    const { team, owner, admin, member } = await createTeamWithRoles(server);

    const { members } = await member.request(getTeamEndpoint, { params: { teamId: team.id } });

    expect(members).toMatchObject([
      { email: owner.email, role: 'owner' },
      { email: admin.email, role: 'admin' },
      { email: member.email, role: 'member' },
    ]);
  });

  it('returns 404 for a non-member', async () => {
    const { team, nonMember } = await createTeamWithRoles(server);

    const lookup = nonMember.request(getTeamEndpoint, { params: { teamId: team.id } });

    await expect(lookup).rejects.toMatchObject({ status: 404 });
  });
});

describe('deleting a team', () => {
  it("removes it from its members' lists", async () => {
    const { team, owner, member } = await createTeamWithRoles(server);

    await owner.request(deleteTeamEndpoint, { params: { teamId: team.id } });

    expect(await member.request(listTeamsEndpoint)).toEqual([]);
  });

  it('sends team.updated to its members', async () => {
    const { team, owner, member } = await createTeamWithRoles(server);
    const socket = await member.connectSocket();

    await owner.request(deleteTeamEndpoint, { params: { teamId: team.id } });

    expect(await socket.waitForEvent('team.updated')).toMatchObject({ teamId: team.id });
  });

  it('is forbidden to an admin', async () => {
    const { team, admin } = await createTeamWithRoles(server);

    const deletion = admin.request(deleteTeamEndpoint, { params: { teamId: team.id } });

    await expect(deletion).rejects.toMatchObject({ status: 403 });
  });
});
