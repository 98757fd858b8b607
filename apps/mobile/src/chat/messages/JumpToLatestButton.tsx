import { CountBadge, createThemedStyles, IconButton, radius, spacing } from '@wardroom/design';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from '../../state/store';
import { useStoreSelector } from '../../state/use-store-selector';
import { useChatEngine } from '../ChatProvider';
import type { ScrollController } from './scroll-controller';

interface JumpToLatestButtonProps {
  controller: ScrollController;
  conversationId: string | undefined;
}

export const JumpToLatestButton = memo(function JumpToLatestButton({
  controller,
  conversationId,
}: JumpToLatestButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isVisible = useStore(controller.isScrolledBack);
  const unreadCount = useStoreSelector(useChatEngine().conversations, conversations =>
    isVisible ? conversations?.find(({ id }) => id === conversationId)?.unreadCount : 0,
  );
  if (!isVisible) return null;
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.button}>
      <IconButton
        icon={ChevronDown}
        label={t('chat.messages.jumpToLatest')}
        onPress={controller.showLatestMessage}
      />
      <View style={styles.badge}>
        <CountBadge count={unreadCount ?? 0} />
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
