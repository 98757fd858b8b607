import { MINUTE_MS } from '@wardroom/contracts/common';
import { createThemedStyles, motionDurationMs, spacing, Text } from '@wardroom/design';
import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { formatDay } from '../../i18n/format-time';
import { useNow } from '../../shell/use-now';
import type { GroupedMessage, MessageItem } from './message-items';

interface MessageListRowProps extends MessageItem {
  divider: ReactElement | undefined;
  isHighlighted: boolean;
  onHighlightEnd: () => void;
  /** True when the message arrived after the list opened. */
  isNew: boolean;
  renderMessage: (item: GroupedMessage) => ReactElement;
}

const HIGHLIGHT_DURATION_MS = 2000;
const FADE_IN = FadeIn.duration(motionDurationMs.normal);

export const MessageListRow = memo(function MessageListRow({
  isFirstOfDay,
  divider,
  isHighlighted,
  onHighlightEnd,
  isNew,
  renderMessage,
  ...item
}: MessageListRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, item.isLastInGroup && styles.lastInGroup]}>
      {isHighlighted && <Highlight onEnd={onHighlightEnd} />}
      {isFirstOfDay && <DaySeparator timeMs={item.message.createdAtMs} />}
      {divider}
      {isNew ? (
        // The key remounts a recycled row, which starts the animation.
        <Animated.View key={(item.album?.[0] ?? item.message).localId} entering={FADE_IN}>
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

function Highlight({ onEnd }: { onEnd: () => void }): ReactElement {
  const styles = useStyles();
  useEffect(() => {
    const timer = setTimeout(onEnd, HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [onEnd]);
  return <Animated.View entering={FADE_IN} testID="message-highlight" style={styles.highlight} />;
}

const useStyles = createThemedStyles(colors => ({
  row: { paddingHorizontal: spacing.md, paddingBottom: 3 },
  lastInGroup: { paddingBottom: 10 },
  separator: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
  highlight: { ...StyleSheet.absoluteFill, top: -spacing.xs, backgroundColor: colors.accentSubtle },
}));
