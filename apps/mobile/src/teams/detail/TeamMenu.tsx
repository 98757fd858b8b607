import { TEAM_MANAGER_ROLES, TEAM_NAME_LENGTH, type TeamDetail } from '@wardroom/contracts/teams';
import { IconButton, MenuSheet } from '@wardroom/design';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatEmail } from '../../i18n/format-email';
import { UserAvatar } from '../../attachments/UserAvatar';
import { RenameSheet } from '../../shell/RenameSheet';
import { useRenameTeam } from '../use-save-team';
import { createChangeMenuItem, type TeamChange, type TeamChangeType } from './team-change';

interface TeamMenuProps {
  team: TeamDetail;
  onSelectChange: (change: TeamChange) => void;
}

export function TeamMenu({ team, onSelectChange }: TeamMenuProps): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'newOwner' | 'rename' | null>(null);
  const renameTeam = useRenameTeam(team.id);
  const isOwner = team.role === 'owner';
  const ownerCandidates = team.members.filter(member => member.role !== 'owner');
  const canTransfer = isOwner && ownerCandidates.length > 0;

  function selectChange(type: TeamChangeType): void {
    onSelectChange({ type, subjectId: team.id, subjectName: team.name });
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.moreOptions')}
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        isOpen={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        title={team.name}
        message={canTransfer ? t('teams.detail.ownerCannotLeave') : undefined}
        items={[
          TEAM_MANAGER_ROLES.includes(team.role) && {
            label: t('teams.rename.title'),
            icon: Pencil,
            onPress: () => setOpenSheet('rename'),
          },
          canTransfer && createChangeMenuItem('transfer', () => setOpenSheet('newOwner')),
          createChangeMenuItem(isOwner ? 'delete' : 'leave', selectChange),
        ]}
      />
      <MenuSheet
        isOpen={openSheet === 'newOwner'}
        onClose={() => setOpenSheet(null)}
        title={t('teams.detail.chooseOwner')}
        items={ownerCandidates.map(member => ({
          label: member.displayName,
          description: formatEmail(member.email),
          leading: <UserAvatar profile={member} />,
          onPress: () =>
            onSelectChange({
              type: 'transfer',
              subjectId: member.id,
              subjectName: member.displayName,
            }),
        }))}
      />
      <RenameSheet
        id={team.id}
        isOpen={openSheet === 'rename'}
        title={t('teams.rename.title')}
        label={t('teams.create.name')}
        name={team.name}
        nameLength={TEAM_NAME_LENGTH}
        mutation={renameTeam}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
