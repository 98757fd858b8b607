import type { ProviderKind } from '@wardroom/contracts/computers';

export type ComputersRouteParams = {
  ComputerDetail: { computerId: string };
  ComputerActivity: { computerId: string };
  Schedule: { computerId: string };
  ProviderAccounts: { teamId: string };
  /** `linkId` edits a link, and `kind` creates one. */
  LinkProvider: { teamId: string; linkId?: string; kind?: ProviderKind };
  Usage: { teamId: string; computerId?: string; month?: string };
};
