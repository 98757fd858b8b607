import { Icon, MAX_COMPACT_FONT_SCALE, PressableCard, Row, spacing, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ConversationAction } from '../preferences/use-preference-actions';

export function QuickActions({ actions }: { actions: ConversationAction[] }): ReactElement {
  return (
    <Row gap="sm" align="stretch">
      {actions.map(({ label, icon, onPress }, index) => (
        <PressableCard key={index} onPress={onPress} style={styles.action}>
          <Icon glyph={icon} color="accent" />
          <Text variant="caption" weight="semibold" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {label}
          </Text>
        </PressableCard>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
});
