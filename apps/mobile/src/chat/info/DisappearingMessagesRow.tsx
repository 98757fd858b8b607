import { useMutation } from '@tanstack/react-query';
import {
  canChangeSettings,
  MESSAGE_EXPIRY_DAYS,
  setMessageExpiryEndpoint,
} from '@wardroom/contracts/chat';
import { ListRow, MenuSheet, Spinner, Text } from '@wardroom/design';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowError } from '../../shell/use-show-error';
import { useChatEngine } from '../ChatProvider';
import type { ConversationDetails } from '../local-conversation';

const OPTIONS = [null, ...MESSAGE_EXPIRY_DAYS];

export function DisappearingMessagesRow({
  conversation,
}: {
  conversation: ConversationDetails;
}): ReactElement {
  const { t } = useTranslation();
  const { services, sync, userId } = useChatEngine();
  const [isOpen, setIsOpen] = useState(false);
  const { id: conversationId, sendPermission } = conversation;
  const needsAdmin = !canChangeSettings(conversation, userId);
  const canChange = sendPermission === 'allowed' && !needsAdmin;
  const setExpiry = useMutation({
    async mutationFn(expiryDays: (typeof OPTIONS)[number]) {
      await services.api.request(setMessageExpiryEndpoint, {
        params: { conversationId },
        body: { expiryDays },
      });
      await sync.syncConversation(conversationId);
    },
    onError: useShowError(),
  });
  const formatExpiry = (days: number | null): string =>
    days ? t('chat.expiry.days', { count: days }) : t('chat.expiry.off');

  return (
    <>
      <ListRow
        icon={Timer}
        tone="accent"
        title={t('chat.expiry.title')}
        subtitle={needsAdmin ? t('chat.expiry.adminsOnly') : undefined}
        trailing={
          setExpiry.isPending ? (
            <Spinner />
          ) : (
            <Text color="muted">{formatExpiry(conversation.expiryDays)}</Text>
          )
        }
        hasChevron={canChange}
        disabled={setExpiry.isPending}
        onPress={canChange ? () => setIsOpen(true) : undefined}
      />
      <MenuSheet
        isOpen={isOpen}
        title={t('chat.expiry.title')}
        message={t(
          conversation.aiEnabledAt ? 'chat.expiry.descriptionWithAi' : 'chat.expiry.description',
        )}
        items={OPTIONS.map(days => ({
          label: formatExpiry(days),
          isSelected: days === conversation.expiryDays,
          onPress: () => setExpiry.mutate(days),
        }))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
