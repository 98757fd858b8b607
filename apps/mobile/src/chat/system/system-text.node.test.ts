import { randomUUID } from 'node:crypto';
import { MAYA, PRIYA, TOMAS } from '../../../../../test/app/fake-chat-server';
import { formatSystemMessage } from './system-text';

const SAM = { id: randomUUID(), displayName: 'Dr. Sam Lee' };
const DELETED = { id: randomUUID(), displayName: '' };
const GROUP = { members: [MAYA, TOMAS, PRIYA], formerMembers: [SAM, DELETED] };

const createEvent = (kind, actor, users = []) => ({
  kind,
  actorId: actor?.id ?? null,
  userIds: users.map(({ id }) => id),
});

it.each([
  ['Tomás Ortega added you', createEvent('members_added', TOMAS, [MAYA])],
  ['You added Priya Nair and Dr. Sam Lee', createEvent('members_added', MAYA, [PRIYA, SAM])],
  [
    'You added Priya Nair, Tomás Ortega and 2 others',
    createEvent('members_added', MAYA, [PRIYA, TOMAS, SAM, DELETED]),
  ],
  ['You joined', createEvent('members_added', null, [MAYA])],
  ['You removed Dr. Sam Lee', createEvent('member_removed', MAYA, [SAM])],
  ['Deleted account left', createEvent('member_left', DELETED)],
  ['Someone left', createEvent('member_left', { id: randomUUID() })],
  [
    'Priya Nair renamed the group to “Crew”',
    { ...createEvent('group_renamed', PRIYA), name: 'Crew' },
  ],
  ['The body', createEvent('kind_of_a_newer_server', PRIYA)],
])('formats an event as %j', (expectedText, systemEvent) => {
  expect(formatSystemMessage(GROUP, { body: 'The body', systemEvent }, MAYA.id)).toBe(expectedText);
});

it.each([
  [0, 'render-01 is scheduled'],
  [29, 'render-01 and 29 others are scheduled'],
])('formats a stop warning with otherCount %i as %j', (otherCount, expectedText) => {
  const systemEvent = {
    ...createEvent('stop_warning'),
    computerId: randomUUID(),
    computerName: 'render-01',
    stopsAt: '2030-01-01T19:00:00.000Z',
    otherCount,
  };

  expect(formatSystemMessage(GROUP, { systemEvent }, MAYA.id)).toContain(expectedText);
});
