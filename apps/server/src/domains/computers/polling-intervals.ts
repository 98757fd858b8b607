import { MINUTE_MS, SECOND_MS } from '@wardroom/contracts/common';
import { PROVIDER_ADAPTERS, type PollingIntervals } from './providers/adapters';
import type { ProviderLinkRow } from './tables';

/** Keeps the listing and encoding of many computers at about 2% of the event loop. */
export const REFRESH_INTERVAL_PER_COMPUTER_MS = 6;
const ADDRESS_INTERVAL_MS = 5 * MINUTE_MS;
/** Lets a small link read all its computers soon after it is saved, within any limit per minute. */
const READ_MAX_SPACING_MS = 2 * SECOND_MS;
const ACTION_CHECK_MIN_INTERVAL_MS = 250;
/** Without a provider's limit, this keeps one link's actions from delaying other links' checks. */
const ACTION_CHECK_MIN_SPACING_MS = 20;

type PolledLink = Pick<ProviderLinkRow, 'kind' | 'computerCount'>;

function getPollingIntervals({ kind, computerCount }: PolledLink): PollingIntervals {
  return PROVIDER_ADAPTERS[kind].getPollingIntervals(computerCount);
}

export function hasListedMetrics(link: PolledLink): boolean {
  return getPollingIntervals(link).metricsMs === null;
}

export function getListingIntervalMs(link: PolledLink): number {
  return Math.max(
    getPollingIntervals(link).listingMs,
    link.computerCount * REFRESH_INTERVAL_PER_COMPUTER_MS,
  );
}

/** Between two reads of one computer. */
export function getReadIntervalMs(link: PolledLink): number {
  return getPollingIntervals(link).metricsMs ?? ADDRESS_INTERVAL_MS;
}

/** Between the reads of two computers. */
export function getReadSpacingMs(link: PolledLink): number {
  const { metricsMs } = getPollingIntervals(link);
  return Math.min(READ_MAX_SPACING_MS, (metricsMs ?? Infinity) / link.computerCount);
}

/** Between two checks of one action. A link's pending actions share its rate limit. */
export function getActionCheckIntervalMs(link: PolledLink, pendingCount: number): number {
  const spacingMs = getPollingIntervals(link).actionCheckMs ?? ACTION_CHECK_MIN_SPACING_MS;
  return Math.max(ACTION_CHECK_MIN_INTERVAL_MS, pendingCount * spacingMs);
}
