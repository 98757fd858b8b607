import { Column, spacing, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface ProfileSummaryProps {
  avatar: ReactElement;
  name: string;
  bio?: string;
  subtitle?: string;
}

export const SUMMARY_AVATAR_SIZE = 80;

/** The centred heading of a screen about one person or group. */
export function ProfileSummary({ avatar, name, bio, subtitle }: ProfileSummaryProps): ReactElement {
  return (
    <Column align="center" gap="xs" style={styles.summary}>
      {avatar}
      <Text role="heading" variant="title" align="center" style={styles.name}>
        {name}
      </Text>
      {Boolean(subtitle) && (
        <Text color="muted" align="center">
          {subtitle}
        </Text>
      )}
      {Boolean(bio) && <Text align="center">{bio}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.xs },
  name: { paddingTop: spacing.sm },
});
