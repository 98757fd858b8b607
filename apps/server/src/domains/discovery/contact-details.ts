import type { ContactDetails } from '@wardroom/contracts/discovery';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { AppError } from '../../infrastructure/app-error';
import { users } from '../account/tables';
import type { ServerContext } from '../context';
import { teamMembers, teams } from '../teams/tables';
import { findBio } from './bios';
import { selectTeamIds } from './contacts';

export async function getContactDetails(
  context: ServerContext,
  viewerId: string,
  userId: string,
): Promise<ContactDetails> {
  const { database } = context;
  const hasConsent = and(eq(users.id, userId), sql`has_chat_consent(${viewerId}, ${userId})`);
  if ((await database.$count(users, hasConsent)) === 0)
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
