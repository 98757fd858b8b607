import { createContext, use } from 'react';
import { useStore } from '../state/store';
import type { Services } from './services';
import type { SessionState } from './session';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

export function useSessionState(): SessionState {
  return useStore(useServices().session.state);
}
