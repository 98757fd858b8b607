import { MINUTE_MS, SECOND_MS } from '@wardroom/contracts/common';
import { isActionAllowed, type ActionKind } from '@wardroom/contracts/computers';
import type { ComputerDefinition } from './fleet';
import { getCpuPct, getNoise } from './load-curve';

const HISTORY_SAMPLE_COUNT = 60;

interface RunPeriod {
  startMs: number;
  endMs: number;
}

/** A computer as the provider protocol describes it. */
interface ComputerReport {
  id: string;
  name: string;
  state: 'running' | 'stopped';
  vcpus: number;
  memoryGb: number;
  cpuPct?: number;
  memPct?: number;
  uptimeSeconds?: number;
}

/** The state is a function of time, so it needs no timers and follows an injected clock. */
export class FakeComputer {
  readonly #runPeriods: RunPeriod[];
  /** When the latest action completes. */
  transitionEndMs = 0;

  constructor(
    private readonly definition: ComputerDefinition,
    private readonly createdAtMs: number,
  ) {
    const { bootedAgoMs, stoppedAgoMs } = definition;
    const endMs = stoppedAgoMs === undefined ? Infinity : createdAtMs - stoppedAgoMs;
    this.#runPeriods = [{ startMs: createdAtMs - bootedAgoMs, endMs }];
  }

  getReport(nowMs: number): ComputerReport {
    const { name, vcpus, memoryGb, cpuProfile, memPct } = this.definition;
    const description = { id: name, name, vcpus, memoryGb };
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

  /** A minute in which the computer was off has no `cpuPct`. */
  getCpuHistory(nowMs: number): { time: string; cpuPct?: number }[] {
    const lastMinuteMs = Math.floor(nowMs / MINUTE_MS) * MINUTE_MS;
    return Array.from({ length: HISTORY_SAMPLE_COUNT }, (_, index) => {
      const timeMs = lastMinuteMs - index * MINUTE_MS;
      return { time: new Date(timeMs).toISOString(), cpuPct: this.getReport(timeMs).cpuPct };
    }).reverse();
  }

  /** Null when `action` is possible. */
  getRefusalReason(action: ActionKind, nowMs: number): string | null {
    if (nowMs < this.transitionEndMs) return 'Another operation is in progress.';
    const { state } = this.getReport(nowMs);
    return isActionAllowed(action, state) ? null : `The computer is ${state}.`;
  }

  /** The computer keeps its current state for `durationMs`. */
  beginAction(action: ActionKind, nowMs: number, durationMs: number): void {
    this.transitionEndMs = nowMs + durationMs;
    const period = this.#findRunPeriod(nowMs);
    if (period) period.endMs = this.transitionEndMs;
    if (action !== 'stop' && !this.definition.neverFinishesStarting)
      this.#runPeriods.push({ startMs: this.transitionEndMs, endMs: Infinity });
  }

  #findRunPeriod(timeMs: number): RunPeriod | undefined {
    return this.#runPeriods.find(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs);
  }
}
