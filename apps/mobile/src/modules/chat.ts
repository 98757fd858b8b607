import MessageCircle from 'lucide-react-native/icons/message-circle';
import { ChatProvider } from '../chat/ChatProvider';
import { syncChatsInBackground } from '../chat/notifications/background-sync';
import { useChatsBadgeCount } from '../chat/use-conversations';
import { ArchivedChatsScreen } from '../screens/ArchivedChatsScreen';
import { ChatsScreen } from '../screens/ChatsScreen';
import { ConversationInfoScreen } from '../screens/ConversationInfoScreen';
import { ConversationScreen } from '../screens/ConversationScreen';
import { SearchConversationScreen } from '../screens/SearchConversationScreen';
import { SharedMediaScreen } from '../screens/SharedMediaScreen';
import type { AppModule } from './app-module';

export const chatModule: AppModule = {
  illustration: 'chats',
  tab: {
    name: 'Chats',
    icon: MessageCircle,
    component: ChatsScreen,
    useBadgeCount: useChatsBadgeCount,
  },
  screens: {
    ArchivedChats: ArchivedChatsScreen,
    Conversation: ConversationScreen,
    ConversationInfo: ConversationInfoScreen,
    SearchConversation: SearchConversationScreen,
    SharedMedia: SharedMediaScreen,
  },
  linkPaths: { Conversation: 'conversations/:conversationId' },
  Provider: ChatProvider,
  syncInBackground: syncChatsInBackground,
};
