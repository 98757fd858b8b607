import type { ComputerUsage, Price, UsageTotals } from '@wardroom/contracts/computers';
import { i18n } from '../../i18n/i18n';
import { formatMoney } from '../../receipts/format';
import { formatQuantity, joinDetails, UNKNOWN_VALUE } from '../format';

export function formatPrice({ amount, currency }: Price): string {
  return formatMoney(amount, currency);
}

/** Currencies are listed side by side, never converted. */
export function formatCosts(costs: Price[]): string {
  return costs.map(formatPrice).join(' + ');
}

/** `45 min`, `1.5 h` or `1,702 h`. */
export function formatUsageTime(minutes: number): string {
  if (minutes > 0 && minutes < 60) return i18n.t('usage.minutes', { value: minutes });
  return i18n.t('usage.hours', { value: Number(formatQuantity(minutes / 60)) });
}

export function isObserved({ runningMinutes, stoppedMinutes }: UsageTotals): boolean {
  return runningMinutes + stoppedMinutes > 0;
}

/** Null for 0 minutes. */
export function formatTimePart(part: 'idle' | 'unknown', minutes: number): string | null {
  return minutes > 0 ? i18n.t(`usage.${part}`, { time: formatUsageTime(minutes) }) : null;
}

/** A dash, not 0, when no time was observed. */
export function formatRunningHours(totals: UsageTotals): string {
  return isObserved(totals) ? formatUsageTime(totals.runningMinutes) : UNKNOWN_VALUE;
}

export function formatRunningTime(totals: UsageTotals): string {
  return isObserved(totals)
    ? i18n.t('usage.running', { time: formatUsageTime(totals.runningMinutes) })
    : i18n.t('usage.notObserved');
}

/** What a computer's cost is based on, such as `85 h at $1.62`. */
export function formatCostBasis(usage: ComputerUsage): string {
  if (!usage.hourlyPrice) return formatRunningTime(usage);
  const time = isObserved(usage)
    ? formatUsageTime(usage.runningMinutes)
    : i18n.t('usage.unknownTime');
  if (usage.isBilledWhileStopped) return joinDetails(time, i18n.t('usage.billedWhileStopped'));
  return i18n.t('usage.atPrice', { time, price: formatPrice(usage.hourlyPrice) });
}

/** The length of a bar: the cost in `currency`, or the running time when nothing has a price. */
export function getBarValue({ costs, runningMinutes }: UsageTotals, currency?: string): number {
  return currency
    ? Number(costs.find(cost => cost.currency === currency)?.amount ?? 0)
    : runningMinutes;
}
