import { GROUP_MAX_MEMBER_COUNT, type Mention } from '@wardroom/contracts/chat';
import { normalizeSearchText, type PublicProfile } from '@wardroom/contracts/common';
import type { ConversationDetails } from './local-conversation';

/** An `@` that starts a word, so that an e-mail address mentions no one. */
const MENTION_START = /\B@/g;
const WORD_CHARACTER = /^[\p{Lu}\p{Ll}\p{N}]/u;

function listMentionOffsets(text: string): number[] {
  return Array.from(text.matchAll(MENTION_START), match => match.index);
}

/** Finds each `@Name` of a group's member. Of `@Alex` and `@Alex Kim`, the longer name wins. */
export function findMentions(
  body: string,
  { kind, members }: Pick<ConversationDetails, 'kind' | 'members'>,
): Mention[] | undefined {
  if (kind !== 'group') return undefined;
  const mentions = listMentionOffsets(body).flatMap(offset => {
    const candidates = members
      .filter(({ displayName }) => body.startsWith(displayName, offset + 1))
      .map(({ id, displayName }) => ({ userId: id, offset, length: displayName.length + 1 }))
      .filter(({ length }) => !WORD_CHARACTER.test(body.slice(offset + length)));
    const maxLength = Math.max(...candidates.map(({ length }) => length));
    return candidates.filter(({ length }) => length === maxLength);
  });
  return mentions.length > 0 ? mentions.slice(0, GROUP_MAX_MEMBER_COUNT) : undefined;
}

/** The members with a word in their name that starts with the text between `@` and the cursor. */
export function suggestMembers(
  text: string,
  cursorIndex: number,
  members: PublicProfile[],
): PublicProfile[] {
  const offset = listMentionOffsets(text.slice(0, cursorIndex)).at(-1);
  if (offset === undefined) return [];
  const query = text.slice(offset + 1, cursorIndex);
  const isComplete = members.some(({ displayName }) => query === `${displayName} `);
  if (isComplete || /^\s|\n/.test(query)) return [];
  return members.filter(({ displayName }) =>
    ` ${normalizeSearchText(displayName)}`.includes(` ${normalizeSearchText(query)}`),
  );
}

/** Replaces the text between `@` and the cursor with the member's name. */
export function completeMention(text: string, cursorIndex: number, member: PublicProfile): string {
  const offset = listMentionOffsets(text.slice(0, cursorIndex)).at(-1) ?? cursorIndex;
  return `${text.slice(0, offset)}@${member.displayName} ${text.slice(cursorIndex).replace(/^ /, '')}`;
}
