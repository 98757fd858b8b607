import { useNavigation } from '@react-navigation/native';
import { GROUP_MAX_MEMBER_COUNT, GROUP_NAME_LENGTH } from '@wardroom/contracts/chat';
import { ListGroup, ListRow } from '@wardroom/design';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RenameSheet } from '../../../shell/RenameSheet';
import type { ConversationDetails } from '../../local-conversation';
import { useRenameGroup } from '../use-change-group';
import { LeaveGroupRow } from './LeaveGroupRow';

interface GroupActionsProps {
  group: ConversationDetails;
  canManage: boolean;
}

/** Above the members, of whom there can be hundreds. */
export function GroupActions({ group, canManage }: GroupActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isRenaming, setIsRenaming] = useState(false);
  const renameGroup = useRenameGroup(group.id);
  const { teamId } = group;
  const isFull = group.members.length >= GROUP_MAX_MEMBER_COUNT;
  return (
    <>
      <ListGroup>
        {teamId && (
          <ListRow
            icon={Users}
            tone="accent"
            title={t('teams.chat.showTeam')}
            hasChevron
            onPress={() => navigation.navigate('TeamDetail', { teamId }, { pop: true })}
          />
        )}
        {canManage && (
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
        {canManage && (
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
      <RenameSheet
        id={group.id}
        title={t('groups.rename.title')}
        label={t('groups.name.label')}
        name={group.name ?? ''}
        nameLength={GROUP_NAME_LENGTH}
        mutation={renameGroup}
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}
