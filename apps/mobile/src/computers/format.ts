import { SECOND_MS, type PublicProfile } from '@wardroom/contracts/common';
import type { Computer, StartRequest } from '@wardroom/contracts/computers';
import { Duration } from 'luxon';
import { getDisplayName } from '../account/display-name';
import { i18n } from '../i18n/i18n';

export const UNKNOWN_VALUE = '–';

/** Joins the parts that are known, as in `AWS · eu-west-1`. */
export function joinDetails(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The subject of a sentence: `You`, or a whole name. */
export function formatActor(profile: PublicProfile | null, userId: string): string {
  return profile?.id === userId ? i18n.t('common.you') : getDisplayName(profile);
}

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
  return joinDetails(
    i18n.t('computers.units.vcpus', { count: Math.ceil(vcpus ?? 0), value: formatQuantity(vcpus) }),
    i18n.t('computers.units.gigabytes', { value: formatQuantity(memoryGb) }),
  );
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

/** `4 hours`, or `1 h 30 min` when the hours are not whole. */
export function formatDuration(minutes: number): string {
  if (minutes % 60 !== 0) return formatUptime(minutes * 60);
  return i18n.t('computers.units.wholeHours', { count: minutes / 60 });
}

export function formatRequestTerms({ durationMinutes, note }: StartRequest): string {
  const duration = formatDuration(durationMinutes);
  return i18n.t(note ? 'reservations.request.termsWithNote' : 'reservations.request.terms', {
    duration,
    note,
  });
}

export function formatElapsedTime(elapsedMs: number): string {
  return Duration.fromMillis(Math.max(0, elapsedMs)).toFormat('m:ss');
}
