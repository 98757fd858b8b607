import type { QueryClient } from '@tanstack/react-query';
import type { Computer, ComputerDetail, ComputerList } from '@wardroom/contracts/computers';

export const computerQueryKeys = {
  all: ['computers'],
  lists: ['computers', 'list'],
  details: ['computers', 'detail'],
  getListKey: (teamId: string) => ['computers', 'list', teamId],
  getDetailKey: (computerId: string) => ['computers', 'detail', computerId],
  getHistoryKey: (computerId: string) => ['computers', 'history', computerId],
};

/**
 * Responses and socket events can arrive in any order. Every copy of a computer passes through this
 * cache, which keeps the highest revision, so that a screen never goes back to an older state.
 */
export interface ComputerCache {
  /** Records `computer`, and returns the newest known copy of it. */
  mergeComputer: (computer: Computer) => Computer;
  /** Records `computer`, and writes the newest copy to its cached list and detail. */
  applyComputer: (computer: Computer) => void;
  recordServerTime: (serverTime: string) => void;
  /** Converts a server timestamp to the phone's clock, which may be wrong. */
  toPhoneTimeMs: (serverTimestamp: string) => number;
}

export function createComputerCache(
  queryClient: QueryClient,
  onNewRevision: (computer: Computer) => void,
): ComputerCache {
  const computersById = new Map<string, Computer>();
  let clockOffsetMs = 0;

  function mergeComputer(computer: Computer): Computer {
    const known = computersById.get(computer.id);
    if (known && known.revision > computer.revision) return known;
    computersById.set(computer.id, computer);
    if (known?.revision !== computer.revision) onNewRevision(computer);
    return computer;
  }

  return {
    mergeComputer,
    applyComputer(received) {
      const computer = mergeComputer(received);
      queryClient.setQueryData<ComputerList>(
        computerQueryKeys.getListKey(computer.teamId),
        list =>
          list && {
            ...list,
            computers: list.computers.map(other => (other.id === computer.id ? computer : other)),
          },
      );
      queryClient.setQueryData<ComputerDetail>(
        computerQueryKeys.getDetailKey(computer.id),
        detail => detail && { ...detail, computer },
      );
    },
    recordServerTime(serverTime) {
      clockOffsetMs = Date.now() - Date.parse(serverTime);
    },
    toPhoneTimeMs: serverTimestamp => Date.parse(serverTimestamp) + clockOffsetMs,
  };
}
