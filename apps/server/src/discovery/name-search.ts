import { sql, type SQL } from 'drizzle-orm';
import { users } from '../account/tables';

/** The trigram index can find fewer than three letters only at the start of a word. */
const SHORT_SEARCH_PATTERN = /^\p{Script=Latin}{1,2}$/u;

/** Escapes wildcards after normalisation, which turns full-width `％` and `＿` into `%` and `_`. */
function matchName(leadingPattern: string, search: string): SQL {
  const escapedSearch = sql`regexp_replace(normalize_search_text(${search}), '[!%_]', '!\\&', 'g')`;
  return sql`(${users.searchName} LIKE ${leadingPattern} || ${escapedSearch} || '%' ESCAPE '!')`;
}

/**
 * Returns disjoint conditions on `users`, best match first: the names that start with `search`, then
 * the others that contain it. Finding a first name thus never scans the names that sort before it.
 */
export function listNameMatchers(search: string): SQL[] {
  if (!search) return [sql`true`];
  const startsWithSearch = matchName('', search);
  const containsSearch = matchName(SHORT_SEARCH_PATTERN.test(search) ? '% ' : '%', search);
  return [startsWithSearch, sql`${containsSearch} AND NOT ${startsWithSearch}`];
}
