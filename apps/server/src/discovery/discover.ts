import { idSchema } from '@wardroom/contracts/common';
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

/** The sort key of a page's last row. */
const cursorSchema = z.object({ searchName: z.string().regex(/^[^\0]*$/), id: idSchema });
type Cursor = z.infer<typeof cursorSchema>;

function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

function matchRowsAfter(encodedCursor: string): SQL {
  const json = parseJson(Buffer.from(encodedCursor, 'base64url').toString(), 'cursor');
  const { searchName, id } = validateInput(cursorSchema, json, 'cursor');
  return sql`(${users.searchName}, ${users.id}) > (${searchName}, ${id})`;
}

/** Escapes wildcards after normalisation, which turns full-width `％` and `＿` into `%` and `_`. */
function matchName(search: string): SQL {
  const escapedSearch = sql`regexp_replace(normalize_search_text(${search}), '[!%_]', '!\\&', 'g')`;
  return sql`${users.searchName} LIKE '%' || ${escapedSearch} || '%' ESCAPE '!'`;
}

export async function discoverProfiles(
  executor: Executor,
  userId: string,
  { search, cursor }: DiscoverQuery,
): Promise<DiscoverPage> {
  const rows = await executor
    .select({ profile: publicProfileColumns, searchName: users.searchName })
    .from(users)
    .where(
      and(
        eq(users.discoverable, true),
        ne(users.displayName, ''),
        matchUnblockedPeers(executor, userId),
        search ? matchName(search) : undefined,
        cursor ? matchRowsAfter(cursor) : undefined,
      ),
    )
    .orderBy(users.searchName, users.id)
    // The extra row shows whether another page follows.
    .limit(DISCOVER_PAGE_SIZE + 1);
  const pageRows = rows.slice(0, DISCOVER_PAGE_SIZE);
  const cursorRow = rows.length > DISCOVER_PAGE_SIZE ? pageRows.at(-1) : undefined;
  return {
    profiles: pageRows.map(row => row.profile),
    nextCursor: cursorRow
      ? encodeCursor({ searchName: cursorRow.searchName, id: cursorRow.profile.id })
      : null,
  };
}
