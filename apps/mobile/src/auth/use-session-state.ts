import { useServices } from '../services/context';
import { useStore } from '../state/store';
import type { SessionState } from '../services/session';

export function useSessionState(): SessionState {
  return useStore(useServices().session.state);
}
