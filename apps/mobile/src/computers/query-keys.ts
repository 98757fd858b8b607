import { teamQueryKeys } from '../teams/use-teams';

export const computerQueryKeys = {
  all: ['computers'],
  lists: ['computers', 'list'],
  details: ['computers', 'detail'],
  alerts: ['computers', 'alerts'],
  openAlerts: ['computers', 'alerts', 'open'],
  notices: ['computers', 'notices'],
  usage: ['computers', 'usage'],
  /** Under the teams' key, so that it is refreshed with them. */
  summaries: [...teamQueryKeys.all, 'computer-summaries'],
  getListKey: (teamId: string) => ['computers', 'list', teamId],
  getSparklinesKey: (computerIds: string) => ['computers', 'sparklines', computerIds],
  getAlertKey: (alertId: string) => ['computers', 'alerts', alertId],
  /** Every query under a computer's key is refetched when that computer changes. */
  getDetailKey: (computerId: string, ...path: string[]) => [
    'computers',
    'detail',
    computerId,
    ...path,
  ],
};
