import { HOUR_MS, MINUTE_MS } from '@wardroom/contracts/common';

/** A deterministic oscillation between -1 and 1 that does not visibly repeat. */
export function getNoise(offsetMs: number): number {
  const minutes = offsetMs / MINUTE_MS;
  return (
    0.5 * Math.sin(minutes * 1.3) + 0.3 * Math.sin(minutes * 2.3) + 0.2 * Math.sin(minutes * 17)
  );
}

/** Interpolates `cpuProfile` at `offsetMs`, which may be negative, and adds noise. */
export function getCpuPct(cpuProfile: number[], offsetMs: number): number {
  const position = (offsetMs / HOUR_MS) * cpuProfile.length;
  const index = Math.floor(position);
  const previous = cpuProfile.at(index % cpuProfile.length) ?? 0;
  const next = cpuProfile.at((index + 1) % cpuProfile.length) ?? 0;
  const easedFraction = (1 - Math.cos((position - index) * Math.PI)) / 2;
  const cpuPct = previous + (next - previous) * easedFraction + 4 * getNoise(offsetMs);
  return Math.min(100, Math.max(1, cpuPct));
}
