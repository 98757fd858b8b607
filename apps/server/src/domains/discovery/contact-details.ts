import type { ContactDetails } from '@wardroom/contracts/discovery';
import { and, eq, inArray } from 'drizzle-orm';
import { AppError } from '../../infrastructure/app-error';
import type { ServerContext } from '../context';
import { teamMembers, teams } from '../teams/tables';
import { findBio } from './bios';
import { selectTeamIds } from './contacts';
import { chatConsents } from './tables';

export async function getContactDetails(
  context: ServerContext,
  viewerId: string,
  userId: string,
): Promise<ContactDetails> {
  const { database } = context;
  const hasConsent = and(eq(chatConsents.userId, viewerId), eq(chatConsents.peerId, userId));
  if ((await database.$count(chatConsents, hasConsent)) === 0)
    throw new AppError('not_found', `user ${userId} is not a contact of the caller`);
  const sharedTeams = await database
    .select({ name: teams.name, role: teamMembers.role })
    .from(teamMembers)
    .innerJoin(teams, eq(teams.id, teamMembers.teamId))
    .where(
      and(eq(teamMembers.userId, userId), inArray(teams.id, selectTeamIds(database, viewerId))),
    )
    .orderBy(teams.name);
  return { bio: await findBio(context, userId), sharedTeams };
}
