import { RIGHT_TO_LEFT_CHARACTER } from './i18n';

/** As in Unicode's bidirectional algorithm, the first letter decides. */
export function getTextAlignment(text: string): 'left' | 'right' {
  const firstLetter = /\p{L}/u.exec(text)?.[0] ?? '';
  return RIGHT_TO_LEFT_CHARACTER.test(firstLetter) ? 'right' : 'left';
}
