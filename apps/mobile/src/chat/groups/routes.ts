export type GroupRouteParams = {
  NewChat: undefined;
  NewGroup: undefined;
  AddGroupMembers: { conversationId: string };
};
