import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { GROUP_MAX_MEMBER_COUNT, joinTeamConversationEndpoint } from '@wardroom/contracts/chat';
import {
  CountBadge,
  IconButton,
  IconTile,
  ListRow,
  PressableCard,
  spacing,
  useIsLargeText,
} from '@wardroom/design';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../account/use-account';
import { hasErrorCode } from '../api/api-error';
import { useChatEngine } from '../chat/ChatProvider';
import { formatPreview } from '../chat/conversation-text';
import type { LocalConversation } from '../chat/local-conversation';
import { ConfirmMutationSheet } from '../shell/ConfirmMutationSheet';
import { useStoreSelector } from '../state/use-store-selector';

interface TeamChatProps {
  teamId: string;
}

interface TeamChat {
  /** Undefined while the user is not in it. */
  conversation: LocalConversation | undefined;
  /** Opens the conversation, or `joinSheet` for a user who is not in it. */
  openChat: () => void;
  joinSheet: ReactElement;
}

function useTeamChat(teamId: string): TeamChat {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { services, conversations, sync } = useChatEngine();
  const conversation = useStoreSelector(conversations, storedConversations =>
    storedConversations?.find(
      stored => stored.teamId === teamId && stored.sendPermission !== 'removed',
    ),
  );
  const [isJoining, setIsJoining] = useState(false);
  const mutation = useMutation({
    async mutationFn() {
      const { id } = await services.api.request(joinTeamConversationEndpoint, {
        params: { teamId },
      });
      await sync.syncConversation(id);
      return id;
    },
  });
  const isFull = hasErrorCode(mutation.error, 'group_full');

  function showConversation(conversationId: string): void {
    setIsJoining(false);
    navigation.navigate('Conversation', { conversationId }, { pop: true });
  }

  function closeSheet(): void {
    setIsJoining(false);
    if (isFull) mutation.reset();
  }

  return {
    conversation,
    openChat: () => (conversation ? showConversation(conversation.id) : setIsJoining(true)),
    joinSheet: (
      <ConfirmMutationSheet
        isOpen={isJoining}
        icon={MessagesSquare}
        title={t('teams.chat.join.title')}
        message={t('teams.chat.join.message')}
        confirmLabel={t('teams.chat.join.action')}
        disabledReason={
          isFull ? t('teams.chat.full', { maxCount: GROUP_MAX_MEMBER_COUNT }) : undefined
        }
        mutation={isFull ? { ...mutation, error: null } : mutation}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: showConversation })}
        onClose={closeSheet}
      />
    ),
  };
}

export function TeamChatCard({ teamId }: TeamChatProps): ReactElement {
  const { t } = useTranslation();
  const userId = useAccount().id;
  const isLargeText = useIsLargeText();
  const { conversation, openChat, joinSheet } = useTeamChat(teamId);
  const preview =
    conversation?.lastMessage && formatPreview(conversation, conversation.lastMessage, userId);
  return (
    <>
      <PressableCard style={styles.card} onPress={openChat}>
        <ListRow
          leading={!isLargeText && <IconTile icon={MessagesSquare} tone="success" />}
          title={t('teams.chat.title')}
          subtitle={preview || t(conversation ? 'teams.chat.empty' : 'teams.chat.notJoined')}
          subtitleLineCount={1}
          trailing={<CountBadge count={conversation?.unreadCount ?? 0} />}
          hasChevron
        />
      </PressableCard>
      {joinSheet}
    </>
  );
}

export function TeamChatButton({ teamId }: TeamChatProps): ReactElement {
  const { t } = useTranslation();
  const { openChat, joinSheet } = useTeamChat(teamId);
  return (
    <>
      <IconButton
        icon={MessagesSquare}
        variant="raised"
        label={t('teams.chat.title')}
        onPress={openChat}
      />
      {joinSheet}
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
