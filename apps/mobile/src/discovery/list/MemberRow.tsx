import type { PublicProfile } from '@wardroom/contracts/common';
import type { TeamRole } from '@wardroom/contracts/teams';
import {
  Chip,
  createThemedStyles,
  Divider,
  ListRow,
  radius,
  spacing,
  type Tone,
  useIsLargeText,
} from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatEmail } from '../../account/format-email';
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

/** Draws its own part of the card, because a `ListGroup` would mount every member at once. */
export function MemberRow({
  member,
  showsEveryRole,
  isFirst,
  isLast,
  onPress,
}: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isUser = member.id === useAccount().id;
  const isLargeText = useIsLargeText();
  const name = member.displayName;
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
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
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
