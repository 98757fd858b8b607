import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRouteParams } from '../account/routes';
import type { AssistantRouteParams } from '../assistant/routes';
import type { AttachmentsRouteParams } from '../attachments/routes';
import type { AuthRouteParams } from '../auth/routes';
import type { ChatRouteParams } from '../chat/routes';
import type { ComputersRouteParams } from '../computers/routes';
import type { DiscoveryRouteParams } from '../discovery/routes';
import type { ReceiptsRouteParams } from '../receipts/routes';
import type { TeamsRouteParams } from '../teams/routes';

export type TabParams = {
  Chats: undefined;
  /** `teamId` selects the team. */
  Computers: { teamId?: string } | undefined;
  Receipts: undefined;
  Teams: undefined;
  Settings: undefined;
};

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AuthRouteParams &
  AccountRouteParams &
  TeamsRouteParams &
  ComputersRouteParams &
  ChatRouteParams &
  DiscoveryRouteParams &
  AttachmentsRouteParams &
  AssistantRouteParams &
  ReceiptsRouteParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

// React Navigation's documented way to type `useNavigation`.
/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
