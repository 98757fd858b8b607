import type {
  ActionKind,
  ComputerAddress,
  MissingMetricReason,
  Price,
  ProviderKind,
  StopWarning,
} from '@wardroom/contracts/computers';

export interface ProviderCredentials {
  kind: ProviderKind;
  /** An origin, as `normalizeEndpoint` returns it. */
  endpoint: string;
  /** When set, this is the only certificate accepted. Otherwise a trusted CA must have signed it. */
  pinnedFingerprint: string | null;
  /** For `ec2`, the secret access key. */
  token: string;
  /** Like `accessKeyId`, set only for `ec2`. */
  region?: string | null;
  accessKeyId?: string | null;
}

/** Only EC2 and Hetzner report transitions. Elsewhere a starting computer still reads `stopped`. */
export type ReportedState =
  'running' | 'stopped' | 'starting' | 'stopping' | 'paused' | 'unknown' | 'node_offline';

export type ProviderAction = ActionKind | 'force_stop';

export interface ComputerReference {
  providerComputerId: string;
  /** The computer's URL path at the provider. Unlike its id, the path can change. */
  providerPath: string;
  vcpus: number | null;
  memoryGb: number | null;
}

export interface ComputerStatus {
  reportedState: ReportedState;
  /** Why the provider has the computer locked: `backup`, `migrate`, `locked` or its own term. */
  lock: string | null;
  cpuPct: number | null;
  memPct: number | null;
  uptimeSeconds: number | null;
}

export interface ComputerDetails {
  /** The host in a cluster. */
  node: string | null;
  region: string | null;
  machineType: string | null;
  gpu: string | null;
  /** Null when the listing has none, and `getAddresses` reads them. */
  addresses: ComputerAddress[] | null;
  hourlyPrice: Price | null;
  /** The most that one month costs, as a decimal in the currency of `hourlyPrice`. */
  maxMonthlyCost: string | null;
  stopWarnings: StopWarning[];
}

export interface ListedComputer extends ComputerReference {
  name: string | null;
  details: ComputerDetails;
  status: ComputerStatus;
}

export interface Listing {
  computers: ListedComputer[];
  /** False when a row was too malformed to identify, so that an absent computer may still exist. */
  isComplete: boolean;
}

/** `succeeded` can mean that a signal was sent. Only the computer's state proves the action. */
export interface TaskStatus {
  status: 'running' | 'succeeded' | 'failed';
  failureReason: string | null;
}

export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** The averages over the interval that ends at `timeMs`. */
export interface MetricSample {
  timeMs: number;
  cpuPct: number | null;
  memPct: number | null;
}

export interface Metrics {
  /** Oldest first. Their spacing is the provider's own, and some may lie outside the range. */
  samples: MetricSample[];
  missingCpuReason: MissingMetricReason | null;
  missingMemoryReason: MissingMetricReason | null;
}

export function createMetrics(
  samples: MetricSample[],
  missingCpuReason: MissingMetricReason | null = null,
  missingMemoryReason = missingCpuReason,
): Metrics {
  const sortedSamples = samples.toSorted((first, second) => first.timeMs - second.timeMs);
  return { samples: sortedSamples, missingCpuReason, missingMemoryReason };
}

/** Every method rejects with a `ProviderError` when the provider fails or returns an error status. */
export interface ComputerProvider {
  /** Changes nothing at the provider. Rejects when the credentials cannot even view. */
  checkAccess(listing: Listing): Promise<{ isViewOnly: boolean }>;
  /** May lag behind `getStatus` by up to `LISTING_MAX_LAG_MS`. */
  listComputers(): Promise<Listing>;
  getStatus(computer: ComputerReference): Promise<ComputerStatus>;
  /** Sends the action at most once. Resolves to the id of the task that the provider began. */
  requestAction(computer: ComputerReference, action: ProviderAction): Promise<string>;
  getTaskStatus(taskId: string): Promise<TaskStatus>;
  getMetrics(computer: ComputerReference, range: TimeRange): Promise<Metrics>;
  /** Present when the listing has no addresses. */
  getAddresses?(computer: ComputerReference): Promise<ComputerAddress[]>;
}

export const LISTING_MAX_LAG_MS = 20_000;
