import { sql, type SQL } from 'drizzle-orm';
import { nameSuffixes, SUFFIX_RANKS } from './tables';

/** One or two letters occur inside most names, so they match only at the start of a word. */
const SHORT_SEARCH_PATTERN = /^\p{Script=Latin}{1,2}$/u;
const MAX_CODE_POINT = '\u{10FFFF}';

/** Returns the last of the `SUFFIX_RANKS` that `search` can match. */
export function getMaxRank(search: string): number {
  if (!search) return SUFFIX_RANKS.wholeName;
  return SHORT_SEARCH_PATTERN.test(search) ? SUFFIX_RANKS.wordStart : SUFFIX_RANKS.insideWord;
}

/** Of a name's suffixes that start with `search`, matches the one that sorts first. */
export function matchBestSuffix(search: string): SQL {
  const { rank, suffix, searchName } = nameSuffixes;
  // A subquery hides the term from the planner, which would sort a range that it takes for short.
  // A search of accents alone normalises to nothing, and matches no name.
  const term = sql`(SELECT nullif(normalize_search_text(${search}), ''))`;
  return sql`${suffix} BETWEEN ${term} AND ${term} || ${MAX_CODE_POINT} AND NOT EXISTS (
    SELECT FROM list_name_suffixes(${searchName}) other
    WHERE starts_with(other.suffix, ${term}) AND (other.rank, other.suffix) < (${rank}, ${suffix})
  )`;
}
