import { SECOND_MS } from '@wardroom/contracts/common';
import type { Computer } from '@wardroom/contracts/computers';
import { Duration } from 'luxon';
import { i18n } from '../i18n/i18n';

const UNKNOWN_VALUE = '–';

export function formatPercent(percent: number | null): string {
  return percent === null ? UNKNOWN_VALUE : `${Math.round(percent)}%`;
}

/** Keeps two significant digits below 10, so that half a vCPU is `0.5` and not `1`. */
export function formatQuantity(quantity: number | null): string {
  if (quantity === null) return UNKNOWN_VALUE;
  return String(quantity < 10 ? Number(quantity.toPrecision(2)) : Math.round(quantity));
}

export function formatMemory(memoryGb: number | null): string {
  if (memoryGb === null) return UNKNOWN_VALUE;
  return i18n.t('computers.units.gigabytes', { value: formatQuantity(memoryGb) });
}

export function formatSpecs({ vcpus, memoryGb }: Pick<Computer, 'vcpus' | 'memoryGb'>): string {
  return [
    i18n.t('computers.units.vcpus', { count: Math.ceil(vcpus ?? 0), value: formatQuantity(vcpus) }),
    i18n.t('computers.units.gigabytes', { value: formatQuantity(memoryGb) }),
  ].join(' · ');
}

export function formatUptime(uptimeSeconds: number | null): string {
  if (uptimeSeconds === null) return UNKNOWN_VALUE;
  const { days, hours, minutes } = Duration.fromMillis(uptimeSeconds * SECOND_MS).shiftTo(
    'days',
    'hours',
    'minutes',
    'seconds',
  );
  if (days > 0) return i18n.t('computers.units.days', { days, hours });
  if (hours > 0) return i18n.t('computers.units.hours', { hours, minutes });
  return i18n.t('computers.units.minutes', { minutes });
}

export function formatElapsedTime(elapsedMs: number): string {
  return Duration.fromMillis(Math.max(0, elapsedMs)).toFormat('m:ss');
}
