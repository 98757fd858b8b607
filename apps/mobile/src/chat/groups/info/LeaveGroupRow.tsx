import type { ConversationMember } from '@wardroom/contracts/chat';
import { ListRow } from '@wardroom/design';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../account/use-account';
import { i18n } from '../../../i18n/i18n';
import { ConfirmMutationSheet } from '../../../shell/ConfirmMutationSheet';
import { getConversationTitle } from '../../conversation-text';
import type { ConversationDetails } from '../../local-conversation';
import { useLeaveGroup } from '../use-change-group';

interface LeaveGroupRowProps {
  group: ConversationDetails;
}

/** `remainingMembers` starts with the longest-standing one. */
function getConfirmationMessage(remainingMembers: ConversationMember[]): string {
  const [successor] = remainingMembers;
  if (!successor) return i18n.t('groups.leave.lastMemberMessage');
  if (remainingMembers.some(({ role }) => role === 'admin')) return i18n.t('groups.leave.message');
  return i18n.t('groups.leave.lastAdminMessage', { name: successor.displayName });
}

export function LeaveGroupRow({ group }: LeaveGroupRowProps): ReactElement {
  const { t } = useTranslation();
  const userId = useAccount().id;
  const mutation = useLeaveGroup(group);
  const label = t(group.teamId ? 'teams.chat.leave' : 'groups.leave.action');
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon={LogOut}
        tone="danger"
        title={label}
        titleColor="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmMutationSheet
        isOpen={isConfirming}
        isDestructive
        icon={LogOut}
        title={
          group.teamId
            ? t('teams.chat.leaveTitle')
            : t('groups.leave.title', { name: getConversationTitle(group, userId) })
        }
        message={
          group.teamId
            ? t('teams.chat.leaveMessage')
            : getConfirmationMessage(group.members.filter(({ id }) => id !== userId))
        }
        confirmLabel={label}
        mutation={mutation}
        onConfirm={() => mutation.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
