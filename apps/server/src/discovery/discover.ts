import { idSchema, type PublicProfile } from '@wardroom/contracts/common';
import {
  DISCOVER_PAGE_SIZE,
  type DiscoverPage,
  type DiscoverQuery,
} from '@wardroom/contracts/discovery';
import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { publicProfileColumns, users } from '../account/tables';
import type { Executor } from '../database/connection';
import { parseJson, validateInput } from '../http/validation';
import { matchUnblockedPeers } from './contacts';
import { listNameMatchers } from './name-search';

/** The sort key of a page's last row. `rank` is an index into the result of `listNameMatchers`. */
const cursorSchema = z.object({
  rank: z.int().nonnegative(),
  searchName: z.string().regex(/^[^\0]*$/),
  id: idSchema,
});
type Cursor = z.infer<typeof cursorSchema>;

interface ProfileRow {
  profile: PublicProfile;
  searchName: string;
}

function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

function decodeCursor(encodedCursor: string): Cursor {
  const json = parseJson(Buffer.from(encodedCursor, 'base64url').toString(), 'cursor');
  return validateInput(cursorSchema, json, 'cursor');
}

function selectProfileRows(
  executor: Executor,
  userId: string,
  isNameMatch: SQL | undefined,
  after: Cursor | undefined,
): Promise<ProfileRow[]> {
  const isAfterCursor =
    after && sql`(${users.searchName}, ${users.id}) > (${after.searchName}, ${after.id})`;
  const isListed = and(eq(users.discoverable, true), ne(users.displayName, ''));
  // The extra row shows whether another page follows.
  const rowCount = DISCOVER_PAGE_SIZE + 1;
  return executor
    .select({ profile: publicProfileColumns, searchName: users.searchName })
    .from(users)
    .where(and(isListed, matchUnblockedPeers(executor, userId), isNameMatch, isAfterCursor))
    .orderBy(users.searchName, users.id)
    .limit(rowCount);
}

export async function discoverProfiles(
  executor: Executor,
  userId: string,
  query: DiscoverQuery,
): Promise<DiscoverPage> {
  const cursor = query.cursor ? decodeCursor(query.cursor) : undefined;
  const matchers = listNameMatchers(query.search ?? '');
  const rows: (ProfileRow & { rank: number })[] = [];
  for (let rank = cursor?.rank ?? 0; rank < matchers.length; rank++) {
    const after = rank === cursor?.rank ? cursor : undefined;
    const rankRows = await selectProfileRows(executor, userId, matchers[rank], after);
    rows.push(...rankRows.map(row => ({ ...row, rank })));
    if (rows.length > DISCOVER_PAGE_SIZE) break;
  }

  const pageRows = rows.slice(0, DISCOVER_PAGE_SIZE);
  const cursorRow = rows.length > DISCOVER_PAGE_SIZE ? pageRows.at(-1) : undefined;
  return {
    profiles: pageRows.map(row => row.profile),
    nextCursor: cursorRow
      ? encodeCursor({
          rank: cursorRow.rank,
          searchName: cursorRow.searchName,
          id: cursorRow.profile.id,
        })
      : null,
  };
}
