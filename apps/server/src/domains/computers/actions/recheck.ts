import type { Computer } from '@wardroom/contracts/computers';
import { requireControlRole, requireViewAccess, type ComputerRequest } from '../computer-rows';
import { fillMissingMetrics, observeStatus } from '../computer-state';
import { loadComputer } from '../computer-views';
import type { ComputersContext } from '../context';
import { recordComputerAudit, runWithComputerLock } from '../locked-computer';
import { getResultOrNull, requireProviderResult } from '../providers/provider-error';
import { saveUpdates } from '../save-updates';

/** "Check again". A computer that has already left the error state is returned unchanged. */
export async function recheckComputer(
  context: ComputersContext,
  request: ComputerRequest,
): Promise<Computer> {
  const { database, providers } = context;
  const { computer, link, role } = await requireViewAccess(database, request);
  requireControlRole(role);
  if (computer.state !== 'error') return loadComputer(context, computer.id);
  const statusRequest = providers.callProvider(link, provider => provider.getStatus(computer));
  // An offline node cannot respond, so a failure only confirms the error.
  const liveStatus =
    computer.errorReason === 'node_offline'
      ? await getResultOrNull(statusRequest)
      : await requireProviderResult(statusRequest);
  if (!liveStatus) return loadComputer(context, computer.id);

  await runWithComputerLock(context, computer.id, async locked => {
    const { transaction, computer: previous, now } = locked;
    if (previous.state !== 'error') return;
    const update = observeStatus(previous, fillMissingMetrics(liveStatus, previous), now);
    update.current.liveObservedAt = now;
    await saveUpdates(transaction, computer.teamId, [update], now);
    await recordComputerAudit(locked, 'computer.rechecked', request.userId);
  });
  return loadComputer(context, computer.id);
}
