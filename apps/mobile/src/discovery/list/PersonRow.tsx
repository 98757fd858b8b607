import type { ProfileWithBio } from '@wardroom/contracts/discovery';
import { Column, Row, spacing, Text, Touchable, useIsLargeText } from '@wardroom/design';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { UserAvatar } from '../../attachments/UserAvatar';

interface PersonRowProps {
  profile: ProfileWithBio;
  onPress: () => void;
  /** The row's action, which wraps below the name when large text needs the width. */
  children: ReactNode;
}

const AVATAR_SIZE = 44;
const NAME_INDENT = AVATAR_SIZE + spacing.md;
/** At the default text size. */
const MIN_PERSON_WIDTH = 160;

export function PersonRow({ profile, onPress, children }: PersonRowProps): ReactElement {
  const flexBasis = MIN_PERSON_WIDTH * useWindowDimensions().fontScale;
  const isLargeText = useIsLargeText();
  return (
    <Row gap="sm" style={styles.row}>
      <Touchable onPress={() => onPress()} style={[styles.person, { flexBasis }]}>
        <UserAvatar profile={profile} size={AVATAR_SIZE} />
        <Column isFlexible>
          <Text variant="heading" numberOfLines={isLargeText ? 4 : 2}>
            {profile.displayName}
          </Text>
          {profile.bio !== undefined && (
            <Text variant="caption" color="muted" numberOfLines={2}>
              {profile.bio}
            </Text>
          )}
        </Column>
      </Touchable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  // A hanging indent, which aligns a wrapped action with the name.
  row: { flexWrap: 'wrap', paddingLeft: NAME_INDENT, paddingVertical: spacing.sm },
  person: {
    marginLeft: -NAME_INDENT,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
