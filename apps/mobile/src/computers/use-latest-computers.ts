import type { Computer } from '@wardroom/contracts/computers';
import { useStoreSelector } from '../state/use-store-selector';
import { useComputerCache } from './use-computer-cache';

/** The latest revision of one computer. Changes to other computers cause no render. */
export function useLatestComputer(computerId: string): Computer | undefined {
  const { computersById } = useComputerCache();
  return useStoreSelector(computersById, latestById => latestById.get(computerId));
}

/** Applies `select` to the latest revisions of `computers`. An equal result causes no render. */
export function useLatestComputers<Result>(
  computers: Computer[],
  select: (latestComputers: Computer[]) => Result,
): Result {
  const { computersById } = useComputerCache();
  return useStoreSelector(computersById, latestById =>
    select(computers.map(computer => latestById.get(computer.id) ?? computer)),
  );
}
