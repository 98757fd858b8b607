import { ChatProvider } from '../chat/ChatProvider';
import type { AppModule } from './app-module';

export const chatModule: AppModule = { screens: {}, Provider: ChatProvider };
