import { randomUUID } from 'node:crypto';
import { linkProviderEndpoint, listComputersEndpoint } from '@wardroom/contracts/computers';
import { callControlApi, createUser } from './stack';
import { createTeam } from './teams';

/** Each token that starts with `dev-` is a separate account at the fake provider. */
export function createProviderToken(prefix = 'dev') {
  return `${prefix}-${randomUUID()}`;
}

export async function createLinkedTeam({
  token = createProviderToken(),
  kind = 'wardroom',
  name = 'Northlight Studio',
} = {}) {
  const [owner, admin, member] = await Promise.all(
    ['Maya Lindqvist', 'Priya Nair', 'Hana Kim'].map(displayName => createUser({ displayName })),
  );
  const team = await createTeam({ owner, admins: [admin], members: [member], name });
  const link = await owner.request(linkProviderEndpoint, {
    params: { teamId: team.id, linkId: randomUUID() },
    body: await callControlApi(`/provider/link-inputs/${kind}/${token}`),
  });
  const setOutage = isDown => callControlApi('/provider/outage', { accountName: token, isDown });
  const changeComputer = (computerName, change) =>
    callControlApi('/provider/computer', { accountName: token, computerName, ...change });
  async function getComputerId(computerName) {
    const { computers } = await owner.request(listComputersEndpoint, {
      params: { teamId: team.id },
    });
    return computers.find(computer => computer.name === computerName).id;
  }
  return { team, link, owner, admin, member, setOutage, changeComputer, getComputerId };
}

export function getComputerCard(phone, name) {
  return phone.app.getByRole('button', { name });
}

export async function openComputer(phone, name) {
  await phone.openTab('Computers');
  await getComputerCard(phone, name).click();
  await phone.getText('Activity').waitFor();
}

export async function openTeamConversation(phone) {
  await phone.openTab('Chats');
  await phone.getText('Northlight Studio').click();
}

export function getNotification(phone, title) {
  return phone.panel.getByRole('button', { name: new RegExp(`^${title}`) });
}

export async function confirmAction(phone, label) {
  await phone.getButton(label).click();
  await phone.getButton(`${label} computer`).click();
}

/** Drags across the chart and keeps the pointer down. */
export async function scrubChart({ app, page }) {
  const chart = app.getByRole('img', { name: 'CPU over the last hour' });
  await chart.hover({ position: { x: 40, y: 80 } });
  const { x, y, width } = await chart.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width * 0.53, y + 80, { steps: 5 });
}
