import type { ConversationMember } from '@wardroom/contracts/chat';
import { createThemedStyles, Divider, ListRow, radius, spacing } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../../account/use-account';
import { UserAvatar } from '../../../attachments/UserAvatar';
import { RoleChip } from '../../../teams/detail/RoleChip';

interface MemberRowProps {
  member: ConversationMember;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
}

/** Draws its own part of the card, because a `ListGroup` would mount every member at once. */
export function MemberRow({ member, isFirst, isLast, onPress }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isUser = member.id === useAccount().id;
  const name = member.displayName;
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <ListRow
        leading={<UserAvatar profile={member} />}
        title={isUser ? t('groups.info.ownName', { name }) : name}
        trailing={<RoleChip role={member.role} />}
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
