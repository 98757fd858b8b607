import { isDeepStrictEqual } from 'node:util';
import { COMPUTERS_PER_TEAM_MAX_COUNT } from '@wardroom/contracts/computers';
import { and, desc, eq, inArray, isNotNull, isNull, or } from 'drizzle-orm';
import { mapBatches } from '../../../infrastructure/batches';
import { addMilliseconds } from '../../../infrastructure/clock';
import type { Executor } from '../../../infrastructure/database/connection';
import { matchAnyId } from '../../../infrastructure/database/rows';
import type { ServerContext } from '../../context';
import { expediteActionChecks } from '../actions/track-action';
import { detectFailure, raiseFailureAlerts, type Failure } from '../alerts/detect-failures';
import { resolveLinkAlerts } from '../alerts/resolve-alerts';
import { matchProviderIds } from '../computer-rows';
import { fillMissingMetrics, type ComputerUpdate } from '../computer-state';
import { notifyComputersChanged } from '../events';
import { appendAverages } from '../history/averages';
import { trackListedCpu } from '../history/cpu-tracking';
import { updateLink } from '../link-rows';
import { getListingIntervalMs, hasListedMetrics } from '../polling-intervals';
import type { ListedComputer, Listing } from '../providers/provider';
import { archiveComputers } from '../retention';
import { saveUpdates, upsertComputers } from '../save-updates';
import { computers, type ComputerRow, type ProviderLinkRow } from '../tables';
import type { ConfirmedListing } from './fetch-listing';
import { createComputerRow, reconcileComputer } from './reconcile';

/** Occupies the event loop for about 5 ms. */
const BATCH_SIZE = 100;

type ListedById = Map<string, ListedComputer>;

/** Omits the hidden computers that the listing cannot affect. */
async function lockComputers(
  transaction: Executor,
  linkId: string,
  listedById: ListedById,
): Promise<ComputerRow[]> {
  const isListed = matchProviderIds([...listedById.keys()]);
  const rows = await transaction
    .select()
    .from(computers)
    .where(
      and(
        eq(computers.linkId, linkId),
        or(isNull(computers.hiddenAt), computers.isExpectedRunning, isListed),
      ),
    )
    .orderBy(computers.id)
    .for('no key update');

  // Proxmox VE gives a deleted guest's id to the next new one, which must inherit nothing.
  function isIdReused({ hiddenAt, providerComputerId, name }: ComputerRow): boolean {
    return hiddenAt !== null && (listedById.get(providerComputerId)?.name ?? name) !== name;
  }
  const replacedIds = rows.filter(isIdReused).map(row => row.id);
  if (replacedIds.length > 0)
    await archiveComputers(transaction, matchAnyId(computers.id, replacedIds));
  return rows.filter(row => !isIdReused(row));
}

function isListedInFinalState(computer: ComputerRow, listedById: ListedById): boolean {
  const listedState = listedById.get(computer.providerComputerId)?.status.reportedState;
  const finalState = computer.state === 'stopping' ? 'stopped' : 'running';
  return (
    computer.isActionPending && listedState === finalState && listedState !== computer.reportedState
  );
}

/** Without the limit, a series of incomplete listings could grow the list indefinitely. */
function shouldHideAbsent(listing: Listing, rows: ComputerRow[]): boolean {
  const visibleCount = rows.filter(row => !row.hiddenAt).length;
  return listing.isComplete || visibleCount > COMPUTERS_PER_TEAM_MAX_COUNT;
}

/** Bounds the storage that a provider with ever new ids can take. */
async function deleteExcessHiddenComputers(transaction: Executor, linkId: string): Promise<void> {
  const excessIds = transaction
    .select({ id: computers.id })
    .from(computers)
    .where(and(eq(computers.linkId, linkId), isNotNull(computers.hiddenAt)))
    .orderBy(desc(computers.hiddenAt))
    .offset(COMPUTERS_PER_TEAM_MAX_COUNT);
  await transaction.delete(computers).where(inArray(computers.id, excessIds));
}

async function markLinkListed(
  transaction: Executor,
  link: ProviderLinkRow,
  { requestedAt }: ConfirmedListing,
  now: Date,
): Promise<ProviderLinkRow> {
  const changes = {
    computerCount: link.computerCount,
    failureReason: null,
    untrustedFingerprint: null,
    failureAlertAt: null,
    lastSuccessAt: now,
    isRefreshRequested: false,
    nextPollAt: addMilliseconds(requestedAt, getListingIntervalMs(link)),
  };
  await updateLink(transaction, link.id, changes);
  if (link.failureReason) await resolveLinkAlerts(transaction, link.id, now);
  return { ...link, ...changes };
}

/** Writes a successful listing of a locked link, and resolves to the link's new row. */
export async function applyListing(
  context: ServerContext,
  transaction: Executor,
  link: ProviderLinkRow,
  listing: ConfirmedListing,
): Promise<ProviderLinkRow> {
  const now = context.clock.now();
  const listedById = new Map(listing.computers.map(listed => [listed.providerComputerId, listed]));
  const storedRows = await lockComputers(transaction, link.id, listedById);
  const storedIds = new Set(storedRows.map(row => row.providerComputerId));
  const newRows = listing.computers
    .filter(listed => !storedIds.has(listed.providerComputerId))
    .map(listed => createComputerRow(link, listed, now));
  const hiddenAt = shouldHideAbsent(listing, [...storedRows, ...newRows]) ? now : null;
  const areMetricsListed = hasListedMetrics(link);

  function reconcileRow(stored: ComputerRow): ComputerUpdate {
    const listed = listedById.get(stored.providerComputerId);
    if (!listed)
      return { previous: stored, current: { ...stored, hiddenAt: stored.hiddenAt ?? hiddenAt } };
    const keepsMetrics = !areMetricsListed && link.isMetricsEnabled;
    const status = keepsMetrics ? fillMissingMetrics(listed.status, stored) : listed.status;
    return reconcileComputer(
      stored,
      { ...listed, status },
      { requestedAt: listing.requestedAt, now },
    );
  }

  async function saveBatch(
    batch: ComputerRow[],
  ): Promise<{ updates: ComputerUpdate[]; failures: Failure[] }> {
    const updates = batch.map(reconcileRow);
    const rows = updates.map(update => update.current);
    const averages = areMetricsListed ? rows.flatMap(row => trackListedCpu(row, now) ?? []) : [];
    const failures = rows.flatMap(row => detectFailure(row, listing, now) ?? []);
    for (const { computer } of failures) computer.isExpectedRunning = false;

    const changed = updates.filter(
      ({ previous, current }) => !isDeepStrictEqual(previous, current),
    );
    await saveUpdates(transaction, link.teamId, changed, now);
    await appendAverages(transaction, averages);
    return { updates, failures };
  }

  await mapBatches(newRows, BATCH_SIZE, batch => upsertComputers(transaction, batch));
  const batches = await mapBatches(storedRows, BATCH_SIZE, saveBatch);
  const finalStateIds = storedRows
    .filter(row => isListedInFinalState(row, listedById))
    .map(row => row.id);
  await expediteActionChecks(transaction, finalStateIds, now);
  const failures = batches.flatMap(batch => batch.failures);
  await raiseFailureAlerts(context, transaction, link, failures);

  const updates = batches.flatMap(batch => batch.updates);
  const hasListChanged =
    newRows.length > 0 ||
    updates.some(({ previous, current }) => previous.hiddenAt !== current.hiddenAt);
  if (hasListChanged) await deleteExcessHiddenComputers(transaction, link.id);
  if (hasListChanged || link.failureReason || link.isRefreshRequested)
    await notifyComputersChanged(transaction, link.teamId);
  const computerCount = newRows.length + updates.filter(({ current }) => !current.hiddenAt).length;
  return markLinkListed(transaction, { ...link, computerCount }, listing, now);
}
