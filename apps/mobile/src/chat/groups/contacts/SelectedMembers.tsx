import type { PublicProfile } from '@wardroom/contracts/common';
import {
  createThemedStyles,
  Icon,
  PillRow,
  radius,
  spacing,
  Text,
  Touchable,
} from '@wardroom/design';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayName } from '../../../account/display-name';
import { UserAvatar } from '../../../attachments/UserAvatar';

interface SelectedMembersProps {
  members: PublicProfile[];
  onDeselect: (member: PublicProfile) => void;
}

const HIT_SLOP = { top: spacing.xs, bottom: spacing.xs };

/** The last one selected comes first, where it is visible without scrolling. */
export function SelectedMembers({ members, onDeselect }: SelectedMembersProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <PillRow>
      {[...members].reverse().map(member => (
        <Touchable
          key={member.id}
          aria-label={t('groups.picker.deselect', { name: member.displayName })}
          hitSlop={HIT_SLOP}
          onPress={() => onDeselect(member)}
          style={styles.member}
        >
          <UserAvatar profile={member} size={28} />
          <Text variant="caption" weight="semibold" numberOfLines={1} style={styles.name}>
            {getDisplayName(member)}
          </Text>
          <Icon glyph={X} size={14} color="muted" />
        </Touchable>
      ))}
    </PillRow>
  );
}

const useStyles = createThemedStyles(colors => ({
  member: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 3,
    paddingRight: 10,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  name: { maxWidth: 140 },
}));
