import { Screen } from '@wardroom/design';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../services/api-hooks';
import { ConversationFallback } from '../chat/conversation/ConversationFallback';
import { StatusStrip } from '../chat/conversation/StatusStrip';
import { GroupOverview } from '../chat/groups/info/GroupOverview';
import { useConversation } from '../chat/use-conversations';
import type { ScreenProps } from './routes';
import { ScreenHeader } from '../shell/ScreenHeader';

export function GroupInfoScreen({ route }: ScreenProps<'GroupInfo'>): ReactElement {
  const { t } = useTranslation();
  const { conversationId } = route.params;
  const group = useConversation(conversationId);
  const isOnline = useIsOnline();
  if (!group) return <ConversationFallback conversationId={conversationId} />;
  return (
    <Screen>
      <ScreenHeader title={t('chat.conversation.groupInfo')} />
      {!isOnline && <StatusStrip icon={WifiOff} tone="warning" text={t('groups.info.offline')} />}
      <GroupOverview group={group} />
    </Screen>
  );
}
