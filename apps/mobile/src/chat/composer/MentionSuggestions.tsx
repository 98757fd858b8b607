import type { PublicProfile } from '@wardroom/contracts/common';
import { controlSize, MAX_COMPACT_FONT_SCALE, spacing, Text, Touchable } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { UserAvatar } from '../../attachments/UserAvatar';

interface MentionSuggestionsProps {
  members: PublicProfile[];
  onSelect: (member: PublicProfile) => void;
}

const MAX_SUGGESTION_COUNT = 20;

export function MentionSuggestions({ members, onSelect }: MentionSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView keyboardShouldPersistTaps="always" alwaysBounceVertical={false} style={styles.list}>
      {members.slice(0, MAX_SUGGESTION_COUNT).map(member => (
        <Touchable
          key={member.id}
          aria-label={t('chat.composer.mention', { name: member.displayName })}
          onPress={() => onSelect(member)}
          style={styles.row}
        >
          <UserAvatar profile={member} size={30} />
          <Text
            variant="message"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.name}
          >
            {member.displayName}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The half row shows that the list scrolls.
  list: { maxHeight: 3.5 * controlSize.touchTarget },
  row: {
    height: controlSize.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 5,
  },
  name: { flexShrink: 1 },
});
