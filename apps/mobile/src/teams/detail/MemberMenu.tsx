import { TEAM_MANAGER_ROLES, type TeamMember, type TeamRole } from '@wardroom/contracts/teams';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatEmail } from '../../i18n/format-email';
import { useOpenDirectConversation } from '../../chat/use-open-direct-conversation';
import { PersonSheet } from '../../discovery/PersonSheet';
import { useBlockedUserIds } from '../../discovery/use-blocks';
import { useLastValue } from '../../shell/use-last-value';
import { createChangeMenuItem, type TeamChange, type TeamChangeType } from './team-change';

interface MemberMenuProps {
  /** Null closes the menu. */
  member: TeamMember | null;
  /** The signed-in user's role in the team. */
  ownRole: TeamRole;
  onClose: () => void;
  onSelectChange: (change: TeamChange) => void;
}

export function MemberMenu({
  member: selectedMember,
  ownRole,
  onClose,
  onSelectChange,
}: MemberMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const { mutate: openConversation } = useOpenDirectConversation();
  const blockedUserIds = useBlockedUserIds();
  const member = useLastValue(selectedMember);
  if (!member) return null;

  const isBlocked = blockedUserIds.has(member.id);
  const isManager = TEAM_MANAGER_ROLES.includes(ownRole);
  const isOwner = ownRole === 'owner';

  const selectChange = (type: TeamChangeType): void =>
    onSelectChange({ type, subjectId: member.id, subjectName: member.displayName });

  return (
    <PersonSheet
      profile={selectedMember}
      subtitle={formatEmail(member.email)}
      onClose={onClose}
      items={[
        !isBlocked && {
          label: t('members.message'),
          icon: MessageCircle,
          onPress: () => openConversation(member.id),
        },
        isManager && member.role === 'member' && createChangeMenuItem('promote', selectChange),
        isManager && member.role === 'admin' && createChangeMenuItem('demote', selectChange),
        isOwner && createChangeMenuItem('transfer', selectChange),
        isOwner && createChangeMenuItem('remove', selectChange),
      ]}
    />
  );
}
