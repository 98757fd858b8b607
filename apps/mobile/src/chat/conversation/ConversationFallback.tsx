import { useNavigation } from '@react-navigation/native';
import { Button, Column, EmptyState, radius, Screen, Skeleton } from '@wardroom/design';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasErrorCode } from '../../api/api-error';
import { QueryFallback } from '../../shell/QueryFallback';
import { ScreenHeader } from '../../shell/ScreenHeader';
import { useConversationSync } from '../use-conversations';

interface ConversationFallbackProps {
  conversationId: string;
}

const SKELETON_BUBBLE_WIDTHS = [180, 230, 220, 160, 250, 190, 140, 200];

/** The screen of a conversation that is not stored: loading, offline, failed or unavailable. */
export function ConversationFallback({ conversationId }: ConversationFallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useConversationSync(conversationId);
  // A malformed id in a link gives `invalid_request`.
  const isUnavailable = query.isSuccess || hasErrorCode(query.error, 'invalid_request');
  const skeleton = (
    <Column gap="md" justify="flex-end" isFlexible style={styles.skeleton}>
      {SKELETON_BUBBLE_WIDTHS.map((width, index) => (
        <Column key={width} align={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
          <Skeleton width={width} height={40} borderRadius={radius.message} />
        </Column>
      ))}
    </Column>
  );
  return (
    <Screen>
      <ScreenHeader />
      {isUnavailable ? (
        <EmptyState
          icon={MessageCircleOff}
          tone="muted"
          title={t('chat.conversation.unavailableTitle')}
          message={t('chat.conversation.unavailableMessage')}
        >
          <Button
            label={t('chat.conversation.showChats')}
            variant="secondary"
            onPress={() => navigation.navigate('Tabs', { screen: 'Chats' }, { pop: true })}
          />
        </EmptyState>
      ) : (
        <QueryFallback query={query} skeleton={skeleton} />
      )}
    </Screen>
  );
}

// The bubbles end where messages will, above the composer.
const styles = StyleSheet.create({ skeleton: { paddingBottom: 88 } });
