import { createContext, use } from 'react';
import type { ComputerCache } from './cache';

export const ComputerCacheContext = createContext<ComputerCache | null>(null);

export function useComputerCache(): ComputerCache {
  const cache = use(ComputerCacheContext);
  if (!cache) throw new Error('useComputerCache requires a ComputersProvider');
  return cache;
}
