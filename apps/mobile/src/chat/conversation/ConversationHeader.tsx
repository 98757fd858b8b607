import { useNavigation } from '@react-navigation/native';
import { IconButton } from '@wardroom/design';
import Info from 'lucide-react-native/icons/info';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/use-account';
import { PersonSheet } from '../../discovery/PersonSheet';
import { ScreenHeader } from '../../shell/ScreenHeader';
import { getConversationTitle } from '../conversation-text';
import { ConversationAvatar } from '../ConversationAvatar';
import { findPeer, type ConversationDetails } from '../local-conversation';

interface ConversationHeaderProps {
  conversation: ConversationDetails;
}

export const ConversationHeader = memo(function ConversationHeader({
  conversation,
}: ConversationHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useAccount().id;
  const [isProfileOpen, setIsProfileOpen] = useState(false);
  const isGroup = conversation.kind === 'group';
  const peer = findPeer(conversation, userId);
  const memberCount = t('chat.conversation.memberCount', { count: conversation.members.length });
  return (
    <ScreenHeader
      title={getConversationTitle(conversation, userId)}
      subtitle={isGroup ? memberCount : undefined}
      leading={<ConversationAvatar conversation={conversation} size={36} />}
    >
      {isGroup && (
        <IconButton
          icon={Info}
          label={t('chat.conversation.groupInfo')}
          onPress={() => navigation.navigate('GroupInfo', { conversationId: conversation.id })}
        />
      )}
      {!isGroup && conversation.sendPermission !== 'peer_deleted' && (
        <IconButton
          icon={Info}
          label={t('chat.conversation.profile')}
          onPress={() => setIsProfileOpen(true)}
        />
      )}
      <PersonSheet
        profile={isProfileOpen && peer ? peer : null}
        onClose={() => setIsProfileOpen(false)}
      />
    </ScreenHeader>
  );
});
