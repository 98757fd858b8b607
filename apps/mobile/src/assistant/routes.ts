export type AssistantRouteParams = {
  Assistant: undefined;
};
