import { randomUUID } from 'node:crypto';
import {
  cancelStartRequestEndpoint,
  endReservationEndpoint,
  getStartRequestEndpoint,
  listComputerNoticesEndpoint,
  removeScheduleEndpoint,
  requestStartEndpoint,
  reserveComputerEndpoint,
  saveScheduleEndpoint,
} from '@wardroom/contracts/computers';
import { getTeamConversationId } from '@wardroom/server/domains/chat/team-conversations';
import { fetchChanges } from './chat';
import { createLinkedTeam } from './computers';

/** A linked team, and requests for its computer `name` that share one reservation and request id. */
export async function createSharedComputer(server, name, providerOptions) {
  const { team, provider } = await createLinkedTeam(server, providerOptions);
  const { admin, member } = team;
  const computerId = (await team.getComputer(name)).id;
  const params = { computerId, reservationId: randomUUID(), requestId: randomUUID() };
  const withTerms = terms => ({
    params,
    body: { durationMinutes: 120, note: 'Shot 42', ...terms },
  });
  return {
    ...team,
    provider,
    params,
    getComputer: () => team.getComputer(name),
    runAction: (action, user) => team.runAction(name, action, user),
    listActivity: async () => (await team.listActivity(name)).activity,
    reserveComputer: (user = member, terms) =>
      user.request(reserveComputerEndpoint, withTerms(terms)),
    endReservation: user => user.request(endReservationEndpoint, { params }),
    requestStart: (user = member, terms) => user.request(requestStartEndpoint, withTerms(terms)),
    getStartRequest: () => admin.request(getStartRequestEndpoint, { params }),
    cancelStartRequest: user => user.request(cancelStartRequestEndpoint, { params }),
    saveSchedule: (body, user = admin) => user.request(saveScheduleEndpoint, { params, body }),
    removeSchedule: () => admin.request(removeScheduleEndpoint, { params }),
    /** The team conversation's messages with the system event `kind`. */
    async listMessages(kind) {
      const conversationId = await getTeamConversationId(server.database, team.id);
      const { messages } = await fetchChanges(admin, conversationId);
      return messages.filter(message => message.systemEvent?.kind === kind);
    },
  };
}

export async function listNoticeKinds(user) {
  return (await user.request(listComputerNoticesEndpoint)).notices.map(notice => notice.kind);
}
