import { useNavigation } from '@react-navigation/native';
import { MINUTE_MS } from '@wardroom/contracts/common';
import {
  Column,
  CountBadge,
  Icon,
  MAX_COMPACT_FONT_SCALE,
  Row,
  spacing,
  Text,
  Touchable,
} from '@wardroom/design';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAccount } from '../../account/use-account';
import { formatTimeOrDay } from '../../i18n/format-time';
import { useNow } from '../../shell/use-now';
import { formatPreview, getConversationTitle, summarizeDraft } from '../conversation-text';
import { ConversationAvatar } from '../ConversationAvatar';
import type { Draft } from '../draft';
import { getLastActivityMs, type LocalConversation } from '../local-conversation';

interface ConversationRowProps {
  conversation: LocalConversation;
  draft?: Draft;
  blockedUserIds: ReadonlySet<string>;
}

export const ROW_AVATAR_SIZE = 52;
/** At the default text size. The time moves below a title that would be narrower. */
const MIN_TITLE_WIDTH = 90;

export const ConversationRow = memo(function ConversationRow({
  conversation,
  draft,
  blockedUserIds,
}: ConversationRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useAccount().id;
  const flexBasis = MIN_TITLE_WIDTH * useWindowDimensions().fontScale;
  const { id: conversationId, kind, lastMessage, unreadCount } = conversation;
  const title = getConversationTitle(conversation, userId);
  const time = formatTimeOrDay(getLastActivityMs(conversation), useNow(MINUTE_MS));
  const hasUnread = unreadCount > 0;
  // Without a composer, the user could neither send nor clear the draft.
  const showsDraft = draft !== undefined && !hasUnread && conversation.sendPermission === 'allowed';
  const state = showsDraft ? undefined : lastMessage?.state;

  function getPreview(): string {
    if (showsDraft) return summarizeDraft(draft);
    if (!lastMessage) return t('chat.preview.empty');
    const isCollapsed = kind === 'group' && blockedUserIds.has(lastMessage.senderId ?? '');
    return isCollapsed
      ? t('chat.preview.blocked')
      : formatPreview(conversation, lastMessage, userId);
  }

  const preview = getPreview();
  const labelParts = [
    title,
    hasUnread && t('chat.list.unreadCount', { count: unreadCount }),
    (state === 'pending' || state === 'failed') && t(`chat.messages.${state}`),
    showsDraft && t('chat.preview.draft'),
    preview,
    time,
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Conversation', { conversationId })}
      style={styles.row}
    >
      <ConversationAvatar conversation={conversation} size={ROW_AVATAR_SIZE} />
      <Column isFlexible>
        <Row style={styles.titleLine}>
          <Text variant="heading" numberOfLines={1} style={[styles.title, { flexBasis }]}>
            {title}
          </Text>
          <Text
            variant="caption"
            color={hasUnread ? 'accent' : 'muted'}
            weight={hasUnread ? 'semibold' : 'regular'}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {time}
          </Text>
        </Row>
        <Row gap="xs" style={styles.previewLine}>
          {state === 'pending' && <Icon glyph={Clock} size={14} color="muted" />}
          {state === 'failed' && <Icon glyph={CircleAlert} size={14} color="danger" />}
          {showsDraft && (
            <Text color="accent" weight="medium">
              {t('chat.preview.draft')}
            </Text>
          )}
          <Text color="muted" numberOfLines={1} style={styles.preview}>
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
        </Row>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  titleLine: { flexWrap: 'wrap', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  preview: { flex: 1, marginRight: spacing.xs },
  previewLine: { paddingTop: 2 },
});
