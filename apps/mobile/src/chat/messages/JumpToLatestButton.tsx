import { CountBadge, createThemedStyles, IconButton, radius, spacing } from '@wardroom/design';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface JumpToLatestButtonProps {
  newMessageCount: number;
  onPress: () => void;
}

export function JumpToLatestButton({
  newMessageCount,
  onPress,
}: JumpToLatestButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.button}>
      <IconButton icon={ChevronDown} label={t('chat.messages.jumpToLatest')} onPress={onPress} />
      <View style={styles.badge}>
        <CountBadge count={newMessageCount} />
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.md,
    alignItems: 'center',
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 12px -4px ${colors.backdrop}`,
  },
  badge: { position: 'absolute', top: -12, pointerEvents: 'none' },
}));
