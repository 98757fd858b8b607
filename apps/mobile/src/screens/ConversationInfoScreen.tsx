import { useNavigation } from '@react-navigation/native';
import { ListGroup, ListRow, Screen } from '@wardroom/design';
import Search from 'lucide-react-native/icons/search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../account/use-account';
import { AiSettingRow } from '../assistant/tasks/AiSetting';
import { useAiProviderName } from '../assistant/use-assistant-status';
import { ConversationFallback } from '../chat/conversation/ConversationFallback';
import { DisappearingMessagesRow } from '../chat/info/DisappearingMessagesRow';
import { StatusStrip } from '../chat/conversation/StatusStrip';
import { GroupOverview } from '../chat/groups/info/GroupOverview';
import { ContactOverview } from '../chat/info/ContactOverview';
import { QuickActions } from '../chat/info/QuickActions';
import { SharedMediaPreview } from '../chat/info/SharedMediaPreview';
import { findPeer, type LocalConversation } from '../chat/local-conversation';
import { MuteBanner } from '../chat/preferences/MuteBanner';
import { usePreferenceActions } from '../chat/preferences/use-preference-actions';
import { useConversation } from '../chat/use-conversations';
import { useIsOnline } from '../services/api-hooks';
import { ScreenHeader } from '../shell/ScreenHeader';
import type { ScreenProps } from './routes';

/** Contact info for a direct conversation, and Group info for a group. */
export function ConversationInfoScreen({ route }: ScreenProps<'ConversationInfo'>): ReactElement {
  const { t } = useTranslation();
  const { conversationId } = route.params;
  const conversation = useConversation(conversationId);
  const userId = useAccount().id;
  const isOnline = useIsOnline();
  if (!conversation) return <ConversationFallback conversationId={conversationId} />;

  const peer = findPeer(conversation, userId);
  const sections = <SharedSections conversation={conversation} />;
  return (
    <Screen>
      <ScreenHeader
        title={t(peer ? 'chat.conversation.contactInfo' : 'chat.conversation.groupInfo')}
      />
      {!isOnline && <StatusStrip icon={WifiOff} tone="warning" text={t('groups.info.offline')} />}
      {peer ? (
        <ContactOverview conversation={conversation} peer={peer}>
          {sections}
        </ContactOverview>
      ) : (
        <GroupOverview group={conversation}>{sections}</GroupOverview>
      )}
    </Screen>
  );
}

function SharedSections({ conversation }: { conversation: LocalConversation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const conversationId = conversation.id;
  const { mute, pin, archive, muteSheet } = usePreferenceActions(conversation);
  const hasModel = Boolean(useAiProviderName());
  const search = {
    label: t('conversations.search.action'),
    icon: Search,
    onPress: () => navigation.navigate('SearchConversation', { conversationId }),
  };
  return (
    <>
      <QuickActions actions={[search, mute, pin]} />
      <MuteBanner preferences={conversation} />
      <SharedMediaPreview conversationId={conversationId} />
      <ListGroup>
        <DisappearingMessagesRow conversation={conversation} />
        {(hasModel || conversation.aiEnabledAt !== null) && (
          <AiSettingRow conversation={conversation} />
        )}
        <ListRow icon={archive.icon} title={archive.label} onPress={archive.onPress} />
      </ListGroup>
      {muteSheet}
    </>
  );
}
