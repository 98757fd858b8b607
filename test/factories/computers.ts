import { randomUUID } from 'node:crypto';
import {
  getComputerEndpoint,
  getCpuHistoryEndpoint,
  linkProviderEndpoint,
  listActivityEndpoint,
  listAlertsEndpoint,
  listComputersEndpoint,
  recheckComputerEndpoint,
  runComputerActionEndpoint,
  silenceComputerEndpoint,
} from '@wardroom/contracts/computers';
import { providerLinks } from '@wardroom/server/domains/computers/tables';
import { eq } from 'drizzle-orm';
import { onTestFinished } from 'vitest';
import { startFakeProxmox } from '../fakes/proxmox-server';
import { startTestProvider } from '../fakes/test-provider';
import { createTeam } from './teams';

/** Creates a team with an owner, an admin and a member. Computers are addressed by name. */
export async function createComputersTeam(server) {
  const [owner, admin, member] = await Promise.all(
    ['Owner', 'Admin', 'Member'].map(displayName => server.createUser({ displayName })),
  );
  const { id } = await createTeam(server, { owner, admins: [admin], members: [member] });
  onTestFinished(() => server.database.delete(providerLinks).where(eq(providerLinks.teamId, id)));

  const params = { teamId: id };
  const linkId = randomUUID();
  const listComputers = (user = admin, query = {}) =>
    user.request(listComputersEndpoint, { params, query });
  const getComputer = async name =>
    (await listComputers()).computers.find(computer => computer.name === name);
  const requestComputer = async (user, endpoint, name, input = {}) =>
    user.request(endpoint, {
      ...input,
      params: { computerId: (await getComputer(name)).id, ...input.params },
    });

  return {
    id,
    /** The id of the link that `linkProvider` saves by default. */
    linkId,
    owner,
    admin,
    member,
    listComputers,
    getComputer,
    getLink: async user => (await listComputers(user)).links.find(link => link.id === linkId),
    linkProvider: (body, user = owner) =>
      user.request(linkProviderEndpoint, { params: { ...params, linkId }, body }),
    addLink: body =>
      owner.request(linkProviderEndpoint, { params: { ...params, linkId: randomUUID() }, body }),
    listAlerts: async (user = member) => (await user.request(listAlertsEndpoint)).alerts,
    listActivity: (name, query = {}) =>
      requestComputer(member, listActivityEndpoint, name, { query }),
    silenceComputer: (name, isSilenced = true) =>
      requestComputer(admin, silenceComputerEndpoint, name, { body: { isSilenced } }),
    getDetail: (name, user = admin) => requestComputer(user, getComputerEndpoint, name),
    getCpuHistory: (name, query = {}) =>
      requestComputer(admin, getCpuHistoryEndpoint, name, { query }),
    runAction: (name, action, user = admin) =>
      requestComputer(user, runComputerActionEndpoint, name, { params: { action } }),
    recheckComputer: (name, user = admin) => requestComputer(user, recheckComputerEndpoint, name),
  };
}

/** In the fake provider's fleet `render-01` is running and `render-02` is stopped. */
export async function createLinkedTeam(server, providerOptions) {
  const provider = await startTestProvider(server, providerOptions);
  const team = await createComputersTeam(server);
  await team.linkProvider(provider.credentials);
  return { team, provider };
}

/** The default `guests` are also a running `render-01` and a stopped `render-02`. */
export async function createProxmoxTeam(server, guests) {
  const proxmox = await startFakeProxmox(guests);
  const team = await createComputersTeam(server);
  await team.linkProvider(proxmox.credentials);
  return { team, proxmox };
}
