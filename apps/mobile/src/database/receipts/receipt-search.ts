import { Q } from '@nozbe/watermelondb';
import { normalizeSearchText } from '@wardroom/contracts/common';
import { findAmbiguousValues, parseAmount, type Receipt } from '@wardroom/contracts/receipts';

const ASCII_PUNCTUATION = /[!-/:-@[-`{-~]/g;
/** SQLite limits the depth of an expression. */
const MAX_TERM_COUNT = 20;

/** WatermelonDB cannot escape punctuation in a LIKE pattern, so one neutral character replaces it. */
function normalizeText(text: string): string {
  return normalizeSearchText(text).replace(ASCII_PUNCTUATION, '·');
}

/** Each word and amount follows a space. */
export function createSearchText({ merchant, note, total, currency, items }: Receipt): string {
  const itemTexts = items.flatMap(item => [item.description, item.amount]);
  return ` ${normalizeText([merchant, note, total, currency, ...itemTexts].join(' '))}`;
}

/** Matches `term` anywhere as text, or as the start of an amount in any notation. */
function matchTerm(term: string): Q.Where {
  const amounts = [parseAmount(term), findAmbiguousValues(term)?.integer].flatMap(
    amount => amount ?? [],
  );
  const patterns = [normalizeText(term), ...amounts.map(amount => ` ${normalizeText(amount)}`)];
  return Q.or(patterns.map(pattern => Q.where('search_text', Q.like(`%${pattern}%`))));
}

/** Every word must match. An amount with spaces, such as `1 234,50 €`, is one word. */
export function matchSearchText(searchText: string): Q.Where[] {
  const terms = parseAmount(searchText) ? [searchText] : searchText.trim().split(/\s+/);
  return terms.slice(0, MAX_TERM_COUNT).map(matchTerm);
}
