import { countCharacters, type LengthRange } from '@wardroom/contracts/common';
import { i18n } from '../../i18n/i18n';

/** `12 of 200 characters`, counted as the contracts count them. */
export function formatCharacterCount(text: string, { max }: LengthRange): string {
  return i18n.t('discovery.characterCount', { length: countCharacters(text.trim()), max });
}
