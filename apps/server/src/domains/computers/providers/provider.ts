import type { ActionKind } from '@wardroom/contracts/computers';

/** Providers report no transitions: a computer that is starting still reads `stopped`. */
export type ReportedState = 'running' | 'stopped' | 'paused' | 'unknown' | 'node_offline';

interface ComputerReference {
  providerComputerId: string;
  /** The computer's URL path at the provider. Unlike its id, the path can change. */
  providerPath: string;
}

export interface ComputerStatus {
  reportedState: ReportedState;
  cpuPct: number | null;
  memPct: number | null;
  uptimeSeconds: number | null;
}

export interface ListedComputer extends ComputerReference {
  name: string | null;
  vcpus: number | null;
  memoryGb: number | null;
  status: ComputerStatus;
}

export interface Listing {
  computers: ListedComputer[];
  /** False when a row was too malformed to identify, so that an absent computer may still exist. */
  isComplete: boolean;
}

export interface TaskStatus {
  status: 'running' | 'succeeded' | 'failed';
  failureReason: string | null;
}

export interface ProviderCpuSample {
  timeMs: number;
  cpuPct: number | null;
}

/** Every method rejects with a `ProviderError` when the provider fails or refuses. */
export interface ComputerProvider {
  /** Rejects when the token lacks a privilege that a successful listing does not prove. */
  checkPrivileges(): Promise<void>;
  /** May lag behind `getStatus` by up to `LISTING_MAX_LAG_MS`. */
  listComputers(): Promise<Listing>;
  getStatus(computer: ComputerReference): Promise<ComputerStatus>;
  /** Resolves to the id of the task that the provider began. */
  requestAction(computer: ComputerReference, action: ActionKind): Promise<string>;
  getTaskStatus(taskId: string): Promise<TaskStatus>;
  getCpuHistory(computer: ComputerReference): Promise<ProviderCpuSample[]>;
}

export const LISTING_MAX_LAG_MS = 20_000;
