import type { PublicProfile } from '@wardroom/contracts/common';
import { i18n } from '../i18n/i18n';

type NamedProfile = Pick<PublicProfile, 'displayName'> | null | undefined;

/** A deleted account has no profile, or one with an empty name. */
export function getDisplayName(profile: NamedProfile): string {
  return profile?.displayName || i18n.t('common.deletedAccount');
}
