export type GroupRouteParams = {
  NewChat: undefined;
  NewGroup: undefined;
  GroupInfo: { conversationId: string };
  AddGroupMembers: { conversationId: string };
};
