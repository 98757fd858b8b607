import { normalizeSearchText } from '@wardroom/contracts/common';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** A character with the accents, voicing marks and Hangul vowels and finals that belong to it. */
const CHARACTER_CLUSTER = /.(?:\p{Mark}|[\u1160-\u11FF\uFF9E\uFF9F])*/gu;
/** SQLite limits the depth of a query's expression. */
const MAX_TERM_COUNT = 20;
/** Keeps the first match of a result in view on a small phone. */
const MAX_LEADING_LENGTH = 16;

/** A result contains each of these, in any order. */
export function splitSearchTerms(searchText: string): string[] {
  return [...new Set(normalizeSearchText(searchText).split(' '))]
    .filter(Boolean)
    .slice(0, MAX_TERM_COUNT);
}

/** Splits `text`, as one line, into the parts that match one of `terms` and those between them. */
export function highlightTerms(text: string, terms: string[]): TextSegment[] {
  const clusters = text.replace(/\s+/g, ' ').trim().match(CHARACTER_CLUSTER) ?? [];
  // Normalising changes lengths, so each cluster's offset in the normalised text is tracked.
  const normalizedClusters = clusters.map(cluster =>
    cluster === ' ' ? ' ' : normalizeSearchText(cluster),
  );
  const normalizedText = normalizedClusters.join('');
  const matchFlags = new Array<boolean>(normalizedText.length).fill(false);
  for (const term of terms) {
    let index = normalizedText.indexOf(term);
    while (index >= 0) {
      matchFlags.fill(true, index, index + term.length);
      index = normalizedText.indexOf(term, index + 1);
    }
  }

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const [index, cluster] of clusters.entries()) {
    const endOffset = offset + (normalizedClusters[index]?.length ?? 0);
    const isMatch = matchFlags.slice(offset, endOffset).includes(true);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += cluster;
    else segments.push({ text: cluster, isMatch });
    offset = endOffset;
  }
  return segments;
}

/** Shortens the text before the first match, at a word's start where the script has spaces. */
export function trimToFirstMatch(segments: TextSegment[]): TextSegment[] {
  const [firstSegment, ...otherSegments] = segments;
  if (!firstSegment || firstSegment.isMatch || otherSegments.length === 0) return segments;
  const characters = Array.from(firstSegment.text);
  if (characters.length <= MAX_LEADING_LENGTH) return segments;
  const text = characters.slice(-MAX_LEADING_LENGTH).join('').replace(/^\S* /, '');
  return [{ text: `…${text}`, isMatch: false }, ...otherSegments];
}
