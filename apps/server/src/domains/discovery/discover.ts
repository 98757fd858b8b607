import { idSchema, type PublicProfile } from '@wardroom/contracts/common';
import {
  DISCOVER_PAGE_SIZE,
  type DiscoverPage,
  type DiscoverQuery,
} from '@wardroom/contracts/discovery';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { publicProfileColumns, users } from '../account/tables';
import type { Executor } from '../../infrastructure/database/connection';
import { parseJson, validateInput } from '../../infrastructure/http/validation';
import type { ServerContext } from '../context';
import { loadBios } from './bios';
import { matchUnblockedPeers } from './contacts';
import { buildNameSearch } from './name-search';
import { nameSuffixes, SUFFIX_RANKS } from './tables';

/** PostgreSQL's text cannot hold NUL. */
const storedTextSchema = z.string().regex(/^[^\0]*$/);

/** The `nameSuffixes` row of a page's last profile. */
const cursorSchema = z.object({
  rank: z.int().nonnegative(),
  suffix: storedTextSchema,
  searchName: storedTextSchema,
  userId: idSchema,
});
type Cursor = z.infer<typeof cursorSchema>;

interface Match {
  profile: PublicProfile;
  cursor: Cursor;
}

function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

function decodeCursor(encodedCursor: string): Cursor {
  const json = parseJson(Buffer.from(encodedCursor, 'base64url').toString(), 'cursor');
  return validateInput(cursorSchema, json, 'cursor');
}

function selectMatches(
  executor: Executor,
  viewerId: string,
  { condition, rank, after }: { condition?: SQL; rank: number; after?: Cursor },
): Promise<Match[]> {
  const { suffix, searchName, userId } = nameSuffixes;
  const isAfterCursor =
    after &&
    sql`(${suffix}, ${searchName}, ${userId}) > (${after.suffix}, ${after.searchName}, ${after.userId})`;
  const isVisible = matchUnblockedPeers(executor, viewerId);
  // The extra row shows whether another page follows.
  const rowCount = DISCOVER_PAGE_SIZE + 1;
  return executor
    .select({ profile: publicProfileColumns, cursor: nameSuffixes })
    .from(nameSuffixes)
    .innerJoin(users, eq(users.id, userId))
    .where(and(eq(nameSuffixes.rank, rank), isAfterCursor, condition, isVisible))
    .orderBy(suffix, searchName, userId)
    .limit(rowCount);
}

export async function discoverProfiles(
  context: ServerContext,
  viewerId: string,
  { search = '', cursor: encodedCursor }: DiscoverQuery,
): Promise<DiscoverPage> {
  const cursor = encodedCursor ? decodeCursor(encodedCursor) : undefined;
  const { condition, maxRank } = await buildNameSearch(context.database, search);
  const matches: Match[] = [];
  for (let rank = cursor?.rank ?? SUFFIX_RANKS.wholeName; rank <= maxRank; rank++) {
    const after = rank === cursor?.rank ? cursor : undefined;
    matches.push(...(await selectMatches(context.database, viewerId, { condition, rank, after })));
    if (matches.length > DISCOVER_PAGE_SIZE) break;
  }

  const pageMatches = matches.slice(0, DISCOVER_PAGE_SIZE);
  const lastMatch = matches.length > DISCOVER_PAGE_SIZE ? pageMatches.at(-1) : undefined;
  const biosById = await loadBios(
    context,
    pageMatches.map(({ profile }) => profile.id),
  );
  return {
    profiles: pageMatches.map(({ profile }) => ({ ...profile, bio: biosById.get(profile.id) })),
    nextCursor: lastMatch ? encodeCursor(lastMatch.cursor) : null,
  };
}
