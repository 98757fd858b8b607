import { AssistantProvider } from '../assistant/AssistantProvider';
import { AssistantScreen } from '../screens/AssistantScreen';
import type { AppModule } from './app-module';

export const assistantModule: AppModule = {
  illustration: 'chats',
  screens: { Assistant: AssistantScreen },
  Provider: AssistantProvider,
};
