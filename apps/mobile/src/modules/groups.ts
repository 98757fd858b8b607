import { AddGroupMembersScreen } from '../screens/AddGroupMembersScreen';
import { NewChatScreen } from '../screens/NewChatScreen';
import { NewGroupScreen } from '../screens/NewGroupScreen';
import type { AppModule } from './app-module';

export const groupsModule: AppModule = {
  illustration: 'people',
  screens: {
    NewChat: NewChatScreen,
    NewGroup: NewGroupScreen,
    AddGroupMembers: AddGroupMembersScreen,
  },
};
