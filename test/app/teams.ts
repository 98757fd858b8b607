import { act } from '@testing-library/react-native';
import { v4 as generateUuid } from 'uuid';
import { MAYA, PRIYA, TOMAS } from './fake-chat-server';

export const TEAM_ID = generateUuid();
const EXPIRES_AT = '2100-01-01T00:00:00.000Z';
export const SENT_INVITE = {
  id: generateUuid(),
  email: 'jonas@example.com',
  role: 'member',
  expiresAt: EXPIRES_AT,
};
export const RECEIVED_INVITE = {
  id: generateUuid(),
  teamId: TEAM_ID,
  teamName: 'Harbour Lab',
  inviterName: 'Elena Rossi',
  role: 'member',
  expiresAt: EXPIRES_AT,
};

export function buildTeam(role) {
  const members = [
    { ...MAYA, email: 'maya@example.com', role },
    { ...PRIYA, email: 'priya@example.com', role: 'admin' },
    { ...TOMAS, email: 'tomas@example.com', role: 'member' },
  ];
  return {
    id: TEAM_ID,
    name: 'Harbour Lab',
    role,
    memberCount: 3,
    members,
    invites: [SENT_INVITE],
  };
}

export function openInviteLink({ links }) {
  return act(async () => links.emitUrl('https://wardroom.example/invites/token-1'));
}
