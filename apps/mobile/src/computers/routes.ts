export type ComputersRouteParams = {
  ComputerDetail: { computerId: string };
  ComputerActivity: { computerId: string };
  Schedule: { computerId: string };
  LinkProvider: { teamId: string; linkId?: string };
};
