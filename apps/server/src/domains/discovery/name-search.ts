import { and, between, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database/connection';
import { getFirstRow } from '../../infrastructure/database/rows';
import { nameSuffixes, SUFFIX_RANKS } from './tables';

/** A condition on `nameSuffixes`, and the last of the `SUFFIX_RANKS` that it can match. */
interface NameSearch {
  condition: SQL | undefined;
  maxRank: number;
}

/** One or two letters occur inside most names, so they match only at the start of a word. */
const SHORT_WORD_PATTERN = /^\p{Script=Latin}{1,2}$/u;
const MAX_CODE_POINT = '\u{10FFFF}';

const { rank, suffix, searchName } = nameSuffixes;

function getMaxRank(word: string): number {
  return SHORT_WORD_PATTERN.test(word) ? SUFFIX_RANKS.wordStart : SUFFIX_RANKS.insideWord;
}

/** Normalises with the function that `users.searchName` uses. The longest word comes first. */
async function splitIntoWords(executor: Executor, search: string): Promise<string[]> {
  const { rows } = await executor.execute<{ text: string }>(
    sql`SELECT normalize_search_text(${search}) AS text`,
  );
  const words = new Set(getFirstRow(rows).text.match(/[^\s,-]+/g));
  return [...words].sort((left, right) => right.length - left.length);
}

/** Of a name's suffixes that start with `word`, matches the one that sorts first. */
function matchBestSuffix(word: string): SQL {
  return sql`${between(suffix, word, word + MAX_CODE_POINT)} AND NOT EXISTS (
    SELECT FROM list_name_suffixes(${searchName}) other
    WHERE starts_with(other.suffix, ${word}) AND (other.rank, other.suffix) < (${rank}, ${suffix})
  )`;
}

function matchNameContaining(word: string): SQL {
  return sql`strpos(${searchName}, ${word}) > 0 AND EXISTS (
    SELECT FROM list_name_suffixes(${searchName}) other
    WHERE starts_with(other.suffix, ${word}) AND other.rank <= ${getMaxRank(word)}
  )`;
}

/** A name matches when it has every word, in any order. The longest word selects the index range. */
export async function buildNameSearch(executor: Executor, search: string): Promise<NameSearch> {
  if (!search) return { condition: undefined, maxRank: SUFFIX_RANKS.wholeName };
  const [longestWord = search, ...otherWords] = await splitIntoWords(executor, search);
  return {
    condition: and(matchBestSuffix(longestWord), ...otherWords.map(matchNameContaining)),
    maxRank: getMaxRank(longestWord),
  };
}
