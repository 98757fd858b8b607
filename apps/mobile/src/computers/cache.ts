import type { Computer } from '@wardroom/contracts/computers';
import { createStore, type ReadonlyStore } from '../state/store';

/**
 * Responses and socket events can arrive in any order, so screens show the highest revision that any
 * of them carried. It is kept outside the queries, because a write to a query restarts its poll
 * interval and clears its error.
 */
export interface ComputerCache {
  computersById: ReadonlyStore<ReadonlyMap<string, Computer>>;
  /** The server's time minus the phone's, whose clock may be wrong. */
  clockOffsetMs: ReadonlyStore<number>;
  mergeComputers: (computers: Computer[]) => void;
  recordServerTime: (serverTime: string) => void;
}

export function createComputerCache(onNewRevision: (computer: Computer) => void): ComputerCache {
  const computersById = createStore<ReadonlyMap<string, Computer>>(new Map());
  const clockOffsetMs = createStore(0);

  function isNewRevision({ id, revision }: Computer): boolean {
    return revision > (computersById.getValue().get(id)?.revision ?? 0);
  }

  return {
    computersById,
    clockOffsetMs,
    mergeComputers(computers) {
      const mergedById = new Map(computersById.getValue());
      for (const computer of computers.filter(isNewRevision)) {
        mergedById.set(computer.id, computer);
        onNewRevision(computer);
      }
      computersById.setValue(mergedById);
    },
    recordServerTime: serverTime => clockOffsetMs.setValue(Date.parse(serverTime) - Date.now()),
  };
}
