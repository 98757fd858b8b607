import type { Price } from '@wardroom/contracts/computers';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import {
  lockComputer,
  recordComputerAudit,
  requireControlRole,
  requireViewAccess,
  updateComputer,
  type ComputerRequest,
} from '../computer-rows';
import { customPrices } from './tables';

/** Null returns to the provider's price. */
export function setCustomPrice(
  { database, clock }: ServerContext,
  request: ComputerRequest,
  price: Price | null,
): Promise<void> {
  const { computerId, userId } = request;
  return database.transaction(async transaction => {
    await lockComputer(transaction, computerId);
    const { computer, role } = await requireViewAccess(transaction, request);
    requireControlRole(role);
    const now = clock.now();
    await transaction.delete(customPrices).where(eq(customPrices.computerId, computerId));
    if (price) await transaction.insert(customPrices).values({ computerId, ...price });
    // The new revision replaces a cached usage report on every instance.
    await updateComputer(transaction, computer, {}, now);
    await recordComputerAudit(
      transaction,
      computer,
      { action: 'computer.price_changed', actorId: userId },
      now,
    );
  });
}
