import { SECOND_MS } from '@wardroom/contracts/common';
import { createContext, use } from 'react';
import { useNow } from '../shell/use-now';
import type { ComputerCache } from './cache';

export const ComputerCacheContext = createContext<ComputerCache | null>(null);

export function useComputerCache(): ComputerCache {
  const cache = use(ComputerCacheContext);
  if (!cache) throw new Error('useComputerCache requires a ComputersProvider');
  return cache;
}

/** The time since `serverTimestamp`, updated every second. */
export function useElapsedMs(serverTimestamp: string): number {
  return useNow(SECOND_MS) - useComputerCache().toPhoneTimeMs(serverTimestamp);
}
