import { isDeepStrictEqual } from 'node:util';
import type { Price } from '@wardroom/contracts/computers';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { requireControlRole, type ComputerRequest } from '../computer-rows';
import { changeComputer, publishRevision, recordComputerAudit } from '../locked-computer';
import { customPrices } from './tables';

/** Null returns to the provider's price. */
export async function setCustomPrice(
  context: ServerContext,
  request: ComputerRequest,
  price: Price | null,
): Promise<void> {
  const { computerId, userId } = request;
  await changeComputer(context, request, async (locked, { role }) => {
    requireControlRole(role);
    const [previousPrice = null] = await locked.transaction
      .delete(customPrices)
      .where(eq(customPrices.computerId, computerId))
      .returning({ amount: customPrices.amount, currency: customPrices.currency });
    if (price) await locked.transaction.insert(customPrices).values({ computerId, ...price });
    if (isDeepStrictEqual(price, previousPrice)) return;
    // The new revision replaces a cached usage report on every instance.
    await publishRevision(locked);
    await recordComputerAudit(locked, 'computer.price_changed', userId);
  });
}
