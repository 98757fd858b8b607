import { CountBadge, createThemedStyles, IconButton, radius, spacing } from '@wardroom/design';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from '../../state/store';
import type { ScrollController } from './scroll-controller';

interface JumpToLatestButtonProps {
  controller: ScrollController;
}

export const JumpToLatestButton = memo(function JumpToLatestButton({
  controller,
}: JumpToLatestButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const unseenCount = useStore(controller.unseenCount);
  if (unseenCount === null) return null;
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.button}>
      <IconButton
        icon={ChevronDown}
        label={t('chat.messages.jumpToLatest')}
        onPress={controller.showLatestMessage}
      />
      <View style={styles.badge}>
        <CountBadge count={unseenCount} />
      </View>
    </KeyboardStickyView>
  );
});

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
