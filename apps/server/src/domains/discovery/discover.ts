import { idSchema, type PublicProfile } from '@wardroom/contracts/common';
import {
  DISCOVER_PAGE_SIZE,
  type DiscoverPage,
  type DiscoverQuery,
} from '@wardroom/contracts/discovery';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { publicProfileColumns, users } from '../account/tables';
import type { Executor } from '../../infrastructure/database/connection';
import { parseJson, validateInput } from '../../infrastructure/http/validation';
import { matchUnblockedPeers } from './contacts';
import { getMaxRank, matchBestSuffix } from './name-search';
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
  { search, rank, after }: { search: string; rank: number; after?: Cursor },
): Promise<Match[]> {
  const { suffix, searchName, userId } = nameSuffixes;
  const isAfterCursor =
    after &&
    sql`(${suffix}, ${searchName}, ${userId}) > (${after.suffix}, ${after.searchName}, ${after.userId})`;
  const isMatch = search ? matchBestSuffix(search) : undefined;
  const isVisible = matchUnblockedPeers(executor, viewerId);
  // The extra row shows whether another page follows.
  const rowCount = DISCOVER_PAGE_SIZE + 1;
  return executor
    .select({ profile: publicProfileColumns, cursor: nameSuffixes })
    .from(nameSuffixes)
    .innerJoin(users, eq(users.id, userId))
    .where(and(eq(nameSuffixes.rank, rank), isAfterCursor, isMatch, isVisible))
    .orderBy(suffix, searchName, userId)
    .limit(rowCount);
}

export async function discoverProfiles(
  executor: Executor,
  viewerId: string,
  { search = '', cursor: encodedCursor }: DiscoverQuery,
): Promise<DiscoverPage> {
  const cursor = encodedCursor ? decodeCursor(encodedCursor) : undefined;
  const matches: Match[] = [];
  for (let rank = cursor?.rank ?? SUFFIX_RANKS.wholeName; rank <= getMaxRank(search); rank++) {
    const after = rank === cursor?.rank ? cursor : undefined;
    matches.push(...(await selectMatches(executor, viewerId, { search, rank, after })));
    if (matches.length > DISCOVER_PAGE_SIZE) break;
  }

  const pageMatches = matches.slice(0, DISCOVER_PAGE_SIZE);
  const lastMatch = matches.length > DISCOVER_PAGE_SIZE ? pageMatches.at(-1) : undefined;
  return {
    profiles: pageMatches.map(match => match.profile),
    nextCursor: lastMatch ? encodeCursor(lastMatch.cursor) : null,
  };
}
