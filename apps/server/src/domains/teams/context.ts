import type { Executor } from '../../infrastructure/database/connection';
import type { ServerContext } from '../context';
import type { TeamChangeHandler } from '../domain-module';

/** Adds what the higher domains provide to teams. */
export interface TeamsContext extends ServerContext {
  teamChangeHandlers: TeamChangeHandler[];
  /** Returns the users whom the account with the address `blockerEmail` has blocked. */
  listBlockedIds: (executor: Executor, blockerEmail: string) => Promise<string[]>;
}
