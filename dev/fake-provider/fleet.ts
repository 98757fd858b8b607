import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wardroom/contracts/common';

export interface ComputerDefinition {
  name: string;
  vcpus: number;
  memoryGb: number;
  /** CPU percentages spread evenly over one repeating hour, which starts with the account. */
  cpuProfile: number[];
  memPct: number;
  /** The times of the last boot and shutdown, before the account's creation. */
  bootedAgoMs: number;
  stoppedAgoMs?: number;
  neverFinishesStarting?: boolean;
}

export const DEFAULT_FLEET: ComputerDefinition[] = [
  {
    name: 'build-linux',
    vcpus: 8,
    memoryGb: 32,
    cpuProfile: [92, 90, 35, 9, 8, 84, 93, 40, 10, 12, 78, 91],
    memPct: 71,
    bootedAgoMs: 2 * DAY_MS + 5 * HOUR_MS,
  },
  {
    name: 'design-priya',
    vcpus: 8,
    memoryGb: 32,
    cpuProfile: [26, 20, 28, 31, 21, 27, 52, 38, 24, 30, 22, 25],
    memPct: 44,
    bootedAgoMs: 4 * HOUR_MS,
    stoppedAgoMs: 31 * MINUTE_MS,
  },
  {
    name: 'qa-windows',
    vcpus: 4,
    memoryGb: 16,
    cpuProfile: [18, 35, 22, 41],
    memPct: 52,
    bootedAgoMs: 3 * DAY_MS,
    stoppedAgoMs: 2 * DAY_MS,
    neverFinishesStarting: true,
  },
  {
    name: 'render-01',
    vcpus: 16,
    memoryGb: 64,
    cpuProfile: [64, 58, 22, 29, 21, 34, 68, 78, 52, 26, 30, 62],
    memPct: 58,
    bootedAgoMs: 3 * HOUR_MS + 12 * MINUTE_MS,
  },
  {
    name: 'render-02',
    vcpus: 16,
    memoryGb: 64,
    cpuProfile: [31, 44, 72, 66, 38, 27],
    memPct: 36,
    bootedAgoMs: 30 * HOUR_MS,
    stoppedAgoMs: 15 * HOUR_MS,
  },
  {
    name: 'render-03',
    vcpus: 16,
    memoryGb: 64,
    cpuProfile: [37, 33, 58, 81, 76, 49, 28, 35],
    memPct: 47,
    bootedAgoMs: 7 * HOUR_MS + 40 * MINUTE_MS,
  },
  {
    name: 'review-server',
    vcpus: 2,
    memoryGb: 4,
    cpuProfile: [12, 9, 17, 26, 11, 8],
    memPct: 39,
    bootedAgoMs: 19 * DAY_MS,
  },
  {
    name: 'vpn-gateway',
    vcpus: 0.5,
    memoryGb: 0.5,
    cpuProfile: [5, 8, 4, 6],
    memPct: 28,
    bootedAgoMs: 41 * DAY_MS,
  },
];
