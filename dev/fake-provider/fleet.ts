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
  /** The hours that it ran on each day before that boot, the latest day first. They repeat. */
  dailyHours?: number[];
  neverFinishesStarting?: boolean;
  machineType?: string;
  /** An NVIDIA model. */
  gpu?: string;
  /** In the provider's currency. */
  hourlyPrice?: string;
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

function copyDefinition(
  name: string,
  changes: Partial<ComputerDefinition> = {},
): ComputerDefinition {
  const definition = DEFAULT_FLEET.find(candidate => candidate.name === name);
  if (!definition) throw new Error(`DEFAULT_FLEET has no computer named ${name}`);
  return { ...definition, ...changes };
}

const G5_4XLARGE = { machineType: 'g5.4xlarge', gpu: 'A10G', hourlyPrice: '1.624' };

/** By account name: the sample team's accounts, then those that the preview's panel offers to link. */
export const SAMPLE_FLEETS: Record<string, ComputerDefinition[]> = {
  'dev-northlight-aws': [
    copyDefinition('render-01', { ...G5_4XLARGE, dailyHours: [14, 17, 12, 15, 0, 2, 11] }),
    copyDefinition('render-03', { ...G5_4XLARGE, dailyHours: [9, 3, 8, 5, 0, 0, 4, 6] }),
    copyDefinition('design-priya', {
      machineType: 'g5.2xlarge',
      gpu: 'A10G',
      hourlyPrice: '1.212',
      cpuProfile: [2, 1.5, 2.5],
      bootedAgoMs: 6 * HOUR_MS + 20 * MINUTE_MS,
      stoppedAgoMs: undefined,
      dailyHours: [20, 16, 22, 14, 4, 6, 10],
    }),
  ],
  'dev-northlight-rack': ['qa-windows', 'render-02', 'review-server', 'vpn-gateway'].map(name =>
    copyDefinition(name),
  ),
  'dev-northlight-hetzner': [copyDefinition('build-linux')],
  'dev-ec2': [copyDefinition('render-01', { ...G5_4XLARGE, name: 'simulation-01' })],
  'dev-digitalocean': [
    copyDefinition('review-server', { name: 'website' }),
    copyDefinition('render-02', {
      name: 'training-gpu',
      machineType: 'gpu-h100x1-80gb',
      gpu: 'H100',
      hourlyPrice: '3.39',
    }),
  ],
  'dev-hetzner': [copyDefinition('build-linux', { name: 'ci-runner' })],
  'dev-proxmox': [copyDefinition('review-server', { name: 'file-server' })],
  'dev-wardroom': [copyDefinition('render-03', { name: 'edit-suite' })],
};
