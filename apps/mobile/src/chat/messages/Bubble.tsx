import { controlSize, createThemedStyles, radius, spacing, Touchable } from '@wardroom/design';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface BubbleProps {
  isOutgoing: boolean;
  /** Without a fill, for a message that has no content. */
  isOutlined?: boolean;
  /** The square corner that ends a group of bubbles. */
  hasTail?: boolean;
  /** Leaves only a thin frame around a photo or a video. */
  isMediaOnly?: boolean;
  onLongPress?: () => void;
  children: ReactNode;
}

const LONG_PRESS_DELAY_MS = 350;
const TAIL_RADIUS = 6;
const HIT_SLOP = 2;

/** Aligns itself to its sender's side of a column. */
export function Bubble({
  isOutgoing,
  isOutlined,
  hasTail = true,
  isMediaOnly,
  onLongPress,
  children,
}: BubbleProps): ReactElement {
  const styles = useStyles();
  const sideStyle = isOutgoing
    ? [styles.outgoing, hasTail && styles.outgoingTail]
    : [styles.incoming, hasTail && styles.incomingTail];
  const style = [
    styles.bubble,
    sideStyle,
    isOutlined && styles.outlined,
    isMediaOnly && styles.mediaOnly,
  ];
  if (!onLongPress) return <View style={style}>{children}</View>;
  return (
    // As one accessible element, it would hide its links and attachment from screen readers.
    <Touchable
      accessible={false}
      role="none"
      onLongPress={onLongPress}
      delayLongPress={LONG_PRESS_DELAY_MS}
      hitSlop={HIT_SLOP}
      style={style}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  bubble: {
    maxWidth: '90%',
    minHeight: controlSize.touchTarget - 2 * HIT_SLOP,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.message,
    borderWidth: 1,
  },
  // An attachment has vertical padding of its own.
  mediaOnly: { paddingHorizontal: spacing.xs, paddingVertical: 0 },
  incoming: {
    alignSelf: 'flex-start',
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  outgoing: {
    alignSelf: 'flex-end',
    borderColor: colors.outgoingMessage,
    backgroundColor: colors.outgoingMessage,
  },
  outlined: { borderColor: colors.border, backgroundColor: colors.background },
  incomingTail: { borderBottomLeftRadius: TAIL_RADIUS },
  outgoingTail: { borderBottomRightRadius: TAIL_RADIUS },
}));
