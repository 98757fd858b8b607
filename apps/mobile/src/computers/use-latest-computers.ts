import { replaceEqualDeep } from '@tanstack/react-query';
import type { Computer } from '@wardroom/contracts/computers';
import { useRef, useSyncExternalStore } from 'react';
import { useComputerCache } from './use-computer-cache';

/** The latest revision of one computer. Changes to other computers cause no render. */
export function useLatestComputer(computerId: string): Computer | undefined {
  const { computersById } = useComputerCache();
  return useSyncExternalStore(computersById.subscribe, () =>
    computersById.getValue().get(computerId),
  );
}

/** Applies `select` to the latest revisions of `computers`. An equal result causes no render. */
export function useLatestComputers<Result>(
  computers: Computer[],
  select: (latestComputers: Computer[]) => Result,
): Result {
  const { computersById } = useComputerCache();
  const lastResult = useRef<Result>(undefined);
  return useSyncExternalStore(computersById.subscribe, () => {
    const latestComputers = computers.map(
      computer => computersById.getValue().get(computer.id) ?? computer,
    );
    lastResult.current = replaceEqualDeep(lastResult.current, select(latestComputers));
    return lastResult.current;
  });
}
