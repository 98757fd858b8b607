import type { ConversationMember } from '@wardroom/contracts/chat';
import { ConfirmSheet, ListRow } from '@wardroom/design';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayName } from '../../../account/display-name';
import { PersonSheet } from '../../../discovery/PersonSheet';
import { useContacts } from '../../../discovery/use-contacts';
import { getOptionalErrorMessage } from '../../../i18n/error-message';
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
  const isContact = useContacts().data?.some(({ id }) => id === member?.id);
  const mutation = useChangeGroupMember(conversationId);
  const [change, setChange] = useState<MemberChange | null>(null);
  const changeType = change?.type ?? 'remove';

  function confirmChange(selectedChange: MemberChange): void {
    onClose();
    setChange(selectedChange);
  }

  function closeConfirmation(): void {
    mutation.reset();
    setChange(null);
  }

  return (
    <>
      <PersonSheet profile={member} onClose={onClose}>
        {member && isContact && (
          <ListRow
            icon={MessageCircle}
            title={t('groups.info.message')}
            onPress={() => {
              onClose();
              openConversation(member.id);
            }}
          />
        )}
        {canManage && member?.role === 'member' && (
          <ListRow
            icon={CHANGE_ICONS.promote}
            title={t('groups.changes.promote.action')}
            onPress={() => confirmChange({ type: 'promote', member })}
          />
        )}
        {canManage && member && (
          <ListRow
            icon={CHANGE_ICONS.remove}
            tone="danger"
            title={t('groups.changes.remove.action')}
            titleColor="danger"
            onPress={() => confirmChange({ type: 'remove', member })}
          />
        )}
      </PersonSheet>
      <ConfirmSheet
        isOpen={change !== null}
        isDestructive={changeType === 'remove'}
        icon={CHANGE_ICONS[changeType]}
        title={t(`groups.changes.${changeType}.title`, { name: getDisplayName(change?.member) })}
        message={t(`groups.changes.${changeType}.message`)}
        confirmLabel={t(`groups.changes.${changeType}.action`)}
        cancelLabel={t('common.cancel')}
        isLoading={mutation.isPending}
        error={getOptionalErrorMessage(mutation.error)}
        onConfirm={() => change && mutation.mutate(change, { onSuccess: closeConfirmation })}
        onClose={closeConfirmation}
      />
    </>
  );
}
