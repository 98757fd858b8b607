import { addGroupAdminEndpoint, createGroupEndpoint } from '@wardroom/contracts/chat';
import { removeTeamMemberEndpoint } from '@wardroom/contracts/teams';
import { removeGroupMember, storeDocument, storeMessage } from '../../../factories/chat';
import { createTeam } from '../../../factories/teams';
import { createFakeAiClient } from '../../../fakes/ai-client';
import { setUpComputersServer } from '../../computers-server';

/** A server with every optional feature configured, so that each route can succeed. */
export function setUpFullServer(overrides = {}) {
  return setUpComputersServer({
    aiClient: createFakeAiClient(),
    config: {
      GOOGLE_CLIENT_ID: 'google-client',
      APPLE_TEAM_ID: 'TEAM123456',
      ANDROID_CERTIFICATE_SHA256: 'AA:BB',
    },
    ...overrides,
  });
}

/**
 * A team and a group of the same people, in which the owner and the admin are group admins. The
 * member has sent a file, and then the removed member was removed from both. `teammate` is the user
 * whom requests act on.
 */
export async function createScenario(server) {
  const [nonMember, removed, member, admin, owner, teammate] = await Promise.all(
    Array.from({ length: 6 }, () =>
      server.createUser({ discoverable: true, aiConsentAt: new Date() }),
    ),
  );
  const members = [member, removed, teammate];
  const { id: teamId } = await createTeam(server, { owner, admins: [admin], members });
  const { id: conversationId } = await owner.request(createGroupEndpoint, {
    body: { name: 'Test Group', memberIds: [admin, ...members].map(({ id }) => id) },
  });
  await owner.request(addGroupAdminEndpoint, { params: { conversationId, userId: admin.id } });
  const { id: attachmentId } = await storeDocument(server, member);
  const { id: messageId } = await storeMessage(server, member, conversationId, { attachmentId });

  await removeGroupMember(owner, conversationId, removed);
  await owner.request(removeTeamMemberEndpoint, { params: { teamId, memberId: removed.id } });

  const ids = { teamId, conversationId, messageId, attachmentId };
  return { server, nonMember, removed, member, admin, owner, teammate, ids };
}
