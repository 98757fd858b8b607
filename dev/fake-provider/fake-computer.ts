import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@wardroom/contracts/common';
import type { ProviderAction } from '@wardroom/server/domains/computers/providers/provider';
import type { ComputerDefinition } from './fleet';

export const HISTORY_DAY_COUNT = 40;

interface RunPeriod {
  startMs: number;
  endMs: number;
}

/** A computer as the Wardroom provider protocol describes it. */
export interface ComputerReport {
  id: string;
  name: string;
  state: 'running' | 'stopped';
  lock?: string;
  vcpus: number;
  memoryGb: number;
  cpuPct?: number;
  memPct?: number;
  uptimeSeconds?: number;
}

/** A deterministic oscillation between -1 and 1 that does not visibly repeat. */
function getNoise(offsetMs: number): number {
  const minutes = offsetMs / MINUTE_MS;
  return (
    0.5 * Math.sin(minutes * 1.3) + 0.3 * Math.sin(minutes * 2.3) + 0.2 * Math.sin(minutes * 17)
  );
}

/** Interpolates `cpuProfile` at `offsetMs`, which may be negative, and adds noise. */
function getCpuPct(cpuProfile: number[], offsetMs: number): number {
  const position = (offsetMs / HOUR_MS) * cpuProfile.length;
  const index = Math.floor(position);
  const previous = cpuProfile.at(index % cpuProfile.length) ?? 0;
  const next = cpuProfile.at((index + 1) % cpuProfile.length) ?? 0;
  const easedFraction = (1 - Math.cos((position - index) * Math.PI)) / 2;
  const cpuPct = previous + (next - previous) * easedFraction;
  return Math.min(100, cpuPct + Math.min(4, cpuPct / 2) * getNoise(offsetMs));
}

function listEarlierPeriods(bootTimeMs: number, dailyHours: number[]): RunPeriod[] {
  return Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => {
    const startMs = bootTimeMs - (index + 1) * DAY_MS;
    return { startMs, endMs: startMs + (dailyHours[index % dailyHours.length] ?? 0) * HOUR_MS };
  });
}

/** The state is a function of time, so it needs no timers and follows an injected clock. */
export class FakeComputer {
  readonly runPeriods: RunPeriod[];
  /** When the latest action completes. */
  transitionEndMs = 0;
  #lastAction: ProviderAction | null = null;
  /** A hung operating system: the provider accepts a Stop, and only a Force stop has an effect. */
  ignoresShutdown = false;
  lock: string | undefined;

  constructor(
    /** Unique across accounts, as in a public cloud. */
    readonly numericId: number,
    readonly definition: ComputerDefinition,
    private readonly createdAtMs: number,
  ) {
    const { bootedAgoMs, stoppedAgoMs, dailyHours } = definition;
    const startMs = createdAtMs - bootedAgoMs;
    const endMs = stoppedAgoMs === undefined ? Infinity : createdAtMs - stoppedAgoMs;
    this.runPeriods = [
      { startMs, endMs },
      ...(dailyHours ? listEarlierPeriods(startMs, dailyHours) : []),
    ];
  }

  /** In the range that RFC 5737 reserves for documentation. */
  get publicAddress(): string {
    return `203.0.113.${1 + (this.numericId % 254)}`;
  }

  get privateAddress(): string {
    return `10.0.0.${1 + (this.numericId % 254)}`;
  }

  getReport(nowMs: number): ComputerReport {
    const { name, vcpus, memoryGb, cpuProfile, memPct } = this.definition;
    const description = { id: name, name, lock: this.lock, vcpus, memoryGb };
    const period = this.#findRunPeriod(nowMs);
    if (!period) return { ...description, state: 'stopped' };
    const offsetMs = nowMs - this.createdAtMs;
    return {
      ...description,
      state: 'running',
      cpuPct: getCpuPct(cpuProfile, offsetMs),
      memPct: memPct + 2 * getNoise(offsetMs / 10),
      uptimeSeconds: Math.floor((nowMs - period.startMs) / SECOND_MS),
    };
  }

  /** The report at each multiple of `stepMs` after `startMs`, up to `endMs`. */
  listReports(
    startMs: number,
    endMs: number,
    stepMs: number,
  ): (ComputerReport & { timeMs: number })[] {
    const firstIndex = Math.floor(startMs / stepMs) + 1;
    return Array.from({ length: Math.floor(endMs / stepMs) - firstIndex + 1 }, (_, index) => {
      const timeMs = (firstIndex + index) * stepMs;
      return { ...this.getReport(timeMs), timeMs };
    });
  }

  /** The state at a provider that reports transitions. */
  getPowerState(nowMs: number): 'running' | 'stopped' | 'starting' | 'stopping' {
    if (nowMs >= this.transitionEndMs || this.#lastAction === 'restart')
      return this.getReport(nowMs).state;
    return this.#lastAction === 'start' ? 'starting' : 'stopping';
  }

  /** Null when `action` is possible. */
  getRejectionReason(action: ProviderAction, nowMs: number): string | null {
    if (this.lock) return `The computer is locked (${this.lock}).`;
    if (nowMs < this.transitionEndMs) return 'Another operation is in progress.';
    const { state } = this.getReport(nowMs);
    const requiredState = action === 'start' ? 'stopped' : 'running';
    return state === requiredState ? null : `The computer is ${state}.`;
  }

  /** The computer keeps its current state for `durationMs`. */
  beginAction(action: ProviderAction, nowMs: number, durationMs: number): void {
    if (action === 'stop' && this.ignoresShutdown) return;
    this.#lastAction = action;
    this.transitionEndMs = nowMs + durationMs;
    const period = this.#findRunPeriod(nowMs);
    if (period) period.endMs = this.transitionEndMs;
    if ((action === 'start' || action === 'restart') && !this.definition.neverFinishesStarting)
      this.runPeriods.push({ startMs: this.transitionEndMs, endMs: Infinity });
  }

  #findRunPeriod(timeMs: number): RunPeriod | undefined {
    return this.runPeriods.find(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs);
  }
}
