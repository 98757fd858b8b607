import { SECOND_MS } from '@wardroom/contracts/common';
import { COMPUTERS_PER_TEAM_MAX_COUNT } from '@wardroom/contracts/computers';
import type {
  ComputerDetails,
  ComputerStatus,
  ListedComputer,
  Listing,
  ReportedState,
} from './provider';
import { ProviderError } from './provider-error';

const PAGE_MAX_COUNT = 100;
const PAGINATION_TIMEOUT_MS = 30 * SECOND_MS;

export const EMPTY_DETAILS: ComputerDetails = {
  node: null,
  region: null,
  machineType: null,
  gpu: null,
  addresses: [],
  hourlyPrice: null,
  maxMonthlyCost: null,
  stopWarnings: [],
};

/** The public clouds list neither metrics nor uptime. */
export function createStatus(reportedState: ReportedState, lock: string | null): ComputerStatus {
  return { reportedState, lock, cpuPct: null, memPct: null, uptimeSeconds: null };
}

/** Of two computers with the same id, the later one is kept. */
export function createListing(computers: ListedComputer[], isComplete: boolean): Listing {
  if (computers.length > COMPUTERS_PER_TEAM_MAX_COUNT)
    throw new ProviderError(
      'response_invalid',
      `listing has ${computers.length} computers, more than ${COMPUTERS_PER_TEAM_MAX_COUNT}`,
    );
  const computersById = new Map(computers.map(computer => [computer.providerComputerId, computer]));
  return { computers: [...computersById.values()], isComplete };
}

export function mergeListings(first: Listing, second: Listing): Listing {
  return createListing(
    [...first.computers, ...second.computers],
    first.isComplete && second.isComplete,
  );
}

export interface ListingPage extends Listing {
  /** Null on the last page. */
  nextCursor: string | null;
  /** The row count of all pages together, where pages are numbered. */
  totalCount?: number | null;
}

/** `cursor` is null for the first page. */
export async function fetchAllPages(
  fetchPage: (cursor: string | null) => Promise<ListingPage>,
): Promise<Listing> {
  const timeout = AbortSignal.timeout(PAGINATION_TIMEOUT_MS);
  let page = await fetchPage(null);
  let listing = createListing(page.computers, page.isComplete);
  const { totalCount } = page;
  for (let pageCount = 1; page.nextCursor !== null; pageCount++) {
    if (pageCount === PAGE_MAX_COUNT || timeout.aborted)
      throw new ProviderError('response_invalid', `listing did not end after ${pageCount} pages`);
    page = await fetchPage(page.nextCursor);
    listing = mergeListings(listing, page);
    // A deletion between two requests shifts the rows, so that one of them is on neither page.
    if (page.totalCount !== totalCount) listing.isComplete = false;
  }
  return listing;
}
