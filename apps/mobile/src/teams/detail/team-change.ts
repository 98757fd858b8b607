import type { IconGlyph, MenuItem } from '@wardroom/design';
import Crown from 'lucide-react-native/icons/crown';
import LogOut from 'lucide-react-native/icons/log-out';
import MailX from 'lucide-react-native/icons/mail-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Trash from 'lucide-react-native/icons/trash';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { i18n } from '../../i18n/i18n';

export type TeamChangeType =
  'promote' | 'demote' | 'transfer' | 'remove' | 'revoke' | 'leave' | 'delete';

/** An action on Team detail that the user must confirm. */
export interface TeamChange {
  type: TeamChangeType;
  /** The id of the member, invite or team that the change applies to. */
  subjectId: string;
  subjectName: string;
}

export const TEAM_CHANGE_STYLES: Record<TeamChangeType, { icon: IconGlyph; isDestructive?: true }> =
  {
    promote: { icon: ShieldCheck },
    demote: { icon: ShieldOff },
    transfer: { icon: Crown },
    remove: { icon: UserMinus, isDestructive: true },
    revoke: { icon: MailX, isDestructive: true },
    leave: { icon: LogOut, isDestructive: true },
    delete: { icon: Trash, isDestructive: true },
  };

export function createChangeMenuItem(
  type: TeamChangeType,
  onSelect: (type: TeamChangeType) => void,
): MenuItem {
  return {
    ...TEAM_CHANGE_STYLES[type],
    label: i18n.t(`teams.changes.${type}.action`),
    onPress: () => onSelect(type),
  };
}
