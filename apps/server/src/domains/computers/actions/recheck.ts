import type { Computer } from '@wardroom/contracts/computers';
import { recordAuditEvent } from '../../../infrastructure/audit/audit-log';
import {
  lockComputer,
  requireControlAccess,
  updateComputer,
  type ComputerRequest,
} from '../computer-rows';
import { loadComputer } from '../computer-views';
import type { ComputersContext } from '../context';
import type { ComputerProvider, ComputerStatus } from '../providers/provider';
import { getResultOrNull, requireProviderResult } from '../providers/provider-error';
import { toLiveStatusColumns } from '../status-columns';
import type { ComputerRow } from '../tables';

function fetchLiveStatus(
  provider: ComputerProvider,
  computer: ComputerRow,
): Promise<ComputerStatus | null> {
  const request = provider.getStatus(computer);
  // An offline node cannot answer, so a failure only confirms the error.
  return computer.errorReason === 'node_offline'
    ? getResultOrNull(request)
    : requireProviderResult(request);
}

/** "Check again". A computer that has already left the error state is returned unchanged. */
export async function recheckComputer(
  { database, clock, providers }: ComputersContext,
  request: ComputerRequest,
): Promise<Computer> {
  const { computer, link } = await requireControlAccess(database, request);
  if (computer.state !== 'error') return loadComputer(database, computer.id);
  const liveStatus = await fetchLiveStatus(providers.getProvider(link), computer);

  await database.transaction(async transaction => {
    const lockedComputer = await lockComputer(transaction, computer.id);
    if (lockedComputer?.state !== 'error') return;
    const now = clock.now();
    await updateComputer(
      transaction,
      lockedComputer,
      toLiveStatusColumns(lockedComputer, liveStatus, now),
      now,
    );
    await recordAuditEvent(transaction, {
      action: 'computer.rechecked',
      actorId: request.userId,
      subjectId: computer.id,
      teamId: computer.teamId,
      createdAt: now,
    });
  });
  return loadComputer(database, computer.id);
}
