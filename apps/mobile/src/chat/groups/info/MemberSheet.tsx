import type { ConversationMember } from '@wardroom/contracts/chat';
import type { MenuItem } from '@wardroom/design';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayName } from '../../../account/display-name';
import { PersonSheet } from '../../../discovery/PersonSheet';
import { useContacts } from '../../../discovery/use-relationships';
import { ConfirmMutationSheet } from '../../../shell/ConfirmMutationSheet';
import { useOpenDirectConversation } from '../../use-open-direct-conversation';
import { useChangeGroupMember, type MemberChange } from '../use-change-group';

interface MemberSheetProps {
  conversationId: string;
  /** The sheet is open while it is set. */
  selectedMember: ConversationMember | null;
  canManage: boolean;
  onClose: () => void;
}

const CHANGE_ICONS = { promote: ShieldCheck, remove: UserMinus };

export function MemberSheet({
  conversationId,
  selectedMember,
  canManage,
  onClose,
}: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: openConversation } = useOpenDirectConversation();
  const contacts = useContacts().data ?? [];
  const mutation = useChangeGroupMember(conversationId);
  const [change, setChange] = useState<MemberChange | null>(null);
  const changeType = change?.type ?? 'remove';
  const closeConfirmation = (): void => setChange(null);

  function createChangeItem({ type, member }: MemberChange): MenuItem {
    return {
      label: t(`groups.changes.${type}.action`),
      icon: CHANGE_ICONS[type],
      isDestructive: type === 'remove',
      onPress: () => setChange({ type, member }),
    };
  }

  function createMenuItems(member: ConversationMember): (MenuItem | false)[] {
    return [
      contacts.some(({ id }) => id === member.id) && {
        label: t('members.message'),
        icon: MessageCircle,
        onPress: () => openConversation(member.id),
      },
      canManage && member.role === 'member' && createChangeItem({ type: 'promote', member }),
      canManage && createChangeItem({ type: 'remove', member }),
    ];
  }

  return (
    <>
      <PersonSheet
        profile={selectedMember}
        items={selectedMember ? createMenuItems(selectedMember) : []}
        onClose={onClose}
      />
      <ConfirmMutationSheet
        isOpen={change !== null}
        isDestructive={changeType === 'remove'}
        icon={CHANGE_ICONS[changeType]}
        title={t(`groups.changes.${changeType}.title`, { name: getDisplayName(change?.member) })}
        message={t(`groups.changes.${changeType}.message`)}
        confirmLabel={t(`groups.changes.${changeType}.action`)}
        mutation={mutation}
        onConfirm={() => change && mutation.mutate(change, { onSuccess: closeConfirmation })}
        onClose={closeConfirmation}
      />
    </>
  );
}
