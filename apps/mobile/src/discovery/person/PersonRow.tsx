import type { PublicProfile } from '@wardroom/contracts/common';
import { Column, Row, spacing, Text, Touchable } from '@wardroom/design';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { UserAvatar } from '../../attachments/UserAvatar';

interface PersonRowProps {
  profile: PublicProfile;
  onPress: () => void;
  /** The row's action, which wraps below the name when large text needs the width. */
  children: ReactNode;
}

export function PersonRow({ profile, onPress, children }: PersonRowProps): ReactElement {
  return (
    <Row gap="sm" justify="flex-end" style={styles.row}>
      <Touchable onPress={() => onPress()} style={styles.person}>
        <UserAvatar profile={profile} size={44} />
        <Column isFlexible>
          <Text variant="heading" numberOfLines={2}>
            {profile.displayName}
          </Text>
        </Column>
      </Touchable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', paddingVertical: spacing.sm },
  person: {
    flexGrow: 1,
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
