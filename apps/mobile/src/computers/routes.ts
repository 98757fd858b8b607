export type ComputersRouteParams = {
  ComputerDetail: { computerId: string };
  LinkProvider: { teamId: string };
};
