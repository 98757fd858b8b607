import MessageCircle from 'lucide-react-native/icons/message-circle';
import { ChatProvider } from '../chat/ChatProvider';
import { useUnreadMessageCount } from '../chat/use-conversations';
import { ChatsScreen } from '../screens/ChatsScreen';
import { ConversationScreen } from '../screens/ConversationScreen';
import type { AppModule } from './app-module';

export const chatModule: AppModule = {
  illustration: 'chats',
  tab: {
    name: 'Chats',
    icon: MessageCircle,
    component: ChatsScreen,
    useBadgeCount: useUnreadMessageCount,
  },
  screens: { Conversation: ConversationScreen },
  linkPaths: { Conversation: 'conversations/:conversationId' },
  Provider: ChatProvider,
};
