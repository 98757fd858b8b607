export type AccountRouteParams = {
  ProfileSetup: undefined;
  DataHandling: undefined;
};
