import { useNavigation } from '@react-navigation/native';
import { isMuted } from '@wardroom/contracts/chat';
import { MINUTE_MS } from '@wardroom/contracts/common';
import { CountBadge, Icon, Text, useIsLargeText } from '@wardroom/design';
import AtSign from 'lucide-react-native/icons/at-sign';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Pin from 'lucide-react-native/icons/pin';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/use-account';
import { formatTimeOrDay } from '../../i18n/format-time';
import { getLongPressActionProps } from '../../shell/long-press-action';
import { useNow } from '../../shell/use-now';
import { formatPreview, getConversationTitle, summarizeDraft } from '../conversation-text';
import { ConversationAvatar } from '../ConversationAvatar';
import type { Draft } from '../draft';
import {
  getLastActivityMs,
  isFromBlockedUser,
  type LocalConversation,
} from '../local-conversation';
import { PreviewRow, PreviewText, ROW_AVATAR_SIZE } from './PreviewRow';

interface ConversationRowProps {
  conversation: LocalConversation;
  draft?: Draft;
  onOpenMenu?: (conversationId: string) => void;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  draft,
  onOpenMenu,
}: ConversationRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useAccount().id;
  const isLargeText = useIsLargeText();
  const nowMs = useNow(MINUTE_MS);
  const { id: conversationId, lastMessage, unreadCount, hasUnreadMention, isPinned } = conversation;
  const title = getConversationTitle(conversation, userId);
  const time = formatTimeOrDay(getLastActivityMs(conversation), nowMs);
  const hasUnread = unreadCount > 0;
  const showsMute = isMuted(conversation, nowMs);
  const isEmphasized = hasUnread && (!showsMute || hasUnreadMention);
  const showsDraft =
    draft !== undefined &&
    !hasUnread &&
    lastMessage?.state !== 'failed' &&
    // Without a composer, the user could neither send nor clear the draft.
    conversation.sendPermission === 'allowed';
  const state = showsDraft ? undefined : lastMessage?.state;
  const openMenu = onOpenMenu && ((): void => onOpenMenu(conversationId));

  function getPreview(): string {
    if (showsDraft) return summarizeDraft(draft);
    if (!lastMessage) return t('chat.preview.empty');
    return isFromBlockedUser(conversation, lastMessage)
      ? t('chat.preview.blocked')
      : formatPreview(conversation, lastMessage, userId);
  }

  const preview = getPreview();
  const labelParts = [
    title,
    hasUnread && t('chat.list.unreadCount', { count: unreadCount }),
    hasUnreadMention && t('conversations.mentioned'),
    (state === 'pending' || state === 'failed') && t(`chat.messages.${state}`),
    showsDraft && t('chat.preview.draft'),
    preview,
    time,
    showsMute && t('conversations.mute.status'),
    isPinned && t('conversations.pin.status'),
  ];
  return (
    <PreviewRow
      aria-label={labelParts.filter(Boolean).join(', ')}
      leading={<ConversationAvatar conversation={conversation} size={ROW_AVATAR_SIZE} />}
      title={title}
      time={time}
      isUnread={isEmphasized}
      onPress={() => navigation.navigate('Conversation', { conversationId })}
      onLongPress={openMenu}
      {...getLongPressActionProps(t('conversations.options'), openMenu)}
    >
      {state === 'pending' && <Icon glyph={Clock} size={14} color="muted" />}
      {state === 'failed' && <Icon glyph={CircleAlert} size={14} color="danger" />}
      {showsDraft && (
        <Text color="accent" weight="medium">
          {t('chat.preview.draft')}
        </Text>
      )}
      <PreviewText lineCount={isLargeText ? 2 : 1}>{preview}</PreviewText>
      {showsMute && <Icon glyph={BellOff} size={16} color="muted" />}
      {isPinned && <Icon glyph={Pin} size={16} color="muted" />}
      {hasUnreadMention && <Icon glyph={AtSign} size={18} color="accent" />}
      <CountBadge count={unreadCount} tone={isEmphasized ? 'accent' : 'muted'} />
    </PreviewRow>
  );
});
