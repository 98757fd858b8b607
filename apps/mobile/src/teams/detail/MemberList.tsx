import type { TeamDetail } from '@wardroom/contracts/teams';
import { ListGroup, ListRow } from '@wardroom/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/use-account';
import { UserAvatar } from '../../attachments/UserAvatar';
import { useLastValue } from '../../shell/use-last-value';
import { MemberMenu } from './MemberMenu';
import { RoleChip } from './RoleChip';
import type { TeamChange } from './team-change';

interface MemberListProps {
  team: TeamDetail;
  onSelectChange: (change: TeamChange) => void;
}

export function MemberList({ team, onSelectChange }: MemberListProps): ReactElement {
  const { t } = useTranslation();
  const userId = useAccount().id;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMember = team.members.find(member => member.id === selectedId) ?? null;
  const menuMember = useLastValue(selectedMember);

  return (
    <>
      <ListGroup title={t('teams.detail.members')}>
        {team.members.map(member => {
          const { id, displayName: name } = member;
          return (
            <ListRow
              key={id}
              leading={<UserAvatar profile={member} />}
              title={id === userId ? t('teams.detail.ownName', { name }) : name}
              subtitle={member.email}
              subtitleLineCount={1}
              trailing={<RoleChip role={member.role} />}
              onPress={id === userId ? undefined : () => setSelectedId(id)}
            />
          );
        })}
      </ListGroup>
      {menuMember && (
        <MemberMenu
          member={menuMember}
          ownRole={team.role}
          isOpen={selectedMember !== null}
          onClose={() => setSelectedId(null)}
          onSelectChange={onSelectChange}
        />
      )}
    </>
  );
}
