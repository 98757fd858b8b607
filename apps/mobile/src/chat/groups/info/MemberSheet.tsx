import type { ConversationMember } from '@wardroom/contracts/chat';
import type { MenuItem } from '@wardroom/design';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayName } from '../../../account/display-name';
import { PersonSheet } from '../../../discovery/PersonSheet';
import { useContacts } from '../../../discovery/use-contacts';
import { ConfirmMutationSheet } from '../../../shell/ConfirmMutationSheet';
import { useOpenDirectConversation } from '../../use-open-direct-conversation';
import { useChangeGroupMember, type MemberChange } from '../use-change-group';

interface MemberSheetProps {
  conversationId: string;
  /** The sheet is open while it is set. */
  member: ConversationMember | null;
  canManage: boolean;
  onClose: () => void;
}

const CHANGE_ICONS = { promote: ShieldCheck, remove: UserMinus };

export function MemberSheet({
  conversationId,
  member,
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

  function createChangeItem(itemChange: MemberChange): MenuItem {
    return {
      label: t(`groups.changes.${itemChange.type}.action`),
      icon: CHANGE_ICONS[itemChange.type],
      isDestructive: itemChange.type === 'remove',
      onPress: () => setChange(itemChange),
    };
  }

  function createItems(selectedMember: ConversationMember): (MenuItem | false)[] {
    const { id, role } = selectedMember;
    return [
      contacts.some(contact => contact.id === id) && {
        label: t('members.message'),
        icon: MessageCircle,
        onPress: () => openConversation(id),
      },
      canManage &&
        role === 'member' &&
        createChangeItem({ type: 'promote', member: selectedMember }),
      canManage && createChangeItem({ type: 'remove', member: selectedMember }),
    ];
  }

  return (
    <>
      <PersonSheet profile={member} items={member ? createItems(member) : []} onClose={onClose} />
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
