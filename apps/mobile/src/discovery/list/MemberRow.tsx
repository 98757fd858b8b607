import type { PublicProfile } from '@wardroom/contracts/common';
import type { TeamRole } from '@wardroom/contracts/teams';
import { Chip, ListGroupItem, ListRow, type Tone, useIsLargeText } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatEmail } from '../../i18n/format-email';
import { useAccount } from '../../account/use-account';
import { UserAvatar } from '../../attachments/UserAvatar';

export interface Member extends PublicProfile {
  role: TeamRole;
  /** Only teammates see each other's address. */
  email?: string;
}

interface MemberRowProps {
  member: Member;
  showsEveryRole: boolean;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
}

const ROLE_TONES: Record<TeamRole, Tone> = {
  owner: 'accent',
  admin: 'accentSecondary',
  member: 'muted',
};

export function MemberRow({
  member,
  showsEveryRole,
  isFirst,
  isLast,
  onPress,
}: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const isUser = member.id === useAccount().id;
  const isLargeText = useIsLargeText();
  const name = member.displayName;
  return (
    <ListGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        leading={<UserAvatar profile={member} />}
        title={isUser ? t('members.ownName', { name }) : name}
        subtitle={member.email && formatEmail(member.email)}
        subtitleLineCount={isLargeText ? undefined : 1}
        trailing={
          (member.role !== 'member' || showsEveryRole) && (
            <Chip label={t(`members.roles.${member.role}`)} tone={ROLE_TONES[member.role]} />
          )
        }
        onPress={isUser ? undefined : onPress}
      />
    </ListGroupItem>
  );
}
