import { Icon, MAX_COMPACT_FONT_SCALE, Row, spacing, Text, type IconGlyph } from '@wardroom/design';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAccount } from '../../account/use-account';
import { formatClockTime } from '../../i18n/format-time';
import { i18n } from '../../i18n/i18n';
import { useStoreSelector } from '../../state/use-store-selector';
import { useChatEngine } from '../ChatProvider';
import type { LocalMessage } from '../local-message';

export interface MessageStatusProps {
  message: Pick<LocalMessage, 'state' | 'createdAtMs'> & Partial<LocalMessage>;
  isOutgoing: boolean;
  isOverMedia?: boolean;
}

interface InlineStatusProps extends MessageStatusProps {
  /** Renders the message's text, which ends with `spacer`. */
  renderText: (spacer: ReactElement) => ReactElement;
}

const DELIVERY_ICONS: Partial<Record<LocalMessage['state'] | 'read', IconGlyph>> = {
  pending: Clock,
  failed: CircleAlert,
  sent: Check,
  read: CheckCheck,
};
const ICON_SIZE = 14;
const AVERAGE_CHARACTER_WIDTH = 6.5;

function getStatusLabel({ state, createdAtMs, isEdited }: MessageStatusProps['message']): string {
  if (state === 'pending' || state === 'failed') return i18n.t(`chat.messages.${state}`);
  const time = formatClockTime(createdAtMs);
  return isEdited ? i18n.t('chat.messages.editedAt', { time }) : time;
}

function describeSentMessage(
  { createdAtMs, isEdited }: MessageStatusProps['message'],
  isRead: boolean,
): string {
  const parts: string[] = [i18n.t('chat.messages.sentAt', { time: formatClockTime(createdAtMs) })];
  if (isEdited) parts.push(i18n.t('chat.messages.edited'));
  if (isRead) parts.push(i18n.t('chat.messages.read'));
  return parts.join(', ');
}

function useIsReadByAll({ message, isOutgoing }: MessageStatusProps): boolean {
  const { readReceiptsEnabled } = useAccount();
  return useStoreSelector(useChatEngine().conversations, conversations => {
    if (!readReceiptsEnabled || !isOutgoing || message.state !== 'sent') return false;
    const readByAllAt = conversations?.find(({ id }) => id === message.conversationId)?.readByAllAt;
    return readByAllAt ? message.createdAtMs <= Date.parse(readByAllAt) : false;
  });
}

/**
 * Reserves the space at the end of a text that its status is drawn over. The width is an estimate,
 * because measuring would need a second layout pass for every row.
 */
function StatusSpacer({ message, isOutgoing }: MessageStatusProps): ReactElement {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_COMPACT_FONT_SCALE);
  const labelWidth = getStatusLabel(message).length * AVERAGE_CHARACTER_WIDTH * scale;
  const width = spacing.sm + labelWidth + (isOutgoing ? spacing.xs + ICON_SIZE : 0);
  return <View style={{ width, height: 1 }} />;
}

/** A message's time and, if it is outgoing, its delivery state. */
export function MessageStatus({
  message,
  isOutgoing,
  isOverMedia,
}: MessageStatusProps): ReactElement {
  const isRead = useIsReadByAll({ message, isOutgoing });
  const storedState = isRead ? 'read' : message.state;
  const state = message.pendingChanges?.edit ? 'pending' : storedState;
  const icon = isOutgoing && DELIVERY_ICONS[state];
  const color = isOutgoing || isOverMedia ? 'white' : 'muted';
  const isSent = isOutgoing && message.state === 'sent';
  return (
    <Row gap="xs" justify="flex-end">
      <Text
        aria-label={isSent ? describeSentMessage(message, isRead) : undefined}
        variant="micro"
        color={color}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {getStatusLabel(message)}
      </Text>
      {icon && <Icon glyph={icon} size={ICON_SIZE} color={color} />}
    </Row>
  );
}

/** Draws the status on the last line of a text, or below it when the line is full. */
export function InlineStatus({ renderText, ...props }: InlineStatusProps): ReactElement {
  return (
    <View>
      {renderText(<StatusSpacer {...props} />)}
      <View style={styles.inlineStatus}>
        <MessageStatus {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ inlineStatus: { position: 'absolute', right: 0, bottom: 2 } });
