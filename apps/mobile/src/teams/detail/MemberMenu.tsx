import { TEAM_MANAGER_ROLES, type TeamMember, type TeamRole } from '@wardroom/contracts/teams';
import { MenuSheet } from '@wardroom/design';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenDirectConversation } from '../../chat/use-open-direct-conversation';
import { PersonSheet } from '../../discovery/PersonSheet';
import { useBlockedUserIds } from '../../discovery/use-blocks';
import { createChangeMenuItem, type TeamChange, type TeamChangeType } from './team-change';

interface MemberMenuProps {
  member: TeamMember;
  /** The signed-in user's role in the team. */
  ownRole: TeamRole;
  isOpen: boolean;
  onClose: () => void;
  onSelectChange: (change: TeamChange) => void;
}

export function MemberMenu({
  member,
  ownRole,
  isOpen,
  onClose,
  onSelectChange,
}: MemberMenuProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: openConversation } = useOpenDirectConversation();
  const [isPersonSheetOpen, setIsPersonSheetOpen] = useState(false);
  const isBlocked = useBlockedUserIds().has(member.id);
  const isManager = TEAM_MANAGER_ROLES.includes(ownRole);
  const isOwner = ownRole === 'owner';

  function selectChange(type: TeamChangeType): void {
    onSelectChange({ type, subjectId: member.id, subjectName: member.displayName });
  }

  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        onClose={onClose}
        title={member.displayName}
        message={member.email}
        items={[
          !isBlocked && {
            label: t('teams.detail.message'),
            icon: MessageCircle,
            onPress: () => openConversation(member.id),
          },
          isManager && member.role === 'member' && createChangeMenuItem('promote', selectChange),
          isManager && member.role === 'admin' && createChangeMenuItem('demote', selectChange),
          isOwner && createChangeMenuItem('transfer', selectChange),
          {
            label: t(isBlocked ? 'teams.detail.unblockOrReport' : 'teams.detail.blockOrReport'),
            icon: Flag,
            onPress: () => setIsPersonSheetOpen(true),
          },
          isOwner && createChangeMenuItem('remove', selectChange),
        ]}
      />
      <PersonSheet
        profile={isPersonSheetOpen ? member : null}
        onClose={() => setIsPersonSheetOpen(false)}
      />
    </>
  );
}
