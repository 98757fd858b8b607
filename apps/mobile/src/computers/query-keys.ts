export const computerQueryKeys = {
  all: ['computers'],
  lists: ['computers', 'list'],
  details: ['computers', 'detail'],
  alerts: ['computers', 'alerts'],
  openAlerts: ['computers', 'alerts', 'open'],
  notices: ['computers', 'notices'],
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
