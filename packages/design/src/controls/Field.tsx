import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../content/Text';
import { useIosAnnouncement } from '../content/use-ios-announcement';
import { createThemedStyles } from '../theme/theme';
import { controlSize, radius } from '../theme/tokens';

export interface FieldLabels {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

interface FieldProps extends FieldLabels {
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, border and message around an input. */
export function Field({ label, hint, error, isFocused, children }: FieldProps): ReactElement {
  const styles = useStyles();
  useIosAnnouncement(error);
  return (
    <View style={styles.field}>
      {/* Hidden from screen readers, because the control carries the same label. */}
      <Text variant="caption" weight="semibold" color="muted" aria-hidden>
        {label}
      </Text>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {children}
      </View>
      {Boolean(error) && (
        <Text variant="caption" color="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: 6 },
  box: {
    minHeight: controlSize.height,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
