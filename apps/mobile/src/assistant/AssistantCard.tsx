import { useNavigation } from '@react-navigation/native';
import { Column, CountBadge, Icon, PressableCard, spacing, Text } from '@wardroom/design';
import Pin from 'lucide-react-native/icons/pin';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LocalMessage } from '../chat';
import { i18n } from '../i18n/i18n';
import { useStore } from '../state/store';
import { AssistantAvatar } from './AssistantAvatar';
import { isInProgress } from './exchange';
import { getFirstLine } from './markdown/plain-text';
import { useAssistantClient } from './AssistantProvider';
import { useAssistantConversation } from './use-assistant-conversation';

function formatPreview(message: LocalMessage): string {
  const text = getFirstLine(message);
  if (message.senderId === null) return text;
  return i18n.t('chat.preview.withSender', { sender: i18n.t('common.you'), text });
}

/** The card that is pinned above the conversations. */
export function AssistantCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lastMessage, unreadCount = 0 } = useAssistantConversation(stored => stored) ?? {};
  const isReplying = isInProgress(useStore(useAssistantClient().exchange));
  const preview = useMemo(() => lastMessage && formatPreview(lastMessage), [lastMessage]);
  return (
    <PressableCard onPress={() => navigation.navigate('Assistant')} style={styles.card}>
      <AssistantAvatar size={44} />
      <Column isFlexible>
        <Text variant="heading">{t('assistant.title')}</Text>
        <Text
          variant="caption"
          color={isReplying ? 'accentSecondary' : 'muted'}
          numberOfLines={preview ? 1 : 2}
        >
          {isReplying ? t('assistant.replying') : (preview ?? t('assistant.tagline'))}
        </Text>
      </Column>
      <CountBadge count={unreadCount} />
      <Icon glyph={Pin} size={16} color="muted" />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
});
