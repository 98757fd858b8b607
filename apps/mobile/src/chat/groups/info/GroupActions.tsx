import { useNavigation } from '@react-navigation/native';
import { GROUP_MAX_MEMBER_COUNT } from '@wardroom/contracts/chat';
import { ListGroup, ListRow } from '@wardroom/design';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConversationDetails } from '../../local-conversation';
import { LeaveGroupRow } from './LeaveGroupRow';
import { RenameGroupSheet } from './RenameGroupSheet';

interface GroupActionsProps {
  group: ConversationDetails;
  isAdmin: boolean;
}

/** Above the members, of whom there can be hundreds. */
export function GroupActions({ group, isAdmin }: GroupActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isRenaming, setIsRenaming] = useState(false);
  const isFull = group.members.length >= GROUP_MAX_MEMBER_COUNT;
  return (
    <>
      <ListGroup>
        {isAdmin && (
          <ListRow
            icon={UserPlus}
            tone={isFull ? 'muted' : 'accent'}
            title={t('groups.add.title')}
            titleColor={isFull ? 'muted' : 'text'}
            subtitle={isFull ? t('errors.group_full') : undefined}
            disabled={isFull}
            hasChevron={!isFull}
            onPress={() => navigation.navigate('AddGroupMembers', { conversationId: group.id })}
          />
        )}
        {isAdmin && (
          <ListRow
            icon={Pencil}
            tone="accent"
            title={t('groups.rename.title')}
            hasChevron
            onPress={() => setIsRenaming(true)}
          />
        )}
        <LeaveGroupRow group={group} />
      </ListGroup>
      <RenameGroupSheet group={group} isOpen={isRenaming} onClose={() => setIsRenaming(false)} />
    </>
  );
}
