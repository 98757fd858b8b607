export const computerQueryKeys = {
  all: ['computers'],
  lists: ['computers', 'list'],
  details: ['computers', 'detail'],
  getListKey: (teamId: string) => ['computers', 'list', teamId],
  getDetailKey: (computerId: string) => ['computers', 'detail', computerId],
  getHistoryKey: (computerId: string) => ['computers', 'history', computerId],
};
