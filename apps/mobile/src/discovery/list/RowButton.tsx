import { radius, spacing, Text, type Tone, Touchable, useColors } from '@wardroom/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface RowButtonProps {
  label: string;
  /** Names the row's person, because every row has the same `label`. */
  accessibilityLabel: string;
  tone: Tone;
  onPress: () => void;
}

/** The action of a `PersonRow`. */
export function RowButton({
  label,
  accessibilityLabel,
  tone,
  onPress,
}: RowButtonProps): ReactElement {
  const backgroundColor = useColors()[`${tone}Subtle`];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      hitSlop={4}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }]}
    >
      <Text variant="caption" weight="semibold" color={tone === 'muted' ? 'text' : tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
  },
});
