import { MINUTE_MS } from '@wardroom/contracts/common';
import { createThemedStyles, motionDurationMs, Row, spacing, Text } from '@wardroom/design';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { formatDay } from '../../i18n/format-time';
import { useNow } from '../../shell/use-now';
import type { GroupedMessage, MessageItem } from './message-items';

interface MessageListRowProps extends MessageItem {
  /** Above 0 for the first unread message only, which gets the divider. */
  unreadCount: number;
  /** True when the message arrived after the list opened. */
  isNew: boolean;
  renderMessage: (item: GroupedMessage) => ReactElement;
}

const FADE_IN = FadeIn.duration(motionDurationMs.normal);

export const MessageListRow = memo(function MessageListRow({
  isFirstOfDay,
  unreadCount,
  isNew,
  renderMessage,
  ...item
}: MessageListRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, item.isLastInGroup && styles.lastInGroup]}>
      {isFirstOfDay && <DaySeparator timeMs={item.message.createdAtMs} />}
      {unreadCount > 0 && <UnreadDivider count={unreadCount} />}
      {isNew ? (
        // The key remounts a recycled row, which starts the animation.
        <Animated.View key={item.message.localId} entering={FADE_IN}>
          {renderMessage(item)}
        </Animated.View>
      ) : (
        renderMessage(item)
      )}
    </View>
  );
});

function DaySeparator({ timeMs }: { timeMs: number }): ReactElement {
  const styles = useStyles();
  const nowMs = useNow(MINUTE_MS);
  return (
    <Text role="heading" variant="micro" color="muted" align="center" style={styles.separator}>
      {formatDay(timeMs, nowMs)}
    </Text>
  );
}

function UnreadDivider({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.separator}>
      <View style={styles.line} />
      <Text variant="micro" weight="semibold" color="accent">
        {t('chat.messages.unreadDivider', { count })}
      </Text>
      <View style={styles.line} />
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { paddingHorizontal: spacing.md, paddingBottom: 3 },
  lastInGroup: { paddingBottom: 10 },
  separator: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
  line: { flex: 1, height: 1, backgroundColor: colors.accent, opacity: 0.35 },
}));
